import { customerOrderSchema, type CustomerOrder } from '../../entities/customer-order';
import { noteSchema, priceSchema } from '../../entities/fields';
import { defineHandler } from '../../mutations/define-handler';
import { mergeFieldUpdate, updatePayloadSchema } from '../../mutations/field-update';
import { requireRow, requireUnusedId } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { setReservedQty } from './reservations';
import { isCustomerOrderActive } from './rules';
import { moveLinks, requireActiveOrder } from './status';

const insertCustomerOrder = defineHandler({
  table: 'customer_orders',
  op: 'insert',
  payloadSchema: customerOrderSchema.pick({ id: true, customerLabel: true }).extend({
    contactNote: noteSchema.default(null),
    deposit: priceSchema.default(0),
    dueDate: customerOrderSchema.shape.dueDate.default(null),
  }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    await unitOfWork.preloadRows('customer_orders', 'id', ids);
  },

  async apply(context, payload) {
    await requireUnusedId(context, 'customer_orders', payload.id);
    context.unitOfWork.putRow('customer_orders', {
      ...payload,
      storeId: context.actor.storeId,
      status: 'open',
      createdAt: context.createdAt,
      updatedAt: context.createdAt,
    });
  },
});

const updateCustomerOrder = defineHandler({
  table: 'customer_orders',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({
    changes: customerOrderSchema
      .omit({ id: true, storeId: true, createdAt: true, updatedAt: true })
      .partial()
      .strict(),
  }),

  async apply(context, payload) {
    const { status, ...changes } = payload.changes;
    const order = await requireRow(context, 'customer_orders', payload.id);
    const update = { ...payload, changes };
    const { row, outcome } = mergeFieldUpdate(context, 'customer_orders', order, update);
    if (row.deposit !== order.deposit) await requireActiveOrder(context, order.id);
    context.unitOfWork.putRow('customer_orders', row);
    if (status === undefined || status === order.status) return outcome;

    // The active statuses are derived, and only a pickup sets `collected`.
    if (status !== 'cancelled' || !isCustomerOrderActive(order.status)) {
      throw new MutationError(
        'invalid_transition',
        `changing status from ${order.status} to ${status} is not a valid update`,
      );
    }
    await closeCustomerOrder(context, row, status);
    return outcome;
  },
});

/** Sets a final status, releases the order's reservations and removes its links. */
export async function closeCustomerOrder(
  context: MutationContext,
  order: CustomerOrder,
  status: 'collected' | 'cancelled',
): Promise<void> {
  const { unitOfWork } = context;
  unitOfWork.putRow('customer_orders', { ...order, status });
  for (const line of await unitOfWork.findRows('customer_order_lines', 'orderId', order.id)) {
    await setReservedQty(context, line, 0);
    await moveLinks(context, line.id, null);
  }
}

export const customerOrderHandlers = [insertCustomerOrder, updateCustomerOrder];
