import { buildSaleInsert } from '@spineout/logic/dev/sample-rows';
import { acknowledgeOutboxItems } from '@/sync/outbox';
import { openSyncedEngine } from '../../support/test-engine';

it('does not acknowledge a new item that reuses the sequence of a discarded one', async () => {
  const { database, engine, execute, productId, readOutbox } = await openSyncedEngine();
  const [sentItem] = await execute(buildSaleInsert(productId));
  const batch = await readOutbox();
  await engine.replica.discardItems([sentItem.id]);
  await execute(buildSaleInsert(productId));

  await database.write((transaction) =>
    acknowledgeOutboxItems(transaction, batch, [{ id: sentItem.id }]),
  );

  expect(await readOutbox()).toMatchObject([{ sequence: batch[0].sequence, state: 'pending' }]);
});
