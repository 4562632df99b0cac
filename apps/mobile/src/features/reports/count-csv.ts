import { type Count, formatCsv, reviewCount, UnitOfWork } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { createRowReader } from '@/database/row-reader';
import {
  buildReviewEntries,
  readRecordEntries,
  type ResultEntry,
} from '@/features/counts/review/result-entries';
import { formatCsvAmount } from '@/features/documents/csv-formats';
import type { CsvContext } from './report-csv';

/** Returns every line of `count`, with the variance that it has or would have when applied. */
export async function readCountCsv(
  context: CsvContext,
  executor: SqlExecutor,
  count: Count,
): Promise<string> {
  return formatEntriesCsv(context, await readEntries(executor, count));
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
