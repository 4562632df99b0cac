import { z } from 'zod';
import { isCurrencyCode } from '../money/currency';
import { idSchema, rateSchema, requiredTextSchema, timestampSchema } from './fields';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const subscriptionStatusSchema = z.enum(['active', 'grace', 'inactive']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const storeSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  currency: z.string().refine(isCurrencyCode, 'must be an ISO 4217 code'),
  defaultTaxRate: rateSchema,
  timeZone: requiredTextSchema.refine(isTimeZone, 'must be an IANA time zone'),
  /** Where sales are recorded. With `files`, the app hides its Sell controls. */
  salesSource: z.enum(['app', 'files']),
  /** The stored status. `getEffectiveSubscriptionStatus` combines it with the two dates. */
  subscriptionStatus: subscriptionStatusSchema,
  subscriptionEndsAt: timestampSchema,
  graceEndsAt: timestampSchema,
  /** Set while a deletion request is pending. */
  purgeAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Store = z.infer<typeof storeSchema>;
export type SalesSource = Store['salesSource'];
