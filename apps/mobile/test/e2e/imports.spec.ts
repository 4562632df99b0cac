import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { openTab, pressButton, waitUntilSynced } from './support/actions';
import { chooseCsvFile } from './support/files';
import { expect, test } from './support/fixtures';
import { createTestStore } from './support/test-store';

const CODE = '9780141439587';

async function openStore(
  openDevice,
  mutations = [buildProductInsert({ code: CODE, title: 'Emma' })],
) {
  const store = await createTestStore();
  if (mutations.length > 0) await store.pushItems(mutations);
  const device = await openDevice();
  await device.signIn(store.admin);
  return { ...device, store };
}

test('an empty store imports a file with a column mapped by hand', async ({ openDevice }) => {
  const { page } = await openStore(openDevice, []);

  await pressButton(page, 'Import a file');
  await chooseCsvFile(page, 'stock.csv', ['ISBN;Title;Bestand', `${CODE};Emma;4`]);
  await pressButton(page, /^On hand/);
  await page.getByRole('radio', { name: /Bestand/ }).click();
  await pressButton(page, 'Import 1 product');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /Emma.*4 on hand/ })).toBeVisible();
});

test('a sales file subtracts stock', async ({ openDevice }) => {
  const { page, store } = await openStore(openDevice);

  await openTab(page, 'Settings');
  await pressButton(page, 'Import sales');
  await chooseCsvFile(page, 'sales.csv', ['Date,ISBN,Qty', `2025-01-06 10:00,${CODE},2`]);
  await pressButton(page, 'Import 1 row');
  await pressButton(page, 'Keep selling in the app');

  expect(await store.pullRows('products')).toMatchObject([{ onHand: -2 }]);
});

test('a sale recorded offline reaches the server after reconnecting', async ({ openDevice }) => {
  const { page, store, scanCode, setOnline } = await openStore(openDevice);
  await setOnline(false);

  await pressButton(page, 'Scan');
  await pressButton(page, 'Sell or refund');
  await scanCode(CODE);
  await pressButton(page, /^Record sale/);
  await page.getByText('Scan the first item').waitFor();
  await pressButton(page, 'Close');
  await setOnline(true);
  await waitUntilSynced(page);

  expect(await store.pullRows('products')).toMatchObject([{ onHand: -1 }]);
});

test('the product export reaches the share sheet', async ({ openDevice }) => {
  const { page, getSharedItems } = await openStore(openDevice);

  await openTab(page, 'Settings');
  await pressButton(page, 'Export as a spreadsheet');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Products')]);

  const [{ content }] = await getSharedItems();
  expect(Buffer.from(content).toString()).toContain(`${CODE},,Book,Emma`);
});

test("an export is in the app's language", async ({ openDevice }) => {
  const { page, setLanguageTag, getSharedItems } = await openStore(openDevice);
  await openTab(page, 'Settings');
  await pressButton(page, 'Export as a spreadsheet');
  await setLanguageTag('ja-JP');

  await Promise.all([page.waitForEvent('download'), pressButton(page, '商品')]);

  const [{ content }] = await getSharedItems();
  expect(Buffer.from(content).toString()).toContain(`${CODE},,書籍,Emma`);
});
