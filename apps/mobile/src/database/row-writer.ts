import type { Row, TableChanges, TableName } from '@spineout/logic';
import type { Transaction } from './local-database';
import { getRowCodec } from './row-codec';
import { IN_JSON_ARRAY, insertValues } from './sql';

export async function upsertRows<Table extends TableName>(
  transaction: Transaction,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { allColumns, encodeRow } = getRowCodec(table);
  const insertClause = `INSERT OR REPLACE INTO ${table} (${allColumns.join()})`;
  await insertValues(transaction, insertClause, rows.map(encodeRow));
  transaction.markChanged(table);
}

export async function deleteRows(
  transaction: Transaction,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.execute(`DELETE FROM ${table} WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
  transaction.markChanged(table);
}

export async function writeChanges(
  transaction: Transaction,
  changes: readonly TableChanges[],
): Promise<void> {
  for (const { table, insertedRows, updatedRows, deletedIds } of changes) {
    await deleteRows(transaction, table, deletedIds);
    await upsertRows(transaction, table, [...insertedRows, ...updatedRows]);
  }
}
