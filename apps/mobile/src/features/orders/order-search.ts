import { normalizeSearchText, splitSearchTerms } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';

export interface OrderSearch {
  text: string;
  isClosed: boolean;
}

const ORDER_ID_COLUMNS = { purchase_lines: 'poId', customer_order_lines: 'orderId' };

/** Keeps the orders for which each term of `text` is in their own text or in a line's product. */
export async function filterOrders<Order extends { id: string }>(
  executor: SqlExecutor,
  orders: Order[],
  {
    text,
    lineTable,
    getOrderText,
  }: {
    text: string;
    lineTable: keyof typeof ORDER_ID_COLUMNS;
    getOrderText: (order: Order) => string;
  },
): Promise<Order[]> {
  let matchingOrders = orders;
  for (const term of splitSearchTerms(text)) {
    const rows = await selectAll<{ id: string }>(
      executor,
      `SELECT DISTINCT ${ORDER_ID_COLUMNS[lineTable]} AS id FROM ${lineTable}
       WHERE productId IN (SELECT id FROM products WHERE instr(searchText, ?) > 0)`,
      [term],
    );
    // Up to three digits are an order number. They would also match most product codes.
    const idsWithProduct = new Set(/^\d{1,3}$/.test(term) ? [] : rows.map((row) => row.id));
    matchingOrders = matchingOrders.filter(
      (order) =>
        idsWithProduct.has(order.id) || normalizeSearchText(getOrderText(order)).includes(term),
    );
  }
  return matchingOrders;
}
