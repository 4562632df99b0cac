import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useColors, type StatusTone } from '@/theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import type { TextAction } from './TextButton';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<StatusTone, IconSource> = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
  info: Info,
};

interface NoticeProps {
  tone: StatusTone;
  message: string;
  icon?: IconSource;
  /** Makes the whole banner a button. */
  action?: TextAction;
}

/** A filled banner. */
export function Notice({ tone, message, icon = TONE_ICONS[tone], action }: NoticeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(tone === 'error' ? message : undefined);
  const style = [styles.notice, { backgroundColor: colors[`${tone}Fill`] }];
  const content = (
    <>
      <Icon source={icon} size={18} color="onStatusFill" />
      <Text variant="label" color="onStatusFill" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Text variant="label" color="onStatusFill" align="right" style={styles.actionLabel}>
          {action.label}
        </Text>
      )}
    </>
  );

  if (action) {
    return (
      <Touchable onPress={action.onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
  },
  message: { flex: 1 },
  actionLabel: { maxWidth: '40%', textDecorationLine: 'underline' },
});
