import type { RowReader, TableName } from '@spineout/logic';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { QueryExecutor } from './connection';
import { restrictToIds, runQuery } from './query';
import { syncedTables } from './synced-tables';

export function createRowReader(executor: QueryExecutor, storeId: string): RowReader {
  return {
    readRows(table, column, values) {
      const select = buildStoreSelect(table);
      const query =
        column === 'id'
          ? restrictToIds(select)
          : `${select} and "${toSnakeCase(column)}" = any($2)`;
      return runQuery(executor, query, [storeId, values]);
    },

    readMovementsAfter(timestamp) {
      const query = `${buildStoreSelect('stock_movements')} and occurred_at > $2`;
      return runQuery(executor, query, [storeId, timestamp]);
    },
  };
}

/** Selects the rows of the store whose id is $1. */
function buildStoreSelect(table: TableName): string {
  const { selectList, storeIdSqlName } = syncedTables[table];
  return `select ${selectList} from ${table} where ${storeIdSqlName} = $1`;
}
