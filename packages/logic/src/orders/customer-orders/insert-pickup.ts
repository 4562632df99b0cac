import { z } from 'zod';
import { idSchema, lineQtySchema, timestampSchema } from '../../entities/fields';
import { MAX_PAYLOAD_LINE_COUNT } from '../../limits';
import { defineHandler } from '../../mutations/define-handler';
import { deriveId } from '../../mutations/derive-id';
import { requireRow } from '../../mutations/guards';
import { resolveOccurredAt, type MutationContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { postStockMovement } from '../../stock/stock-ledger';
import { compareByCreation } from '../row-order';
import { closeCustomerOrder } from './order-handlers';
import { moveRemainder, type LinePickup } from './remainder';
import { requireActiveOrder } from './status';

const lineSchema = z.object({
  customerOrderLineId: idSchema,
  productId: idSchema.optional().describe('Lets the client record a rejected pickup as a sale.'),
  qty: lineQtySchema,
});

const payloadSchema = z.object({
  orderId: idSchema,
  lines: z.array(lineSchema).min(1).max(MAX_PAYLOAD_LINE_COUNT),
  occurredAt: timestampSchema.optional(),
});

/** Records the copies that left the store, even if their reservation was released meanwhile. */
export const insertCustomerPickup = defineHandler({
  table: 'customer_pickups',
  op: 'insert',
  payloadSchema,

  async preload(unitOfWork, payloads) {
    const orderIds = payloads.map((payload) => payload.orderId);
    await unitOfWork.preloadRows('customer_orders', 'id', orderIds);
    await unitOfWork.preloadRows('customer_order_lines', 'orderId', orderIds);
  },

  async apply(context, payload) {
    const order = await requireRow(context, 'customer_orders', payload.orderId);
    if (order.status === 'collected') {
      throw new MutationError('already_collected', `customer order ${order.id} is collected`);
    }
    await requireActiveOrder(context, order.id);

    const pickups = await matchLines(context, payload);
    // Release this order's reservations first, so that the movements release no other order's.
    await closeCustomerOrder(context, await moveRemainder(context, order, pickups), 'collected');
    for (const { line, collectedQty } of pickups) {
      if (collectedQty === 0) continue;
      await postStockMovement(context, {
        id: deriveId('pickup_movement', line.id),
        productId: line.productId,
        delta: -collectedQty,
        reason: 'customer_pickup',
        refId: order.id,
        note: null,
        occurredAt: resolveOccurredAt(context, payload.occurredAt),
      });
    }
  },
});

/** Returns every line of the order with the quantity that `payload` collects. */
async function matchLines(
  { unitOfWork }: MutationContext,
  payload: z.output<typeof payloadSchema>,
): Promise<LinePickup[]> {
  const lines = await unitOfWork.findRows('customer_order_lines', 'orderId', payload.orderId);
  const productIds = lines.map((line) => line.productId);
  await unitOfWork.preloadRows('products', 'id', productIds);

  const pickups = lines.sort(compareByCreation).map((line) => ({ line, collectedQty: 0 }));
  for (const { customerOrderLineId, qty } of payload.lines) {
    const pickup = pickups.find(({ line }) => line.id === customerOrderLineId);
    if (!pickup || pickup.collectedQty + qty > pickup.line.qty) {
      throw new MutationError(
        'order_changed',
        `order ${payload.orderId} has no line ${customerOrderLineId} with qty of at least ${qty}`,
      );
    }
    pickup.collectedQty += qty;
  }
  return pickups;
}
