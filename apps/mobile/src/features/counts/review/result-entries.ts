import {
  calculateLineResult,
  hasLineResult,
  type ApplyOptions,
  type CountLine,
  type CountLineResult,
  type LineReview,
  type Product,
} from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectRows } from '@/database/row-reader';

/** One row of Count review, or of an applied count's record. */
export interface ResultEntry {
  line: CountLine;
  product: Product;
  result: CountLineResult;
  /** Null in a record. */
  review: LineReview | null;
}

export const RESULT_FILTERS = [
  'differences',
  'misplaced',
  'uncounted',
  'matching',
  'skipped',
] as const;
export type ResultFilter = (typeof RESULT_FILTERS)[number];

export const FILTER_PREDICATES: Record<ResultFilter, (entry: ResultEntry) => boolean> = {
  differences: ({ result }) => result.variance !== 0,
  uncounted: ({ line }) => line.firstScannedAt === null,
  matching: ({ result }) => result.outcome === 'counted' && result.variance === 0,
  misplaced: ({ result }) => result.outcome === 'misplaced',
  skipped: ({ result }) => result.outcome === 'excluded' || result.outcome === 'superseded',
};

export function buildReviewEntries(reviews: LineReview[], options: ApplyOptions): ResultEntry[] {
  return reviews
    .map((review) => ({
      line: review.line,
      product: review.product,
      result: calculateLineResult(review, options),
      review,
    }))
    .sort(compareEntries);
}

export async function readRecordEntries(
  executor: SqlExecutor,
  countId: string,
): Promise<ResultEntry[]> {
  const lines = await selectRows(executor, 'count_lines', 'WHERE countId = ?', [countId]);
  const products = await selectRows(
    executor,
    'products',
    'WHERE id IN (SELECT productId FROM count_lines WHERE countId = ?)',
    [countId],
  );
  const productsById = new Map(products.map((product) => [product.id, product]));

  const entries: ResultEntry[] = [];
  for (const line of lines.filter(hasLineResult)) {
    const product = productsById.get(line.productId);
    if (product) entries.push({ line, product, result: line, review: null });
  }
  return entries.sort(compareEntries);
}

/** The largest differences come first. Among equal ones, a line with `expected` 0 comes last. */
function compareEntries(first: ResultEntry, second: ResultEntry): number {
  const firstVariance = Math.abs(first.result.variance);
  const secondVariance = Math.abs(second.result.variance);
  return (
    secondVariance * second.result.unitCost - firstVariance * first.result.unitCost ||
    secondVariance - firstVariance ||
    Number(second.line.expected !== 0) - Number(first.line.expected !== 0) ||
    compareTitles(first.product.title, second.product.title)
  );
}

/** Avoids localeCompare, which is too slow on Hermes for thousands of lines. */
function compareTitles(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
