export const SCAN_COOLDOWN_MS = 800;
const REQUIRED_READ_COUNT = 2;
const QUEUED_FRAME_DELAY_MS = 100;

interface VisibleCode {
  readCount: number;
  expiryTimer?: ReturnType<typeof setTimeout>;
}

/**
 * Turns the camera's per-frame reads into scans. A code is accepted at its second read, and again
 * only after it has been absent for `SCAN_COOLDOWN_MS`.
 */
export class ScanGate {
  private readonly visibleCodes = new Map<string, VisibleCode>();

  /** Records one read of `code`, and returns true if it completes a scan. */
  acceptRead(code: string): boolean {
    const visibleCode = this.visibleCodes.get(code) ?? { readCount: 0 };
    this.visibleCodes.set(code, visibleCode);
    this.extendCooldown(code);
    visibleCode.readCount += 1;
    return visibleCode.readCount === REQUIRED_READ_COUNT;
  }

  /** Records that `code` is still in view, without counting the read. */
  extendCooldown(code: string): void {
    const visibleCode = this.visibleCodes.get(code);
    if (!visibleCode) return;

    clearTimeout(visibleCode.expiryTimer);
    // A busy JavaScript thread delays frames as well as timers. The second timer lets queued
    // frames arrive first, so a stall does not count the same book twice.
    visibleCode.expiryTimer = setTimeout(() => {
      visibleCode.expiryTimer = setTimeout(
        () => this.visibleCodes.delete(code),
        QUEUED_FRAME_DELAY_MS,
      );
    }, SCAN_COOLDOWN_MS - QUEUED_FRAME_DELAY_MS);
  }

  reset(): void {
    for (const { expiryTimer } of this.visibleCodes.values()) clearTimeout(expiryTimer);
    this.visibleCodes.clear();
  }
}
