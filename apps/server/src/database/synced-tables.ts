import { TABLE_NAMES, tableSchemas, type TableName } from '@spineout/logic';
import { getTableColumns, getTableName, type Column, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import * as schema from './schema';
import { TIMESTAMP_SQL_TYPE } from './schema/columns';

export interface SyncedColumn {
  /** The key in the logic package's row. */
  field: string;
  sqlName: string;
  sqlType: string;
}

export interface SyncedTable {
  storeIdSqlName: string;
  /** One column per field of the logic schema. Other columns are server-only. */
  columns: SyncedColumn[];
  /** Its result rows are the logic package's rows, with no further mapping. */
  selectList: string;
}

/** Pairs each logic schema with the Drizzle table of the same name. A mismatch fails at start-up. */
export const syncedTables = Object.fromEntries(
  TABLE_NAMES.map((tableName) => [tableName, describeTable(tableName)]),
) as Record<TableName, SyncedTable>;

function describeTable(tableName: TableName): SyncedTable {
  const table = Object.values<Table>(schema).find((entry) => getTableName(entry) === tableName);
  if (!table) throw new Error(`database/schema/index.ts exports no table named ${tableName}`);

  const columnsByField: Record<string, Column> = getTableColumns(table);
  const columns = Object.keys(tableSchemas[tableName].shape).map((field) => {
    const column = columnsByField[field];
    if (!column) throw new Error(`Drizzle table ${tableName} has no column for field ${field}`);
    return { field, sqlName: toSnakeCase(field), sqlType: column.getSQLType() };
  });
  const selectList = columns
    .map((column) => `${buildColumnExpression(column)} as "${column.field}"`)
    .join(', ');
  return { storeIdSqlName: tableName === 'stores' ? 'id' : 'store_id', columns, selectList };
}

function buildColumnExpression({ sqlName, sqlType }: SyncedColumn): string {
  if (sqlType === TIMESTAMP_SQL_TYPE) {
    return `to_char("${sqlName}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  if (sqlType === 'date') return `to_char("${sqlName}", 'YYYY-MM-DD')`;
  // The driver returns bigint as a string. float8 is exact for every safe integer.
  if (sqlType === 'bigint') return `"${sqlName}"::float8`;
  return `"${sqlName}"`;
}
