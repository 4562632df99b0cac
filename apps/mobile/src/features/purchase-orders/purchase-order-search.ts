import { calculatePurchaseTotals, type PurchaseLine, type PurchaseOrder } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';
import {
  LINE_PRODUCT_COLUMNS,
  MAX_COVER_COUNT,
  type LineProduct,
} from '@/features/orders/line-product';
import { filterOrders, type OrderSearch } from '@/features/orders/order-search';
import { sumBy } from '@/features/orders/quantities';
import { countTitles } from './purchase-order-display';
import { CLOSED_PURCHASE_STATUSES } from './purchase-order-queries';

interface SuppliedOrder extends PurchaseOrder {
  supplierName: string;
  leadDays: number;
}

interface LineSummary {
  titleCount: number;
  orderedQty: number;
  receivedQty: number;
  total: number;
  firstLines: (LineProduct & { id: string })[];
}

export type PurchaseOrderSummary = SuppliedOrder & LineSummary;

/** Lists orders that wait for approval first, then the newest. */
export async function searchPurchaseOrders(
  executor: SqlExecutor,
  { text, isClosed }: OrderSearch,
  limit: number,
): Promise<PurchaseOrderSummary[]> {
  const orders = await selectAll<SuppliedOrder>(
    executor,
    `SELECT purchase_orders.*, suppliers.name AS supplierName, leadDays
     FROM purchase_orders JOIN suppliers ON suppliers.id = supplierId
     WHERE (status IN ${CLOSED_PURCHASE_STATUSES}) = ?
     ORDER BY status = 'submitted' DESC, createdAt DESC`,
    [Number(isClosed)],
  );
  const matchingOrders = await filterOrders(executor, orders, {
    text,
    lineTable: 'purchase_lines',
    getOrderText: (order) => `${order.supplierName} ${order.number ?? ''}`,
  });
  return Promise.all(
    matchingOrders
      .slice(0, limit)
      .map(async (order) => ({ ...order, ...(await summarizeLines(executor, order.id)) })),
  );
}

type LineAmounts = Pick<
  PurchaseLine,
  'productId' | 'qtyOrdered' | 'qtyReceived' | 'unitCost' | 'taxRate'
>;

async function summarizeLines(executor: SqlExecutor, orderId: string): Promise<LineSummary> {
  const lines = await selectAll<LineAmounts>(
    executor,
    'SELECT productId, qtyOrdered, qtyReceived, unitCost, taxRate FROM purchase_lines WHERE poId = ?',
    [orderId],
  );
  return {
    titleCount: countTitles(lines),
    orderedQty: sumBy(lines, (line) => line.qtyOrdered),
    receivedQty: sumBy(lines, (line) => line.qtyReceived),
    total: calculatePurchaseTotals(lines).total,
    firstLines: await selectAll(
      executor,
      `SELECT line.id, ${LINE_PRODUCT_COLUMNS}
       FROM purchase_lines AS line JOIN products AS product ON product.id = line.productId
       WHERE line.poId = ? ORDER BY line.createdAt, line.id LIMIT ?`,
      [orderId, MAX_COVER_COUNT],
    ),
  };
}
