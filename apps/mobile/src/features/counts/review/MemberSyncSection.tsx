import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup, SectionHeader, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import type { MemberSync } from './useMemberSyncs';

export function MemberSyncSection({ members }: { members: MemberSync[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  return (
    <VStack>
      <SectionHeader title={t('counts.members.title')} />
      {members ? (
        <RowGroup>
          {members.map(({ id, displayName, lastSyncedAt, isSynced }) => (
            <GroupRow
              key={id}
              title={displayName}
              subtitle={joinDetails(
                lastSyncedAt === null ? t('sync.neverSynced') : formatRecentTime(lastSyncedAt),
                !isSynced && t('counts.members.notSyncedSince'),
              )}
              leading={
                <IconTile
                  icon={isSynced ? CloudCheck : CloudAlert}
                  color={isSynced ? 'success' : 'warning'}
                />
              }
            />
          ))}
        </RowGroup>
      ) : (
        <Text variant="secondary" color="textSecondary">
          {t('counts.members.unavailable')}
        </Text>
      )}
    </VStack>
  );
}
