import { getEffectiveSubscriptionStatus } from '@spineout/logic';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { SqlExecutor } from '@/database/local-database';
import { selectRowById } from '@/database/row-reader';
import type { Account } from './AccountContext';
import { useSession } from './SessionContext';
import { useLocalQuery } from './useLocalQuery';

// The effective subscription status also changes with time alone, including offline.
const REFRESH_INTERVAL_MS = 60_000;

/** The result is null until the first sync has finished. */
export function useAccountQuery(): UseQueryResult<Account | null> {
  const { memberId, syncEngine } = useSession();
  const query = useLocalQuery({
    queryKey: ['account'],
    tables: ['stores', 'members'],
    read: (executor) => readAccount(executor, memberId, syncEngine.clock.getNow()),
  });

  const { refetch } = query;
  useEffect(() => {
    const timer = setInterval(() => void refetch(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refetch]);

  return query;
}

async function readAccount(
  executor: SqlExecutor,
  memberId: string,
  now: string,
): Promise<Account | null> {
  const member = await selectRowById(executor, 'members', memberId);
  const store = member && (await selectRowById(executor, 'stores', member.storeId));
  if (!store) return null;

  const subscriptionStatus = getEffectiveSubscriptionStatus(store, now);
  return {
    member,
    store,
    subscriptionStatus,
    isAdmin: member.role === 'admin',
    isReadOnly: subscriptionStatus === 'inactive',
  };
}
