import type { TableChanges, TableName } from '@spineout/logic';
import { sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from './connection';
import { buildStoreCondition } from './row-reader';
import { syncedTables } from './synced-tables';

interface WriteTarget {
  storeId: string;
  syncVersion: number;
}

/** Persists `changes` with at most three statements per table, whatever the row count. */
export async function writeChanges(
  transaction: QueryExecutor,
  target: WriteTarget,
  changes: TableChanges[],
): Promise<void> {
  for (const { table, insertedRows, updatedRows } of changes) {
    if (updatedRows.length > 0) await transaction.execute(buildUpdate(target, table, updatedRows));
    if (insertedRows.length > 0) {
      await transaction.execute(buildInsert(target, table, insertedRows));
    }
  }
  // A table follows the tables that it references, so deletions run in reverse order.
  for (const { table, deletedIds } of changes.toReversed()) {
    if (deletedIds.length > 0) await transaction.execute(buildDelete(target, table, deletedIds));
  }
}

function buildInsert({ storeId, syncVersion }: WriteTarget, table: TableName, rows: object[]): SQL {
  const { storeIdSqlName, columns } = syncedTables[table];
  // The store id comes from the transaction, never from a row.
  const rowColumns = columns.filter((column) => column.sqlName !== storeIdSqlName);
  const sqlNames = rowColumns.map((column) => `"${column.sqlName}"`).join(', ');
  const recordType = rowColumns.map((column) => `"${column.field}" ${column.sqlType}`).join(', ');
  return sql`
    insert into ${sql.identifier(table)}
      (${sql.identifier(storeIdSqlName)}, sync_version, ${sql.raw(sqlNames)})
    select ${storeId}::uuid, ${syncVersion}::bigint, source.*
    from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.raw(recordType)})`;
}

/** An upsert always uses the primary key. A joined update is quadratic without statistics. */
function buildUpdate(target: WriteTarget, table: TableName, rows: object[]): SQL {
  const { storeIdSqlName, columns } = syncedTables[table];
  const keyNames = [...new Set([storeIdSqlName, 'id'])];
  const assignments = ['sync_version', ...columns.map((column) => column.sqlName)]
    .filter((sqlName) => !keyNames.includes(sqlName))
    .map((sqlName) => `"${sqlName}" = excluded."${sqlName}"`);
  return sql`
    ${buildInsert(target, table, rows)}
    on conflict (${sql.raw(keyNames.join(', '))}) do update set ${sql.raw(assignments.join(', '))}`;
}

function buildDelete({ storeId, syncVersion }: WriteTarget, table: TableName, ids: string[]): SQL {
  return sql`
    with deleted_rows as (
      delete from ${sql.identifier(table)}
      where ${buildStoreCondition(table, storeId)} and id = any(${sql.param(ids)})
      returning id
    )
    insert into deletions (store_id, id, sync_version, table_name, row_id)
    select ${storeId}::uuid, gen_random_uuid(), ${syncVersion}::bigint, ${table}::text, id
    from deleted_rows`;
}
