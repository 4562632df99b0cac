import { TABLE_NAMES, tableSchemas, type TableName } from '@spineout/logic';
import { getTableColumns, getTableName, type Column, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import * as schema from './schema';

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
  return { storeIdSqlName: tableName === 'stores' ? 'id' : 'store_id', columns };
}
