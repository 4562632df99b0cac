import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

/** The content style of a virtualized list that has the page gutter and ends at the home bar. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom + spacing.lg };
}
