import { idSchema } from '../../entities/fields';
import {
  purchaseLineSchema,
  type PurchaseLine,
  type PurchaseOrder,
} from '../../entities/purchase-order';
import { defineHandler } from '../../mutations/define-handler';
import {
  deletePayloadSchema,
  mergeFieldUpdate,
  updatePayloadSchema,
} from '../../mutations/field-update';
import { requireRow, requireUnusedId } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { requireProduct } from '../../products/product-lookup';
import { refreshLinkedOrderStatus, requireActiveOrder } from '../customer-orders/status';
import { isPurchaseOrderEditable } from './rules';

const editableFieldsSchema = purchaseLineSchema.pick({
  qtyOrdered: true,
  unitCost: true,
  taxRate: true,
  customerOrderLineId: true,
});

const insertPurchaseLine = defineHandler({
  table: 'purchase_lines',
  op: 'insert',
  payloadSchema: editableFieldsSchema.extend({
    id: idSchema,
    poId: idSchema,
    productId: idSchema,
    customerOrderLineId: idSchema.nullable().default(null),
  }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    const productIds = payloads.map((payload) => payload.productId);
    await unitOfWork.preloadRows('purchase_lines', 'id', ids);
    await unitOfWork.preloadRows('products', 'id', productIds);
  },

  async apply(context, payload) {
    await requireUnusedId(context, 'purchase_lines', payload.id);
    const { supplierId } = await requireEditableOrder(context, payload.poId);
    const product = await requireProduct(context, payload.productId);
    const { unitOfWork, createdAt } = context;
    const line = {
      ...payload,
      productId: product.id,
      qtyReceived: 0,
      createdAt,
      updatedAt: createdAt,
    };
    await requireValidLink(context, line);

    unitOfWork.putRow('purchase_lines', line);
    if (product.supplierId === null) unitOfWork.putRow('products', { ...product, supplierId });
    await refreshLinkedOrderStatus(context, line.customerOrderLineId);
  },
});

const updatePurchaseLine = defineHandler({
  table: 'purchase_lines',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({ changes: editableFieldsSchema.partial().strict() }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    await unitOfWork.preloadRows('purchase_lines', 'id', ids);
  },

  async apply(context, payload) {
    const line = await requireRow(context, 'purchase_lines', payload.id);
    await requireEditableOrder(context, line.poId);
    const { row, outcome } = mergeFieldUpdate(context, 'purchase_lines', line, payload);
    context.unitOfWork.putRow('purchase_lines', row);
    if (row.customerOrderLineId !== line.customerOrderLineId) {
      await requireValidLink(context, row);
      await refreshLinkedOrderStatus(context, line.customerOrderLineId);
      await refreshLinkedOrderStatus(context, row.customerOrderLineId);
    }
    return outcome;
  },
});

const deletePurchaseLine = defineHandler({
  table: 'purchase_lines',
  op: 'delete',
  payloadSchema: deletePayloadSchema,

  async apply(context, { id }) {
    const line = await context.unitOfWork.findRow('purchase_lines', id);
    if (!line) return;
    await requireEditableOrder(context, line.poId);
    context.unitOfWork.deleteRow('purchase_lines', id);
    await refreshLinkedOrderStatus(context, line.customerOrderLineId);
  },
});

export async function requireEditableOrder(
  context: MutationContext,
  orderId: string,
): Promise<PurchaseOrder> {
  const order = await requireRow(context, 'purchase_orders', orderId);
  if (!isPurchaseOrderEditable(order.status)) {
    throw new MutationError('order_locked', `purchase order ${orderId} has status ${order.status}`);
  }
  return order;
}

async function requireValidLink(context: MutationContext, line: PurchaseLine): Promise<void> {
  if (line.customerOrderLineId === null) return;
  const customerLine = await requireRow(context, 'customer_order_lines', line.customerOrderLineId);
  await requireActiveOrder(context, customerLine.orderId);
  if (customerLine.productId !== line.productId) {
    throw new MutationError(
      'invalid_item',
      `payload.customerOrderLineId: expected a line for product ${line.productId}`,
    );
  }
}

export const purchaseLineHandlers = [insertPurchaseLine, updatePurchaseLine, deletePurchaseLine];
