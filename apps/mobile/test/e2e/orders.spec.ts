import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPurchaseLineInsert,
  buildPurchaseOrderInsert,
  buildSupplierInsert,
} from '@spineout/logic/dev/sample-orders';
import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { fillField, openTab, pressButton } from './support/actions';
import { createTestStore, expect, test } from './support/fixtures';

const EMMA_CODE = '9780141439587';
const MIDDLEMARCH_CODE = '9780141439549';

async function insertRow(store, mutation) {
  await store.pushItems([mutation]);
  return mutation.payload.id;
}

async function createDraft(store) {
  const productId = await insertRow(store, buildProductInsert({ code: MIDDLEMARCH_CODE }));
  const supplierId = await insertRow(store, buildSupplierInsert());
  const orderId = await insertRow(store, buildPurchaseOrderInsert(supplierId));
  await insertRow(store, buildPurchaseLineInsert(orderId, productId, { qtyOrdered: 5 }));
}

async function openOrders(openDevice, store) {
  const device = await openDevice();
  await device.signIn(store.admin);
  await openTab(device.page, 'Orders');
  return device;
}

async function sendOrderAndOpenReceiving(page) {
  for (const name of [/^Harbor/, 'Submit', 'Approve', 'Mark sent', 'Yes, it’s sent', 'Receive']) {
    await pressButton(page, name);
  }
}

function expectServerRows(store, table, expectedRows) {
  return expect.poll(() => store.pullRows(table)).toMatchObject(expectedRows);
}

test('acceptance check 5: 3 at 1,540 and 2 at 880 with 10% tax total 7,018', async ({
  openDevice,
}) => {
  const store = await createTestStore({ currency: 'JPY' });
  await store.pushItems([
    buildSupplierInsert(),
    buildProductInsert({ code: MIDDLEMARCH_CODE, costPrice: 1540 }),
    buildProductInsert({ code: EMMA_CODE, title: 'Emma', costPrice: 880 }),
  ]);
  const { page, scanCode } = await openOrders(openDevice, store);

  await pressButton(page, 'New purchase order');
  await page.getByRole('radio', { name: /^Harbor/ }).click();
  await expect(page.getByText('Nothing on this order yet')).toBeVisible();
  await pressButton(page, 'Scan');
  for (const code of [MIDDLEMARCH_CODE, EMMA_CODE, MIDDLEMARCH_CODE, EMMA_CODE, MIDDLEMARCH_CODE]) {
    await scanCode(code);
  }

  await expect(page.getByTestId('order-total')).toHaveText('¥7,018');
});

test('acceptance check 6: receiving 3 of 5 gives partly_received and 3 on hand', async ({
  openDevice,
  store,
}) => {
  await createDraft(store);
  const { page, scanCode } = await openOrders(openDevice, store);
  await sendOrderAndOpenReceiving(page);

  for (let scanIndex = 0; scanIndex < 3; scanIndex++) await scanCode(MIDDLEMARCH_CODE);
  await pressButton(page, 'Confirm 3 copies');
  await pressButton(page, 'Add to stock');
  await pressButton(page, 'Done');

  await expect(page.getByText('Partly received · 3 of 5 copies')).toBeVisible();
  await expectServerRows(store, 'purchase_orders', [{ status: 'partly_received' }]);
  await expectServerRows(store, 'products', [{ onHand: 3 }]);
});

test('acceptance check 7: receiving a linked line makes the customer order ready', async ({
  openDevice,
  store,
}) => {
  await store.pushItems([buildSupplierInsert(), buildProductInsert({ code: MIDDLEMARCH_CODE })]);
  const { page, scanCode } = await openOrders(openDevice, store);
  await pressButton(page, 'New order or delivery');
  await pressButton(page, 'New customer order');
  await fillField(page, 'Customer', 'Tuesday book club');
  await pressButton(page, 'Create order');
  await pressButton(page, 'Scan');
  await scanCode(MIDDLEMARCH_CODE);
  await pressButton(page, 'Done scanning');
  await pressButton(page, 'Order 1 copy');
  await pressButton(page, 'New purchase order');
  await page.getByRole('radio', { name: /^Harbor/ }).click();
  await pressButton(page, 'Back');
  await sendOrderAndOpenReceiving(page);

  await pressButton(page, 'All arrived');
  await pressButton(page, 'Confirm 1 copy');
  await pressButton(page, 'Add to stock');
  await pressButton(page, /^Tuesday book club/);

  await expect(page.getByText('1 reserved')).toBeVisible();
  await expectServerRows(store, 'customer_orders', [{ status: 'ready' }]);
  await expectServerRows(store, 'customer_order_lines', [{ reserved: 1 }]);
});

test('collection subtracts the reserved copies', async ({ openDevice, store }) => {
  const productId = await insertRow(store, buildProductInsert());
  const orderId = await insertRow(store, buildCustomerOrderInsert());
  await store.pushItems([
    buildStockLevelInsert(productId, 3),
    buildCustomerLineInsert(orderId, productId, { qty: 2 }),
  ]);
  const { page } = await openOrders(openDevice, store);

  await page.getByText('Customer orders').click();
  await pressButton(page, /^Tuesday/);
  await pressButton(page, 'Mark collected');
  await pressButton(page, 'Confirm collection');

  await expectServerRows(store, 'customer_orders', [{ status: 'collected' }]);
  await expectServerRows(store, 'products', [{ onHand: 1, reserved: 0 }]);
});

test('a picked due date does not shift with the time zone', async ({ openDevice, store }) => {
  const { page } = await openOrders(() => openDevice({ timezoneId: 'America/Los_Angeles' }), store);
  await pressButton(page, 'New order or delivery');
  await pressButton(page, 'New customer order');
  await fillField(page, 'Customer', 'Tuesday book club');

  await pressButton(page, /Due date/);
  await page.getByRole('radio', { name: / 15$/ }).click();
  await pressButton(page, 'Create order');

  await expectServerRows(store, 'customer_orders', [{ dueDate: expect.stringMatching(/-15$/) }]);
});

test('a left swipe removes a purchase line', async ({ openDevice, store }) => {
  await createDraft(store);
  const { page } = await openOrders(openDevice, store);
  await pressButton(page, /^Harbor/);
  const { x, y, width } = await page.getByRole('button', { name: /^Middlemarch/ }).boundingBox();

  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Removed Middlemarch')).toBeVisible();
  await expectServerRows(store, 'purchase_lines', []);
});
