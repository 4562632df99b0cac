import { z } from 'zod';
import {
  idSchema,
  lineQtySchema,
  nullableTextSchema,
  priceSchema,
  timestampSchema,
} from '../../entities/fields';
import { MAX_PAYLOAD_LINE_COUNT } from '../../limits';

const lineSchema = z.object({
  productId: idSchema,
  purchaseLineId: idSchema.nullable().default(null),
  qty: lineQtySchema,
  /** The purchase line's `qtyReceived` that the phone showed. */
  previousQtyReceived: z.int().min(0).default(0),
  unitCost: priceSchema.optional(),
});
export type ReceiptPayloadLine = z.output<typeof lineSchema>;

export const receiptPayloadSchema = z.object({
  id: idSchema,
  poId: idSchema.nullable().default(null),
  /** Used only if `poId` is null. */
  supplierId: idSchema.nullable().default(null),
  invoiceNumber: nullableTextSchema.default(null),
  lines: z.array(lineSchema).min(1).max(MAX_PAYLOAD_LINE_COUNT),
  /** Confirms quantities above `qtyOrdered`, and products that are not on the order. */
  allowOverReceipt: z.boolean().default(false),
  occurredAt: timestampSchema.optional(),
});
export type ReceiptPayload = z.output<typeof receiptPayloadSchema>;
