import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPurchaseLineInsert,
  buildPurchaseOrderInsert,
  buildPurchaseStatusUpdate,
  buildSupplierInsert,
} from '@spineout/logic/dev/sample-orders';
import { buildReturnInsert, buildReturnLineInsert } from '@spineout/logic/dev/sample-returns';
import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { openTab, pressButton } from '../e2e/support/actions';
import { setSubscription } from '../e2e/support/operator';
import { captureScreen, test } from './support/fixtures';

const PRODUCT_CODE = '9780141439822';
const LONG_TITLE =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner, Who Lived Eight and Twenty Years Alone';
const LARGE_AMOUNT = 9_999_999;

/** Stores one reserved copy that is also on a submitted purchase order and a draft return. */
async function seedOrders(store, { customerQty = 2 } = {}) {
  const product = buildProductInsert({
    code: PRODUCT_CODE,
    title: LONG_TITLE,
    retailPrice: LARGE_AMOUNT,
  });
  const productId = product.payload.id;
  const supplier = buildSupplierInsert({ name: 'Harbor Antiquarian and Rare Book Supply' });
  const purchaseOrder = buildPurchaseOrderInsert(supplier.payload.id);
  const customerOrder = buildCustomerOrderInsert({ deposit: 500_000, dueDate: '2025-12-01' });
  const supplierReturn = buildReturnInsert(supplier.payload.id);
  await store.pushItems([
    product,
    buildStockLevelInsert(productId, 1),
    supplier,
    purchaseOrder,
    buildPurchaseLineInsert(purchaseOrder.payload.id, productId, { unitCost: LARGE_AMOUNT }),
    buildPurchaseStatusUpdate(purchaseOrder.payload.id, 'submitted'),
    customerOrder,
    buildCustomerLineInsert(customerOrder.payload.id, productId, {
      qty: customerQty,
      unitPrice: LARGE_AMOUNT,
    }),
    supplierReturn,
    buildReturnLineInsert(supplierReturn.payload.id, productId, { unitCost: LARGE_AMOUNT }),
  ]);
}

async function captureOrderScreens(page, stateName: string) {
  await openTab(page, 'Orders');
  await captureScreen(page, `orders-list-${stateName}`, 'Supplier returns');
  await pressButton(page, /^Harbor/);
  await captureScreen(page, `orders-purchase-${stateName}`, 'Subtotal');
  for (const name of ['Back', /^Supplier returns/, /^Harbor.*Draft/]) await pressButton(page, name);
  await captureScreen(page, `returns-${stateName}`, 'Credit before tax');
  for (const name of ['Back', 'Back']) await pressButton(page, name);
  await page.getByText('Customer orders').click();
  await pressButton(page, /^Tuesday/);
  await captureScreen(page, `orders-customer-${stateName}`, '1 needed');
}

test('orders as staff', async ({ openDevice, store }) => {
  await seedOrders(store);
  const { page, signIn } = await openDevice();
  await signIn(await store.addStaffMember());
  await captureOrderScreens(page, 'staff');
});

test('read-only orders', async ({ openDevice, store }) => {
  await seedOrders(store);
  await setSubscription(store, '--ends-at', '2025-12-20');
  const { page, submitSignIn } = await openDevice();
  await submitSignIn(store.admin);
  await pressButton(page, 'View saved data');
  await captureOrderScreens(page, 'read-only');
});

test('sending and a short delivery', async ({ openDevice, store }) => {
  await seedOrders(store, { customerQty: 3 });
  const { page, signIn, scanCode } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Orders');
  for (const name of [/^Harbor/, 'Approve']) await pressButton(page, name);
  await captureScreen(page, 'orders-purchase-approved', 'Mark sent');
  await pressButton(page, 'Mark sent');
  await captureScreen(page, 'orders-purchase-mark-sent', 'Have you sent');
  for (const name of ['Yes, it’s sent', 'Receive']) await pressButton(page, name);
  await scanCode(PRODUCT_CODE);
  await captureScreen(page, 'orders-receiving-scanned', /^Hold 1/);
  for (const name of ['Confirm 1 copy', 'Add to stock']) await pressButton(page, name);
  await captureScreen(page, 'orders-receiving-short', 'Hold until the rest arrives');
});

test('delivery without an order', async ({ openDevice, store }) => {
  await seedOrders(store);
  const { page, signIn, scanCode } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Orders');
  for (const name of ['New order or delivery', 'Receive without an order']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'orders-receiving-empty', 'Nothing scanned yet');
  await scanCode(PRODUCT_CODE);
  await pressButton(page, 'Confirm 1 copy');
  await captureScreen(page, 'orders-receiving-no-order', 'Invoice number');
});

test('Sell mode warnings', async ({ openDevice, store }) => {
  await seedOrders(store);
  const { page, signIn, scanCode, setCameraPermission } = await openDevice();
  await signIn(store.admin);
  for (const name of ['Scan', 'Sell or refund']) await pressButton(page, name);
  await page.getByText('Scan the first item').waitFor();
  await scanCode(PRODUCT_CODE);
  await page.getByText('Held for a customer').waitFor();
  await setCameraPermission('denied');
  await captureScreen(page, 'sell-camera-denied', 'Camera access is off');
  await pressButton(page, /^Record sale/);
  await captureScreen(page, 'sell-reserved', 'Sell a reserved copy?');
});
