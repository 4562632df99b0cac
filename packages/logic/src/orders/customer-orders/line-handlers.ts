import { z } from 'zod';
import { customerOrderLineSchema } from '../../entities/customer-order';
import { idSchema, rateSchema, stockQtySchema } from '../../entities/fields';
import { defineHandler } from '../../mutations/define-handler';
import {
  deletePayloadSchema,
  mergeFieldUpdate,
  updatePayloadSchema,
} from '../../mutations/field-update';
import { requireRow, requireUnusedId } from '../../mutations/guards';
import { requireProduct } from '../../products/product-lookup';
import { reserveAvailableStock, setReservedQty } from './reservations';
import { moveLinks, refreshOrderStatus, requireActiveOrder } from './status';

const expectedReservedSchema = stockQtySchema
  .optional()
  .describe('The resulting `reserved` that the client showed. A lower result is a `conflict`.');

const insertCustomerLine = defineHandler({
  table: 'customer_order_lines',
  op: 'insert',
  payloadSchema: customerOrderLineSchema
    .pick({ id: true, orderId: true, productId: true, qty: true, unitPrice: true })
    .extend({ taxRate: rateSchema.optional(), expectedReserved: expectedReservedSchema }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    const orderIds = payloads.map((payload) => payload.orderId);
    const productIds = payloads.map((payload) => payload.productId);
    await unitOfWork.preloadRows('customer_order_lines', 'id', ids);
    await unitOfWork.preloadRows('customer_order_lines', 'orderId', orderIds);
    await unitOfWork.preloadRows('purchase_lines', 'customerOrderLineId', ids);
    await unitOfWork.preloadRows('products', 'id', productIds);
  },

  async apply(context, { expectedReserved, ...fields }) {
    await requireUnusedId(context, 'customer_order_lines', fields.id);
    await requireActiveOrder(context, fields.orderId);
    const product = await requireProduct(context, fields.productId);
    const line = {
      ...fields,
      productId: product.id,
      taxRate: fields.taxRate ?? product.taxRate,
      reserved: 0,
      reservedAt: null,
      createdAt: context.createdAt,
      updatedAt: context.createdAt,
    };
    return reserveAvailableStock(context, line, expectedReserved);
  },
});

const updateCustomerLine = defineHandler({
  table: 'customer_order_lines',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({
    changes: customerOrderLineSchema
      .pick({ qty: true, unitPrice: true, taxRate: true })
      .partial()
      .strict(),
    expectedReserved: expectedReservedSchema,
  }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    await unitOfWork.preloadRows('customer_order_lines', 'id', ids);
  },

  async apply(context, payload) {
    const line = await requireRow(context, 'customer_order_lines', payload.id);
    await requireActiveOrder(context, line.orderId);
    const { row, outcome } = mergeFieldUpdate(context, 'customer_order_lines', line, payload);
    const reservationOutcome = await reserveAvailableStock(context, row, payload.expectedReserved);
    return outcome === 'conflict' ? outcome : reservationOutcome;
  },
});

const deleteCustomerLine = defineHandler({
  table: 'customer_order_lines',
  op: 'delete',
  payloadSchema: deletePayloadSchema,

  async apply(context, { id }) {
    const line = await context.unitOfWork.findRow('customer_order_lines', id);
    if (!line) return;
    await requireActiveOrder(context, line.orderId);
    await setReservedQty(context, line, 0);
    await moveLinks(context, id, null);
    context.unitOfWork.deleteRow('customer_order_lines', id);
    await refreshOrderStatus(context, line.orderId);
  },
});

/** Reserves stock that became available after the line was saved. */
const insertReservation = defineHandler({
  table: 'reservations',
  op: 'insert',
  payloadSchema: z.object({
    customerOrderLineId: idSchema,
    expectedReserved: expectedReservedSchema,
  }),

  async apply(context, { customerOrderLineId, expectedReserved }) {
    const line = await requireRow(context, 'customer_order_lines', customerOrderLineId);
    await requireActiveOrder(context, line.orderId);
    return reserveAvailableStock(context, line, expectedReserved);
  },
});

export const customerLineHandlers = [
  insertCustomerLine,
  updateCustomerLine,
  deleteCustomerLine,
  insertReservation,
];
