import type { Row, TableChanges, TableName } from '@spineout/logic';
import type { SqlValue } from '@/platform/database-driver';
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
  for (const tableChanges of changes) {
    await deleteRows(transaction, tableChanges.table, tableChanges.deletedIds);
    await upsertRows(transaction, tableChanges.table, tableChanges.insertedRows);
    await updateRows(transaction, tableChanges);
  }
}

/** Assigns only the changed columns, so that SQLite leaves the other columns' indexes alone. */
async function updateRows(
  transaction: Transaction,
  { table, updatedRows, previousRows }: TableChanges,
): Promise<void> {
  const { allColumns, encodeRow } = getRowCodec(table);
  const previousValuesById = new Map(previousRows.map((row) => [row.id, encodeRow(row)]));
  const changedColumns = new Set<string>();
  const valueRows: SqlValue[][] = [];
  for (const row of updatedRows) {
    const values = encodeRow(row);
    const previousValues = previousValuesById.get(row.id);
    for (const [index, column] of allColumns.entries()) {
      if (values[index] !== previousValues?.[index]) changedColumns.add(column);
    }
    valueRows.push(values);
  }
  if (changedColumns.size === 0) return;

  const assignments = [...changedColumns].map((column) => `${column} = excluded.${column}`);
  await insertValues(
    transaction,
    `INSERT INTO ${table} (${allColumns.join()})`,
    valueRows,
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
  );
  transaction.markChanged(table);
}
