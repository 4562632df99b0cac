import { getTableName } from 'drizzle-orm';
import { expect, it } from 'vitest';
import * as schema from '../../src/database/schema';
import { runMaintenance } from '../../src/maintenance';
import {
  buildItem,
  buildProductInsert,
  buildSale,
  createInvite,
  createProduct,
  getOutcome,
  PASSWORD,
  pullRows,
  pushItems,
  registerTestStore,
  startTestStore,
} from '../support';

function requestDeletion(admin, password = PASSWORD) {
  return admin.client.post('/store/deletion-request').send({ password });
}

async function purgeStore(server, admin) {
  await requestDeletion(admin).expect(200);
  server.clock.advanceDays(30);
  await runMaintenance(server);
}

async function listNonEmptyTables({ database }) {
  const tableNames = [];
  for (const table of Object.values(schema)) {
    if ((await database.$count(table)) > 0) tableNames.push(getTableName(table));
  }
  return tableNames.sort();
}

it('sets purgeAt 30 days ahead in the synced store row', async () => {
  const { admin } = await startTestStore();

  await requestDeletion(admin);

  expect(await pullRows(admin, 'stores')).toMatchObject([{ purgeAt: '2030-03-31T12:00:00.000Z' }]);
});

it('keeps the first purgeAt when the request is repeated', async () => {
  const { server, admin } = await startTestStore();
  await requestDeletion(admin);
  server.clock.advanceDays(5);

  expect((await requestDeletion(admin)).body).toEqual({ purgeAt: '2030-03-31T12:00:00.000Z' });
});

it('answers 403 for a wrong password', async () => {
  const { admin } = await startTestStore();

  expect(getOutcome(await requestDeletion(admin, 'wrong-password'))).toBe('403 invalid_password');
});

it.each([
  [29, '200'],
  [30, '410 store_deleted'],
])('after a purge run on day %i, answers a pull with %s', async (dayCount, expected) => {
  const { server, admin } = await startTestStore();
  await requestDeletion(admin);
  server.clock.advanceDays(dayCount);

  await server.runCommand('store purge');

  expect(getOutcome(await admin.client.get('/sync'))).toBe(expected);
});

it('does not purge after the request is cancelled', async () => {
  const { server, admin } = await startTestStore();
  await requestDeletion(admin);
  await admin.client.delete('/store/deletion-request');
  server.clock.advanceDays(30);

  expect(await server.runCommand('store purge')).toEqual(['Stores purged: 0']);
});

it('leaves only token hashes and rate limit counters', async () => {
  const { server, admin } = await startTestStore();
  const product = await createProduct(admin);
  const deletedProduct = await createProduct(admin);
  await pushItems(admin, [
    buildSale(product.id),
    buildProductInsert({ code: product.code }),
    buildItem('products', 'delete', { id: deletedProduct.id }),
  ]);
  await createInvite(admin);
  await admin.client.post(`/members/${admin.id}/sign-in-code`);

  await purgeStore(server, admin);

  expect(await listNonEmptyTables(server)).toEqual(['deleted_store_tokens', 'rate_limits']);
});

it("keeps another store's rows", async () => {
  const { server, admin } = await startTestStore();
  const otherAdmin = await registerTestStore(server);
  await createProduct(otherAdmin);

  await purgeStore(server, admin);

  expect(await pullRows(otherAdmin, 'products')).toHaveLength(1);
});
