import { expect, it } from 'vitest';
import { catalogBooks } from '../../src/database/schema';
import {
  applyItems,
  buildSale,
  buildUpdate,
  createProduct,
  getOutcome,
  pullLatestCursor,
  pullPage,
  pullRows,
  startTestStore,
} from '../support';
import { EMMA_ISBN, EYRE_ISBN, importProducts, uploadFile } from '../support/imports';

const FILE = [
  'ISBN,SKU,Title,Author,Price,Cost,Qty,Supplier',
  `${EMMA_ISBN},B-1,Emma,Jane Austen,12.99,7.794,3,Harbor`,
];

it('creates a product with the values of its row', async () => {
  const { admin } = await startTestStore();

  await importProducts(admin, FILE);

  expect(await pullRows(admin, 'products')).toMatchObject([
    {
      kind: 'book',
      code: EMMA_ISBN,
      sku: 'B-1',
      title: 'Emma',
      author: 'Jane Austen',
      retailPrice: 1299,
      costPrice: 779,
      taxRate: '0.1',
      onHand: 3,
    },
  ]);
});

it('keeps an imported quantity when an earlier sale arrives later', async () => {
  const { server, admin } = await startTestStore();
  const product = await createProduct(admin, { code: EMMA_ISBN });
  const offlineSale = buildSale(product.id);
  server.clock.advanceSeconds(60);
  await importProducts(admin, FILE, { overwriteStock: true });

  await applyItems(admin, [offlineSale]);

  expect(await pullRows(admin, 'products')).toMatchObject([{ onHand: 3 }]);
});

it('creates one supplier per name', async () => {
  const { admin } = await startTestStore();

  await importProducts(admin, ['Title,Vendor', 'Pen,Harbor', 'Ink,HARBOR']);

  expect(await pullRows(admin, 'suppliers')).toMatchObject([{ name: 'Harbor' }]);
});

it('reports the outcome of a dry run', async () => {
  const { admin } = await startTestStore();

  const { body } = await uploadFile(admin, '/imports/products?dryRun=true', FILE.join('\n'));

  expect(body.createdCount).toBe(1);
});

it('writes nothing in a dry run', async () => {
  const { admin } = await startTestStore();

  await uploadFile(admin, '/imports/products?dryRun=true', FILE.join('\n')).expect(200);

  expect(await pullRows(admin, 'products')).toEqual([]);
});

it.each([
  ['codes', FILE],
  ['only SKUs', ['SKU,Title,Qty', 'A,Pen,1', 'B,Pen,2']],
  ['only titles', ['Title,Author', 'Poems,Keats', 'Poems,Blake']],
  ['one title with and without a code', ['ISBN,Title', ',Emma', `${EMMA_ISBN},Emma`]],
])('changes nothing when a file with %s is imported again', async (_name, lines) => {
  const { admin } = await startTestStore();
  await importProducts(admin, lines);
  const since = await pullLatestCursor(admin);

  const report = await importProducts(admin, lines, { overwriteStock: true });

  expect(report.unchangedCount).toBe(lines.length - 1);
  expect((await pullPage(admin, { since })).changes).toEqual({});
});

it.each([
  [false, 3],
  [true, 8],
])('with overwriteStock %s, leaves an existing product at %i', async (overwriteStock, onHand) => {
  const { admin } = await startTestStore();
  await importProducts(admin, FILE);

  await importProducts(admin, ['ISBN,Qty', `${EMMA_ISBN},8`], { overwriteStock });

  expect(await pullRows(admin, 'products')).toMatchObject([{ onHand }]);
});

it('erases nothing for an empty cell', async () => {
  const { admin } = await startTestStore();
  await importProducts(admin, FILE);

  await importProducts(admin, [FILE[0], `${EMMA_ISBN},,,,14.00,,,`], { overwriteStock: true });

  expect(await pullRows(admin, 'products')).toMatchObject([
    { title: 'Emma', author: 'Jane Austen', retailPrice: 1400, costPrice: 779, onHand: 3 },
  ]);
});

it('takes titles from the catalog for a bare list of ISBNs', async () => {
  const { server, admin } = await startTestStore();
  await server.database.insert(catalogBooks).values({ isbn: EMMA_ISBN, title: 'Emma' });

  await importProducts(admin, [EMMA_ISBN, EYRE_ISBN]);

  expect(await pullRows(admin, 'products')).toMatchObject([{ code: EMMA_ISBN, title: 'Emma' }]);
});

