import { idSchema, noteSchema } from '../../entities/fields';
import {
  purchaseOrderSchema,
  type PurchaseOrder,
  type PurchaseOrderStatus,
} from '../../entities/purchase-order';
import { defineHandler } from '../../mutations/define-handler';
import { mergeFieldUpdate, updatePayloadSchema } from '../../mutations/field-update';
import { requireAdmin, requireRow } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { refreshLinkedOrderStatus } from '../customer-orders/status';
import { insertDraft } from './insert-draft';
import { requireEditableOrder } from './line-handlers';
import { insertRemainderDraft } from './remainder-draft';
import { canChangePurchaseStatus } from './rules';

const insertPurchaseOrder = defineHandler({
  table: 'purchase_orders',
  op: 'insert',
  payloadSchema: purchaseOrderSchema
    .pick({ id: true, supplierId: true })
    .extend({ note: noteSchema.default(null) }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    await unitOfWork.preloadRows('purchase_orders', 'id', ids);
  },

  apply: insertDraft,
});

const updatePurchaseOrder = defineHandler({
  table: 'purchase_orders',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({
    changes: purchaseOrderSchema
      .pick({ supplierId: true, note: true, status: true })
      .partial()
      .strict(),
    remainderSupplierId: idSchema
      .optional()
      .describe('With status `closed`: moves the outstanding copies to a draft for this supplier.'),
  }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    await unitOfWork.preloadRows('purchase_orders', 'id', ids);
  },

  async apply(context, payload) {
    const { status, ...changes } = payload.changes;
    const order = await requireRow(context, 'purchase_orders', payload.id);
    const update = { ...payload, changes };
    const { row, outcome } = mergeFieldUpdate(context, 'purchase_orders', order, update);
    if (row.supplierId !== order.supplierId) {
      await requireEditableOrder(context, order.id);
      await requireRow(context, 'suppliers', row.supplierId);
    }
    context.unitOfWork.putRow('purchase_orders', row);
    if (status === 'closed' && payload.remainderSupplierId) {
      await insertRemainderDraft(context, row, payload.remainderSupplierId);
    }
    if (status !== undefined && status !== row.status) await changeStatus(context, row, status);
    return outcome;
  },
});

async function changeStatus(
  context: MutationContext,
  order: PurchaseOrder,
  status: PurchaseOrderStatus,
): Promise<void> {
  const transition = `changing status from ${order.status} to ${status}`;
  if (status === 'approved') requireAdmin(context, transition);
  if (!canChangePurchaseStatus('admin', order.status, status)) {
    throw new MutationError('invalid_transition', `${transition} is not a valid update`);
  }
  if (!canChangePurchaseStatus('staff', order.status, status)) requireAdmin(context, transition);

  const sentAt = status === 'sent' ? context.createdAt : order.sentAt;
  context.unitOfWork.putRow('purchase_orders', { ...order, status, sentAt });
  if (status === 'cancelled' || status === 'closed') await unlinkLines(context, order.id);
}

async function unlinkLines(context: MutationContext, orderId: string): Promise<void> {
  for (const line of await context.unitOfWork.findRows('purchase_lines', 'poId', orderId)) {
    if (line.customerOrderLineId === null) continue;
    context.unitOfWork.putRow('purchase_lines', { ...line, customerOrderLineId: null });
    await refreshLinkedOrderStatus(context, line.customerOrderLineId);
  }
}

export const purchaseOrderHandlers = [insertPurchaseOrder, updatePurchaseOrder];
