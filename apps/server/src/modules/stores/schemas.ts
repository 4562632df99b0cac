import { newAccountSchema, storeSchema, timestampSchema } from '@spineout/logic';
import { z } from 'zod';
import { rowSchemas } from '../../http/component-schemas';

export const registerRequestSchema = newAccountSchema
  .extend({
    storeName: storeSchema.shape.name,
    currency: storeSchema.shape.currency,
    defaultTaxRate: storeSchema.shape.defaultTaxRate,
    timeZone: storeSchema.shape.timeZone.optional().describe('Defaults to UTC.'),
  })
  .meta({ id: 'RegisterRequest' });
export type RegisterRequest = z.output<typeof registerRequestSchema>;

export const profileSchema = z
  .object({
    member: rowSchemas.members,
    store: rowSchemas.stores,
    email: z.string(),
    renewalInstructions: z.string().nullable(),
    renewalUrl: z.string().nullable(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'Profile', description: '`store.subscriptionStatus` is the effective status.' });
export type Profile = z.output<typeof profileSchema>;
