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
     select $1, $2, * from unnest(${buildArrayParameters(rowColumns)})`,
    [storeId, syncVersion, ...rowColumns.map((column) => listColumnValues(insertedRows, column))],
  );
}

/**
 * The store id is a column of the source. As a constant, it would make a planner without statistics
 * expect few rows in the store, and compare each of them with each source row.
 */
async function updateRows(
  { transaction, storeId, syncVersion }: WriteTarget,
  { table, updatedRows, updatedFields }: TableChanges,
): Promise<void> {
  if (updatedFields.length === 0) return;
  const { storeIdSqlName, columns } = syncedTables[table];
  const sourceColumns = columns.filter(
    ({ sqlName, field }) =>
      field === 'id' || (sqlName !== storeIdSqlName && updatedFields.includes(field)),
  );
  const assignments = sourceColumns
    .filter(({ field }) => field !== 'id')
    .map(({ sqlName }) => `"${sqlName}" = source."${sqlName}"`);
  await runQuery(
    transaction,
    `update ${table} as target set ${[...assignments, 'sync_version = $2'].join(', ')}
     from unnest($1::uuid[], ${buildArrayParameters(sourceColumns)})
       as source(store_id, ${buildColumnList(sourceColumns)})
     where target.${storeIdSqlName} = source.store_id and target.id = source.id`,
    [
      updatedRows.map(() => storeId),
      syncVersion,
      ...sourceColumns.map((column) => listColumnValues(updatedRows, column)),
    ],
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

/** Returns one array parameter per column, from $3 on. */
function buildArrayParameters(columns: SyncedColumn[]): string {
  return columns.map(({ sqlType }, index) => `$${index + 3}::${sqlType}[]`).join(', ');
}

function buildColumnList(columns: SyncedColumn[]): string {
  return columns.map((column) => `"${column.sqlName}"`).join(', ');
}
