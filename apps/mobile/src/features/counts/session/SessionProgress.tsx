import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { HStack, Icon, ProgressTrack, Text, VStack } from '@/components';
import { SYNC_STATE_ICONS, useSyncState } from '@/features/sync-status/useSyncState';
import { sizes, spacing } from '@/theme';
import { useCountProgress } from '../count-hooks';

export const SessionProgress = memo(function SessionProgress({
  countId,
}: {
  countId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { countedLineCount, lineCount } = useCountProgress(countId);
  const label = t('counts.progress', { countedLineCount, count: lineCount });
  return (
    <VStack gap="sm">
      <HStack style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <SyncIndicator />
      </HStack>
      <ProgressTrack fraction={countedLineCount / Math.max(1, lineCount)} label={label} />
    </VStack>
  );
});

function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, pendingCount } = useSyncState();
  const { icon, color } = SYNC_STATE_ICONS[name];
  const state =
    name === 'offline' && pendingCount > 0
      ? t('counts.session.savedHere', { count: pendingCount })
      : t(`sync.states.${name}`);
  return (
    <Pressable
      role="button"
      aria-label={t('sync.buttonLabel', { state })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={({ pressed }) => [styles.indicator, pressed && styles.pressed]}
    >
      <Icon source={icon} size={14} color={color} />
      <Text variant="secondary" color={color === 'error' ? color : 'textSecondary'}>
        {state}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  captions: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The negative margin keeps a full touch target in a row of captions.
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  pressed: { opacity: 0.6 },
});
