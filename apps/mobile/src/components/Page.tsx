import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';

// Leaves room below a focused field for its error message or suggestions.
const FOCUSED_FIELD_CLEARANCE = 72;

/** The root of every screen. It keeps content clear of the status bar. */
export function Page({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.page, { paddingTop: insets.top }]}>{children}</View>;
}

interface PageScrollViewProps extends PropsWithChildren {
  /** The content of a `PageFooter` below the scroll view. */
  footer?: ReactNode;
  /** Replaces the home bar inset, on a screen with a floating tab bar. */
  bottomInset?: number;
}

/** Scrolling content with the page gutter. It keeps the focused field above the keyboard. */
export function PageScrollView({ children, footer, bottomInset }: PageScrollViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : (bottomInset ?? insets.bottom));
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && <PageFooter onHeightChange={setFooterHeight}>{footer}</PageFooter>}
    </>
  );
}

interface PageFooterProps extends PropsWithChildren {
  onHeightChange?: (height: number) => void;
}

/** Holds a screen's main actions within thumb reach, above the home bar and the keyboard. */
export function PageFooter({ children, onHeightChange }: PageFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));

/** The content style of a virtualized list that has the page gutter and ends at the home bar. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom + spacing.lg };
}
