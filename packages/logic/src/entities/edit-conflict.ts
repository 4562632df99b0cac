import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

/** The log entry for one field value that a concurrent change replaced. */
export const editConflictSchema = z.object({
  id: idSchema,
  kind: z.enum(['concurrent_edit', 'duplicate_product', 'lost_reservation']),
  tableName: z.string(),
  rowId: idSchema,
  field: z.string(),
  fieldValues: z.object({ losing: fieldValueSchema, winning: fieldValueSchema }),
  /** The member whose outbox item revealed the conflict. */
  memberId: idSchema,
  createdAt: timestampSchema,
});
export type EditConflict = z.infer<typeof editConflictSchema>;
