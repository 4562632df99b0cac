import type { LineVariance } from '@spineout/logic';
import { subMonths } from 'date-fns/subMonths';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';
import { LINE_PRODUCT_COLUMNS, type LineProduct } from '@/features/orders/line-product';

export const COUNT_REPORT_MONTH_COUNT = 12;

export interface AppliedCount {
  id: string;
  name: string;
  appliedAt: string;
  varianceAmount: number;
}

export interface CountDifferences extends AppliedCount {
  /** The lines with a variance, at the cost that applying the count froze. */
  lines: (LineVariance & LineProduct)[];
}

export function listAppliedCounts(executor: SqlExecutor, today: Date): Promise<AppliedCount[]> {
  return selectAll(
    executor,
    `SELECT id, name, appliedAt, varianceAmount FROM counts
     WHERE status = 'applied' AND appliedAt >= ? ORDER BY appliedAt DESC`,
    [subMonths(today, COUNT_REPORT_MONTH_COUNT).toISOString()],
  );
}

export async function listCountDifferences(
  executor: SqlExecutor,
  today: Date,
): Promise<CountDifferences[]> {
  const counts: CountDifferences[] = [];
  for (const count of await listAppliedCounts(executor, today)) {
    const lines = await selectAll<LineVariance & LineProduct>(
      executor,
      `SELECT variance, unitCost, ${LINE_PRODUCT_COLUMNS}
       FROM count_lines AS line JOIN products AS product ON product.id = productId
       WHERE countId = ? AND variance <> 0`,
      [count.id],
    );
    counts.push({ ...count, lines });
  }
  return counts;
}
