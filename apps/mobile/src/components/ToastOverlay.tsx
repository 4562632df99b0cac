import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppStores } from '@/state/AppStoresContext';
import type { Toast } from '@/state/toast';
import {
  ColorSchemeContext,
  createThemedStyles,
  durationsMs,
  radii,
  sizes,
  spacing,
} from '@/theme';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { HStack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;
// Clears one row of buttons, such as the last one of a sheet.
const MIN_BOTTOM_OFFSET = 78;

export function ToastOverlay(): ReactNode {
  const styles = useStyles();
  // The opposite scheme sets a toast apart from the cards below it.
  const inverseScheme = useContext(ColorSchemeContext) === 'dark' ? 'light' : 'dark';
  const insets = useSafeAreaInsets();
  const { toast, anchors, dismissToast } = useStore(useAppStores().toastStore);
  const { language } = useTranslation().i18n;

  // A toast holds translated text, which a language change makes stale.
  useEffect(() => dismissToast, [language, dismissToast]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(dismissToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const bottom = Math.max(
    Math.max(insets.bottom, spacing.md) + MIN_BOTTOM_OFFSET,
    ...anchors.map((anchor) => anchor.height + spacing.md),
  );

  return (
    <KeyboardStickyView style={[styles.overlay, { bottom }]}>
      <ColorSchemeContext value={inverseScheme}>
        <ToastCard toast={toast} onDismiss={dismissToast} />
      </ColorSchemeContext>
    </KeyboardStickyView>
  );
}

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const { message, action, tone = 'success' } = toast;
  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.toast)} style={styles.toast}>
      <HStack gap="md" isFlexible style={styles.content}>
        <Icon source={TONE_ICONS[tone]} size={18} color={tone} />
        <Text role="status" variant="label" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
      </HStack>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.raised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  content: { paddingVertical: spacing.md },
  message: { flex: 1 },
}));
