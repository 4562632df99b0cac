import type { PurchaseOrder } from '../../entities/purchase-order';
import { requireAdmin, requireRow } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { calculatePurchaseTotals } from './rules';

/** Approves a submitted order. It has no outbox handler, because approval needs a connection. */
export async function approvePurchaseOrder(
  context: MutationContext,
  orderId: string,
  expectedTotal?: number,
): Promise<PurchaseOrder> {
  requireAdmin(context, 'approving a purchase order');
  const order = await requireRow(context, 'purchase_orders', orderId);
  if (order.status === 'approved') return order;
  if (order.status !== 'submitted') {
    throw new MutationError(
      'invalid_transition',
      `approval requires status submitted, received ${order.status}`,
    );
  }

  const lines = await context.unitOfWork.findRows('purchase_lines', 'poId', orderId);
  const { total } = calculatePurchaseTotals(lines);
  if (expectedTotal !== undefined && expectedTotal !== total) {
    throw new MutationError(
      'order_changed',
      `expectedTotal is ${expectedTotal}, total is ${total}`,
    );
  }

  const approvedOrder: PurchaseOrder = { ...order, status: 'approved' };
  context.unitOfWork.putRow('purchase_orders', approvedOrder);
  return approvedOrder;
}
