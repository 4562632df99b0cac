import { hasLineResult, type CountLine, type CountLineResult } from '@spineout/logic';
import { subMonths } from 'date-fns/subMonths';
import type { SqlExecutor } from '@/database/local-database';
import { selectRows } from '@/database/row-reader';
import { IN_JSON_ARRAY, selectAll } from '@/database/sql';
import type { LineProduct } from '@/features/orders/line-product';

export const COUNT_REPORT_MONTH_COUNT = 12;

export interface AppliedCount {
  id: string;
  name: string;
  appliedAt: string;
  varianceAmount: number;
}

export interface CountDifferences extends AppliedCount {
  /** The lines with a variance, at the cost that applying the count froze. */
  lines: (CountLine & CountLineResult & { product: LineProduct | undefined })[];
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
    const rows = await selectRows(executor, 'count_lines', 'WHERE countId = ? AND variance <> 0', [
      count.id,
    ]);
    const products = await selectAll<LineProduct & { id: string }>(
      executor,
      `SELECT id, kind, code, title FROM products WHERE id ${IN_JSON_ARRAY}`,
      [JSON.stringify(rows.map((row) => row.productId))],
    );
    const productsById = new Map(products.map((product) => [product.id, product]));
    const lines = rows
      .filter(hasLineResult)
      .map((line) => ({ ...line, product: productsById.get(line.productId) }));
    counts.push({ ...count, lines });
  }
  return counts;
}
