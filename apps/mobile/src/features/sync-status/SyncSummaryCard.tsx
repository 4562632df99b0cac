import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasApiErrorCode } from '@/api/api-error';
import { Card, HStack, IconTile, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { SYNC_STATE_ICONS, type SyncState, type SyncStateName } from './useSyncState';

export function SyncSummaryCard({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { name, lastSyncedAt, pendingCount } = state;
  const { icon, color } = SYNC_STATE_ICONS[name];
  const explanation = t(`sync.explanations.${getExplanationKey(state)}`);

  return (
    <Card>
      <HStack gap="md">
        <IconTile size="medium" icon={icon} color={name === 'synced' ? 'success' : color} />
        <VStack isFlexible>
          <Text role="heading" variant="figure">
            {t(`sync.states.${name}`)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              name !== 'offline' && !state.isOnline && t('sync.states.offline'),
              lastSyncedAt === null
                ? t('sync.neverSynced')
                : t('sync.lastSynced', { time: formatRecentTime(lastSyncedAt) }),
            )}
          </Text>
        </VStack>
      </HStack>
      <Text>
        {pendingCount > 0 ? t('sync.savedHere', { count: pendingCount, explanation }) : explanation}
      </Text>
    </Card>
  );
}

function getExplanationKey({ name, lastError }: SyncState): SyncStateName | 'slow' | 'storage' {
  if (name !== 'delayed') return name;
  if (!(lastError instanceof ApiError)) return 'storage';
  return hasApiErrorCode(lastError, 'timeout') ? 'slow' : 'delayed';
}
