import type { UnitOfWork } from '@spineout/logic';
import type { Transaction } from '@/database/local-database';
import { createRowReader } from '@/database/row-reader';
import { writeChanges } from '@/database/row-writer';
import { selectAll } from '@/database/sql';
import type { ChangeSet } from './change-set';

/** Writes the changes of `unitOfWork`, and appends the change set that reverts them. */
export async function writeWithUndo(
  transaction: Transaction,
  unitOfWork: UnitOfWork,
): Promise<void> {
  const changes = unitOfWork.getChanges();
  if (changes.length === 0) return;
  const undo: ChangeSet = {
    changes: Object.fromEntries(changes.map(({ table, previousRows }) => [table, previousRows])),
    deletions: changes.flatMap(({ table, insertedRows }) =>
      insertedRows.map(({ id }) => ({ table, id })),
    ),
  };
  await transaction.execute('INSERT INTO undo_log (changeSet) VALUES (?)', [JSON.stringify(undo)]);
  await writeChanges(transaction, changes);
}

/**
 * Turns each buffered insert whose id is already stored into an update, so that the undo restores
 * that row instead of deleting it. A replay needs this: after a 403, a delayed request can still
 * apply a queued item, and the pull then brings the rows with its derived ids.
 */
export async function loadReplacedRows(
  transaction: Transaction,
  unitOfWork: UnitOfWork,
): Promise<void> {
  for (const { table, insertedRows } of unitOfWork.getChanges()) {
    const ids = insertedRows.map((row) => row.id);
    const storedRows = await createRowReader(transaction).readRows(table, 'id', ids);
    for (const row of storedRows) unitOfWork.addStoredRow(table, row);
  }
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
