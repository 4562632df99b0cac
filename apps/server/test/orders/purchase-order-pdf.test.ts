import { buildPurchaseLineInsert } from '@spineout/logic/dev/sample-orders';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { applyItems, buildItem, startTestStore } from '../support';
import { createPurchaseLine, createSentPurchaseLine } from '../support/orders';

async function downloadPageTexts(admin, orderId, query = {}) {
  const { body } = await admin.client
    .get(`/purchase-orders/${orderId}/pdf`)
    .query(query)
    .expect(200);
  return (await extractText(new Uint8Array(body))).text;
}

it.each([
  '岩波新書の歴史',
  'Война и мир',
  'Οδύσσεια',
  'Ὀδύσσεια',
  'Żółć, Švejk, Erdős',
  'Moromeții',
  'Truyện Kiều',
  '채식주의자',
  '红楼梦',
  '臺灣漫遊錄',
  'בראשית',
  'موسم',
  'ความสุข',
  'Kiều 歴史 한강',
])('prints the title %s', async (title) => {
  const { admin } = await startTestStore();
  const { poId } = await createPurchaseLine(admin, { title });

  expect((await downloadPageTexts(admin, poId))[0]).toContain(title);
});

it.each([
  ['en', 'Purchase order 1\n'],
  ['en', 'Mar 1, 2030'],
  ['ja', '発注書 1\n'],
  ['ja', '2030年3月1日'],
])('for language %s, prints %j', async (language, expectedText) => {
  const { admin } = await startTestStore();
  const { poId } = await createSentPurchaseLine(admin);

  expect((await downloadPageTexts(admin, poId, { language }))[0]).toContain(expectedText);
});

it('marks an order that is not approved as a draft', async () => {
  const { admin } = await startTestStore();
  const { poId } = await createPurchaseLine(admin);

  expect((await downloadPageTexts(admin, poId))[0]).toContain('Purchase order 1 (draft)');
});

async function downloadLongOrder() {
  const { admin } = await startTestStore();
  const { poId, productId } = await createPurchaseLine(admin);
  const buildLine = () =>
    buildItem('purchase_lines', 'insert', buildPurchaseLineInsert(poId, productId).payload);
  await applyItems(admin, Array.from({ length: 99 }, buildLine));
  return downloadPageTexts(admin, poId);
}

it('prints each of 100 lines', async () => {
  expect((await downloadLongOrder()).join().match(/Emma/g)).toHaveLength(100);
});

it('repeats the table header on the second page', async () => {
  expect((await downloadLongOrder())[1]).toContain('UNIT COST');
});

it('prints the total on the last page', async () => {
  expect((await downloadLongOrder()).at(-1)).toContain('$3,850.00');
});
