import { type Count, formatCsv, reviewCount, UnitOfWork } from '@spineout/logic';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import type { SqlExecutor } from '@/database/local-database';
import { createRowReader } from '@/database/row-reader';
import {
  buildReviewEntries,
  readRecordEntries,
  type ResultEntry,
} from '@/features/counts/review/result-entries';
import { formatCsvAmount, formatCsvDate } from '@/features/documents/csv-formats';
import { useShareCsv } from '@/features/documents/share-hooks';
import { useAction } from '@/features/errors/useAction';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import type { CsvContext } from './report-csv';

/** Shares every line of `count` as CSV. Only an administrator may see variances. */
export function CountExportButton({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, store } = useAccount();
  const { database } = useSession();
  const shareCsv = useShareCsv();
  const exportCount = useAction(async () => {
    const entries = await database.read((executor) => readEntries(executor, count));
    const fileName = `count-${formatCsvDate(count.createdAt)}.csv`;
    shareCsv.run(fileName, formatEntriesCsv({ t, currency: store.currency }, entries));
  });

  if (!isAdmin || count.status === 'discarded') return null;
  return <IconButton icon={Share} label={t('reports.export')} onPress={exportCount.run} />;
}

async function readEntries(executor: SqlExecutor, count: Count): Promise<ResultEntry[]> {
  if (count.status === 'applied') return readRecordEntries(executor, count.id);
  const reviews = await reviewCount(new UnitOfWork(createRowReader(executor)), count);
  return buildReviewEntries(reviews, { zeroUncounted: false });
}

function formatEntriesCsv({ t, currency }: CsvContext, entries: ResultEntry[]): string {
  const header = [
    t('products.fields.code'),
    t('products.fields.title'),
    t('products.fields.location'),
    t('reports.counts.expectedColumn'),
    t('reports.counts.countedColumn'),
    t('reports.counts.varianceColumn'),
    t('orders.lines.unitCost'),
    t('reports.atCost'),
    t('common.currency'),
  ];
  const rows = entries.map(({ product, line, result: { variance, unitCost } }) => [
    product.code,
    product.title,
    product.location,
    line.expected,
    line.firstScannedAt === null ? null : line.counted,
    variance,
    formatCsvAmount(unitCost, currency),
    formatCsvAmount(variance * unitCost, currency),
    currency,
  ]);
  return formatCsv([header, ...rows]);
}
