import { splitSearchTerms, type CountLine, type Product } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';

export const SESSION_SEGMENTS = ['counted', 'uncounted'] as const;
export type SessionSegment = (typeof SESSION_SEGMENTS)[number];
/** `search` lists the uncounted lines, followed by the counted ones. */
export type SessionListName = SessionSegment | 'search';

export type SessionLine = Pick<CountLine, 'productId' | 'counted' | 'lastScannedAt' | 'resetAt'> &
  Pick<Product, 'kind' | 'code' | 'title' | 'author' | 'category' | 'location'>;

export interface LineSearch {
  countId: string;
  listName: SessionListName;
  text: string;
}

const LINE_COLUMNS =
  'productId, counted, lastScannedAt, resetAt, kind, code, title, author, category, location';

// The lists are read again after every scan. CROSS JOIN and INDEXED BY fix a query plan that reads
// an index in list order and stops at the limit, instead of sorting the whole count.
const LINE_GROUPS = {
  counted: {
    source: 'count_lines CROSS JOIN products',
    condition: 'lastScannedAt IS NOT NULL',
    order: 'lastScannedAt DESC',
  },
  reset: {
    source: 'count_lines INDEXED BY count_lines_reset CROSS JOIN products',
    condition: 'lastScannedAt IS NULL AND resetAt IS NOT NULL',
    order: 'resetAt DESC',
  },
  neverCounted: {
    source: 'products CROSS JOIN count_lines INDEXED BY count_lines_product',
    condition: 'lastScannedAt IS NULL AND resetAt IS NULL',
    order: 'searchText',
  },
};

const GROUPS_BY_LIST: Record<SessionListName, (keyof typeof LINE_GROUPS)[]> = {
  counted: ['counted'],
  uncounted: ['reset', 'neverCounted'],
  search: ['reset', 'neverCounted', 'counted'],
};

/** Counted lines are newest first. Uncounted lines are by title, after those sent for a recount. */
export async function searchSessionLines(
  executor: SqlExecutor,
  { countId, listName, text }: LineSearch,
  limit: number,
): Promise<SessionLine[]> {
  const terms = splitSearchTerms(text);
  const lines: SessionLine[] = [];
  for (const group of GROUPS_BY_LIST[listName]) {
    const { source, condition, order } = LINE_GROUPS[group];
    const conditions = [condition, ...terms.map(() => 'instr(searchText, ?)')];
    const groupLines = await selectAll<SessionLine>(
      executor,
      `SELECT ${LINE_COLUMNS} FROM ${source} ON products.id = productId
       WHERE countId = ? AND ${conditions.join(' AND ')} ORDER BY ${order} LIMIT ?`,
      [countId, ...terms, limit - lines.length],
    );
    lines.push(...groupLines);
  }
  return lines;
}

/** `productId` may have become an alias since it was scanned. */
export async function findSessionLine(
  executor: SqlExecutor,
  countId: string,
  productId: string,
): Promise<SessionLine | null> {
  const [line] = await selectAll<SessionLine>(
    executor,
    `SELECT ${LINE_COLUMNS} FROM count_lines JOIN products ON products.id = productId
     WHERE countId = ?
       AND productId = coalesce((SELECT productId FROM product_aliases WHERE id = ?), ?)`,
    [countId, productId, productId],
  );
  return line ?? null;
}
