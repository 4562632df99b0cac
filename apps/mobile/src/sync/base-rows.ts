import { TABLE_NAMES, type Row, type TableChanges, type TableName } from '@spineout/logic';
import type { Transaction } from '@/database/local-database';
import { getRowCodec } from '@/database/row-codec';
import { deleteRows, upsertRows } from '@/database/row-writer';
import { selectAll } from '@/database/sql';

interface BaseRow {
  tableName: TableName;
  id: string;
  rowJson: string | null;
}

/**
 * Saves the stored version of each row in `changes`, unless an earlier mutation saved it. Call it
 * before `changes` are written.
 */
export async function saveBaseRows(
  transaction: Transaction,
  changes: readonly TableChanges[],
): Promise<void> {
  for (const { table, insertedRows, previousRows } of changes) {
    const ids = [...insertedRows, ...previousRows].map((row) => row.id);
    await transaction.execute(
      `INSERT OR IGNORE INTO base_rows (tableName, id, rowJson)
       SELECT ?, ids.value, (SELECT ${getRowCodec(table).jsonExpression} FROM ${table} WHERE id = ids.value)
       FROM json_each(?) AS ids`,
      [table, JSON.stringify(ids)],
    );
  }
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
