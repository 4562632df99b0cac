import { fillField, openTab, pressButton } from '../e2e/support/actions';
import {
  capturePress,
  captureScreen,
  captureSection,
  DEMO_ADMIN,
  DEMO_STAFF,
  test,
} from './support/fixtures';

/** Opens the Orders tab offline, so that the shared demo store stays unchanged. */
async function openOrders(openDevice, credentials = DEMO_ADMIN) {
  const device = await openDevice();
  await device.signIn(credentials);
  await openTab(device.page, 'Orders');
  await device.setOnline(false);
  return device;
}

test('order lists', async ({ openDevice }) => {
  const { page, signIn } = await openDevice();
  await signIn(DEMO_ADMIN);
  await openTab(page, 'Orders');
  await captureScreen(page, 'orders-purchase-list', 'Needs approval');
  await pressButton(page, 'Show closed');
  await pressButton(page, /^Harbor.*Received/);
  await captureScreen(page, 'orders-purchase-received', 'Deliveries');
  await page
    .getByRole('button', { name: /^Hamnet/ })
    .first()
    .click();
  await captureSection(page, 'orders-product-detail', 'Tuesday book club');
  for (const name of ['Order', /^For a customer/]) await pressButton(page, name);
  await captureScreen(page, 'orders-customer-form-product', 'Contact note');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByText('Customer orders').click();
  await captureScreen(page, 'orders-customer-list', 'Tuesday book club');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'orders-no-results', 'Nothing found');
});

test('empty store', async ({ openDevice, store }) => {
  const { page } = await openOrders(openDevice, store.admin);
  await captureScreen(page, 'orders-empty', 'No open purchase orders');
  await pressButton(page, 'Suppliers');
  await captureScreen(page, 'orders-suppliers-empty', 'No suppliers yet');
  await pressButton(page, 'Back');
  await openTab(page, 'Customer orders');
  await captureScreen(page, 'orders-customer-list-empty', 'No open customer orders');
  await pressButton(page, 'New order or delivery');
  await captureScreen(page, 'orders-new-menu', 'Receive without an order');
  await pressButton(page, 'New purchase order');
  await pressButton(page, 'Add supplier');
  await fillField(page, 'Name', 'Harbor Book Supply');
  await captureScreen(page, 'orders-supplier-create', 'Days to deliver');
  await pressButton(page, 'Save supplier');
  await captureScreen(page, 'orders-purchase-empty', 'Nothing on this order yet');
});

test('purchase order', async ({ openDevice }) => {
  const { page } = await openOrders(openDevice);
  await pressButton(page, /^Small Press/);
  await captureScreen(page, 'orders-purchase-draft', 'Subtotal');
  await pressButton(page, /^Small Things/);
  await captureScreen(page, 'orders-purchase-line', 'Unit cost');
  await pressButton(page, 'Close');
  await pressButton(page, 'Scan');
  await captureScreen(page, 'orders-purchase-scan', 'Done scanning');
  await pressButton(page, 'Done scanning');
  await pressButton(page, 'Submit');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'orders-purchase-offline', 'Connection needed');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'orders-purchase-menu', 'Return to draft');
  await pressButton(page, 'Share order');
  await captureScreen(page, 'orders-purchase-share', 'Plain text');
});

test('receiving', async ({ openDevice }) => {
  const { page } = await openOrders(openDevice);
  await pressButton(page, /^Northline/);
  await captureScreen(page, 'orders-purchase-partial', 'Subtotal');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Close short delivery');
  await captureScreen(page, 'orders-purchase-close', 'Close this order?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Receive');
  await pressButton(page, 'One more: Frankenstein');
  await captureScreen(page, 'orders-receiving', /^Hold 1/);
  await pressButton(page, /^Jane Eyre/);
  await captureScreen(page, 'orders-receiving-line', 'Copies in this delivery');
  for (const name of ['Close', 'Back', 'Back']) await pressButton(page, name);
  await captureScreen(page, 'orders-unconfirmed-scans', 'Continue receiving');
  await pressButton(page, /Continue receiving/);
  await pressButton(page, 'All arrived');
  await pressButton(page, 'One more: Jane Eyre');
  await pressButton(page, 'Confirm 18 copies');
  await captureScreen(page, 'orders-receiving-confirm', 'wasn’t ordered');
  await pressButton(page, 'Accept extra copies');
  await captureScreen(page, 'orders-receiving-result', 'Ready to collect');
});

test('customer order', async ({ openDevice }) => {
  const { page } = await openOrders(openDevice);
  await page.getByText('Customer orders').click();
  await pressButton(page, /^Tuesday/);
  await captureScreen(page, 'orders-customer-ready', 'Everything is here.');
  await capturePress(page, 'orders-customer-add', 'Add', 'dialog');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark collected');
  await captureScreen(page, 'orders-customer-collect', 'Hand over');
  await pressButton(page, 'Confirm collection');
  await captureScreen(page, 'orders-customer-collected', 'Balance');
  await pressButton(page, 'Back');
  await pressButton(page, /^Library/);
  await captureScreen(page, 'orders-customer-open', '3 needed');
  await pressButton(page, /^Order \d/);
  await captureScreen(page, 'orders-customer-link', 'Add to which order?');
  await capturePress(page, 'orders-customer-unsent', /^Small Press/, 'status');
  await pressButton(page, /^Circe/);
  await captureScreen(page, 'orders-customer-line', 'Open purchase order');
  for (const name of ['Close', 'Back', /^High school/]) await pressButton(page, name);
  await captureScreen(page, 'orders-customer-ordered', /^Expected/);
  for (const name of ['More actions', 'Cancel order']) await pressButton(page, name);
  await captureScreen(page, 'orders-customer-cancel', 'Cancel this order?');
  await pressButton(page, 'Cancel order');
  await captureScreen(page, 'orders-customer-cancelled', 'was cancelled');
});

test('customer order form', async ({ openDevice }) => {
  const { page } = await openOrders(openDevice);
  await pressButton(page, 'New order or delivery');
  await pressButton(page, 'New customer order');
  await capturePress(page, 'orders-customer-form', 'Create order', 'alert');
  await pressButton(page, /Due date/);
  await captureScreen(page, 'orders-customer-date', /^15$/);
  await page.getByRole('radio', { name: / 15$/ }).click();
  await fillField(page, 'Customer', 'Westbrook School');
  await fillField(page, 'Contact note', 'library.acquisitions@westbrookschool.example');
  await pressButton(page, 'Create order');
  await captureScreen(page, 'orders-customer-empty', 'Nothing on this order yet');
  await captureSection(page, 'orders-customer-contact', 'acquisitions');
});

for (const [role, credentials] of Object.entries({ admin: DEMO_ADMIN, staff: DEMO_STAFF })) {
  test(`suppliers as ${role}`, async ({ openDevice }) => {
    const { page } = await openOrders(openDevice, credentials);
    await pressButton(page, 'Suppliers');
    await captureScreen(page, `orders-suppliers-${role}`, 'off retail');
    await pressButton(page, /^Harbor/);
    await captureScreen(page, `orders-supplier-${role}`, 'Account number');
  });
}
