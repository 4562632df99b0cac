import { buildCountInsert, buildCountStatusUpdate } from '@spineout/logic/dev/sample-counts';
import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { openTab, pressButton, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';

const KNOWN_CODE = '9780141439549';

test.beforeEach(async ({ store }) => {
  const insert = buildProductInsert({ code: KNOWN_CODE, title: 'Middlemarch', costPrice: 630 });
  await store.pushItems([insert, buildStockLevelInsert(insert.payload.id, 10)]);
});

async function startCount({ page, signIn }, admin) {
  await signIn(admin);
  await openTab(page, 'Counts');
  await pressButton(page, 'Start a count');
  await pressButton(page, 'Start counting');
}

test('acceptance check 8: Apply keeps a sale made on another device', async ({
  openDevice,
  store,
}) => {
  const countDevice = await openDevice();
  const saleDevice = await openDevice();
  await saleDevice.signIn(await store.addStaffMember());
  await startCount(countDevice, store.admin);
  for (let scanIndex = 0; scanIndex < 8; scanIndex++) await countDevice.scanCode(KNOWN_CODE);

  await pressButton(saleDevice.page, /^Middlemarch/);
  await pressButton(saleDevice.page, 'Sell one');
  await expect.poll(() => store.pullRows('products')).toMatchObject([{ onHand: 9 }]);

  const { page } = countDevice;
  await pressButton(page, 'More actions');
  await pressButton(page, /^Close for review/);
  await pressButton(page, 'Apply');
  await pressButton(page, 'Apply to stock');

  await expect(page.getByText('Down 1 since · stock became 7')).toBeVisible();
  expect(await store.pullRows('products')).toMatchObject([{ onHand: 7 }]);
  expect(await store.pullRows('stock_movements')).toContainEqual(
    expect.objectContaining({ reason: 'count_adjust', delta: -2 }),
  );
});

test('acceptance check 9: offline scans reach the server after reconnecting', async ({
  openDevice,
  store,
}) => {
  const device = await openDevice();
  await startCount(device, store.admin);
  await expect.poll(() => store.pullRows('counts')).toHaveLength(1);
  await waitUntilSynced(device.page);

  await device.setOnline(false);
  for (let scanIndex = 0; scanIndex < 4; scanIndex++) await device.scanCode(KNOWN_CODE);
  await expect(device.page.getByText('Offline · 4 saved here')).toBeVisible();
  await device.setOnline(true);

  await waitUntilSynced(device.page);
  expect(await store.pullRows('count_lines')).toMatchObject([{ counted: 4 }]);
});

test('acceptance check 10: Count review has no Apply button for staff', async ({
  openDevice,
  store,
}) => {
  const insert = buildCountInsert();
  await store.pushItems([insert, buildCountStatusUpdate(insert.payload.id, 'review')]);
  const { page, signIn } = await openDevice();
  await signIn(await store.addStaffMember());

  await openTab(page, 'Counts');
  await pressButton(page, /^Year-end count/);

  await expect(page.getByText('Waiting for an administrator')).toBeVisible();
  await expect(page.getByRole('button', { name: /Apply/ })).toHaveCount(0);
});

test('a burst of 200 hardware scans loses none', async ({ openDevice, store }) => {
  const device = await openDevice();
  await startCount(device, store.admin);
  await expect(device.page.getByTestId('hardware-scanner-input')).toBeFocused();

  for (let scanIndex = 0; scanIndex < 200; scanIndex++) {
    await device.page.keyboard.insertText(KNOWN_CODE);
    await device.page.keyboard.press('Enter');
  }

  await expect.poll(() => store.pullRows('count_lines')).toMatchObject([{ counted: 200 }]);
});

test('hardware scans still count while an unknown code waits for its title', async ({
  openDevice,
  store,
}) => {
  const { page, signIn } = await openDevice();
  await startCount({ page, signIn }, store.admin);
  await expect(page.getByTestId('hardware-scanner-input')).toBeFocused();
  await page.keyboard.type('9780306406157\n');
  await expect(page.getByText('Not in your stock yet')).toBeVisible();

  await page.keyboard.type(`${KNOWN_CODE}\n`);

  await expect.poll(() => store.pullRows('count_lines')).toMatchObject([{ counted: 1 }]);
});
