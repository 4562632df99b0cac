import { describe, expect, it } from 'vitest';
import { buildStockLevelInsert } from '../dev/sample-rows';
import { createTestCount, startCount } from './support/test-count';

describe('applyCount', () => {
  it('sets onHand to counted plus the movements since', async () => {
    const count = await createTestCount();
    await count.scanCopies(8, { time: '10:00' });
    await count.sellCopies(1, '11:00');

    await count.applyCount();

    expect(count.getOnHand()).toBe(7);
  });

  it('posts one count_adjust movement however often it is called', async () => {
    const count = await createTestCount();
    await count.scanCopies(8);

    await count.applyCount();
    await count.applyCount();

    expect(count.listAdjustments()).toMatchObject([{ reason: 'count_adjust', delta: -2 }]);
  });

  it('keeps the recorded amounts when costPrice changes later', async () => {
    const count = await createTestCount();
    await count.scanCopies(8);
    await count.applyCount();

    await count.updateProduct({ costPrice: 900 });

    expect(await count.applyCount()).toMatchObject({
      missingAmount: -1200,
      extraAmount: 0,
      netAmount: -1200,
    });
  });

  it('applies a line that was counted as 0', async () => {
    const count = await createTestCount();
    await count.scanCopies(0);

    await count.applyCount();

    expect(count.getOnHand()).toBe(0);
  });

  it('rejects an expectedCountedTotal that differs from the counted total', async () => {
    const count = await createTestCount();
    await count.scanCopies(8);

    await expect(count.applyCount({ expectedCountedTotal: 7 })).rejects.toMatchObject({
      code: 'count_changed',
    });
  });

  it('rejects a discarded count', async () => {
    const count = await createTestCount();
    await count.setStatus('discarded');

    await expect(count.applyCount()).rejects.toMatchObject({ code: 'count_finished' });
  });

  it('skips an excluded line', async () => {
    const count = await createTestCount();
    await count.scanCopies(8);
    await count.setExcluded(true);

    await count.applyCount();

    expect(count.getOnHand()).toBe(10);
  });

  it('skips a misplaced product', async () => {
    const count = await createTestCount({ scopeLocation: 'Window' });
    await count.scanCopies(1);

    await count.applyCount();

    expect(count.getOnHand()).toBe(10);
  });

  it('applies a misplaced product that was moved to scopeLocation', async () => {
    const count = await createTestCount({ scopeLocation: 'Window' });
    await count.scanCopies(9);
    await count.updateProduct({ location: 'Window' });

    await count.applyCount();

    expect(count.getOnHand()).toBe(9);
  });
});

describe('a sale before the first scan', () => {
  async function createCountWithEarlySale() {
    const count = await createTestCount();
    await count.sellCopies(1, '09:30');
    await count.scanCopies(9, { time: '10:00' });
    return count;
  }

  it('requires snapshotBaseline', async () => {
    const count = await createCountWithEarlySale();

    await expect(count.applyCount()).rejects.toMatchObject({ code: 'snapshot_baseline_required' });
  });

  it.each([
    ['first_scan', 9],
    ['count_start', 8],
  ])('with %s gives onHand %i', async (snapshotBaseline, expectedOnHand) => {
    const count = await createCountWithEarlySale();

    await count.applyCount({ snapshotBaseline });

    expect(count.getOnHand()).toBe(expectedOnHand);
  });
});

describe('other changes around a scan of 8 at 10:00', () => {
  it.each([
    ['09:30', 8],
    ['10:30', 7],
  ])('a sale at %s that arrives after Apply gives onHand %i', async (time, expectedOnHand) => {
    const count = await createTestCount();
    await count.scanCopies(8, { time: '10:00' });
    await count.applyCount();

    await count.sellCopies(1, time);

    expect(count.getOnHand()).toBe(expectedOnHand);
  });

  it.each([
    ['09:30', 8],
    ['10:30', 5],
  ])('setting onHand to 5 at %s gives onHand %i', async (time, expectedOnHand) => {
    const count = await createTestCount();
    await count.scanCopies(8, { time: '10:00' });
    await count.applyAt(time, buildStockLevelInsert(count.product.id, 5));

    await count.applyCount();

    expect(count.getOnHand()).toBe(expectedOnHand);
  });

  it.each([
    ['earlier', 'later'],
    ['later', 'earlier'],
  ])('an overlapping count of 7 at 11:00 wins, applied %s then %s', async (...order) => {
    const earlier = await createTestCount();
    const later = await startCount(earlier.store, earlier.product, { scopeLocation: 'Classics' });
    await earlier.scanCopies(8, { time: '10:00' });
    await later.scanCopies(7, { time: '11:00' });
    const counts = { earlier, later };

    for (const name of order) await counts[name].applyCount();

    expect(later.getOnHand()).toBe(7);
  });
});

describe('zeroUncounted', () => {
  it.each([
    [false, 10],
    [true, 0],
  ])('%s gives an uncounted product onHand %i', async (zeroUncounted, expectedOnHand) => {
    const count = await createTestCount();

    await count.applyCount({ zeroUncounted });

    expect(count.getOnHand()).toBe(expectedOnHand);
  });

  it("records the observation at the count's start", async () => {
    const { store, product, applyCount } = await createTestCount();

    await applyCount({ zeroUncounted: true });

    expect(store.getProduct(product.id).lastCountedAt).toBe('2027-01-09T09:00:00.000Z');
  });

  it('skips a product that moved since the start', async () => {
    const count = await createTestCount();
    await count.sellCopies(10, '09:30');

    await count.applyCount({ zeroUncounted: true });

    expect(count.getLine()).toMatchObject({ outcome: 'moved_since_start', resultingOnHand: 0 });
  });

  it('skips a product that left the scope', async () => {
    const count = await createTestCount({ scopeLocation: 'Classics' });
    await count.updateProduct({ location: 'Window' });

    await count.applyCount({ zeroUncounted: true });

    expect(count.getOnHand()).toBe(10);
  });
});
