import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { LocalDatabase } from '@/database/local-database';
import type { SettingsStorage } from '@/platform/services';
import { INITIAL_CHECKPOINT, loadCheckpoint, saveCheckpoint, type Checkpoint } from './checkpoint';
import { LocalReplica } from './local-replica';
import { readOutboxSummary } from './outbox';
import { OutboxPusher } from './outbox-pusher';
import { countPageRows, PageCollector } from './page-collector';
import { SyncClock } from './sync-clock';

export interface SyncEngineOptions {
  database: LocalDatabase;
  api: ApiClient;
  settingsStorage: SettingsStorage;
  memberId: string;
  getDeviceTimeMs: () => number;
}

export interface SyncStatus {
  /** The network monitor's last report. */
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** The failure of the last cycle, or null if it succeeded. */
  lastError: Error | null;
  /** The downloaded fraction of the first sync. */
  firstSyncProgress: number;
  /** True until old history has been pulled, which follows the first sync. */
  isHistoryIncomplete: boolean;
}

export interface CycleResult {
  error: Error | null;
  /** True if old history remains to be pulled. */
  hasMore: boolean;
}

export async function createSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const checkpoint = await loadCheckpoint(options.settingsStorage, options.database.id);
  return new SyncEngine(options, checkpoint);
}

/** Exchanges changes with the server. `SyncScheduler` decides when. */
export class SyncEngine {
  readonly clock: SyncClock;
  readonly replica: LocalReplica;
  readonly status: StoreApi<SyncStatus>;
  private readonly cycleMutex = new Mutex();
  private readonly pusher: OutboxPusher;
  private readonly pageCollector: PageCollector;
  private cursor: string | null;

  constructor(
    private readonly options: SyncEngineOptions,
    checkpoint: Checkpoint,
  ) {
    this.cursor = checkpoint.cursor;
    this.clock = new SyncClock(options.getDeviceTimeMs, checkpoint.clockOffsetMs);
    this.replica = new LocalReplica(options.database, options.memberId, this.clock);
    this.status = createStore<SyncStatus>(() => ({
      isOnline: true,
      isSyncing: false,
      lastSyncedAt: checkpoint.lastSyncedAt,
      lastError: null,
      firstSyncProgress: 0,
      isHistoryIncomplete: checkpoint.isHistoryIncomplete,
    }));
    this.pusher = new OutboxPusher(options.database, options.api);
    this.pageCollector = new PageCollector(options.api, this.clock, (firstSyncProgress) =>
      this.status.setState({ firstSyncProgress }),
    );
  }

  /** Pushes the outbox, then pulls. Cycles run one at a time, and never reject. */
  runCycle(): Promise<CycleResult> {
    return this.cycleMutex.runExclusive(async () => {
      this.status.setState({ isSyncing: true });
      const result = await this.pushAndPull();
      this.status.setState({ isSyncing: false, lastError: result.error });
      return result;
    });
  }

  private async pushAndPull(): Promise<CycleResult> {
    try {
      const refusal = await this.pushOutbox();
      const hasMore = await this.pullChanges();
      return { error: refusal, hasMore };
    } catch (error) {
      return { error: error instanceof Error ? error : new Error(String(error)), hasMore: false };
    }
  }

  /**
   * Returns a 403 instead of throwing it, because the server is then known to have applied nothing.
   * After any other failure, a pull could bring the effect of an item that is still replayed.
   */
  private async pushOutbox(): Promise<ApiError | null> {
    const { pendingCount } = await this.options.database.read(readOutboxSummary);
    if (pendingCount === 0) return null;

    try {
      await this.pusher.pushItems(pendingCount);
      return null;
    } catch (error) {
      if (error instanceof ApiError && error.status === 403) return error;
      throw error;
    }
  }

  private async pullChanges(): Promise<boolean> {
    const { database, settingsStorage } = this.options;
    const { pages, lastPage, isFullSync } = await this.pageCollector.collectPages(this.cursor);

    // A full sync's commit makes the app usable and erases history. The clock offset and
    // isHistoryIncomplete must therefore be saved before it.
    const clockOffsetMs = this.clock.offsetMs;
    if (isFullSync) {
      await saveCheckpoint(settingsStorage, database.id, { ...INITIAL_CHECKPOINT, clockOffsetMs });
      this.status.setState({ isHistoryIncomplete: true });
    }

    const { acknowledgedCount } = await database.read(readOutboxSummary);
    if (acknowledgedCount > 0 || countPageRows(pages) > 0) {
      await this.replica.applyPull(pages, isFullSync);
    }

    // The cursor is saved after the commit, so an interruption only repeats rows.
    const { cursor, serverTime: lastSyncedAt, hasMore: isHistoryIncomplete } = lastPage;
    this.cursor = cursor;
    const checkpoint = { cursor, lastSyncedAt, clockOffsetMs, isHistoryIncomplete };
    await saveCheckpoint(settingsStorage, database.id, checkpoint);
    this.status.setState({ lastSyncedAt, isHistoryIncomplete });
    return isHistoryIncomplete;
  }
}
