import type { TableChanges } from '@spineout/logic';
import type { Transaction } from '@/database/local-database';
import { selectAll } from '@/database/sql';
import type { ChangeSet } from './change-set';

/** Appends the change set that reverts `changes`. */
export async function appendUndoEntry(
  transaction: Transaction,
  changes: readonly TableChanges[],
): Promise<void> {
  if (changes.length === 0) return;
  const undo: ChangeSet = {
    changes: Object.fromEntries(changes.map(({ table, previousRows }) => [table, previousRows])),
    deletions: changes.flatMap(({ table, insertedRows }) =>
      insertedRows.map(({ id }) => ({ table, id })),
    ),
  };
  await transaction.execute('INSERT INTO undo_log (changeSet) VALUES (?)', [JSON.stringify(undo)]);
}

/** Empties the log, and returns the change sets that restore the server's rows, in that order. */
export async function drainUndoLog(transaction: Transaction): Promise<ChangeSet[]> {
  const entries = await selectAll<{ changeSet: string }>(
    transaction,
    'SELECT changeSet FROM undo_log ORDER BY sequence DESC',
  );
  await transaction.execute('DELETE FROM undo_log');
  return entries.map((entry) => JSON.parse(entry.changeSet) as ChangeSet);
}
