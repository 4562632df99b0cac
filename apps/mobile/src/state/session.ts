import type { Mutation, OutboxItem } from '@spineout/logic';
import { createApiClient, type ApiClient } from '@/api/api-client';
import type { ApiError } from '@/api/api-error';
import type { LocalDatabase } from '@/database/local-database';
import { openMemberDatabase } from '@/database/open-database';
import type { Services } from '@/platform/services';
import { createSyncEngine, type SyncEngine } from '@/sync/sync-engine';
import { SyncScheduler } from '@/sync/sync-scheduler';
import type { Credentials } from './credentials';

/** Everything that belongs to one signed-in member. */
export interface Session {
  memberId: string;
  email: string;
  api: ApiClient;
  /** Creates a client with another timeout, such as `FILE_TRANSFER_TIMEOUT_MS`. */
  createApi: (timeoutMs: number) => ApiClient;
  database: LocalDatabase;
  syncEngine: SyncEngine;
  syncScheduler: SyncScheduler;
  /** Calls `LocalReplica.executeMutations` and schedules a push. */
  executeMutations: (
    mutations: readonly Mutation[],
    replacedItemIds?: readonly string[],
  ) => Promise<OutboxItem[]>;
  /** Runs a sync cycle and throws its failure. Call it before an operation that needs the server. */
  requireSync: () => Promise<void>;
}

export async function openSession(
  services: Services,
  { token, memberId, email }: Credentials,
  onErrorResponse: (error: ApiError) => void,
): Promise<Session> {
  const api = createApiClient(services, { token, onErrorResponse });
  const database = await openMemberDatabase(services.databaseDriver, memberId);
  const syncEngine = await createSyncEngine({
    database,
    api,
    memberId,
    settingsStorage: services.settingsStorage,
    getDeviceTimeMs: () => Date.now(),
  });
  const syncScheduler = new SyncScheduler(syncEngine, services.networkMonitor);

  return {
    memberId,
    email,
    api,
    createApi: (timeoutMs) => createApiClient(services, { token, onErrorResponse, timeoutMs }),
    database,
    syncEngine,
    syncScheduler,
    async executeMutations(mutations, replacedItemIds) {
      const items = await syncEngine.replica.executeMutations(mutations, replacedItemIds);
      syncScheduler.notifyWrite();
      return items;
    },
    async requireSync() {
      const { error } = await syncScheduler.syncNow();
      if (error) throw error;
    },
  };
}
