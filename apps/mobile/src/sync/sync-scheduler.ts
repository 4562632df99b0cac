import { hasApiErrorCode } from '@/api/api-error';
import type { NetworkMonitor } from '@/platform/services';
import { calculateRetryDelayMs } from './retry-delay';
import type { CycleResult, SyncEngine } from './sync-engine';

export const DEFAULT_SYNC_INTERVAL_MS = 30_000;
export const COUNT_SYNC_INTERVAL_MS = 5_000;
const DEBOUNCE_MS = 400;

/** Starts sync cycles after writes, on reconnection, on a timer and after failures. */
export class SyncScheduler {
  private intervalMs = DEFAULT_SYNC_INTERVAL_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeNetwork: (() => void) | null = null;
  private isStarted = false;
  private hasUnsentWrite = false;
  private hasLastCyclePushed = false;
  private serverErrorCount = 0;
  private otherErrorCount = 0;

  constructor(
    private readonly engine: Pick<SyncEngine, 'runCycle' | 'status'>,
    private readonly networkMonitor: NetworkMonitor,
  ) {}

  start(): void {
    this.isStarted = true;
    this.unsubscribeNetwork = this.networkMonitor.subscribe((isOnline) => {
      this.engine.status.setState({ isOnline });
      this.scheduleCycle(0);
    });
  }

  stop(): void {
    this.isStarted = false;
    this.unsubscribeNetwork?.();
    clearTimeout(this.timer);
  }

  /** Runs a cycle regardless of any backoff, for the foreground event and the user's Retry. */
  async syncNow(): Promise<CycleResult> {
    clearTimeout(this.timer);
    this.hasLastCyclePushed = this.hasUnsentWrite;
    this.hasUnsentWrite = false;
    const result = await this.engine.runCycle();
    this.scheduleCycle(this.recordResult(result));
    return result;
  }

  /** Schedules a push. Further writes do not postpone it, so continuous scanning still syncs. */
  notifyWrite(): void {
    if (this.hasUnsentWrite) return;
    this.hasUnsentWrite = true;
    if (!this.isBackingOff() && this.isPushDue()) this.scheduleCycle(DEBOUNCE_MS);
  }

  /** Schedules a cycle for a screen that shows other phones' work. It respects a backoff. */
  requestRefresh(): void {
    if (!this.isBackingOff()) this.scheduleCycle(DEBOUNCE_MS);
  }

  setIntervalMs(intervalMs: number): void {
    const isShorter = intervalMs < this.intervalMs;
    this.intervalMs = intervalMs;
    if ((isShorter || this.isPushDue()) && !this.isBackingOff()) this.scheduleCycle(0);
  }

  /** Updates the failure counts and returns the delay until the next cycle. */
  private recordResult({ error, hasMore }: CycleResult): number {
    if (hasApiErrorCode(error, 'server_error')) {
      return calculateRetryDelayMs(error, ++this.serverErrorCount);
    }
    if (error && !hasMore) return calculateRetryDelayMs(error, ++this.otherErrorCount);

    this.serverErrorCount = 0;
    this.otherErrorCount = 0;
    if (hasMore) return 0;
    return this.isPushDue() ? DEBOUNCE_MS : this.intervalMs;
  }

  /** In a count, only the first scan after a pause is pushed at once. The timer sends the rest. */
  private isPushDue(): boolean {
    const isScanning = this.hasLastCyclePushed && this.intervalMs === COUNT_SYNC_INTERVAL_MS;
    return this.hasUnsentWrite && !isScanning;
  }

  private isBackingOff(): boolean {
    return this.serverErrorCount + this.otherErrorCount > 0;
  }

  /** Replaces the scheduled cycle. While stopped or offline, it only cancels. */
  private scheduleCycle(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStarted || !this.engine.status.getState().isOnline) return;
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }
}
