import { expect, it } from 'vitest';
import {
  applyItems,
  buildItem,
  buildSale,
  createProduct,
  registerTestStore,
  startTestStore,
} from '../support';
import { EMMA_ISBN, importProducts } from '../support/imports';

async function downloadExport(member, name, query = {}) {
  return (await member.client.get(`/exports/${name}`).query(query).expect(200)).text;
}

async function listExportLines(member, name) {
  return (await downloadExport(member, name)).split('\r\n').slice(1, -1);
}

/** Starts a store in Tokyo that has one record of each kind. */
async function startFilledStore() {
  const { server, admin } = await startTestStore({ timeZone: 'Asia/Tokyo' });
  const { id: productId } = await createProduct(admin, {
    code: EMMA_ISBN,
    retailPrice: 1299,
    costPrice: 700,
  });
  const [supplierId, poId, orderId, countId, id] = Array.from({ length: 5 }, () =>
    crypto.randomUUID(),
  );
  await applyItems(admin, [
    buildSale(productId, { occurredAt: '2030-02-28T01:00:00Z' }),
    buildItem('suppliers', 'insert', { id: supplierId, name: 'Harbor', leadDays: 4 }),
    buildItem('purchase_orders', 'insert', { id: poId, supplierId }),
    buildItem('purchase_lines', 'insert', {
      id,
      poId,
      productId,
      qtyOrdered: 5,
      unitCost: 700,
      taxRate: '0.1',
    }),
    buildItem('customer_orders', 'insert', {
      id: orderId,
      customerLabel: 'Book club',
      deposit: 500,
    }),
    buildItem('customer_order_lines', 'insert', {
      id,
      orderId,
      productId,
      qty: 1,
      unitPrice: 1299,
    }),
    buildItem('counts', 'insert', { id: countId, name: 'Annual' }),
    buildItem('count_lines', 'update', { countId, productId, increment: 2 }),
  ]);
  await admin.client.post(`/counts/${countId}/apply`).send({ zeroUncounted: false }).expect(200);
  return { server, admin };
}

const FIRST_LINES = [
  ['products', '9780141439587,,Book,Emma,,,,,12.99,7.00,10%,2,0,Harbor,'],
  ['movements', '2030-02-28 10:00:00,9780141439587,Emma,-1,Sale,Member,'],
  ['purchase-orders', '1,Harbor,Draft,2030-03-01 21:00:00,,9780141439587,Emma,5,0,7.00,10%,'],
  ['customer-orders', 'Book club,,Open,2030-03-01 21:00:00,,5.00,9780141439587,Emma,1,0,12.99,10%'],
  ['suppliers', 'Harbor,,,4,0%,No'],
  ['counts', 'Annual,,2030-03-01 21:00:00,9780141439587,Emma,Counted,-1,2,3,7.00,21.00,2'],
];

it.each(FIRST_LINES)('exports %s', async (name, expectedLine) => {
  const { admin } = await startFilledStore();

  expect((await listExportLines(admin, name))[0]).toBe(expectedLine);
});

it.each(FIRST_LINES)("exports none of another store's %s", async (name) => {
  const { server } = await startFilledStore();

  expect(await listExportLines(await registerTestStore(server), name)).toEqual([]);
});

it('exports headers and statuses in Japanese', async () => {
  const { admin } = await startFilledStore();

  const csv = await downloadExport(admin, 'purchase-orders', { language: 'ja' });

  expect(csv).toMatch(/^\ufeff発注番号,仕入先,状態,.*\r\n1,Harbor,下書き,/);
});

it('distinguishes a write-off from a quantity that was set', async () => {
  const { admin } = await startTestStore();
  const { id: productId } = await createProduct(admin);
  await applyItems(admin, [
    buildSale(productId, { reason: 'manual', occurredAt: '2030-02-28T01:00:00Z' }),
    buildItem('stock_levels', 'insert', { productId, qty: 5 }),
  ]);

  expect(await listExportLines(admin, 'movements')).toEqual([
    expect.stringContaining(',-1,Written off,'),
    expect.stringContaining(',6,Quantity set,'),
  ]);
});

it('starts with a byte order mark', async () => {
  const { admin } = await startTestStore();

  expect(await downloadExport(admin, 'products')).toMatch(/^\ufeffCode,/);
});

it('escapes text that a spreadsheet would evaluate', async () => {
  const { admin } = await startTestStore();
  await createProduct(admin, { title: '=1+1' });

  expect(await downloadExport(admin, 'products')).toContain(`"'=1+1"`);
});

it.each([
  ['USD', 'en'],
  ['KWD', 'en'],
  ['JPY', 'en'],
  ['JPY', 'ja'],
])('imports a product export in %s and language %s back unchanged', async (currency, language) => {
  const { admin } = await startTestStore({ currency });
  const { id } = await createProduct(admin, {
    title: '=1+1',
    sku: '-7',
    retailPrice: 1250,
    taxRate: '0.08875',
  });
  await createProduct(admin, { title: "'-ish", author: 'A.\u00a0Writer', notes: 'a, "b"\nc' });
  await applyItems(admin, [buildSale(id)]);
  const csv = await downloadExport(admin, 'products', { language });

  const report = await importProducts(admin, [csv], { overwriteStock: true });

  expect(report).toMatchObject({ unchangedCount: 2, rowErrors: [] });
});

it.each(['en', 'ja'])('recognizes all 15 columns of a product export in %s', async (language) => {
  const { admin } = await startFilledStore();
  const csv = await downloadExport(admin, 'products', { language });

  const { mapping } = await importProducts(admin, [csv]);

  expect(new Set(Object.values(mapping).flat()).size).toBe(15);
});
