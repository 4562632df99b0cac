import type { Row, TableChanges, TableName } from '@spineout/logic';
import { DERIVED_COLUMNS } from './derived-columns';
import type { Transaction } from './local-database';
import { getRowCodec } from './row-codec';
import { executeWithValues, IN_JSON_ARRAY, insertValues } from './sql';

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
  { table, updatedRows, updatedFields }: TableChanges,
): Promise<void> {
  if (updatedFields.length === 0) return;
  const { createEncoder } = getRowCodec(table);
  const derivedColumns = (DERIVED_COLUMNS[table] ?? []).filter(({ sourceFields }) =>
    sourceFields.some((field) => updatedFields.includes(field)),
  );
  const columns = [...updatedFields, ...derivedColumns.map(({ name }) => name)];
  const encoders = ['id', ...columns].map(createEncoder);
  const assignments = columns.map((column) => `${column} = source.${column}`);
  await executeWithValues(
    transaction,
    (valuesClause) => `WITH source (id, ${columns.join()}) AS (${valuesClause})
      UPDATE ${table} SET ${assignments.join()} FROM source WHERE ${table}.id = source.id`,
    updatedRows.map((row) => encoders.map((encodeColumn) => encodeColumn(row))),
  );
  transaction.markChanged(table);
}
