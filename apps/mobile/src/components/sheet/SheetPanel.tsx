import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, durationsMs, radii, sizes, spacing } from '@/theme';
import { SheetHeader } from './SheetHeader';
import { useIsTopSheet } from './SheetHost';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export interface SheetPanelProps extends SheetProps, PropsWithChildren {
  title: string;
  /** `list` gives the sheet its full height and no scroll view, for a virtualized list. */
  layout?: 'content' | 'list';
  /** Stays visible below content that scrolls. */
  footer?: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  layout = 'content',
  footer,
  sheetId,
  children,
}: SheetPanelProps & { sheetId: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const isTopSheet = useIsTopSheet(sheetId);

  useEffect(() => {
    const config = isOpen
      ? { duration: durationsMs.sheetEnter, easing: Easing.out(Easing.cubic) }
      : { duration: durationsMs.sheetExit, easing: Easing.in(Easing.cubic) };
    openFraction.set(withTiming(isOpen ? 1 : 0, config));
  }, [isOpen, openFraction]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View aria-hidden={!isTopSheet} style={[styles.overlay, !isOpen && styles.inert]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.flexible} />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            layout === 'list' && styles.flexible,
            { paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHeader title={title} isTopSheet={isTopSheet} onClose={onClose} />
            </View>
          </GestureDetector>
          {layout === 'list' ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter]}
            >
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  flexible: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  contentAboveFooter: { paddingBottom: spacing.xs },
}));
