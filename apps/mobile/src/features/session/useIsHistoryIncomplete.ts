import { useStore } from 'zustand';
import { useSession } from './SessionContext';

/** True while a first sync is still pulling old movements and the lines of finished counts. */
export function useIsHistoryIncomplete(): boolean {
  const { syncEngine } = useSession();
  return useStore(syncEngine.status, (status) => status.isHistoryIncomplete);
}