it.each([
  [`${EYRE_ISBN},Jane, Eyre,1`, 'extra_cells'],
  [`${EYRE_ISBN},Jane, Eyre,`, 'extra_cells'],
  ['9780000000001,Jane Eyre,1', 'invalid_check_digit'],
  ['9.78014E+12,Jane Eyre,1', 'rounded_code'],
  [`${EMMA_ISBN},Emma again,1`, 'duplicate_row'],
  [`${EYRE_ISBN},,1`, 'missing_title'],
  [`${EYRE_ISBN},Jane Eyre,1.250`, 'ambiguous_number'],
  [`${EYRE_ISBN},Jane Eyre,0.125`, 'too_many_decimals'],
  [`${EYRE_ISBN},Jane Eyre,-1`, 'out_of_range'],
  [`${EYRE_ISBN},Jane\0Eyre,1`, 'invalid_text'],
])('reports the row %j as %s and imports the others', async (line, errorCode) => {
  const { admin } = await startTestStore();

  const report = await importProducts(admin, ['ISBN,Title,Price', `${EMMA_ISBN},Emma,9`, line]);

  expect(report).toMatchObject({ createdCount: 1, rowErrors: [{ rowNumber: 3, errorCode }] });
});

it.each([
  ['an ISBN in the SKU column', ['Barcode,SKU,Title', `,${EMMA_ISBN},Emma`]],
  ['a second code column', ['ISBN13,ISBN,Title', '9.78014E+12,141439580,Emma']],
  ['a column with an unknown header', ['Nummer,Title', `${EMMA_ISBN},Emma`]],
])('takes the code from %s', async (_name, lines) => {
  const { admin } = await startTestStore();

  await importProducts(admin, lines);

  expect(await pullRows(admin, 'products')).toMatchObject([{ code: EMMA_ISBN }]);
});

it('replaces a generated code when the SKU gains a barcode', async () => {
  const { admin } = await startTestStore();
  await importProducts(admin, ['SKU,Title', 'B-1,Emma']);

  await importProducts(admin, FILE);

  expect(await pullRows(admin, 'products')).toMatchObject([{ code: EMMA_ISBN }]);
});

it("appends each variation to its item's title", async () => {
  const { admin } = await startTestStore();

  const { sampleRows } = await importProducts(admin, [
    'Handle,Title,Option1 Value',
    'tote,Tote,Red',
    'tote,,Blue',
    'tote,,',
    'pen,Pen,Default Title',
  ]);

  expect(sampleRows.map((row) => row.title)).toEqual(['Tote (Red)', 'Tote (Blue)', 'Pen']);
});

it('restores an archived product that the file lists', async () => {
  const { admin } = await startTestStore();
  const { id } = await createProduct(admin, { code: EMMA_ISBN });
  await applyItems(admin, [buildUpdate('products', { id, archived: false }, { archived: true })]);

  await importProducts(admin, FILE);

  expect(await pullRows(admin, 'products')).toMatchObject([{ id, archived: false }]);
});

it('removes tax from a tax-inclusive price in yen', async () => {
  const { admin } = await startTestStore({ currency: 'JPY' });

  await importProducts(admin, ['商品名,価格', '雪国,"1,540"'], { pricesIncludeTax: true });

  expect(await pullRows(admin, 'products')).toMatchObject([{ retailPrice: 1400 }]);
});

it('lists a tax-inclusive price that no net price reproduces', async () => {
  const { admin } = await startTestStore({ defaultTaxRate: '0.2' });

  const report = await importProducts(admin, ['Title,Price', 'Pen,9.99', 'Ink,12'], {
    pricesIncludeTax: true,
  });

  expect(report.roundedPrices).toEqual([
    { rowNumber: 2, title: 'Pen', filePrice: 999, resultingPrice: 1000 },
  ]);
});

it('shortens a list of authors above 500 characters', async () => {
  const { admin } = await startTestStore();

  const report = await importProducts(admin, ['Title,Author', `Poems,${'Keats/'.repeat(100)}`]);

  expect(report).toMatchObject({ createdCount: 1, shortenedAuthorCount: 1 });
});

it('reports a row that is not valid in the encoding', async () => {
  const { admin } = await startTestStore();
  const content = Buffer.from('Title\nBrontë\n', 'latin1');

  const { body } = await uploadFile(admin, '/imports/products', content, { encoding: 'UTF-8' });

  expect(body.rowErrors).toMatchObject([{ rowNumber: 2, errorCode: 'undecodable_text' }]);
});

it('uses the columns in options.mapping', async () => {
  const { admin } = await startTestStore();

  await importProducts(admin, ['Artikel;Preis', 'Stift;1,50'], {
    mapping: { title: [0], retailPrice: [1] },
  });

  expect(await pullRows(admin, 'products')).toMatchObject([{ title: 'Stift', retailPrice: 150 }]);
});

it.each([
  ['no known header', 'Artikel,Preis\nStift,1', '400 columns_required'],
  ['more than 20 MB', 'a'.repeat(20 * 1024 * 1024 + 1), '413 file_too_large'],
])('refuses a file with %s', async (_name, content, expected) => {
  const { admin } = await startTestStore();

  expect(getOutcome(await uploadFile(admin, '/imports/products', content))).toBe(expected);
});

it('refuses a request with no file part', async () => {
  const { admin } = await startTestStore();

  expect(getOutcome(await admin.client.post('/imports/products').send({}))).toBe(
    '400 invalid_request',
  );
});
