import type { Count } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/session/AccountContext';
import { CountOverview } from './CountOverview';
import { CountRecord } from './CountRecord';
import { CountReview } from './CountReview';

/** Selects the view of a count's results for its status and the member's role. */
export function CountResults({ count }: { count: Count }): ReactNode {
  const { isAdmin } = useAccount();
  if (!isAdmin || count.status === 'discarded') return <CountOverview count={count} />;
  return count.status === 'applied' ? <CountRecord count={count} /> : <CountReview count={count} />;
}
