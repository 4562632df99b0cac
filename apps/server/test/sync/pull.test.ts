import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  applyItems,
  buildItem,
  buildProductInsert,
  collectRows,
  createProduct,
  getOutcome,
  pullLatestCursor,
  pullPage,
  pullPages,
  pullRows,
  registerTestStore,
  startTestStore,
} from '../support';
import { startCount } from '../support/counts';

it("returns exactly the fields of the logic package's row", async () => {
  const { admin } = await startTestStore();
  const title = `"O'Brien" \\ {岩波}, $1 📚`;
  const item = buildProductInsert({ code: '0306406152', title, taxRate: '0.088750' });
  await applyItems(admin, [{ ...item, createdAt: '2030-03-01T09:00:00.12+09:00' }]);

  expect(await pullRows(admin, 'products')).toEqual([
    {
      id: item.payload.id,
      storeId: admin.storeId,
      kind: 'book',
      code: '9780306406157',
      title,
      author: null,
      publisher: null,
      category: null,
      location: null,
      retailPrice: 0,
      costPrice: 0,
      taxRate: '0.08875',
      onHand: 0,
      reorderLevel: 0,
      reserved: 0,
      supplierId: null,
      sku: null,
      notes: null,
      archived: false,
      lastCountedAt: null,
      createdAt: '2030-03-01T00:00:00.120Z',
      updatedAt: '2030-03-01T00:00:00.120Z',
    },
  ]);
});

it('returns only the rows that changed since the cursor', async () => {
  const { admin } = await startTestStore();
  await createProduct(admin, { title: 'Emma' });
  const since = await pullLatestCursor(admin);
  await createProduct(admin, { title: 'Persuasion' });

  const { changes } = await pullPage(admin, { since });

  expect(changes).toEqual({ products: [expect.objectContaining({ title: 'Persuasion' })] });
});

it('returns the same cursor when nothing changed', async () => {
  const { admin } = await startTestStore();
  const since = await pullLatestCursor(admin);

  expect(await pullPage(admin, { since })).toEqual({
    changes: {},
    deletions: [],
    cursor: since,
    hasMore: false,
    isCurrent: true,
    serverTime: '2030-03-01T12:00:00.000Z',
  });
});

it('runs one query when nothing changed', async () => {
  const { server, admin } = await startTestStore();
  const since = await pullLatestCursor(admin);
  let checkoutCount = 0;
  server.database.$client.on('acquire', () => checkoutCount++);

  await pullPage(admin, { since });

  expect(checkoutCount).toBe(1);
});

it('returns a deletion since the cursor', async () => {
  const { admin } = await startTestStore();
  const { id } = await createProduct(admin);
  const since = await pullLatestCursor(admin);

  await applyItems(admin, [buildItem('products', 'delete', { id })]);

  expect((await pullPage(admin, { since })).deletions).toEqual([{ table: 'products', id }]);
});

it('returns a reinserted row after its deletion', async () => {
  const { admin } = await startTestStore();
  const { id } = await createProduct(admin);
  const since = await pullLatestCursor(admin);
  await applyItems(admin, [buildItem('products', 'delete', { id })]);
  await createProduct(admin, { id });

  const pages = await pullPages(admin, { since, limit: 1 });

  expect(collectRows(pages, 'products')).toMatchObject([{ id }]);
});

it.each([
  { since: 'not-a-cursor' },
  { since: 'e30' },
  { limit: 0 },
  { limit: 10_001 },
  { limit: 'all' },
])('answers 400 for %j', async (query) => {
  const { admin } = await startTestStore();

  expect(getOutcome(await admin.client.get('/sync').query(query))).toBe('400 invalid_request');
});

it('expires a cursor after sync reset', async () => {
  const { server, admin } = await startTestStore();
  const since = await pullLatestCursor(admin);

  await server.runCommand('sync reset');

  expect(getOutcome(await admin.client.get('/sync').query({ since }))).toBe('410 cursor_expired');
});

it('expires a cursor that is ahead of the store', async () => {
  const { server, admin } = await startTestStore();
  const since = await pullLatestCursor(admin);

  await server.database.execute(sql`update stores set latest_sync_version = 1`);

  expect(getOutcome(await admin.client.get('/sync').query({ since }))).toBe('410 cursor_expired');
});

it("refuses another store's cursor", async () => {
  const { server, admin } = await startTestStore();
  const since = await pullLatestCursor(await registerTestStore(server));

  expect(getOutcome(await admin.client.get('/sync').query({ since }))).toBe('410 cursor_expired');
});

it('sets lastSyncedAt at once when the pull returns a count', async () => {
  const { server, admin } = await startTestStore();
  const since = await pullLatestCursor(admin);
  await startCount(admin);
  server.clock.advanceSeconds(5);

  await pullPage(admin, { since });

  const { body } = await admin.client.get('/members');
  expect(body.members[0].lastSyncedAt).toBe('2030-03-01T12:00:05.000Z');
});
