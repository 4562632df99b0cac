import type { PurchaseLine, PurchaseOrder, Receipt, Supplier } from '@spineout/logic';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { selectRows } from '@/database/row-reader';
import { IN_JSON_ARRAY, selectAll } from '@/database/sql';
import { LINE_PRODUCT_COLUMNS, type LineProduct } from '@/features/orders/line-product';
import { filterOrders, type OrderSearch } from '@/features/orders/order-search';

export type PurchaseLineDetail = PurchaseLine & LineProduct & { customerLabel: string | null };

export interface PurchaseOrderDetail extends PurchaseOrder {
  supplier: Supplier;
  lines: PurchaseLineDetail[];
}

export interface DeliverySummary extends Pick<Receipt, 'id' | 'invoiceNumber' | 'occurredAt'> {
  qty: number;
}

export const PURCHASE_ORDER_TABLES: LocalTableName[] = [
  'purchase_orders',
  'purchase_lines',
  'suppliers',
  'products',
  'customer_orders',
];

/** The SQL list of the statuses in which no further copies are expected. */
export const CLOSED_PURCHASE_STATUSES = "('received', 'closed', 'cancelled')";

export async function findPurchaseOrder(
  executor: SqlExecutor,
  orderId: string,
): Promise<PurchaseOrderDetail | null> {
  const orders = await selectRows(executor, 'purchase_orders', 'WHERE id = ?', [orderId]);
  const [order] = await attachDetails(executor, orders);
  return order ?? null;
}

/** Lists orders that wait for approval first, then the newest. */
export async function searchPurchaseOrders(
  executor: SqlExecutor,
  { text, isClosed }: OrderSearch,
  limit: number,
): Promise<PurchaseOrderDetail[]> {
  const orders = await selectAll<PurchaseOrder & { supplierName: string }>(
    executor,
    `SELECT purchase_orders.*, suppliers.name AS supplierName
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
  return attachDetails(executor, matchingOrders.slice(0, limit));
}

export async function findLatestDraftId(
  executor: SqlExecutor,
  supplierId: string,
): Promise<string | null> {
  const [draft] = await selectRows(
    executor,
    'purchase_orders',
    "WHERE supplierId = ? AND status = 'draft' ORDER BY createdAt DESC LIMIT 1",
    [supplierId],
  );
  return draft?.id ?? null;
}

export function listDeliveries(executor: SqlExecutor, orderId: string): Promise<DeliverySummary[]> {
  return selectAll(
    executor,
    `SELECT id, invoiceNumber, occurredAt,
            (SELECT sum(qty) FROM receipt_lines WHERE receiptId = receipts.id) AS qty
     FROM receipts WHERE poId = ? ORDER BY occurredAt`,
    [orderId],
  );
}

async function attachDetails(
  executor: SqlExecutor,
  orders: PurchaseOrder[],
): Promise<PurchaseOrderDetail[]> {
  const suppliers = await selectRows(executor, 'suppliers');
  const lines = await selectAll<PurchaseLineDetail>(
    executor,
    `SELECT line.*, ${LINE_PRODUCT_COLUMNS}, customerLabel
     FROM purchase_lines AS line JOIN products AS product ON product.id = line.productId
     LEFT JOIN customer_order_lines AS link ON link.id = line.customerOrderLineId
     LEFT JOIN customer_orders ON customer_orders.id = link.orderId
     WHERE line.poId ${IN_JSON_ARRAY} ORDER BY line.createdAt, line.id`,
    [JSON.stringify(orders.map((order) => order.id))],
  );
  return orders.flatMap((order) => {
    const supplier = suppliers.find(({ id }) => id === order.supplierId);
    if (!supplier) return [];
    return { ...order, supplier, lines: lines.filter((line) => line.poId === order.id) };
  });
}
