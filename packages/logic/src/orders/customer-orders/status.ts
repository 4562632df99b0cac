import type { CustomerOrder, CustomerOrderStatus } from '../../entities/customer-order';
import type { PurchaseLine } from '../../entities/purchase-order';
import { requireRow } from '../../mutations/guards';
import type { BatchContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { calculateOutstandingQty } from '../purchase-orders/rules';
import { isCustomerOrderActive } from './rules';

export async function requireActiveOrder(
  context: BatchContext,
  orderId: string,
): Promise<CustomerOrder> {
  const order = await requireRow(context, 'customer_orders', orderId);
  if (!isCustomerOrderActive(order.status)) {
    throw new MutationError('order_closed', `customer order ${orderId} has status ${order.status}`);
  }
  return order;
}

/** Derives an active order's status. Call it after a change to its lines or their links. */
export async function refreshOrderStatus(context: BatchContext, orderId: string): Promise<void> {
  const order = await requireRow(context, 'customer_orders', orderId);
  if (!isCustomerOrderActive(order.status)) return;
  const status = await deriveStatus(context, orderId);
  if (status !== order.status) context.unitOfWork.putRow('customer_orders', { ...order, status });
}

export async function refreshLinkedOrderStatus(
  context: BatchContext,
  customerOrderLineId: string | null,
): Promise<void> {
  if (customerOrderLineId === null) return;
  const line = await requireRow(context, 'customer_order_lines', customerOrderLineId);
  await refreshOrderStatus(context, line.orderId);
}

/** Points the purchase lines that are linked to `lineId` at `targetLineId`, or unlinks them. */
export async function moveLinks(
  context: BatchContext,
  lineId: string,
  targetLineId: string | null,
): Promise<void> {
  for (const line of await findLinkedLines(context, lineId)) {
    context.unitOfWork.putRow('purchase_lines', { ...line, customerOrderLineId: targetLineId });
  }
}

function findLinkedLines(context: BatchContext, lineId: string): Promise<PurchaseLine[]> {
  return context.unitOfWork.findRows('purchase_lines', 'customerOrderLineId', lineId);
}

async function deriveStatus(context: BatchContext, orderId: string): Promise<CustomerOrderStatus> {
  const lines = await context.unitOfWork.findRows('customer_order_lines', 'orderId', orderId);
  if (lines.length === 0) return 'open';
  const uncoveredIds = lines.filter((line) => line.reserved < line.qty).map((line) => line.id);
  if (uncoveredIds.length === 0) return 'ready';

  await context.unitOfWork.preloadRows('purchase_lines', 'customerOrderLineId', uncoveredIds);
  for (const lineId of uncoveredIds) {
    const linkedLines = await findLinkedLines(context, lineId);
    if (!linkedLines.some((line) => calculateOutstandingQty(line) > 0)) return 'open';
  }
  return 'ordered';
}
