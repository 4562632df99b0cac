import { findHandler } from '@spineout/logic';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import {
  applyItems,
  buildItem,
  buildProductInsert,
  buildSale,
  buildUpdate,
  createProduct,
  getOutcome,
  pullRow,
  pullRows,
  pushItems,
  registerTestStore,
  startTestStore,
} from '../support';

async function startStoreWithProduct() {
  const { server, admin } = await startTestStore();
  return { server, admin, product: await createProduct(admin) };
}

async function pullOnHand(member, product) {
  return (await pullRow(member, 'products', product.id)).onHand;
}

it('applies an item that references an earlier item of the batch', async () => {
  const { admin } = await startTestStore();
  const insert = buildProductInsert();

  await pushItems(admin, [insert, buildSale(insert.payload.id)]);

  expect(await pullOnHand(admin, insert.payload)).toBe(-1);
});

it('changes nothing when an item is pushed again', async () => {
  const { admin, product } = await startStoreWithProduct();
  const firstEdit = buildUpdate('products', product, { location: 'A1' });
  await applyItems(admin, [firstEdit]);
  await applyItems(admin, [
    buildUpdate('products', { ...product, location: 'A1' }, { location: 'B2' }),
  ]);

  await pushItems(admin, [firstEdit]);

  expect((await pullRow(admin, 'products', product.id)).location).toBe('B2');
});

it('returns the stored rejection for an item that would now succeed', async () => {
  const { admin } = await startTestStore();
  const productId = randomUUID();
  const sale = buildSale(productId);
  await pushItems(admin, [sale]);
  await createProduct(admin, { id: productId });

  expect(await pushItems(admin, [sale])).toEqual([
    {
      id: sale.id,
      status: 'rejected',
      errorCode: 'not_found',
      errorMessage: `products has no row with id ${productId}`,
    },
  ]);
});

it('applies an id that occurs twice in a batch once', async () => {
  const { admin, product } = await startStoreWithProduct();
  const sale = buildSale(product.id);

  await applyItems(admin, [sale, sale]);

  expect(await pullOnHand(admin, product)).toBe(-1);
});

it('applies concurrent copies of a batch once', async () => {
  const { admin, product } = await startStoreWithProduct();
  const items = [buildSale(product.id)];

  await Promise.all(Array.from({ length: 8 }, () => applyItems(admin, items)));

  expect(await pullOnHand(admin, product)).toBe(-1);
});

it('loses no update among concurrent batches', async () => {
  const { admin, product } = await startStoreWithProduct();

  await Promise.all(Array.from({ length: 20 }, () => applyItems(admin, [buildSale(product.id)])));

  expect(await pullOnHand(admin, product)).toBe(-20);
});

it('adds stored movements that occurred after a stock level', async () => {
  const { admin, product } = await startStoreWithProduct();
  await applyItems(admin, [buildSale(product.id)]);
  const stockLevel = buildItem('stock_levels', 'insert', { productId: product.id, qty: 8 });

  await applyItems(admin, [{ ...stockLevel, createdAt: '2030-03-01T11:00:00.000Z' }]);

  expect(await pullOnHand(admin, product)).toBe(7);
});

it.each([
  ['only an id', { id: randomUUID() }],
  ['an unknown table', buildItem('users', 'insert', {})],
  ['a null payload', buildItem('products', 'insert', null)],
  ['an invalid createdAt', { ...buildProductInsert(), createdAt: 'yesterday' }],
  ['NUL in a value', buildProductInsert({ title: 'a\0b' })],
  [
    'NUL and a surrogate in a key',
    buildUpdate('products', { id: randomUUID() }, { '\0\ud800': 1 }),
  ],
])('rejects only the item that has %s', async (_title, invalidItem) => {
  const { admin } = await startTestStore();

  const results = await pushItems(admin, [invalidItem, buildProductInsert()]);

  expect(results).toMatchObject([
    { status: 'rejected', errorCode: 'invalid_item' },
    { status: 'applied' },
  ]);
});

