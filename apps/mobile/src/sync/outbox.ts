import type { OutboxItem } from '@spineout/logic';
import type { SqlExecutor, Transaction } from '@/database/local-database';
import {
  executeWithValues,
  IN_JSON_ARRAY,
  insertValues,
  selectAll,
  selectOne,
} from '@/database/sql';

/** A pending item with this many failed attempts is flagged. */
export const MAX_PUSH_ATTEMPTS = 5;

/**
 * - `pending`: the server has not answered.
 * - `acknowledged`: the server has answered, and the next pull brings the outcome.
 * - `rejected`: the local effect is undone, and the item stays until the user resolves it.
 */
export type OutboxState = 'pending' | 'acknowledged' | 'rejected';

export interface OutboxEntry {
  item: OutboxItem;
  sequence: number;
  state: OutboxState;
  attempts: number;
  errorCode: string | null;
}

export interface OutboxSummary {
  /** Includes the flagged items. */
  pendingCount: number;
  flaggedCount: number;
  acknowledgedCount: number;
  rejectedCount: number;
}

interface OutboxRow extends Omit<OutboxEntry, 'item'> {
  id: string;
  tableName: string;
  op: string;
  payload: string;
  createdAt: string;
}

const NO_LIMIT = -1;

export async function appendOutboxItems(
  transaction: Transaction,
  items: readonly OutboxItem[],
): Promise<void> {
  await insertValues(
    transaction,
    'INSERT INTO outbox_items (id, tableName, op, payload, createdAt)',
    items.map((item) => [
      item.id,
      item.table,
      item.op,
      JSON.stringify(item.payload),
      item.createdAt,
    ]),
  );
  transaction.markChanged('outbox_items');
}

/** Returns the entries that are in one of `states`, oldest first. */
export async function readOutboxEntries(
  executor: SqlExecutor,
  states: readonly OutboxState[],
  limit = NO_LIMIT,
): Promise<OutboxEntry[]> {
  const rows = await selectAll<OutboxRow>(
    executor,
    `SELECT * FROM outbox_items WHERE state ${IN_JSON_ARRAY} ORDER BY sequence LIMIT ?`,
    [JSON.stringify(states), limit],
  );
  return rows.map(
    ({ id, tableName, op, payload, createdAt, sequence, state, attempts, errorCode }) => {
      const item = { id, table: tableName, op, payload: JSON.parse(payload) as unknown, createdAt };
      return { item: item as OutboxItem, sequence, state, attempts, errorCode };
    },
  );
}

/** Reads only the items in the index outbox_items_sent, so a long offline queue costs no more. */
export function readOutboxSummary(executor: SqlExecutor): Promise<OutboxSummary> {
  return selectOne<OutboxSummary>(
    executor,
    `SELECT (SELECT count(*) FROM outbox_items)
              - count(*) FILTER (WHERE state <> 'pending') AS pendingCount,
            count(*) FILTER (WHERE state = 'pending' AND attempts >= ?) AS flaggedCount,
            count(*) FILTER (WHERE state = 'acknowledged') AS acknowledgedCount,
            count(*) FILTER (WHERE state = 'rejected') AS rejectedCount
     FROM outbox_items WHERE state <> 'pending' OR attempts > 0`,
    [MAX_PUSH_ATTEMPTS],
  );
}

export async function recordFailedAttempt(
  transaction: Transaction,
  itemIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    `UPDATE outbox_items SET attempts = attempts + 1 WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(itemIds)],
  );
  transaction.markChanged('outbox_items');
}

/** Records the server's answers to `entries`. Only a rejected item has an `errorCode`. */
export async function acknowledgeOutboxItems(
  transaction: Transaction,
  entries: readonly OutboxEntry[],
  results: readonly { id: string; errorCode?: string }[],
): Promise<void> {
  const sequencesById = new Map(entries.map(({ item, sequence }) => [item.id, sequence]));
  // Only sequence is indexed, but a new item can reuse the sequence of a discarded one.
  await executeWithValues(
    transaction,
    (valuesClause) => `WITH result (sequence, id, errorCode) AS (${valuesClause})
      UPDATE outbox_items AS item SET state = 'acknowledged', errorCode = result.errorCode
      FROM result WHERE item.sequence = result.sequence AND item.id = result.id`,
    results.map(({ id, errorCode = null }) => [sequencesById.get(id) ?? null, id, errorCode]),
  );
  transaction.markChanged('outbox_items');
}

/** Deletes the acknowledged items that the server accepted, and marks the others as rejected. */
export async function finalizeAcknowledgedItems(transaction: Transaction): Promise<void> {
  await transaction.execute(
    "DELETE FROM outbox_items WHERE state = 'acknowledged' AND errorCode IS NULL",
  );
  await transaction.execute(
    "UPDATE outbox_items SET state = 'rejected' WHERE state = 'acknowledged'",
  );
  transaction.markChanged('outbox_items');
}

/** Returns the number of deleted items. */
export async function deleteOutboxItems(
  transaction: Transaction,
  itemIds: readonly string[],
): Promise<number> {
  if (itemIds.length === 0) return 0;
  const deletedRows = await transaction.execute(
    `DELETE FROM outbox_items WHERE id ${IN_JSON_ARRAY} RETURNING id`,
    [JSON.stringify(itemIds)],
  );
  transaction.markChanged('outbox_items');
  return deletedRows.length;
}
