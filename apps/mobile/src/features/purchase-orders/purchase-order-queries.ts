import type { PurchaseLine, PurchaseOrder, Receipt, Supplier } from '@spineout/logic';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { selectRowById, selectRows } from '@/database/row-reader';
import { selectAll } from '@/database/sql';
import { LINE_PRODUCT_COLUMNS, type LineProduct } from '@/features/orders/line-product';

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
  const [order, suppliers, lines] = await Promise.all([
    selectRowById(executor, 'purchase_orders', orderId),
    selectRows(executor, 'suppliers'),
    listLines(executor, orderId),
  ]);
  const supplier = suppliers.find(({ id }) => id === order?.supplierId);
  return order && supplier ? { ...order, supplier, lines } : null;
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

function listLines(executor: SqlExecutor, orderId: string): Promise<PurchaseLineDetail[]> {
  return selectAll(
    executor,
    `SELECT line.*, ${LINE_PRODUCT_COLUMNS}, customerLabel
     FROM purchase_lines AS line JOIN products AS product ON product.id = line.productId
     LEFT JOIN customer_order_lines AS link ON link.id = line.customerOrderLineId
     LEFT JOIN customer_orders ON customer_orders.id = link.orderId
     WHERE line.poId = ? ORDER BY line.createdAt, line.id`,
    [orderId],
  );
}
