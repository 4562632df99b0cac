import type { Row, RowReader, TableName } from '@spineout/logic';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { QueryExecutor } from './connection';
import { TIMESTAMP_SQL_TYPE } from './schema/columns';
import { syncedTables, type SyncedColumn } from './synced-tables';

export function createRowReader(executor: QueryExecutor, storeId: string): RowReader {
  async function selectRows<Table extends TableName>(
    table: Table,
    condition: SQL,
  ): Promise<Row<Table>[]> {
    const { rows } = await executor.execute(sql`
      select ${buildSelectList(table)} from ${sql.identifier(table)}
      where ${buildStoreCondition(table, storeId)} and ${condition}`);
    return rows as Row<Table>[];
  }

  return {
    readRows: (table, column, values) =>
      selectRows(table, sql`${sql.identifier(toSnakeCase(column))} = any(${sql.param(values)})`),
    readMovementsAfter: (timestamp) =>
      selectRows('stock_movements', sql`occurred_at > ${timestamp}`),
  };
}

export function buildStoreCondition(table: TableName, storeId: string): SQL {
  return sql`${sql.identifier(syncedTables[table].storeIdSqlName)} = ${storeId}`;
}

/** Returns a select list whose result rows are the logic package's rows, with no further mapping. */
export function buildSelectList(table: TableName): SQL {
  const expressions = syncedTables[table].columns.map(
    (column) => `${buildColumnExpression(column)} as "${column.field}"`,
  );
  return sql.raw(expressions.join(', '));
}

function buildColumnExpression({ sqlName, sqlType }: SyncedColumn): string {
  if (sqlType === TIMESTAMP_SQL_TYPE) {
    return `to_char("${sqlName}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  // The driver returns bigint as a string. float8 is exact for every safe integer.
  if (sqlType === 'bigint') return `"${sqlName}"::float8`;
  return `"${sqlName}"`;
}
