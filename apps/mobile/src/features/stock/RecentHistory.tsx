import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup, SectionHeader, VStack } from '@/components';
import { useIsHistoryIncomplete } from '@/features/session/useIsHistoryIncomplete';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { HISTORY_TABLES, listHistoryEntries } from './movement-history';
import { MovementRow } from './MovementRow';

const VISIBLE_ENTRY_COUNT = 3;

export function RecentHistory({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHistoryIncomplete = useIsHistoryIncomplete();
  const { data: entries } = useLocalQuery({
    queryKey: ['recentHistory', productId],
    tables: HISTORY_TABLES,
    read: (executor) => listHistoryEntries(executor, productId, VISIBLE_ENTRY_COUNT + 1),
  });
  if (!entries) return null;

  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('ProductHistory', { productId }),
  };
  return (
    <VStack>
      <SectionHeader
        title={t('stock.history')}
        action={entries.length > VISIBLE_ENTRY_COUNT ? seeAllAction : undefined}
      />
      <RowGroup>
        {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry) => (
          <MovementRow key={entry.id} entry={entry} />
        ))}
        {isHistoryIncomplete && (
          <GroupRow
            title={t('stock.historyDownloading')}
            subtitle={t('reports.historyIncomplete')}
            leading={<IconTile icon={CloudDownload} />}
          />
        )}
        {entries.length === 0 && !isHistoryIncomplete && (
          <GroupRow
            title={t('stock.noHistory')}
            subtitle={t('stock.noHistoryHint')}
            leading={<IconTile icon={History} />}
          />
        )}
      </RowGroup>
    </VStack>
  );
}
