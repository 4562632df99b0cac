import { buildProductInsert, buildSaleInsert } from '@spineout/logic/dev/sample-rows';
import {
  listPushedBatches,
  openSyncedEngine,
  openTestEngine,
  runCycleUntilTimeout,
} from '../../support/test-engine';

function buildSales(productId, saleCount) {
  return Array.from({ length: saleCount }, () => buildSaleInsert(productId));
}

describe('push', () => {
  it('sends items oldest first', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    await execute(buildSaleInsert(productId, 1));
    await execute(buildSaleInsert(productId, 2));

    await engine.runCycle();

    expect(listPushedBatches(server)).toMatchObject([
      [{ payload: { delta: -1 } }, { payload: { delta: -2 } }],
    ]);
  });

  it('empties the outbox after a cycle', async () => {
    const { engine, execute, productId, readOutbox } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));

    await engine.runCycle();

    expect(await readOutbox()).toEqual([]);
  });

  it('sends items that were queued before a restart', async () => {
    const first = await openSyncedEngine();
    await first.execute(buildSaleInsert(first.productId));
    await first.database.close();

    await (await openTestEngine(first)).engine.runCycle();

    expect(first.server.store.database.getRow('products', first.productId).onHand).toBe(9);
  });

  it('sends at most 1,000 items in a batch', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    await execute(...buildSales(productId, 1001));

    await engine.runCycle();

    expect(listPushedBatches(server).map((batch) => batch.length)).toEqual([1000, 1]);
  });

  it('keeps each batch below 2 MB', async () => {
    const { engine, server, execute } = await openSyncedEngine();
    await execute(
      ...Array.from({ length: 200 }, () => buildProductInsert({ notes: '本'.repeat(5000) })),
    );

    await engine.runCycle();

    const byteCounts = listPushedBatches(server).map((items) =>
      Buffer.byteLength(JSON.stringify({ items })),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(2 * 1024 * 1024);
  });

  it('halves the batch after a 15 s timeout', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    await execute(...buildSales(productId, 10));
    server.setFailure('timeout');
    await runCycleUntilTimeout(engine);
    server.setFailure(null);

    await engine.runCycle();

    expect(listPushedBatches(server).map((batch) => batch.length)).toEqual([10, 5, 5]);
  });

  it('does not pull while a batch has an unknown outcome', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    server.setFailure('lostResponse', '/sync/push');

    await engine.runCycle();

    expect(server.requests.map((request) => request.path)).toEqual(['/sync/push']);
  });

  it('counts a sale once when its response was lost', async () => {
    const { engine, server, execute, productId, readProduct } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    server.setFailure('lostResponse');
    await engine.runCycle();
    server.setFailure(null);

    await engine.runCycle();

    expect((await readProduct(productId)).onHand).toBe(9);
  });

  it('pulls after a push is refused with 403', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    server.setSubscriptionStatus('inactive');

    await engine.runCycle();

    expect(server.requests.map((request) => request.path)).toEqual(['/sync/push', '/sync']);
  });

  it.each([
    [4, 0],
    [5, 1],
  ])('after %d server errors has flaggedCount %d', async (failureCount, expectedFlaggedCount) => {
    const { engine, server, execute, productId, readSummary } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    server.setFailure('serverError');

    for (let attempt = 0; attempt < failureCount; attempt++) await engine.runCycle();

    expect((await readSummary()).flaggedCount).toBe(expectedFlaggedCount);
  });

  it.each([
    'unreachable',
    'timeout',
    'captivePortal',
    'forbidden',
    'rateLimited',
    'unauthenticated',
  ])('keeps the item and uses no attempt on %s', async (failure) => {
    const { engine, server, execute, productId, readOutbox } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    server.setFailure(failure, '/sync/push');

    await runCycleUntilTimeout(engine);

    expect(await readOutbox()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });
});
