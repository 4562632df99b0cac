import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader, Text, VStack } from '@/components';
import { getErrorCodeMessage } from '@/features/errors/error-message';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import { MAX_PUSH_ATTEMPTS } from '@/sync/outbox';
import { AttentionCard } from './AttentionCard';
import type { Remedy } from './change-description';
import type { OutboxGroup, OutboxGroupList } from './outbox-groups';

interface AttentionSectionProps {
  flaggedCount: number;
  rejected: OutboxGroupList;
  onDiscard: (group: OutboxGroup) => void;
}

export function AttentionSection({
  flaggedCount,
  rejected,
  onDiscard,
}: AttentionSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const navigation = useNavigation();
  const { executeMutations, syncScheduler } = useSession();
  const { isReadOnly } = useAccount();
  const showToast = useShowToast();
  const applyRemedy = useAction(async (group: OutboxGroup, remedy: Remedy) => {
    if ('navigationAction' in remedy) {
      navigation.dispatch(remedy.navigationAction);
      return;
    }
    await executeMutations(remedy.mutations, group.itemIds);
    showToast({ message: t('sync.remedyDone') });
  });
  if (flaggedCount === 0 && rejected.groups.length === 0) return null;

  return (
    <VStack>
      <SectionHeader title={t('sync.sections.needsAttention')} />
      <VStack gap="md">
        {flaggedCount > 0 && (
          <AttentionCard
            title={t('sync.flaggedTitle', { count: flaggedCount })}
            message={t('sync.flaggedMessage', { attempts: MAX_PUSH_ATTEMPTS })}
            actions={[{ label: t('common.retry'), onPress: () => void syncScheduler.syncNow() }]}
          />
        )}
        {rejected.groups.map((group) => (
          <AttentionCard
            key={group.key}
            title={group.rejectedTitle ?? t('sync.rejectedTitle', { change: group.title })}
            details={joinDetails(
              !group.rejectedTitle && group.subject,
              formatRecentTime(group.latestCreatedAt),
            )}
            message={
              group.rejectedReason ?? getErrorCodeMessage(t, group.errorCode ?? 'unexpected')
            }
            actions={[
              ...(group.remedies ?? [])
                .filter((remedy) => !isReadOnly || 'navigationAction' in remedy)
                .map((remedy) => ({
                  label: remedy.label,
                  onPress: () => applyRemedy.run(group, remedy),
                })),
              { label: t('sync.discard'), onPress: () => onDiscard(group) },
            ]}
          />
        ))}
        {rejected.omittedItemCount > 0 && (
          <Text variant="secondary" color="textSecondary">
            {t('sync.moreChanges', { count: rejected.omittedItemCount })}
          </Text>
        )}
      </VStack>
    </VStack>
  );
}
