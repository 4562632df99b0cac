import {
  type CustomerOrder,
  type CustomerOrderLine,
  deriveRemainderOrderId,
} from '@spineout/logic';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { selectRowById, selectRows } from '@/database/row-reader';
import { IN_JSON_ARRAY, selectAll } from '@/database/sql';
import { LINE_PRODUCT_COLUMNS, type LineProduct } from '@/features/orders/line-product';
import { filterOrders, type OrderSearch } from '@/features/orders/order-search';
import { calculateLineCoverage, type IncomingLine, type LineCoverage } from './line-coverage';

interface CustomerLineSummary extends CustomerOrderLine, LineProduct {
  availableQty: number;
  supplierId: string | null;
}

export interface CustomerOrderSummary extends CustomerOrder {
  lines: CustomerLineSummary[];
}

export type CustomerLineDetail = CustomerLineSummary & LineCoverage;

export interface CustomerOrderDetail extends CustomerOrder {
  lines: CustomerLineDetail[];
  /** The order that took the copies that were missing at collection. */
  remainderOrderId: string | null;
}

export const CUSTOMER_ORDER_TABLES: LocalTableName[] = [
  'customer_orders',
  'customer_order_lines',
  'products',
];

export const CLOSED_CUSTOMER_STATUSES = "('collected', 'cancelled')";

export async function searchCustomerOrders(
  executor: SqlExecutor,
  { text, isClosed }: OrderSearch,
  limit: number,
): Promise<CustomerOrderSummary[]> {
  const clauses = isClosed
    ? `WHERE status IN ${CLOSED_CUSTOMER_STATUSES} ORDER BY createdAt DESC`
    : `WHERE status NOT IN ${CLOSED_CUSTOMER_STATUSES} ORDER BY dueDate NULLS LAST, createdAt DESC`;
  const matchingOrders = await filterOrders(
    executor,
    await selectRows(executor, 'customer_orders', clauses),
    {
      text,
      lineTable: 'customer_order_lines',
      getOrderText: (order) => `${order.customerLabel} ${order.contactNote ?? ''}`,
    },
  );
  const orders = matchingOrders.slice(0, limit);
  const lines = await listLines(executor, orders);
  return orders.map((order) => ({
    ...order,
    lines: lines.filter((line) => line.orderId === order.id),
  }));
}

export async function findCustomerOrder(
  executor: SqlExecutor,
  orderId: string,
): Promise<CustomerOrderDetail | null> {
  const order = await selectRowById(executor, 'customer_orders', orderId);
  if (!order) return null;

  const remainder = await selectRowById(
    executor,
    'customer_orders',
    deriveRemainderOrderId(orderId),
  );
  const lines = await listLines(executor, [order]);
  const productIds = lines.map((line) => line.productId);
  const waitingLines = await listWaitingLines(executor, productIds);
  const incomingLines = await listIncomingLines(executor, productIds);

  return {
    ...order,
    remainderOrderId: remainder?.id ?? null,
    lines: lines.map((line) => {
      const hasSameProduct = ({ productId }: { productId: string }): boolean =>
        productId === line.productId;
      const coverage = calculateLineCoverage(
        line,
        waitingLines.filter(hasSameProduct),
        incomingLines.filter(hasSameProduct),
      );
      return { ...line, ...coverage };
    }),
  };
}

/** Lists the lines with unreserved copies, oldest order first. */
export function listWaitingLines(
  executor: SqlExecutor,
  productIds: string[],
): Promise<CustomerOrderLine[]> {
  return selectAll(
    executor,
    `SELECT line.* FROM customer_order_lines AS line
     JOIN customer_orders AS parent ON parent.id = line.orderId
     WHERE productId ${IN_JSON_ARRAY} AND reserved < qty AND status NOT IN ${CLOSED_CUSTOMER_STATUSES}
     ORDER BY parent.createdAt, parent.id, line.createdAt`,
    [JSON.stringify(productIds)],
  );
}

export function listIncomingLines(
  executor: SqlExecutor,
  productIds: string[],
): Promise<IncomingLine[]> {
  return selectAll(
    executor,
    `SELECT line.*, status, number, sentAt, leadDays FROM purchase_lines AS line
     JOIN purchase_orders AS parent ON parent.id = line.poId
     JOIN suppliers ON suppliers.id = parent.supplierId
     WHERE productId ${IN_JSON_ARRAY}`,
    [JSON.stringify(productIds)],
  );
}

function listLines(executor: SqlExecutor, orders: CustomerOrder[]): Promise<CustomerLineSummary[]> {
  return selectAll(
    executor,
    `SELECT line.*, ${LINE_PRODUCT_COLUMNS}, product.supplierId,
            product.onHand - product.reserved AS availableQty
     FROM customer_order_lines AS line JOIN products AS product ON product.id = line.productId
     WHERE line.orderId ${IN_JSON_ARRAY} ORDER BY line.createdAt, line.id`,
    [JSON.stringify(orders.map((order) => order.id))],
  );
}
