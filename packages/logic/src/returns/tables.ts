import { z } from 'zod';
import {
  idSchema,
  lineQtySchema,
  nullableTextSchema,
  priceSchema,
  timestampSchema,
} from '../entities/fields';

export const supplierReturnSchema = z.object({
  id: idSchema,
  supplierId: idSchema,
  status: z.enum(['draft', 'confirmed', 'credited', 'cancelled']),
  /** The supplier's return authorization number. */
  reference: nullableTextSchema,
  createdAt: timestampSchema,
  confirmedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type SupplierReturn = z.infer<typeof supplierReturnSchema>;
export type SupplierReturnStatus = SupplierReturn['status'];

export const returnLineSchema = z.object({
  id: idSchema,
  returnId: idSchema,
  productId: idSchema,
  qty: lineQtySchema,
  /** The expected credit per copy, excluding tax. */
  unitCost: priceSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ReturnLine = z.infer<typeof returnLineSchema>;

export const returnTableSchemas = {
  supplier_returns: supplierReturnSchema,
  return_lines: returnLineSchema,
};
