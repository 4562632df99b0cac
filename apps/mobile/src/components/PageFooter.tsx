import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { useToastAnchor } from './useToastAnchor';

interface PageFooterProps extends PropsWithChildren {
  onHeightChange?: (height: number) => void;
}

/** Holds a screen's main actions within thumb reach, above the home bar and the keyboard. */
export function PageFooter({ children, onHeightChange }: PageFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  useToastAnchor(height);

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        onHeightChange?.(layout.height);
      }}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
