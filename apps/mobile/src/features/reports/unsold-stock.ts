import type { Product } from '@spineout/logic';
import { subMonths } from 'date-fns/subMonths';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';
import { IS_STOCKED, STOCKED_PRODUCT_COLUMNS, type StockedProduct } from './stock-value';

export const DEFAULT_UNSOLD_MONTH_COUNT = 6;

export interface UnsoldProduct extends StockedProduct, Pick<Product, 'supplierId' | 'reserved'> {
  lastSoldAt: string | null;
}

/**
 * Lists the products that had stock `monthCount` months ago, still have stock and have no net sales
 * since. An undo has the time of its sale, so grouping by time keeps both out of `lastSoldAt`.
 */
export function listUnsoldProducts(
  executor: SqlExecutor,
  today: Date,
  monthCount: number,
): Promise<UnsoldProduct[]> {
  const cutoff = subMonths(today, monthCount).toISOString();
  return selectAll(
    executor,
    `SELECT ${STOCKED_PRODUCT_COLUMNS}, supplierId, reserved,
       (SELECT occurredAt FROM sales WHERE productId = products.id
        GROUP BY occurredAt HAVING sum(qty) > 0 ORDER BY occurredAt DESC LIMIT 1) AS lastSoldAt
     FROM products
     WHERE ${IS_STOCKED}
       AND (SELECT total(qty) FROM sales WHERE productId = products.id AND occurredAt >= ?) <= 0
       AND onHand > (SELECT total(delta) FROM stock_movements
                     WHERE productId = products.id AND occurredAt >= ?)
     ORDER BY onHand * costPrice DESC, searchText`,
    [cutoff, cutoff],
  );
}
