import { SyncClock } from '@/sync/sync-clock';

const SERVER_TIME = '2027-01-09T12:00:00.000Z';
const DAY_MS = 86_400_000;

describe('SyncClock', () => {
  it('creates increasing timestamps within one millisecond', () => {
    const clock = new SyncClock(() => Date.parse(SERVER_TIME), 0);

    expect([clock.createTimestamp(), clock.createTimestamp()]).toEqual([
      SERVER_TIME,
      '2027-01-09T12:00:00.001Z',
    ]);
  });

  it.each([DAY_MS, -DAY_MS])('corrects a device clock that is off by %d ms', async (errorMs) => {
    const clock = new SyncClock(() => Date.parse(SERVER_TIME) + errorMs, 0);
    clock.createTimestamp();

    await clock.measureOffset(async () => ({ serverTime: SERVER_TIME }));

    expect(clock.createTimestamp()).toBe(SERVER_TIME);
  });

  it('keeps an accurate offset after a slow response', async () => {
    let deviceTimeMs = Date.parse(SERVER_TIME);
    const clock = new SyncClock(() => deviceTimeMs, 0);

    await clock.measureOffset(async () => {
      deviceTimeMs += 14_000;
      return { serverTime: SERVER_TIME };
    });

    expect(clock.offsetMs).toBe(0);
  });
});
