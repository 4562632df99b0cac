import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { openTab, pressButton } from '../e2e/support/actions';
import {
  capturePress,
  captureScreen,
  captureSection,
  DEMO_ADMIN,
  DEMO_STAFF,
  test,
} from './support/fixtures';

test('stock list', async ({ openDevice }) => {
  const { page, signIn } = await openDevice();
  await signIn(DEMO_ADMIN);
  await captureScreen(page, 'stock-list', /^978\d{10}$/);
  await pressButton(page, 'Sort by');
  await captureScreen(page, 'stock-sort', 'Recently added');
  await pressButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Low stock' }).click();
  await captureScreen(page, 'stock-low', /^Low$/);
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'stock-no-results', 'Nothing found');
  await pressButton(page, 'Clear filters');
  await captureScreen(page, 'stock-no-search-results', 'Create product');
  await pressButton(page, 'Location');
  await captureScreen(page, 'stock-locations', 'All locations');
  await page.getByRole('radio', { name: /^Classics/ }).click();
  await pressButton(page, 'Clear search');
  await captureScreen(page, 'stock-location-filter', 'Animal Farm');
});

test('empty store and product creation', async ({ openDevice, store }) => {
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  await captureScreen(page, 'stock-empty', 'No products yet');
  await pressButton(page, 'Add product');
  await page.getByLabel('Code', { exact: true }).fill('9780000000001');
  await capturePress(page, 'product-create-errors', 'Save product', 'alert');
  await page.getByLabel('Code', { exact: true }).fill('9780306406157');
  await captureScreen(page, 'product-create-prefilled', 'book catalog');
  await pressButton(page, 'Close');
  await captureScreen(page, 'product-create-discard', 'Keep editing');
});

test('product as administrator', async ({ openDevice }) => {
  const { page, signIn, setOnline } = await openDevice();
  await signIn(DEMO_ADMIN);
  await page.getByRole('searchbox').fill('midnight library');
  await pressButton(page, /^The Midnight Library/);
  await captureScreen(page, 'product-detail', 'See all');
  await pressButton(page, 'Adjust');
  await captureScreen(page, 'product-adjust', 'Adjust stock');
  await openTab(page, 'Write off');
  await captureScreen(page, 'product-write-off', 'Copies to write off');
  await pressButton(page, 'Close');
  await setOnline(false);
  await capturePress(page, 'product-sold', 'Sell one', 'status');
  await pressButton(page, 'Edit product');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureSection(page, 'product-edit', 'Archive product');
  await capturePress(page, 'product-archived', /^Archive product/, 'status');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureSection(page, 'product-sales', 'Copies sold');
  await pressButton(page, 'See all');
  await captureScreen(page, 'product-history', 'Received');
});

test('product as staff', async ({ openDevice }) => {
  const { page, signIn, setOnline } = await openDevice();
  await signIn(DEMO_STAFF);
  await page.getByRole('searchbox').fill('tote');
  await pressButton(page, /^Canvas tote bag/);
  await captureScreen(page, 'product-detail-staff', 'Refund');
  await pressButton(page, 'Edit product');
  await captureScreen(page, 'product-edit-staff', 'An administrator can');
  await pressButton(page, 'Close');
  await setOnline(false);
  await capturePress(page, 'product-sold-staff', 'Sell one', 'status');
});

test('empty store as staff', async ({ openDevice, store }) => {
  const { page, signIn } = await openDevice();
  await signIn(await store.addStaffMember());
  await captureScreen(page, 'stock-empty-staff', 'Add by hand');
  await pressButton(page, 'Add by hand');
  await pressButton(page, 'Scan a barcode');
  await captureScreen(page, 'product-create-camera', 'No barcode?');
});

test('product deletion', async ({ openDevice, store }) => {
  await store.pushItems([buildProductInsert()]);
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  for (const name of [/^Middlemarch/, 'Edit product', 'Delete product'])
    await pressButton(page, name);
  await captureScreen(page, 'product-delete', 'can’t be undone');
  await capturePress(page, 'product-deleted', 'Delete', 'status');
});

test('long values', async ({ openDevice, store }) => {
  const insert = buildProductInsert({
    title:
      'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who Lived Eight and Twenty Years Alone',
    author: 'ダニエル・デフォー',
    publisher: '岩波書店',
    location: 'Second floor, antiquarian cabinet',
    retailPrice: 99_999_999,
    costPrice: 12_345_678,
    taxRate: '0.08875',
    notes: 'First edition. Keep in the locked cabinet.',
  });
  await store.pushItems([insert, buildStockLevelInsert(insert.payload.id, 12_345)]);
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  await captureScreen(page, 'stock-long-values', '12,345');
  await pressButton(page, /^The Life and/);
  await captureScreen(page, 'product-long-values', 'Retail');
  await captureSection(page, 'product-long-location', 'antiquarian cabinet');
});
