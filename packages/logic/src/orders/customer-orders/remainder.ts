import type { CustomerOrder, CustomerOrderLine } from '../../entities/customer-order';
import { calculateOrderTotals } from '../../money/totals';
import { deriveId } from '../../mutations/derive-id';
import { requireUnusedId } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import { moveLinks, refreshOrderStatus } from './status';

export interface LinePickup {
  line: CustomerOrderLine;
  /** From 0 to the line's `qty`. */
  collectedQty: number;
}

export function deriveRemainderOrderId(orderId: string): string {
  return deriveId('remainder_order', orderId);
}

/**
 * Moves the uncollected copies to a new order, with their links and any deposit above the collected
 * total. The new order keeps `createdAt`, and so its priority. Returns `order` with its deposit.
 */
export async function moveRemainder(
  context: MutationContext,
  order: CustomerOrder,
  pickups: LinePickup[],
): Promise<CustomerOrder> {
  const partialPickups = pickups.filter(({ line, collectedQty }) => collectedQty < line.qty);
  if (partialPickups.length === 0) return order;

  const collectedLines = pickups.map(({ line, collectedQty }) => ({ ...line, qty: collectedQty }));
  const deposit = Math.min(order.deposit, calculateOrderTotals(collectedLines).total);
  const id = deriveRemainderOrderId(order.id);
  await requireUnusedId(context, 'customer_orders', id);
  context.unitOfWork.putRow('customer_orders', { ...order, id, deposit: order.deposit - deposit });

  for (const pickup of partialPickups) await splitLine(context, pickup, id);
  await refreshOrderStatus(context, id);
  return { ...order, deposit };
}

async function splitLine(
  context: MutationContext,
  { line, collectedQty }: LinePickup,
  remainderOrderId: string,
): Promise<void> {
  const { unitOfWork } = context;
  if (collectedQty === 0) {
    unitOfWork.putRow('customer_order_lines', { ...line, orderId: remainderOrderId });
    return;
  }

  const id = deriveId('remainder_line', line.id);
  const reserved = Math.min(line.reserved, collectedQty);
  unitOfWork.putRow('customer_order_lines', { ...line, qty: collectedQty, reserved });
  unitOfWork.putRow('customer_order_lines', {
    ...line,
    id,
    orderId: remainderOrderId,
    qty: line.qty - collectedQty,
    reserved: line.reserved - reserved,
  });
  await moveLinks(context, line.id, id);
}
