import { memberSchema, timestampSchema } from '@spineout/logic';
import { z } from 'zod';

export const memberDetailsSchema = memberSchema
  .extend({
    email: z.string().optional().describe('Present only if the caller is an administrator.'),
    lastSyncedAt: timestampSchema.nullable().describe('The last complete pull, to within 30 s.'),
  })
  .meta({ id: 'MemberDetails' });
export type MemberDetails = z.output<typeof memberDetailsSchema>;

export const memberChangesSchema = memberSchema
  .pick({ role: true, active: true })
  .partial()
  .strict()
  .meta({ id: 'MemberChanges' });
export type MemberChanges = z.output<typeof memberChangesSchema>;
