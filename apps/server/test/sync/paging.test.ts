import { TABLE_NAMES } from '@spineout/logic';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  applyItems,
  buildItem,
  buildProductInsert,
  buildSale,
  buildUpdate,
  collectRows,
  pullPage,
  pullPages,
  pushItems,
  startTestStore,
} from '../support';

/** The store has 5 current rows (store, member, 3 products) and 3 movements of history. */
async function startStoreWithHistory() {
  const { admin } = await startTestStore();
  const inserts = [buildProductInsert(), buildProductInsert(), buildProductInsert()];
  await applyItems(admin, inserts);
  const products = inserts.map((item) => item.payload);
  for (const delta of [-1, -2, -3]) await applyItems(admin, [buildSale(products[0].id, { delta })]);
  return { admin, products };
}

function summarizePage({ changes, isCurrent }) {
  const rowCounts = Object.entries(changes).map(([table, rows]) => [table, rows.length]);
  return { ...Object.fromEntries(rowCounts), isCurrent };
}

it('splits one version across pages and sends history after the current page', async () => {
  const { admin } = await startStoreWithHistory();

  const pages = await pullPages(admin, { limit: 2 });

  expect(pages.map(summarizePage)).toEqual([
    { stores: 1, members: 1, isCurrent: false },
    { products: 2, isCurrent: false },
    { products: 1, isCurrent: true },
    { stock_movements: 2, isCurrent: true },
    { stock_movements: 1, isCurrent: true },
  ]);
});

it('is current when the rows fill the page exactly', async () => {
  const { admin } = await startStoreWithHistory();

  expect((await pullPage(admin, { limit: 5 })).isCurrent).toBe(true);
});

it('finishes in one page when the store has no history', async () => {
  const { admin } = await startTestStore();

  expect((await pullPage(admin)).hasMore).toBe(false);
});

it.each([
  [3, [5, undefined, undefined]],
  [100, [5, undefined]],
])('with limit %i, sends totalRowCount on the first page only', async (limit, expected) => {
  const { admin } = await startStoreWithHistory();

  const pages = await pullPages(admin, { limit });

  expect(pages.map((page) => page.totalRowCount)).toEqual(expected);
});

it('sends history newest first', async () => {
  const { admin } = await startStoreWithHistory();

  const pages = await pullPages(admin, { limit: 2 });

  const movements = pages.flatMap((page) => page.changes.stock_movements ?? []);
  expect(movements.map((movement) => movement.delta)).toEqual([-3, -2, -1]);
});

it('sends the effects of a push before the remaining history', async () => {
  const { admin, products } = await startStoreWithHistory();
  const { cursor } = await pullPage(admin);
  await applyItems(admin, [buildSale(products[0].id, { delta: -10 })]);

  const { changes } = await pullPage(admin, { since: cursor, limit: 3 });

  expect(changes).toMatchObject({
    products: [{ onHand: -16 }],
    stock_movements: [{ delta: -10 }, { delta: -3 }],
  });
});

const stepArbitrary = fc.record({
  limit: fc.integer({ min: 1, max: 3 }),
  productIndex: fc.nat(2),
  buildChange: fc.constantFrom(
    (product) => buildSale(product.id),
    (product) => buildUpdate('products', product, { location: 'A1' }),
    (product) => buildItem('products', 'delete', { id: product.id }),
    (product) => buildProductInsert(product),
    (product) => buildProductInsert({ code: product.code }),
  ),
});

it.each([1, 2, 3, 4, 5, 6])('converges when rows change between pages (seed %i)', async (seed) => {
  const { admin, products } = await startStoreWithHistory();
  const pages = [];

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: 15 })) {
    pages.push(await pullPage(admin, { since: pages.at(-1)?.cursor, limit: step.limit }));
    await pushItems(admin, [step.buildChange(products[step.productIndex])]);
  }
  pages.push(...(await pullPages(admin, { since: pages.at(-1).cursor })));

  const expectedPages = await pullPages(admin);
  for (const table of TABLE_NAMES) {
    expect(collectRows(pages, table)).toEqual(collectRows(expectedPages, table));
  }
});
