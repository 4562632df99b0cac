import type { TableChanges } from '@spineout/logic';
import type { Transaction } from '@/database/local-database';
import { createRowReader } from '@/database/row-reader';
import { selectAll } from '@/database/sql';
import type { ChangeSet } from './change-set';

/** Appends the change set that reverts `changes`. Call it before `changes` are written. */
export async function appendUndoEntry(
  transaction: Transaction,
  changes: readonly TableChanges[],
): Promise<void> {
  if (changes.length === 0) return;
  const rowReader = createRowReader(transaction);
  const undo: ChangeSet = { changes: {}, deletions: [] };
  for (const { table, insertedRows, previousRows } of changes) {
    const insertedIds = insertedRows.map((row) => row.id);
    // A replayed insert can replace a pulled row that has the same derived id.
    const replacedRows =
      insertedIds.length > 0 ? await rowReader.readRows(table, 'id', insertedIds) : [];
    for (const id of insertedIds) undo.deletions.push({ table, id });
    undo.changes = { ...undo.changes, [table]: [...previousRows, ...replacedRows] };
  }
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
