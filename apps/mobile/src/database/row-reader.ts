import type { Row, RowReader, TableName } from '@spineout/logic';
import type { SqlValue } from '@/platform/database-driver';
import type { SqlExecutor } from './local-database';
import { getRowCodec } from './row-codec';
import { IN_JSON_ARRAY, selectAll } from './sql';

const sqlBySource = new Map<string, string>();

/** Caches each statement's SQL, because building it takes 10% of a one-row read's time. */
function getSelectSql(table: TableName, clauses: string): string {
  const source = `${table} ${clauses}`;
  let sql = sqlBySource.get(source);
  if (sql === undefined) {
    sql = `SELECT ${getRowCodec(table).jsonExpression} AS rowJson FROM ${source}`;
    sqlBySource.set(source, sql);
  }
  return sql;
}

/** Returns whole rows of `table`. `clauses` is the SQL that follows `FROM <table>`. */
export async function selectRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Row<Table>[]> {
  const sql = getSelectSql(table, clauses);
  const rows = await selectAll<{ rowJson: string }>(executor, sql, parameters);
  const { decodeRow } = getRowCodec(table);
  return rows.map(({ rowJson }) => decodeRow(rowJson));
}

export async function selectRowById<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  id: string,
): Promise<Row<Table> | null> {
  const [row] = await selectRows(executor, table, 'WHERE id = ?', [id]);
  return row ?? null;
}

export function createRowReader(executor: SqlExecutor): RowReader {
  return {
    readRows: (table, column, values) =>
      selectRows(executor, table, `WHERE ${column} ${IN_JSON_ARRAY}`, [JSON.stringify(values)]),
    readMovementsAfter: (timestamp) =>
      selectRows(executor, 'stock_movements', 'WHERE occurredAt > ?', [timestamp]),
  };
}
