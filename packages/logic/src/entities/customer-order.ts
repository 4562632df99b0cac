import { z } from 'zod';
import {
  idSchema,
  lineQtySchema,
  noteSchema,
  priceSchema,
  rateSchema,
  requiredTextSchema,
  timestampSchema,
} from './fields';

export const customerOrderSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  customerLabel: requiredTextSchema,
  contactNote: noteSchema,
  status: z.enum(['open', 'ordered', 'ready', 'collected', 'cancelled']),
  deposit: priceSchema,
  /** A calendar date without a time zone. */
  dueDate: z.iso.date().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type CustomerOrder = z.infer<typeof customerOrderSchema>;
export type CustomerOrderStatus = CustomerOrder['status'];

export const customerOrderLineSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  productId: idSchema,
  qty: lineQtySchema,
  unitPrice: priceSchema,
  taxRate: rateSchema,
  /** From 0 to `qty`. It is 0 once the order is collected or cancelled. */
  reserved: z.int().min(0),
  /** The time at which `reserved` last increased. */
  reservedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type CustomerOrderLine = z.infer<typeof customerOrderLineSchema>;
