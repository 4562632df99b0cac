import { readFile } from 'node:fs/promises';
import { buildSalesHistory } from '../support/sales-history';
import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function openStoreWithHistory(openDevice, store) {
  const history = buildSalesHistory();
  await store.pushItems(history.mutations);
  const device = await openDevice();
  await device.signIn(store.admin);
  return { ...device, ...history };
}

test('sales lead to a suggestion and a draft', async ({ openDevice, store }) => {
  const { page, emma } = await openStoreWithHistory(openDevice, store);
  await openTab(page, 'Orders');

  await pressButton(page, /^1 title to reorder/);
  await expect(page.getByText('Sold 6 in 30 days, 1 left')).toBeVisible();
  await pressButton(page, 'Create 1 draft');

  await expect
    .poll(() => store.pullRows('purchase_lines'))
    .toMatchObject([{ productId: emma.id, qtyOrdered: 2, unitCost: 500 }]);
});

test('unsold stock becomes a return that is confirmed offline', async ({ openDevice, store }) => {
  const { page, setOnline, dracula } = await openStoreWithHistory(openDevice, store);
  await pressButton(page, 'Reports');
  await pressButton(page, /^1 title unsold/);
  await setOnline(false);

  for (const name of ['Start a return', /^Harbor/, 'Confirm return', 'Return 4 copies']) {
    await pressButton(page, name);
  }
  await expect(page.getByRole('button', { name: 'Mark credited' })).toBeVisible();
  await setOnline(true);

  await expect
    .poll(() => store.pullRows('stock_movements'))
    .toContainEqual(
      expect.objectContaining({ productId: dracula.id, reason: 'supplier_return', delta: -4 }),
    );
});

test('1 at 5.00 and 4 at 7.00 have a stock value of 33.00', async ({ openDevice, store }) => {
  const { page } = await openStoreWithHistory(openDevice, store);

  await pressButton(page, 'Reports');

  await expect(page.getByRole('button', { name: /^Stock value/ })).toHaveAccessibleName(
    'Stock value at cost $33.00 5 copies · $57.00 at retail',
    { ignoreCase: true },
  );
});

test("a product's label is shared as a PDF", async ({ openDevice, store }) => {
  const { page } = await openStoreWithHistory(openDevice, store);
  const downloadPromise = page.waitForEvent('download');

  for (const name of [/^Emma/, 'Print labels', 'Print or share PDF']) await pressButton(page, name);

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
