import type { Member, Store, SubscriptionStatus } from '@spineout/logic';
import { createContext, useContext } from 'react';

/** The signed-in member and their store, as last synced. */
export interface Account {
  member: Member;
  store: Store;
  isAdmin: boolean;
  /** The effective status, which takes the end dates into account. */
  subscriptionStatus: SubscriptionStatus;
  /** True while the subscription is inactive. Screens then show no edit or scan control. */
  isReadOnly: boolean;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}
