import { buildPurchaseLineInsert, buildReceiptInsert } from '@spineout/logic/dev/sample-orders';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import {
  applyItems,
  buildItem,
  getOutcome,
  pullRow,
  pullRows,
  pushItems,
  startTestStore,
} from '../support';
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

describe('PDF', () => {
  async function downloadPageTexts(admin, orderId) {
    const { body } = await admin.client.get(`/purchase-orders/${orderId}/pdf`).expect(200);
    return (await extractText(new Uint8Array(body))).text;
  }

  it('contains a Japanese title', async () => {
    const { admin } = await startTestStore();
    const { poId } = await createPurchaseLine(admin, { title: '岩波新書の歴史' });

    expect((await downloadPageTexts(admin, poId))[0]).toContain('岩波新書の歴史');
  });

  it('continues 100 lines over several pages and ends with the total', async () => {
    const { admin } = await startTestStore();
    const { poId, productId } = await createPurchaseLine(admin);
    const buildLine = () =>
      buildItem('purchase_lines', 'insert', buildPurchaseLineInsert(poId, productId).payload);
    await applyItems(admin, Array.from({ length: 99 }, buildLine));

    const pageTexts = await downloadPageTexts(admin, poId);

    expect(pageTexts.join().match(/Emma/g)).toHaveLength(100);
    expect(pageTexts[1]).toContain('UNIT COST');
    expect(pageTexts.at(-1)).toContain('$3,850.00');
  });
});
