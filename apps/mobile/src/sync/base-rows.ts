import { TABLE_NAMES, type Row, type TableChanges, type TableName } from '@spineout/logic';
import type { Transaction } from '@/database/local-database';
import { deleteRows, upsertRows } from '@/database/row-writer';
import { insertValues, selectAll } from '@/database/sql';

interface BaseRow {
  tableName: TableName;
  id: string;
  rowJson: string | null;
}

/** Saves the server version of each row in `changes`, unless an earlier mutation saved it. */
export async function saveBaseRows(
  transaction: Transaction,
  changes: readonly TableChanges[],
): Promise<void> {
  const valueRows = changes.flatMap(({ table, insertedRows, previousRows }) => [
    ...insertedRows.map((row) => [table, row.id, null]),
    ...previousRows.map((row) => [table, row.id, JSON.stringify(row)]),
  ]);
  await insertValues(
    transaction,
    'INSERT OR IGNORE INTO base_rows (tableName, id, rowJson)',
    valueRows,
  );
}

/** Undoes every local mutation by restoring the saved server versions. */
export async function restoreBaseRows(transaction: Transaction): Promise<void> {
  const baseRows = await selectAll<BaseRow>(transaction, 'SELECT * FROM base_rows');
  for (const table of TABLE_NAMES) {
    const localOnlyIds: string[] = [];
    const serverRows: Row<TableName>[] = [];
    for (const { tableName, id, rowJson } of baseRows) {
      if (tableName !== table) continue;
      if (rowJson === null) localOnlyIds.push(id);
      else serverRows.push(JSON.parse(rowJson) as Row<TableName>);
    }
    await deleteRows(transaction, table, localOnlyIds);
    await upsertRows(transaction, table, serverRows);
  }
  await transaction.execute('DELETE FROM base_rows');
}
