import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { fillField, openTab, pressButton, waitUntilSynced } from './support/actions';
import { DEMO_ADMIN } from './support/demo-store';
import { expect, test } from './support/fixtures';

const KNOWN_CODE = '9780141439549';

async function stockProduct(store) {
  const insert = buildProductInsert({
    code: KNOWN_CODE,
    title: 'Middlemarch',
    location: 'Classics A2',
  });
  await store.pushItems([insert, buildStockLevelInsert(insert.payload.id, 3)]);
}

test('acceptance check 1: a new store creates a product from the ISBN lookup', async ({
  openDevice,
}) => {
  const { page, scanCode } = await openDevice();
  await pressButton(page, 'Create a store');
  await fillField(page, 'Store name', 'New Books');
  await fillField(page, 'Your name', 'Owner');
  await fillField(page, 'E-mail', `${crypto.randomUUID()}@example.com`);
  await fillField(page, 'Password', crypto.randomUUID());
  await pressButton(page, 'Create store');

  await pressButton(page, 'Scan a book');
  await scanCode('9780306406157');
  await pressButton(page, 'Create product');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Sample Title');
  await pressButton(page, 'Save product');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');

  await expect(
    page.getByRole('button', { name: 'Sample Title, A. Writer, 0 on hand' }),
  ).toBeVisible();
});

test('acceptance check 2: scanning a known code shows its stock and location', async ({
  openDevice,
  store,
}) => {
  await stockProduct(store);
  const { page, signIn, scanCode } = await openDevice();
  await signIn(store.admin);

  await pressButton(page, 'Scan');
  await scanCode(KNOWN_CODE);

  await expect(page.getByTestId('on-hand')).toHaveText('3');
  await expect(page.getByText('Classics A2').filter({ visible: true })).toBeVisible();
});

test('acceptance check 3: a typed code opens the product when the camera is denied', async ({
  openDevice,
  store,
}) => {
  await stockProduct(store);
  const { page, signIn, setCameraPermission } = await openDevice();
  await signIn(store.admin);
  await setCameraPermission('denied');

  await pressButton(page, 'Scan');
  await fillField(page, 'ISBN or barcode number', KNOWN_CODE);
  await pressButton(page, 'Look up');

  await expect(page.getByRole('heading', { name: 'Middlemarch' })).toBeVisible();
});

test('acceptance check 4: a wrong check digit is rejected', async ({ openDevice, store }) => {
  const { page, signIn } = await openDevice();
  await signIn(store.admin);

  await pressButton(page, 'Scan');
  await pressButton(page, 'Type a code');
  await fillField(page, 'ISBN or barcode number', '9780000000001');
  await pressButton(page, 'Look up');

  await expect(page.getByText('Invalid check digit.', { exact: true })).toBeVisible();
});

test('offline changes survive a reload and reach a second device once', async ({
  openDevice,
  store,
}) => {
  await stockProduct(store);
  const { page, signIn, setOnline } = await openDevice();
  await signIn(store.admin);
  await setOnline(false);
  await pressButton(page, /^Middlemarch/);
  await pressButton(page, 'Sell one');
  await pressButton(page, 'Edit product');
  await fillField(page, 'Location', 'Window');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'Middlemarch' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Sync: Offline' })).toBeVisible();
  await setOnline(true);
  await waitUntilSynced(page);

  const secondDevice = await openDevice();
  await secondDevice.signIn(store.admin);
  await expect(
    secondDevice.page.getByRole('button', { name: 'Middlemarch, 2 on hand, Window' }),
  ).toBeVisible();
});

test('pressing the active Stock tab scrolls the list to the top', async ({ openDevice }) => {
  const { page, signIn } = await openDevice();
  await signIn(DEMO_ADMIN);
  const firstRow = page.getByRole('button', { name: /^1984/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 1500);
  await expect(firstRow).not.toBeInViewport();

  await openTab(page, 'Stock');

  await expect(firstRow).toBeInViewport();
});

test("a hardware scanner fills in the code while the form's camera is open", async ({
  openDevice,
  store,
}) => {
  const { page, signIn } = await openDevice();
  await signIn(await store.addStaffMember());
  await pressButton(page, 'Add by hand');
  await pressButton(page, 'Scan a barcode');
  await expect(page.getByTestId('hardware-scanner-input')).toBeFocused();

  await page.keyboard.type(`${KNOWN_CODE}\n`);

  await expect(page.getByRole('textbox', { name: 'Code', exact: true })).toHaveValue(KNOWN_CODE);
});
