import type { Product } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll, selectOne } from '@/database/sql';

export type ValueGrouping = 'category' | 'location';

export interface ValueGroupFilter {
  grouping: ValueGrouping;
  groupKey: string | null;
}

export interface StockValue {
  titleCount: number;
  copyCount: number;
  costAmount: number;
  retailAmount: number;
  missingCostCount: number;
}

export interface ValueGroup extends StockValue {
  groupKey: string | null;
  name: string | null;
}

export type StockedProduct = Pick<
  Product,
  | 'id'
  | 'kind'
  | 'code'
  | 'title'
  | 'category'
  | 'location'
  | 'onHand'
  | 'costPrice'
  | 'retailPrice'
>;
export const STOCKED_PRODUCT_COLUMNS =
  'id, kind, code, title, category, location, onHand, costPrice, retailPrice';

/** Negative stock is a recording error, and must not reduce the value of the copies that exist. */
export const IS_STOCKED = 'onHand > 0 AND NOT archived';

const GROUP_KEY_COLUMNS = { category: 'category', location: 'locationKey' };
const VALUE_COLUMNS = `count(*) AS titleCount, total(onHand) AS copyCount,
  total(onHand * costPrice) AS costAmount, total(onHand * retailPrice) AS retailAmount,
  total(costPrice = 0) AS missingCostCount`;

export function readStockValue(executor: SqlExecutor): Promise<StockValue> {
  return selectOne(executor, `SELECT ${VALUE_COLUMNS} FROM products WHERE ${IS_STOCKED}`);
}

export function listValueGroups(
  executor: SqlExecutor,
  grouping: ValueGrouping,
): Promise<ValueGroup[]> {
  return selectAll(
    executor,
    `SELECT ${GROUP_KEY_COLUMNS[grouping]} AS groupKey, min(${grouping}) AS name, ${VALUE_COLUMNS}
     FROM products WHERE ${IS_STOCKED} GROUP BY groupKey ORDER BY costAmount DESC, groupKey`,
  );
}

export function listStockedProducts(
  executor: SqlExecutor,
  filter?: ValueGroupFilter,
): Promise<StockedProduct[]> {
  const groupCondition = filter ? `AND ${GROUP_KEY_COLUMNS[filter.grouping]} IS ?` : '';
  return selectAll(
    executor,
    `SELECT ${STOCKED_PRODUCT_COLUMNS} FROM products WHERE ${IS_STOCKED} ${groupCondition}
     ORDER BY onHand * costPrice DESC, searchText`,
    filter ? [filter.groupKey] : [],
  );
}

export function calculateCostAmount({ onHand, costPrice }: StockedProduct): number {
  return onHand * costPrice;
}
