import { buildReceiptInsert } from '@spineout/logic/dev/sample-orders';
import { expect, it } from 'vitest';
import { buildItem, getOutcome, pullRow, pullRows, pushItems, startTestStore } from '../support';
import { createCustomerLine, createPurchaseLine, createSentPurchaseLine } from '../support/orders';

it('numbers purchase orders in the order of their first sync', async () => {
  const { admin } = await startTestStore();

  await createPurchaseLine(admin);
  await createPurchaseLine(admin);

  expect((await pullRows(admin, 'purchase_orders')).map((order) => order.number)).toEqual([1, 2]);
});

it('refuses an approval whose expectedTotal differs', async () => {
  const { admin } = await startTestStore();
  const { poId } = await createPurchaseLine(admin);

  const response = await admin.client
    .post(`/purchase-orders/${poId}/approve`)
    .send({ expectedTotal: 1 });

  expect(getOutcome(response)).toBe('409 order_changed');
});

it('applies one of two concurrent receipts of a delivery', async () => {
  const { admin } = await startTestStore();
  const line = await createSentPurchaseLine(admin);
  const pushReceipt = () =>
    pushItems(admin, [buildItem('receipts', 'insert', buildReceiptInsert(line, 2).payload)]);

  await Promise.all([pushReceipt(), pushReceipt()]);

  expect((await pullRow(admin, 'products', line.productId)).onHand).toBe(2);
});

it('returns dueDate as a calendar date', async () => {
  const { admin } = await startTestStore();

  const { orderId } = await createCustomerLine(admin);

  expect((await pullRow(admin, 'customer_orders', orderId)).dueDate).toBe('2030-03-31');
});
