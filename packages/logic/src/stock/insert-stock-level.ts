import { z } from 'zod';
import { idSchema, noteSchema, stockQtySchema } from '../entities/fields';
import { defineHandler } from '../mutations/define-handler';
import { requireAdmin } from '../mutations/guards';
import { recordStockLevel } from './stock-ledger';

/** Sets a product's on-hand quantity as of the item's `createdAt`. */
export const insertStockLevel = defineHandler({
  table: 'stock_levels',
  op: 'insert',
  payloadSchema: z.object({
    productId: idSchema,
    qty: stockQtySchema,
    note: noteSchema.default(null),
  }),

  async preload(unitOfWork, payloads) {
    const productIds = payloads.map((payload) => payload.productId);
    await unitOfWork.preloadRows('products', 'id', productIds);
  },

  async apply(context, payload) {
    requireAdmin(context, 'setting onHand');
    await recordStockLevel(context, {
      ...payload,
      observedAt: context.createdAt,
      reason: 'manual',
      refId: null,
    });
  },
});
