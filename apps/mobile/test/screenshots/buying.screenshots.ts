import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { openTab, pressButton } from '../e2e/support/actions';
import { captureScreen, captureSection, DEMO_ADMIN, expect, test } from './support/fixtures';

/** Pulls the history, then goes offline so that the shared demo store stays unchanged. */
async function openDemoStore(openDevice) {
  const { page, signIn, setOnline } = await openDevice();
  await signIn(DEMO_ADMIN);
  await pressButton(page, 'Reports');
  await expect(page.getByText(/titles unsold/)).toBeVisible();
  await expect(page.getByText(/still downloading/)).toBeHidden();
  await pressButton(page, 'Back');
  await setOnline(false);
  return page;
}

test('reorder', async ({ openDevice }) => {
  const page = await openDemoStore(openDevice);
  await openTab(page, 'Orders');
  await pressButton(page, /to reorder/);
  await captureScreen(page, 'reorder-suggestions', /^Sold \d/);
  await page.getByRole('button', { name: 'Skip all' }).first().click();
  await captureScreen(page, 'reorder-skipped', 'Skipped');
});

test('returns', async ({ openDevice }) => {
  const page = await openDemoStore(openDevice);
  await openTab(page, 'Orders');
  await pressButton(page, /^Supplier returns/);
  await captureScreen(page, 'returns-list', 'Awaiting credit');
  await pressButton(page, /^Northline.*Draft/);
  await captureScreen(page, 'returns-draft', 'Credit before tax');
  await pressButton(page, /^Moby-Dick/);
  await captureScreen(page, 'returns-line', 'Credit per copy');
  await pressButton(page, 'Close');
  await pressButton(page, 'Confirm return');
  await captureScreen(page, 'returns-confirm', 'Return 6 copies');
  await pressButton(page, 'Return 6 copies');
  await captureScreen(page, 'returns-confirmed', 'Mark credited');
  for (const name of ['More actions', 'Authorization number']) await pressButton(page, name);
  await captureScreen(page, 'returns-reference', 'Some suppliers give one');
});

test('reports', async ({ openDevice }) => {
  const page = await openDemoStore(openDevice);
  await pressButton(page, 'Reports');
  await captureScreen(page, 'reports-overview', 'this week');
  for (const [buttonName, name, visibleText] of [
    [/^Copies sold/, 'reports-weekly-sales', /^Week of/],
    ['See all', 'reports-best-sellers', '365 days'],
    [/titles unsold/, 'reports-unsold', 'Last sold'],
    [/^Count differences/, 'reports-count-differences', 'Annual count'],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, name, visibleText);
    await pressButton(page, 'Back');
  }
  for (const name of [/titles unsold/, 'Start a return']) await pressButton(page, name);
  await captureScreen(page, 'reports-start-return', 'Return to which supplier?');
  for (const name of ['Close', 'Back', /^Stock value/]) await pressButton(page, name);
  await captureScreen(page, 'reports-stock-value', 'By category');
  await pressButton(page, /^Fiction/);
  await captureScreen(page, 'reports-stock-value-products', '×');
  await page.getByRole('button', { name: '×' }).first().click();
  await captureSection(page, 'reports-product-sales', 'in 12 weeks');
});

test('labels', async ({ openDevice }) => {
  const page = await openDemoStore(openDevice);
  await openTab(page, 'Orders');
  for (const name of ['Show closed', /^Harbor.*Received/, 'Print labels']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'labels-delivery', 'Label sheet');
  await pressButton(page, /^Label sheet/);
  await captureScreen(page, 'labels-sheets', 'Avery L7160');
  await page.getByRole('radio', { name: /^A4, 21/ }).click();
  await pressButton(page, /^Start at/);
  await page.getByRole('radio', { name: 'Row 2, column 2' }).click();
  await pressButton(page, /^Start at/);
  await captureScreen(page, 'labels-start-position', 'partly used');
});

test('store without history', async ({ openDevice, store }) => {
  const insert = buildProductInsert({
    title: '岩波新書の歴史',
    location: 'Second floor, antiquarian cabinet',
    costPrice: 99_999_999,
    retailPrice: 99_999_999,
  });
  await store.pushItems([insert, buildStockLevelInsert(insert.payload.id, 3)]);
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  await pressButton(page, /^岩波/);
  await captureSection(page, 'reports-product-no-sales', 'No sales in the last');
  for (const name of ['Back', 'Reports']) await pressButton(page, name);
  await captureScreen(page, 'reports-no-history', 'No sales in this period');
  await pressButton(page, /^Unsold stock/);
  await captureScreen(page, 'reports-unsold-empty', 'without a sale');
  for (const name of ['Back', /^Count differences/]) await pressButton(page, name);
  await captureScreen(page, 'reports-counts-empty', 'No applied counts');
  for (const name of ['Back', 'Back']) await pressButton(page, name);
  await openTab(page, 'Orders');
  await pressButton(page, 'New order or delivery');
  for (const [buttonName, name, visibleText] of [
    ['Reorder suggestions', 'reorder-empty', 'Nothing to reorder'],
    ['Supplier returns', 'returns-empty', 'No returns yet'],
    ['Print labels', 'labels-empty', 'No labels yet'],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, name, visibleText);
    await pressButton(page, 'Back');
  }
});

test('reorder without a supplier', async ({ openDevice, store }) => {
  await store.pushItems([buildProductInsert({ reorderLevel: 2 })]);
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Orders');
  await pressButton(page, /to reorder/);
  await captureScreen(page, 'reorder-no-supplier', 'Choose supplier');
});
