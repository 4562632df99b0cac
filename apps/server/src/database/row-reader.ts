import type { Row, RowReader, TableName } from '@spineout/logic';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { QueryExecutor } from './connection';
import { runQuery } from './query';
import { syncedTables } from './synced-tables';

export function createRowReader(executor: QueryExecutor, storeId: string): RowReader {
  /** `condition` refers to `value` as $2. */
  function selectRows<Table extends TableName>(
    table: Table,
    condition: string,
    value: unknown,
  ): Promise<Row<Table>[]> {
    const { selectList, storeIdSqlName } = syncedTables[table];
    return runQuery(
      executor,
      `select ${selectList} from ${table} where ${storeIdSqlName} = $1 and ${condition}`,
      [storeId, value],
    );
  }

  return {
    readRows: (table, column, values) =>
      selectRows(table, `"${toSnakeCase(column)}" = any($2)`, values),
    readMovementsAfter: (timestamp) => selectRows('stock_movements', 'occurred_at > $2', timestamp),
  };
}
