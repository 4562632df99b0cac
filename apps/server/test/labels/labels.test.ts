import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { expect, it } from 'vitest';
import { applyItems, buildItem, getOutcome, startTestStore } from '../support';
import { decodeBarcodes, readFirstPageText } from './decode-barcodes';

const buildProduct = (overrides = {}) => buildProductInsert(overrides).payload;

async function requestLabels(products, { qty = 1, ...options }: Record<string, unknown> = {}) {
  const { admin } = await startTestStore();
  await applyItems(
    admin,
    products.map((product) => buildItem('products', 'insert', product)),
  );
  const lines = products.map(({ id }) => ({ productId: id, qty }));
  return admin.client
    .post('/labels/pdf')
    .send({ sheetName: 'a4_21', startIndex: 0, lines, ...options });
}

it.each([
  ['a4_21', 21],
  ['a4_24', 24],
  ['a4_40', 40],
  ['letter_30', 30],
  ['letter_20', 20],
])('renders a decodable barcode on every label of %s', async (sheetName, labelCount) => {
  const products = [
    buildProduct({
      code: '9780141439587',
      title: 'A very long title '.repeat(7),
      retailPrice: 9_999_999,
    }),
    buildProduct({ code: '96385074' }),
    ...Array.from({ length: labelCount - 2 }, () => buildProduct()),
  ];

  const { body } = await requestLabels(products, { sheetName });

  const decodedCodes = (await decodeBarcodes(body)).map(({ text }) => text);
  expect(decodedCodes.sort()).toEqual(products.map(({ code }) => code).sort());
});

it('starts in the middle of an A4 page for startIndex 10 of 21', async () => {
  const { body } = await requestLabels([buildProduct()], { startIndex: 10 });

  expect(await decodeBarcodes(body)).toMatchObject([
    { xMm: expect.closeTo(105, 0), yMm: expect.closeTo(148, -1) },
  ]);
});

it('continues on a second page after the last label', async () => {
  const { body } = await requestLabels([buildProduct(), buildProduct(), buildProduct()], {
    startIndex: 20,
  });

  expect(await decodeBarcodes(body, 2)).toHaveLength(2);
});

it('prints the title and the price', async () => {
  const { body } = await requestLabels([
    buildProduct({ title: '岩波新書の歴史', retailPrice: 1250 }),
  ]);

  expect(await readFirstPageText(body)).toMatch(/岩波新書の歴史.*\$12\.50/);
});

it('adds the tax to the price if pricesIncludeTax is set', async () => {
  const product = buildProduct({ retailPrice: 1250, taxRate: '0.1' });

  const { body } = await requestLabels([product], { pricesIncludeTax: true });

  expect(await readFirstPageText(body)).toContain('$13.75');
});

it.each([{ startIndex: 21 }, { qty: 2_001 }, { sheetName: 'a5' }])(
  'refuses %j',
  async (options) => {
    expect(getOutcome(await requestLabels([buildProduct()], options))).toBe('400 invalid_request');
  },
);

it('truncates a long title with an ellipsis', async () => {
  const { body } = await requestLabels([buildProduct({ title: '채식주의자 '.repeat(20).trim() })]);

  expect(await readFirstPageText(body)).toMatch(/^채식주의자.*…/);
});
