import type { Store, SubscriptionStatus } from '../entities/store';

export type Subscription = Pick<Store, 'subscriptionStatus' | 'subscriptionEndsAt' | 'graceEndsAt'>;

/** Returns the stricter of the stored status and the status that the dates imply at `now`. */
export function getEffectiveSubscriptionStatus(
  { subscriptionStatus, subscriptionEndsAt, graceEndsAt }: Subscription,
  now: string,
): SubscriptionStatus {
  if (subscriptionStatus === 'inactive' || now > graceEndsAt) return 'inactive';
  if (subscriptionStatus === 'grace' || now > subscriptionEndsAt) return 'grace';
  return 'active';
}
