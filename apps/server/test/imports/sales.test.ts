import { expect, it } from 'vitest';
import {
  applyItems,
  buildItem,
  buildSale,
  createProduct,
  getOutcome,
  pullRow,
  pullRows,
  startTestStore,
} from '../support';
import { EMMA_ISBN, importSales, uploadFile } from '../support/imports';

/** The store has one product, with SKU B-1 and no copies. */
async function startSalesStore(overrides = {}) {
  const { admin } = await startTestStore(overrides);
  const { id } = await createProduct(admin, { code: EMMA_ISBN, sku: 'B-1' });
  const getOnHand = async () => (await pullRow(admin, 'products', id)).onHand;
  return { admin, productId: id, getOnHand };
}

it.each([
  ['2030-02-28 10:15', '2030-02-28T01:15:00.000Z'],
  ['2030-02-28 10:15:00 -0500', '2030-02-28T15:15:00.000Z'],
  ['2030-02-28', '2030-02-28T14:59:59.999Z'],
])('posts a sale dated %s in Tokyo at %s', async (date, occurredAt) => {
  const { admin } = await startSalesStore({ timeZone: 'Asia/Tokyo' });

  await importSales(admin, ['Date,ISBN,Qty', `${date},${EMMA_ISBN},2`]);

  expect(await pullRows(admin, 'stock_movements')).toMatchObject([
    { delta: -2, reason: 'sale_adjust', occurredAt },
  ]);
});

it.each([
  ['-1,Payment', 1],
  ['1,Refund', 1],
  ['-1,Refund', 1],
  ['1,Voided', 0],
])('changes stock for quantity and event type %s by %i', async (cells, expected) => {
  const { admin, getOnHand } = await startSalesStore();

  await importSales(admin, ['Date,SKU,Qty,Event Type', `2030-02-28,b-1,${cells}`]);

  expect(await getOnHand()).toBe(expected);
});

it('uses the new offset on the day that daylight saving time ends', async () => {
  const { admin } = await startSalesStore({ timeZone: 'America/New_York' });

  await importSales(admin, ['Date,SKU,Qty', '2029-11-04 10:00,B-1,1']);

  expect(await pullRows(admin, 'stock_movements')).toMatchObject([
    { occurredAt: '2029-11-04T15:00:00.000Z' },
  ]);
});

it('lists a row that matches no product', async () => {
  const { admin } = await startSalesStore();

  const report = await importSales(admin, ['Date,SKU,Item,Qty', '2030-02-28,X,Coffee,1']);

  expect(report.rowErrors).toMatchObject([
    { rowNumber: 2, errorCode: 'unmatched_product', label: 'Coffee' },
  ]);
});

it.each([
  ['repeats a transaction', ['10:00,1,T1'], ['10:00,1,T1', '11:00,1,T2'], -2],
  ['refunds a transaction', ['10:00,1,T1'], ['10:00,1,T1', '11:00,-1,T1'], 0],
  ['adds an occurrence', ['10:00,1,', '10:00,1,'], ['10:00,1,', '10:00,1,', '10:00,1,'], -3],
  ['has lost its seconds', ['10:00:45,1,'], ['10:00,1,'], -1],
  ['lists new rows first', [',2,'], [',1,', ',2,'], -3],
  ['has a higher daily total', [',2,'], [',5,'], -5],
  ['summarizes the same day', ['10:00,1,T1', '11:00,1,T2'], [',2,'], -2],
])(
  'subtracts each sale once when the second file %s',
  async (_name, firstRows, secondRows, expected) => {
    const { admin, getOnHand } = await startSalesStore();
    const buildLines = (rows) => [
      'Date,SKU,Time,Qty,Transaction ID',
      ...rows.map((row) => `2030-02-28,B-1,${row}`),
    ];
    await importSales(admin, buildLines(firstRows));

    await importSales(admin, buildLines(secondRows));

    expect(await getOnHand()).toBe(expected);
  },
);

it('subtracts once when two requests send the same file concurrently', async () => {
  const { admin, getOnHand } = await startSalesStore();
  const lines = ['Date,SKU,Qty', '2030-02-28,B-1,1'];

  await Promise.all([importSales(admin, lines), importSales(admin, lines)]);

  expect(await getOnHand()).toBe(-1);
});

