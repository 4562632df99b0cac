// After a larger backward correction, timestamps restart at the corrected time.
const MAX_MONOTONIC_LEAD_MS = 60_000;

/** The device clock, corrected by the measured offset to the server's clock. */
export class SyncClock {
  private lastTimestampMs = 0;

  constructor(
    private readonly getDeviceTimeMs: () => number,
    public offsetMs: number,
  ) {}

  getNow(): string {
    return new Date(Math.max(this.getCorrectedTimeMs(), this.lastTimestampMs)).toISOString();
  }

  /** Returns a time later than every earlier result, so that outbox items keep their order. */
  createTimestamp(): string {
    this.lastTimestampMs = Math.max(this.getCorrectedTimeMs(), this.lastTimestampMs + 1);
    return new Date(this.lastTimestampMs).toISOString();
  }

  /** Runs `sendRequest` and corrects the offset from the `serverTime` in its response. */
  async measureOffset<Body extends { serverTime: string }>(
    sendRequest: () => Promise<Body>,
  ): Promise<Body> {
    const sentAtMs = this.getDeviceTimeMs();
    const body = await sendRequest();
    const serverTimeMs = Date.parse(body.serverTime);

    // The server read its clock during the round trip. An offset that is consistent with this
    // interval is kept, so a slow response cannot degrade an accurate one.
    const minOffsetMs = serverTimeMs - this.getDeviceTimeMs();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    this.offsetMs = Math.max(minOffsetMs, Math.min(this.offsetMs, maxOffsetMs));

    if (this.lastTimestampMs - this.getCorrectedTimeMs() > MAX_MONOTONIC_LEAD_MS) {
      this.lastTimestampMs = 0;
    }
    return body;
  }

  private getCorrectedTimeMs(): number {
    return this.getDeviceTimeMs() + this.offsetMs;
  }
}
