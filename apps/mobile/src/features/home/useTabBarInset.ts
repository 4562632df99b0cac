import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/platform/ServicesContext';
import { sizes, spacing, useIsShortWindow } from '@/theme';

/** The distance from the bottom of the screen to the floating tab bar on iOS. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** The bottom padding that keeps a tab's content clear of the tab bar and the Scan button. */
export function useTabBarInset(): number {
  const { platform } = useServices();
  const floatingBarOffset = useFloatingBarOffset();
  const isShortWindow = useIsShortWindow();
  if (platform === 'ios') return floatingBarOffset + sizes.tabBar + spacing.md;
  // The Android bar is below the content. Only its Scan button floats, and not in a short window.
  return isShortWindow ? spacing.md : sizes.tabBar + spacing.xl;
}
