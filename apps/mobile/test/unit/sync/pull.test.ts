import { buildProductInsert, buildSaleInsert } from '@spineout/logic/dev/sample-rows';
import { createErrorResponse, createFakeServer, defineFakeRoute } from '../../../dev/fake-server';
import { createFakeSettingsStorage } from '../../fakes/fake-storage';
import { createLibsqlDriver } from '../../fakes/libsql-driver';
import { openSyncedEngine, openTestEngine, runCycleUntilTimeout } from '../../support/test-engine';

/** Serves one row per page, and fails the request with index `failingRequestIndex`. */
function interruptPull(server, failingRequestIndex) {
  let requestIndex = 0;
  server.overrideRoute(
    defineFakeRoute('get', '/sync', ({ store, query }) =>
      requestIndex++ === failingRequestIndex
        ? createErrorResponse(500, 'internal_error')
        : store.readPage(query.get('since'), 1),
    ),
  );
}

describe('pull', () => {
  it("applies another phone's change", async () => {
    const { engine, server, productId, readProduct } = await openSyncedEngine();
    await server.store.applyMutations([buildSaleInsert(productId, 3)]);

    await engine.runCycle();

    expect((await readProduct(productId)).onHand).toBe(7);
  });

  it('applies a deletion', async () => {
    const { engine, server, readProduct } = await openSyncedEngine();
    const insert = buildProductInsert();
    await server.store.applyMutations([insert]);
    await engine.runCycle();
    await server.store.applyMutations([
      { table: 'products', op: 'delete', payload: insert.payload },
    ]);

    await engine.runCycle();

    expect(await readProduct(insert.payload.id)).toBeNull();
  });

  it('writes no page of an interrupted pull', async () => {
    const { engine, server, productId, readProduct } = await openSyncedEngine();
    await server.store.applyMutations([buildSaleInsert(productId, 3)]);
    interruptPull(server, 1);

    await engine.runCycle();

    expect((await readProduct(productId)).onHand).toBe(10);
  });

  it('resumes an interrupted pull at the missing page', async () => {
    const { engine, server, productId } = await openSyncedEngine();
    await server.store.applyMutations([buildSaleInsert(productId, 3)]);
    interruptPull(server, 1);
    await engine.runCycle();

    await engine.runCycle();

    expect(server.requests[2].query.since).toBe(server.requests[1].query.since);
  });

  it('resumes an interrupted pull after a push', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    await server.store.applyMutations([buildSaleInsert(productId, 3)]);
    interruptPull(server, 1);
    await engine.runCycle();
    await execute(buildSaleInsert(productId));

    await engine.runCycle();

    expect(server.requests[3].query.since).toBe(server.requests[1].query.since);
  });

  it('reports JSON that is not a page as unreachable', async () => {
    const { engine } = await openTestEngine({
      server: createFakeServer(),
      fetch: async () => new Response('{"captive":true}'),
    });

    const { error } = await engine.runCycle();

    expect(error).toMatchObject({ code: 'unreachable' });
  });

  it('keeps the clock offset when the app stops after the first commit', async () => {
    jest.setSystemTime(Date.parse('2030-01-02T00:00:00.000Z'));
    const server = createFakeServer();
    async function fetchWithEarlierServerTime(request) {
      const page = await (await server.fetch(request)).json();
      return new Response(JSON.stringify({ ...page, serverTime: '2030-01-01T00:00:00.000Z' }));
    }
    const settingsStorage = createFakeSettingsStorage();
    const stoppedEngine = await openTestEngine({
      server,
      fetch: fetchWithEarlierServerTime,
      settingsStorage,
    });
    stoppedEngine.database.subscribe(() => {
      jest.spyOn(settingsStorage, 'setItem').mockRejectedValue(new Error('process stopped'));
    });
    await stoppedEngine.engine.runCycle();

    const { engine } = await openTestEngine(stoppedEngine);

    expect(engine.clock.getNow()).toBe('2030-01-01T00:00:00.000Z');
  });

  it.each([true, false])('restores isHistoryIncomplete %s after a restart', async (hasMore) => {
    const server = createFakeServer();
    server.overrideRoute(
      defineFakeRoute('get', '/sync', ({ store }) => ({ ...store.readPage(null, 100), hasMore })),
    );
    const stoppedEngine = await openSyncedEngine({ server });

    const { engine } = await openTestEngine(stoppedEngine);

    expect(engine.status.getState().isHistoryIncomplete).toBe(hasMore);
  });

  it('has isHistoryIncomplete when the app stops after replacing all rows', async () => {
    const first = await openSyncedEngine();
    await first.database.close();
    const stoppedEngine = await openTestEngine({ ...first, server: createFakeServer() });
    stoppedEngine.database.subscribe(() => {
      jest.spyOn(first.settingsStorage, 'setItem').mockRejectedValue(new Error('process stopped'));
    });
    await stoppedEngine.engine.runCycle();

    const { engine } = await openTestEngine(stoppedEngine);

    expect(engine.status.getState().isHistoryIncomplete).toBe(true);
  });

  it('halves the page size after a timeout', async () => {
    const { engine, server } = await openSyncedEngine();
    server.setFailure('timeout');

    await runCycleUntilTimeout(engine);
    await runCycleUntilTimeout(engine);

    expect(server.requests.map((request) => request.query.limit)).toEqual(['10000', '5000']);
  });

  it('notifies no subscriber when nothing changed', async () => {
    const { engine, database } = await openSyncedEngine();
    const listener = jest.fn();
    database.subscribe(listener);

    await engine.runCycle();

    expect(listener).not.toHaveBeenCalled();
  });

  it("does not use an earlier database's cursor", async () => {
    const { server, settingsStorage } = await openSyncedEngine();
    const { engine } = await openTestEngine({
      server,
      settingsStorage,
      databaseDriver: createLibsqlDriver(),
    });

    await engine.runCycle();

    expect(server.requests[0].query.since).toBeUndefined();
  });

  it('restores no locally changed row when the cursor has expired', async () => {
    const first = await openSyncedEngine();
    await first.execute(buildSaleInsert(first.productId));
    await first.database.close();
    const { engine, readProduct } = await openTestEngine({ ...first, server: createFakeServer() });

    await engine.runCycle();

    expect(await readProduct(first.productId)).toBeNull();
  });

  it('replaces all rows when the cursor has expired', async () => {
    const first = await openSyncedEngine();
    await first.database.close();
    const { engine, readProduct } = await openTestEngine({ ...first, server: createFakeServer() });

    await engine.runCycle();

    expect(await readProduct(first.productId)).toBeNull();
  });
});
