import { createStore } from 'zustand/vanilla';
import { ApiError } from '@/api/api-error';
import { SyncScheduler } from '@/sync/sync-scheduler';
import { createFakeNetworkMonitor } from '../../fakes/fake-network-monitor';

const SERVER_ERROR = new ApiError('server_error', 'forced failure', 500);

/** Starts a scheduler at time 0 with maximum jitter. Every cycle ends with `error`. */
async function startScheduler(error = null) {
  jest.setSystemTime(0);
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const cycleTimesMs = [];
  const engine = {
    status: createStore(() => ({ isOnline: true })),
    async runCycle() {
      cycleTimesMs.push(Date.now());
      return { error, hasMore: false };
    },
  };
  const networkMonitor = createFakeNetworkMonitor();
  const scheduler = new SyncScheduler(engine, networkMonitor);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  return { scheduler, networkMonitor, cycleTimesMs };
}

/** Opens a count and scans at time 0, then advances to 1,000 ms. */
async function startCountWithOneScan() {
  const { scheduler, cycleTimesMs } = await startScheduler();
  scheduler.setIntervalMs(5_000);
  await jest.advanceTimersByTimeAsync(0);
  scheduler.notifyWrite();
  await jest.advanceTimersByTimeAsync(1_000);
  return { scheduler, cycleTimesMs };
}

describe('SyncScheduler', () => {
  afterEach(() => Math.random.mockRestore());

  it('syncs at start and every 30 s', async () => {
    const { cycleTimesMs } = await startScheduler();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(cycleTimesMs).toEqual([0, 30_000, 60_000]);
  });

  it('syncs 400 ms after the first of several writes', async () => {
    const { scheduler, cycleTimesMs } = await startScheduler();

    scheduler.notifyWrite();
    await jest.advanceTimersByTimeAsync(300);
    scheduler.notifyWrite();
    await jest.advanceTimersByTimeAsync(1000);

    expect(cycleTimesMs).toEqual([0, 400]);
  });

  it('syncs 400 ms after requestRefresh', async () => {
    const { scheduler, cycleTimesMs } = await startScheduler();

    scheduler.requestRefresh();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(cycleTimesMs).toEqual([0, 400]);
  });

  it('ignores requestRefresh during a backoff', async () => {
    const { scheduler, cycleTimesMs } = await startScheduler(SERVER_ERROR);

    scheduler.requestRefresh();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(cycleTimesMs).toEqual([0, 2_000]);
  });

  it('sends the first scan of a count after 400 ms and the next with the 5 s timer', async () => {
    const { scheduler, cycleTimesMs } = await startCountWithOneScan();

    scheduler.notifyWrite();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(cycleTimesMs).toEqual([0, 0, 400, 5_400]);
  });

  it('sends an unsent scan when the count session closes', async () => {
    const { scheduler, cycleTimesMs } = await startCountWithOneScan();
    scheduler.notifyWrite();

    scheduler.setIntervalMs(30_000);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(cycleTimesMs).toEqual([0, 0, 400, 1_000]);
  });

  it('syncs on reconnection, and not while offline', async () => {
    const { networkMonitor, cycleTimesMs } = await startScheduler();

    networkMonitor.setOnline(false);
    await jest.advanceTimersByTimeAsync(100_000);
    networkMonitor.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(cycleTimesMs).toEqual([0, 100_000]);
  });

  it('backs off exponentially for 5 attempts, then waits 5 minutes', async () => {
    const { cycleTimesMs } = await startScheduler(SERVER_ERROR);

    await jest.advanceTimersByTimeAsync(330_000);

    expect(cycleTimesMs).toEqual([0, 2000, 6000, 14_000, 30_000, 330_000]);
  });

  it('does not shorten a backoff after a write', async () => {
    const { scheduler, cycleTimesMs } = await startScheduler(SERVER_ERROR);

    scheduler.notifyWrite();
    await jest.advanceTimersByTimeAsync(2000);

    expect(cycleTimesMs).toEqual([0, 2000]);
  });

  it('waits for Retry-After', async () => {
    const { cycleTimesMs } = await startScheduler(
      new ApiError('rate_limited', 'forced failure', 429, 45_000),
    );

    await jest.advanceTimersByTimeAsync(45_000);

    expect(cycleTimesMs).toEqual([0, 45_000]);
  });

  it('does not sync after stop', async () => {
    const { scheduler, cycleTimesMs } = await startScheduler();

    scheduler.stop();
    scheduler.notifyWrite();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(cycleTimesMs).toEqual([0]);
  });
});
