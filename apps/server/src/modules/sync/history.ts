import type { TableName } from '@spineout/logic';
import { sql, type SQL } from 'drizzle-orm';

type HistoryCondition = (firstSync: { storeId: string; maxVersion: number }) => SQL;

/**
 * Selects the rows that a first sync defers until the client is current. A condition is evaluated
 * again for each page, so its result for a row must never change: it may depend on another row only
 * if that row is immutable and its sync_version is at most `maxVersion`.
 */
export const historyConditions: Partial<Record<TableName, HistoryCondition>> = {
  stock_movements: () => sql`true`,
  count_lines: ({ storeId, maxVersion }) => sql`count_id in (
    select id from counts
    where store_id = ${storeId} and status in ('applied', 'discarded')
      and sync_version <= ${maxVersion})`,
};
