import type { Count } from '@spineout/logic';
import { useQuery } from '@tanstack/react-query';
import { getResponseData } from '@/api/api-client';
import { useSession } from '@/features/session/SessionContext';

const REFETCH_INTERVAL_MS = 10_000;
// Covers the 30 s sync interval of an idle phone and the 30 s resolution of lastSyncedAt.
const SYNC_TOLERANCE_MS = 60_000;

export interface MemberSync {
  id: string;
  displayName: string;
  lastSyncedAt: string | null;
  /** False if the member's phone has not synced since counting ended. */
  isSynced: boolean;
}

/** Returns each active member's last sync, or undefined until the server has answered. */
export function useMemberSyncs(count: Count): MemberSync[] | undefined {
  const { api, memberId } = useSession();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['memberSyncs'],
    queryFn: () => getResponseData(api.GET('/members')),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const minSyncTimeMs =
    count.status === 'review' ? Date.parse(count.updatedAt) : dataUpdatedAt - SYNC_TOLERANCE_MS;

  return data?.members
    .filter((member) => member.active)
    .map(({ id, displayName, lastSyncedAt }) => ({
      id,
      displayName,
      lastSyncedAt,
      // This phone syncs as the first step of Apply.
      isSynced:
        id === memberId || (lastSyncedAt !== null && Date.parse(lastSyncedAt) >= minSyncTimeMs),
    }));
}
