import type { SettingsStorage } from '@/platform/services';

/** The state of the last completed pull. */
export interface Checkpoint {
  cursor: string | null;
  lastSyncedAt: string | null;
  clockOffsetMs: number;
  isHistoryIncomplete: boolean;
}

export const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  isHistoryIncomplete: true,
};

// The key contains the database's random id, so a new database never inherits a cursor.
function getCheckpointKey(databaseId: string): string {
  return `sync-checkpoint:${databaseId}`;
}

export async function loadCheckpoint(
  storage: SettingsStorage,
  databaseId: string,
): Promise<Checkpoint> {
  const json = await storage.getItem(getCheckpointKey(databaseId));
  return json === null ? INITIAL_CHECKPOINT : (JSON.parse(json) as Checkpoint);
}

export function saveCheckpoint(
  storage: SettingsStorage,
  databaseId: string,
  checkpoint: Checkpoint,
): Promise<void> {
  return storage.setItem(getCheckpointKey(databaseId), JSON.stringify(checkpoint));
}

export function deleteCheckpoint(storage: SettingsStorage, databaseId: string): Promise<void> {
  return storage.removeItem(getCheckpointKey(databaseId));
}
