const DAY_MS = 24 * 60 * 60 * 1000;

export interface Clock {
  /** Returns the current time in ISO 8601 UTC, with milliseconds. */
  getTimestamp(): string;
}

export const systemClock: Clock = { getTimestamp: () => new Date().toISOString() };

export function addDays(timestamp: string, dayCount: number): string {
  return new Date(Date.parse(timestamp) + dayCount * DAY_MS).toISOString();
}
