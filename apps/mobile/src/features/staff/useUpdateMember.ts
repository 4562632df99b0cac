import type { components } from '@/api/generated';
import { useSession } from '@/features/session/SessionContext';

type MemberChanges = components['schemas']['MemberChanges'];

/** Returns a function that changes the member on the server and pulls the result. */
export function useUpdateMember(memberId: string): (changes: MemberChanges) => Promise<void> {
  const { api, syncScheduler } = useSession();
  return async (changes) => {
    // No requireSync: an outbox that cannot be sent must not prevent a deactivation.
    await api.PATCH('/members/{id}', { params: { path: { id: memberId } }, body: changes });
    await syncScheduler.syncNow();
  };
}
