import { z } from 'zod';
import {
  idSchema,
  noteSchema,
  nullableTextSchema,
  priceSchema,
  productCodeSchema,
  rateSchema,
  requiredTextSchema,
  stockQtySchema,
  timestampSchema,
} from './fields';

export const productSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  kind: z.enum(['book', 'merchandise']),
  code: productCodeSchema,
  /** The product's id in the store's point-of-sale system. Imports match rows by it. */
  sku: nullableTextSchema,
  title: requiredTextSchema,
  author: nullableTextSchema,
  publisher: nullableTextSchema,
  category: nullableTextSchema,
  location: nullableTextSchema,
  retailPrice: priceSchema,
  costPrice: priceSchema,
  taxRate: rateSchema,
  /** The sum of the product's stock movements. */
  onHand: z.int(),
  /** The sum of `reserved` over the product's customer order lines. */
  reserved: z.int().min(0),
  reorderLevel: stockQtySchema,
  /** The usual supplier. The first purchase line sets it if it is null. */
  supplierId: idSchema.nullable(),
  notes: noteSchema,
  archived: z.boolean(),
  /** The `observedAt` of the latest recorded stock level. */
  lastCountedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  /** The time of the latest field edit. Stock movements do not change it. */
  updatedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;
export type ProductKind = Product['kind'];

/** Maps the `id` of an insert that duplicated a code to the product that has that code. */
export const productAliasSchema = z.object({
  id: idSchema,
  productId: idSchema,
});
