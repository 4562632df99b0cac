import type { TableName } from '@spineout/logic';

/**
 * Selects the rows that a first sync defers until the client is current. $1 is the store's id, and
 * $3 is the first sync's `maxVersion`. A condition is evaluated again for each page, so its result
 * for a row must never change: it may depend on another row only if that row is immutable and its
 * sync_version is at most $3.
 */
export const historyConditions: Partial<Record<TableName, string>> = {
  stock_movements: 'true',
  count_lines: `count_id in (
    select id from counts
    where store_id = $1 and status in ('applied', 'discarded') and sync_version <= $3)`,
};
