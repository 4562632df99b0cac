import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { PageFooter } from './PageFooter';

// Leaves room below a focused field for its error message or suggestions.
const FOCUSED_FIELD_CLEARANCE = 72;

interface PageScrollViewProps extends PropsWithChildren {
  /** The content of a `PageFooter` below the scroll view. */
  footer?: ReactNode;
  /** Replaces the home bar inset, on a screen with a floating tab bar. */
  bottomInset?: number;
}

/** Scrolling content with the page gutter. It keeps the focused field above the keyboard. */
export function PageScrollView({ children, footer, bottomInset }: PageScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : (bottomInset ?? insets.bottom));
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && <PageFooter onHeightChange={setFooterHeight}>{footer}</PageFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
