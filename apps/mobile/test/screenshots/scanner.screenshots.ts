import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { pressButton } from '../e2e/support/actions';
import { captureScreen, DEMO_ADMIN, test } from './support/fixtures';

test('scanner with a camera', async ({ openDevice }) => {
  const { page, signIn, setVisibleCode } = await openDevice();
  await signIn(DEMO_ADMIN);
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scanner', 'Scan a barcode');
  await setVisibleCode('9780169238674');
  await captureScreen(page, 'scanner-unknown', 'The Name of the Rose');
  await pressButton(page, 'Type a code');
  await page.getByLabel('ISBN or barcode number').fill('9780000000001');
  await pressButton(page, 'Look up');
  await captureScreen(page, 'scanner-invalid', 'Invalid check digit.');
  await pressButton(page, 'Search by title or author');
  await captureScreen(page, 'scanner-search', 'Find a product');
});

test('scanner without a camera', async ({ openDevice }) => {
  const { page, signIn, setCameraPermission, setCameraSource } = await openDevice();
  await signIn(DEMO_ADMIN);
  await setCameraPermission('undetermined');
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scanner-permission', 'Scan with the camera');
  await setCameraPermission('denied');
  await captureScreen(page, 'scanner-denied', 'Camera access is off');
  await setCameraSource('none');
  await captureScreen(page, 'scanner-no-camera', 'No camera found');
  await page.getByLabel('ISBN or barcode number').fill('4006381333931');
  await pressButton(page, 'Look up');
  await captureScreen(page, 'scanner-typed-unknown', 'Type another code');
});

test('archived code', async ({ openDevice, store }) => {
  const insert = buildProductInsert();
  const { id, code } = insert.payload;
  await store.pushItems([
    insert,
    { table: 'products', op: 'update', payload: { id, changes: { archived: true } } },
  ]);
  const { page, signIn, scanCode } = await openDevice();
  await signIn(store.admin);
  await pressButton(page, 'Scan');
  await scanCode(code);
  await captureScreen(page, 'scanner-archived', /^Restore$/);
});

test('unrecorded sale', async ({ openDevice }) => {
  const { page, signIn, scanCode } = await openDevice();
  await signIn(DEMO_ADMIN);
  for (const name of ['Scan', 'Sell or refund', 'Search', /^Animal Farm/])
    await pressButton(page, name);
  await captureScreen(page, 'sell-no-stock', 'None in stock');
  await scanCode('9780169238674');
  await captureScreen(page, 'sell-unknown-code', 'book catalog');
  await page.reload();
  await captureScreen(page, 'stock-unrecorded-sale', 'isn’t recorded');
});
