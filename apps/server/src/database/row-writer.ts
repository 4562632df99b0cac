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
  await runPreparedQuery(
    transaction,
    `insert into ${table} (${storeIdSqlName}, sync_version, ${buildColumnList(rowColumns)})
     select $1, $2, source.*
     from json_to_recordset($3) as source(${buildRecordType(rowColumns)})`,
    [storeId, syncVersion, JSON.stringify(insertedRows)],
  );
}

/** Each row looks up its values by id, because a joined update is quadratic without statistics. */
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
    updatedRows.map((row) => [row.id, pickFields(row, updatedFields)]),
  );
  await runQuery(
    transaction,
    `update ${table}
     set sync_version = $2, (${buildColumnList(updatedColumns)}) = (
       select * from jsonb_to_record($3::jsonb -> ${table}.id::text)
         as source(${buildRecordType(updatedColumns)}))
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

function pickFields(row: Record<string, unknown>, fields: string[]): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const field of fields) values[field] = row[field];
  return values;
}

function buildColumnList(columns: SyncedColumn[]): string {
  return columns.map((column) => `"${column.sqlName}"`).join(', ');
}

function buildRecordType(columns: SyncedColumn[]): string {
  return columns.map((column) => `"${column.field}" ${column.sqlType}`).join(', ');
}