it('recognizes a transaction whose file is given another saleDate', async () => {
  const { admin, getOnHand } = await startSalesStore();
  const lines = ['SKU,Qty,Receipt number', 'B-1,1,17'];
  await importSales(admin, lines, { saleDate: '2030-02-27' });

  await importSales(admin, lines, { saleDate: '2030-02-28' });

  expect(await getOnHand()).toBe(-1);
});

it('imports the rows of an earlier dry run', async () => {
  const { admin, getOnHand } = await startSalesStore();
  const lines = ['Date,SKU,Qty', '2030-02-28,B-1,1'];
  await uploadFile(admin, '/imports/sales?dryRun=true', lines.join('\n')).expect(200);

  await importSales(admin, lines);

  expect(await getOnHand()).toBe(-1);
});

it('offsets a sale from the app against only one of two files', async () => {
  const { admin, productId, getOnHand } = await startSalesStore();
  await applyItems(admin, [buildSale(productId)]);

  await importSales(admin, ['Date,SKU,Qty', '2030-03-01 09:00,B-1,1']);
  await importSales(admin, ['Date,SKU,Qty', '2030-03-01 10:00,B-1,1']);

  expect(await getOnHand()).toBe(-2);
});

it('offsets a collection', async () => {
  const { admin, productId, getOnHand } = await startSalesStore();
  const [orderId, lineId] = [crypto.randomUUID(), crypto.randomUUID()];
  await applyItems(admin, [
    buildItem('customer_orders', 'insert', { id: orderId, customerLabel: 'Book club', deposit: 0 }),
    buildItem('customer_order_lines', 'insert', {
      id: lineId,
      orderId,
      productId,
      qty: 1,
      unitPrice: 900,
    }),
    buildItem('customer_pickups', 'insert', {
      orderId,
      lines: [{ customerOrderLineId: lineId, productId, qty: 1 }],
    }),
  ]);

  await importSales(admin, ['Date,SKU,Qty', '2030-03-01 11:59,B-1,3']);

  expect(await getOnHand()).toBe(-3);
});

it('does not offset a sale that was undone', async () => {
  const { admin, productId, getOnHand } = await startSalesStore();
  const sale = buildSale(productId);
  await applyItems(admin, [sale, buildSale(productId, { delta: 1, refId: sale.payload.id })]);

  await importSales(admin, ['Date,SKU,Qty', '2030-03-01 09:00,B-1,1']);

  expect(await getOnHand()).toBe(-1);
});

it('lists a date-only row for a recount if the product was counted that day', async () => {
  const { admin, productId } = await startSalesStore();
  await applyItems(admin, [buildItem('stock_levels', 'insert', { productId, qty: 5 })]);

  const report = await importSales(admin, ['Date,SKU,Qty', '2030-03-01,B-1,1']);

  expect(report).toMatchObject({ postedCount: 0, recountRows: [{ rowNumber: 2, productId }] });
});

it('keeps the stock of a count that followed the sale', async () => {
  const { admin, productId, getOnHand } = await startSalesStore();
  await applyItems(admin, [buildItem('stock_levels', 'insert', { productId, qty: 5 })]);

  await importSales(admin, ['Date,SKU,Qty', '2030-03-01 09:00,B-1,1']);

  expect(await getOnHand()).toBe(5);
});

it.each([
  ['2030-03-02', 'future_date'],
  ['2030-02-30', 'invalid_date'],
  ['2030-02-28 25:00', 'invalid_date'],
  ['', 'missing_value'],
])('reports the date %j as %s', async (date, errorCode) => {
  const { admin } = await startSalesStore();

  const report = await importSales(admin, ['Date,SKU,Qty', '2030-02-28,B-1,1', `${date},B-1,1`]);

  expect(report.rowErrors).toMatchObject([{ rowNumber: 3, errorCode }]);
});

it.each([
  ['SKU,Qty\nB-1,1', '400 sale_date_required'],
  ['Date,SKU,Qty\n01/02/2030,B-1,1', '400 date_order_required'],
  ['Date,SKU,Menge\n2030-02-28,B-1,4', '400 quantity_column_required'],
  ['Date,Qty\n2030-02-28,1', '400 columns_required'],
])('answers %j with %s', async (content, expected) => {
  const { admin } = await startSalesStore();

  expect(getOutcome(await uploadFile(admin, '/imports/sales', content))).toBe(expected);
});