it('rejects only the item that PostgreSQL refuses', async () => {
  const { server, admin, product } = await startStoreWithProduct();
  await server.database.execute(sql`update products set on_hand = -2147483647`);

  const results = await pushItems(admin, [
    buildSale(product.id),
    buildSale(product.id),
    buildProductInsert(),
  ]);

  expect(results.map((result) => result.status)).toEqual(['applied', 'rejected', 'applied']);
});

it('rejects an item whose handler has a defect', async () => {
  const { admin, product } = await startStoreWithProduct();
  vi.spyOn(findHandler('stock_movements', 'insert'), 'apply').mockRejectedValue(new TypeError());

  const results = await pushItems(admin, [buildSale(product.id), buildProductInsert()]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'applied']);
});

it('applies an item that is sent again after a transient failure', async () => {
  const { admin, product } = await startStoreWithProduct();
  const items = [buildSale(product.id)];
  vi.spyOn(findHandler('stock_movements', 'insert'), 'apply').mockRejectedValueOnce(new Error());
  await admin.client.post('/sync/push').send({ items }).expect(500);

  expect(await pushItems(admin, items)).toMatchObject([{ status: 'applied' }]);
});

it('swaps the codes of two products within a batch', async () => {
  const { admin } = await startTestStore();
  const first = await createProduct(admin, { code: '9780306406157' });
  const second = await createProduct(admin, { code: '9780141439518' });

  await applyItems(admin, [
    buildUpdate('products', first, { code: '96385074' }),
    buildUpdate('products', second, { code: first.code }),
    buildUpdate('products', { ...first, code: '96385074' }, { code: second.code }),
  ]);

  expect((await pullRow(admin, 'products', first.id)).code).toBe('9780141439518');
});

it("does not update another store's row that has the same id", async () => {
  const { server, admin } = await startTestStore();
  const otherAdmin = await registerTestStore(server);
  const product = await createProduct(admin);
  await createProduct(otherAdmin, { id: product.id });

  await applyItems(admin, [buildUpdate('products', product, { title: 'Persuasion' })]);

  expect(await pullRows(otherAdmin, 'products')).toMatchObject([{ title: 'Emma' }]);
});

it('updates different fields in each row of a batch', async () => {
  const { admin } = await startTestStore();
  const first = await createProduct(admin, { location: 'A1', retailPrice: 900 });
  const second = await createProduct(admin, { location: 'B2', retailPrice: 800 });

  await applyItems(admin, [
    buildUpdate('products', first, { location: null }),
    buildUpdate('products', second, { retailPrice: 1200 }),
  ]);

  expect([
    await pullRow(admin, 'products', first.id),
    await pullRow(admin, 'products', second.id),
  ]).toMatchObject([
    { location: null, retailPrice: 900 },
    { location: 'B2', retailPrice: 1200 },
  ]);
});

it('logs the losing value of a conflicting edit', async () => {
  const { admin, product } = await startStoreWithProduct();
  await applyItems(admin, [buildUpdate('products', product, { location: 'A1' })]);

  await pushItems(admin, [buildUpdate('products', product, { location: 'B2' })]);

  expect(await pullRows(admin, 'edit_conflicts')).toMatchObject([
    { field: 'location', fieldValues: { losing: 'A1', winning: 'B2' } },
  ]);
});

it.each([
  ['no items', '200', []],
  ['1,000 items', '200', Array.from({ length: 1000 }, () => buildProductInsert())],
  [
    '1,001 items',
    '413 payload_too_large',
    Array.from({ length: 1001 }, () => buildProductInsert()),
  ],
  [
    'more than 2 MB',
    '413 payload_too_large',
    [buildProductInsert({ notes: 'x'.repeat(2_100_000) })],
  ],
  ['an id that is not a UUID', '400 invalid_request', [{ ...buildProductInsert(), id: '1' }]],
])('answers a batch with %s with %s', async (_title, expected, items) => {
  const { admin } = await startTestStore();

  expect(getOutcome(await admin.client.post('/sync/push').send({ items }))).toBe(expected);
});
