import { useNavigation } from '@react-navigation/native';
import type { Count } from '@spineout/logic';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useIsHistoryIncomplete } from '@/features/session/useIsHistoryIncomplete';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { formatCountDetails } from '../count-display';
import { CountHeading } from './CountHeading';
import { readRecordEntries } from './result-entries';
import { ResultList } from './ResultList';

/** The variances and amounts of an applied count, as they were at Apply. */
export function CountRecord({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const isHistoryIncomplete = useIsHistoryIncomplete();
  const query = useLocalQuery({
    queryKey: ['countRecord', count.id],
    tables: ['count_lines'],
    read: (executor) => readRecordEntries(executor, count.id),
  });

  if (isHistoryIncomplete && query.data?.length === 0) {
    return (
      <EmptyState
        icon={CloudDownload}
        title={t('counts.downloading')}
        message={t('counts.downloadingHint')}
      />
    );
  }
  return (
    <QueryContent query={query}>
      {(entries) => (
        <ResultList
          entries={entries}
          heading={
            <CountHeading name={count.name} details={formatCountDetails(t, formatters, count)} />
          }
          onEntryPress={({ product }) =>
            navigation.navigate('ProductDetail', { productId: product.id })
          }
        />
      )}
    </QueryContent>
  );
}
