import type { TableChanges } from '@spineout/logic';
import type { QueryExecutor } from './connection';
import { runPreparedQuery, runQuery } from './query';
import { syncedTables, type SyncedColumn } from './synced-tables';

interface WriteTarget {
  transaction: QueryExecutor;
  storeId: string;
  syncVersion: number;
}

/** Persists `changes` with at most three statements per table, whatever the row count. */
export async function writeChanges(target: WriteTarget, changes: TableChanges[]): Promise<void> {
  for (const tableChanges of changes) {
    await updateRows(target, tableChanges);
    await insertRows(target, tableChanges);
  }
  // A table follows the tables that it references, so deletions run in reverse order.
  for (const tableChanges of changes.toReversed()) await deleteRows(target, tableChanges);
}

async function insertRows(
  { transaction, storeId, syncVersion }: WriteTarget,
  { table, insertedRows }: TableChanges,
): Promise<void> {
  if (insertedRows.length === 0) return;
  const { storeIdSqlName, columns } = syncedTables[table];
  // The store id comes from the transaction, never from a row.
  const rowColumns = columns.filter((column) => column.sqlName !== storeIdSqlName);
  const arrayParameters = rowColumns.map(({ sqlType }, index) => `$${index + 3}::${sqlType}[]`);
  await runPreparedQuery(
    transaction,
    `insert into ${table} (${storeIdSqlName}, sync_version, ${buildColumnList(rowColumns)})
     select $1, $2, * from unnest(${arrayParameters.join(', ')})`,
    [storeId, syncVersion, ...rowColumns.map((column) => listColumnValues(insertedRows, column))],
  );
}

/**
 * Each row looks up its values by id, because a joined update is quadratic without statistics.
 * `offset 0` keeps the planner from repeating that lookup for each column.
 */
async function updateRows(
  { transaction, storeId, syncVersion }: WriteTarget,
  { table, updatedRows, updatedFields }: TableChanges,
): Promise<void> {
  const { storeIdSqlName, columns } = syncedTables[table];
  const updatedColumns = columns.filter(
    (column) => column.sqlName !== storeIdSqlName && updatedFields.includes(column.field),
  );
  if (updatedColumns.length === 0) return;

  const valuesById = Object.fromEntries(
    updatedRows.map((row) => [row.id, listRowValues(row, updatedColumns)]),
  );
  const valueExpressions = updatedColumns.map(
    ({ sqlType }, index) => `(row_values ->> ${index})::${sqlType}`,
  );
  await runQuery(
    transaction,
    `update ${table}
     set sync_version = $2, (${buildColumnList(updatedColumns)}) = (
       select ${valueExpressions.join(', ')}
       from (select $3::jsonb -> ${table}.id::text as row_values offset 0) as source)
     where ${storeIdSqlName} = $1 and id = any($4)`,
    [storeId, syncVersion, JSON.stringify(valuesById), Object.keys(valuesById)],
  );
}

async function deleteRows(
  { transaction, storeId, syncVersion }: WriteTarget,
  { table, deletedIds }: TableChanges,
): Promise<void> {
  if (deletedIds.length === 0) return;
  await runQuery(
    transaction,
    `with deleted_rows as (
       delete from ${table} where ${syncedTables[table].storeIdSqlName} = $1 and id = any($3)
       returning id
     )
     insert into deletions (store_id, id, sync_version, table_name, row_id)
     select $1, gen_random_uuid(), $2, $4, id from deleted_rows`,
    [storeId, syncVersion, deletedIds, table],
  );
}

function listColumnValues(
  rows: Record<string, unknown>[],
  { field, sqlType }: SyncedColumn,
): unknown[] {
  return rows.map((row) => (sqlType === 'jsonb' ? JSON.stringify(row[field]) : row[field]));
}

function listRowValues(row: Record<string, unknown>, columns: SyncedColumn[]): unknown[] {
  return columns.map(({ field }) => row[field]);
}

function buildColumnList(columns: SyncedColumn[]): string {
  return columns.map((column) => `"${column.sqlName}"`).join(', ');
}
