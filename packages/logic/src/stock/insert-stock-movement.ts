import { z } from 'zod';
import { idSchema, noteSchema, timestampSchema } from '../entities/fields';
import { MAX_LINE_QTY } from '../limits';
import { defineHandler } from '../mutations/define-handler';
import { requireAdmin, requireUnusedId } from '../mutations/guards';
import { resolveOccurredAt } from '../mutations/mutation-context';
import { postStockMovement } from './stock-ledger';

/** Records a sale or refund (`sale_adjust`) or a write-off (`manual`). */
export const insertStockMovement = defineHandler({
  table: 'stock_movements',
  op: 'insert',
  payloadSchema: z.object({
    id: idSchema,
    productId: idSchema,
    delta: z
      .int()
      .min(-MAX_LINE_QTY)
      .max(MAX_LINE_QTY)
      .refine((delta) => delta !== 0, 'must not be 0'),
    reason: z.enum(['sale_adjust', 'manual']),
    /** For an undo, the id of the movement that it reverses. */
    refId: idSchema.nullable().default(null),
    note: noteSchema.default(null),
    occurredAt: timestampSchema.optional(),
  }),

  async preload(unitOfWork, payloads) {
    const movementIds = payloads.map((payload) => payload.id);
    const productIds = payloads.map((payload) => payload.productId);
    await unitOfWork.preloadRows('stock_movements', 'id', movementIds);
    await unitOfWork.preloadRows('products', 'id', productIds);
  },

  async apply(context, payload) {
    if (payload.reason === 'manual') requireAdmin(context, 'writing off stock');
    await requireUnusedId(context, 'stock_movements', payload.id);
    const occurredAt = resolveOccurredAt(context, payload.occurredAt);
    await postStockMovement(context, { ...payload, occurredAt });
  },
});
