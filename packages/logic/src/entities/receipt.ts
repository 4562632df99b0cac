import { z } from 'zod';
import {
  idSchema,
  lineQtySchema,
  nullableTextSchema,
  priceSchema,
  timestampSchema,
} from './fields';

/** One delivery. Receipts and their lines are immutable. */
export const receiptSchema = z.object({
  id: idSchema,
  poId: idSchema.nullable(),
  supplierId: idSchema.nullable(),
  invoiceNumber: nullableTextSchema,
  memberId: idSchema,
  occurredAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptLineSchema = z.object({
  id: idSchema,
  receiptId: idSchema,
  productId: idSchema,
  /** Null for a product that was not ordered. */
  purchaseLineId: idSchema.nullable(),
  qty: lineQtySchema,
  /** The invoiced cost, which may differ from the approved cost on the purchase line. */
  unitCost: priceSchema,
});
