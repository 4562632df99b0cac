import { z } from 'zod';
import { idSchema, noteSchema, timestampSchema } from './fields';

export const stockMovementSchema = z.object({
  id: idSchema,
  productId: idSchema,
  delta: z.int(),
  reason: z.enum([
    'receive',
    'sale_adjust',
    'customer_pickup',
    'supplier_return',
    'count_adjust',
    'manual',
  ]),
  /** The order, return, count or movement that caused this movement. */
  refId: idSchema.nullable(),
  memberId: idSchema,
  note: noteSchema,
  /** True if the movement corrects the recorded figure and no copy came or went. */
  isCorrection: z.boolean(),
  occurredAt: timestampSchema,
  createdAt: timestampSchema,
});
export type StockMovement = z.infer<typeof stockMovementSchema>;
export type StockMovementReason = StockMovement['reason'];
