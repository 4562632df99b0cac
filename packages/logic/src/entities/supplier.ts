import { z } from 'zod';
import {
  idSchema,
  noteSchema,
  nullableTextSchema,
  rateSchema,
  requiredTextSchema,
  timestampSchema,
} from './fields';

const MAX_LEAD_DAYS = 365;

export const supplierSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  name: requiredTextSchema,
  contactNote: noteSchema,
  leadDays: z.int().min(0).max(MAX_LEAD_DAYS),
  /** The store's account number with the supplier. */
  accountNumber: nullableTextSchema,
  /** The trade discount, as a fraction of the retail price. */
  discountRate: rateSchema,
  archived: z.boolean(),
  updatedAt: timestampSchema,
});
export type Supplier = z.infer<typeof supplierSchema>;
