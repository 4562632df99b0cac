import { buildProductInsert, buildSaleInsert } from '@spineout/logic/dev/sample-rows';
import { selectRows } from '@/database/row-reader';
import { createErrorResponse, defineFakeRoute, MEMBER_IDS } from '../../../dev/fake-server';
import { openSyncedEngine } from '../../support/test-engine';

function rejectPushedItems(server) {
  server.overrideRoute(
    defineFakeRoute('post', '/sync/push', ({ body }) => ({
      results: body.items.map(({ id }) => ({ id, status: 'rejected', errorCode: 'forbidden' })),
    })),
  );
}

describe('executeMutations', () => {
  it('applies a mutation before any sync', async () => {
    const { execute, productId, readProduct } = await openSyncedEngine();

    await execute(buildSaleInsert(productId));

    expect((await readProduct(productId)).onHand).toBe(9);
  });

  it('updates a derived column with its field', async () => {
    const { database, execute, productId } = await openSyncedEngine();
    const payload = {
      id: productId,
      changes: { title: 'Emma' },
      previousValues: { title: 'Middlemarch' },
    };

    await execute({ table: 'products', op: 'update', payload });

    const rows = await database.read((executor) =>
      executor.execute('SELECT searchText FROM products'),
    );
    expect(rows).toEqual([{ searchText: expect.stringContaining('emma') }]);
  });

  it('queues none of the mutations when one is rejected', async () => {
    const { execute, productId, readOutbox } = await openSyncedEngine();

    await expect(
      execute(buildSaleInsert(productId), buildProductInsert({ title: '' })),
    ).rejects.toThrow('payload.title');

    expect(await readOutbox()).toEqual([]);
  });

  it('rejects a mutation while the subscription is inactive', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    server.setSubscriptionStatus('inactive');
    await engine.runCycle();

    await expect(execute(buildSaleInsert(productId))).rejects.toMatchObject({
      code: 'subscription_inactive',
    });
  });
});

describe('rebase', () => {
  it('replays an item that was queued during the pull', async () => {
    const { engine, server, execute, productId, readProduct } = await openSyncedEngine();
    await server.store.applyMutations([buildSaleInsert(productId, 3)]);
    server.overrideRoute(
      defineFakeRoute('get', '/sync', async ({ store, query }) => {
        await execute(buildSaleInsert(productId, 1));
        return store.readPage(query.get('since'), 100);
      }),
    );

    await engine.runCycle();

    expect((await readProduct(productId)).onHand).toBe(6);
  });

  it('shows the same onHand after every commit of a cycle', async () => {
    const { engine, database, execute, productId, readProduct } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    const reads = [];
    database.subscribe(() => reads.push(readProduct(productId)));

    await engine.runCycle();

    expect(await Promise.all(reads)).toMatchObject([{ onHand: 9 }, { onHand: 9 }]);
  });

  it("undoes a rejected item's effect", async () => {
    const { engine, server, execute, productId, readProduct } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    rejectPushedItems(server);

    await engine.runCycle();

    expect((await readProduct(productId)).onHand).toBe(10);
  });

  it('restores the server version of a row that several transactions changed', async () => {
    const { engine, server, execute, productId, readProduct } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    await execute(buildSaleInsert(productId));
    rejectPushedItems(server);

    await engine.runCycle();

    expect((await readProduct(productId)).onHand).toBe(10);
  });

  it('deletes a rejected insert that a later transaction updated', async () => {
    const { engine, server, execute, readProduct } = await openSyncedEngine();
    const insert = buildProductInsert();
    await execute(insert);
    await execute(buildSaleInsert(insert.payload.id));
    rejectPushedItems(server);

    await engine.runCycle();

    expect(await readProduct(insert.payload.id)).toBeNull();
  });

  it('restores a row whose deletion was rejected', async () => {
    const { engine, server, execute, readProduct } = await openSyncedEngine();
    const insert = buildProductInsert({ title: 'Emma' });
    await execute(insert);
    await engine.runCycle();
    await execute({ table: 'products', op: 'delete', payload: { id: insert.payload.id } });
    rejectPushedItems(server);

    await engine.runCycle();

    expect((await readProduct(insert.payload.id)).title).toBe('Emma');
  });

  it('keeps a pulled row whose derived id a replayed item also inserts', async () => {
    const { engine, database, server, execute, productId } = await openSyncedEngine();
    const buildTitleUpdate = (title) => ({
      table: 'products',
      op: 'update',
      payload: { id: productId, changes: { title }, previousValues: { title: 'Middlemarch' } },
    });
    const [item] = await execute(buildTitleUpdate('Emma'));
    jest.advanceTimersByTime(1_000);
    await server.store.applyMutations([buildTitleUpdate('Persuasion')]);
    // A delayed request applies the item, although the phone only receives a 403.
    await server.store.applyItem(MEMBER_IDS.admin, item);
    server.overrideRoute(
      defineFakeRoute('post', '/sync/push', () =>
        createErrorResponse(403, 'subscription_inactive'),
      ),
    );
    await engine.runCycle();

    await engine.replica.discardItems([item.id]);

    const conflicts = await database.read((executor) => selectRows(executor, 'edit_conflicts'));
    expect(conflicts).toMatchObject([{ fieldValues: { losing: 'Emma', winning: 'Persuasion' } }]);
  });

  it('keeps a rejected item with its errorCode', async () => {
    const { engine, server, execute, productId, readOutbox } = await openSyncedEngine();
    await execute(buildSaleInsert(productId));
    rejectPushedItems(server);

    await engine.runCycle();

    expect(await readOutbox()).toMatchObject([{ state: 'rejected', errorCode: 'forbidden' }]);
  });

  it('undoes only the discarded item', async () => {
    const { engine, execute, productId, readProduct } = await openSyncedEngine();
    const [firstItem] = await execute(buildSaleInsert(productId, 1), buildSaleInsert(productId, 2));

    await engine.replica.discardItems([firstItem.id]);

    expect((await readProduct(productId)).onHand).toBe(8);
  });

  it('rejects a second remedy for the same item', async () => {
    const { engine, server, execute, productId } = await openSyncedEngine();
    const [item] = await execute(buildSaleInsert(productId));
    rejectPushedItems(server);
    await engine.runCycle();
    await engine.replica.executeMutations([buildSaleInsert(productId)], [item.id]);

    const result = engine.replica.executeMutations([buildSaleInsert(productId)], [item.id]);

    await expect(result).rejects.toMatchObject({ code: 'duplicate_id' });
  });
});
