import { z } from 'zod';
import {
  idSchema,
  nullableTextSchema,
  priceSchema,
  requiredTextSchema,
  stockQtySchema,
  timestampSchema,
} from '../entities/fields';

export const countSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  name: requiredTextSchema,
  /** Null means all products. */
  scopeLocation: nullableTextSchema,
  status: z.enum(['open', 'review', 'applied', 'discarded']),
  startedBy: idSchema,
  appliedAt: timestampSchema.nullable(),
  /** The net variance at cost, in minor units. Null until the count is applied. */
  varianceAmount: z.int().nullable(),
  createdAt: timestampSchema,
  /** The time of the latest status change. */
  updatedAt: timestampSchema,
});
export type Count = z.infer<typeof countSchema>;
export type CountStatus = Count['status'];

/** Apply records a stock level for `counted` and `zeroed`. The others say why it does not. */
const countLineOutcomeSchema = z.enum([
  'counted',
  'zeroed',
  'uncounted',
  'excluded',
  'misplaced',
  'superseded',
  'moved_since_start',
  'left_scope',
]);
export type CountLineOutcome = z.infer<typeof countLineOutcomeSchema>;

const countLineSchema = z.object({
  id: idSchema,
  countId: idSchema,
  productId: idSchema,
  /** The product's `onHand` as of the count's `createdAt`. */
  expected: z.int(),
  counted: stockQtySchema,
  /** The number of scans and typed quantities that were not undone. */
  entryCount: z.int().min(0),
  /** The members who counted this line. */
  memberIds: z.array(idSchema),
  /** Both scan times are null exactly while the line is not counted. */
  firstScannedAt: timestampSchema.nullable(),
  lastScannedAt: timestampSchema.nullable(),
  /** The time of the latest recount. Earlier scans no longer belong to the line. */
  resetAt: timestampSchema.nullable(),
  isExcluded: z.boolean(),
  updatedAt: timestampSchema,

  // The line's `CountLineResult`. Null until the count is applied, and immutable afterwards.
  outcome: countLineOutcomeSchema.nullable(),
  variance: z.int().nullable(),
  unitCost: priceSchema.nullable(),
  movedSinceQty: z.int().nullable(),
  resultingOnHand: z.int().nullable(),
});
export type CountLine = z.infer<typeof countLineSchema>;

export const countTableSchemas = { counts: countSchema, count_lines: countLineSchema };

export const COUNT_PRODUCT_REFERENCE_TABLES = ['count_lines'] as const;
