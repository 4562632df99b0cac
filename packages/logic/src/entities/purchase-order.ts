import { z } from 'zod';
import {
  idSchema,
  lineQtySchema,
  noteSchema,
  priceSchema,
  rateSchema,
  timestampSchema,
} from './fields';

export const purchaseOrderSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  supplierId: idSchema,
  /** Sequential per store. Null until the server has stored the order. */
  number: z.int().nullable(),
  status: z.enum([
    'draft',
    'submitted',
    'approved',
    'sent',
    'partly_received',
    'received',
    'closed',
    'cancelled',
  ]),
  note: noteSchema,
  createdBy: idSchema,
  createdAt: timestampSchema,
  sentAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;
export type PurchaseOrderStatus = PurchaseOrder['status'];

export const purchaseLineSchema = z.object({
  id: idSchema,
  poId: idSchema,
  productId: idSchema,
  qtyOrdered: lineQtySchema,
  qtyReceived: z.int().min(0),
  unitCost: priceSchema,
  taxRate: rateSchema,
  customerOrderLineId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type PurchaseLine = z.infer<typeof purchaseLineSchema>;
