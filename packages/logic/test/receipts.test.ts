import { describe, expect, it } from 'vitest';
import { buildReceiptInsert } from '../dev/sample-orders';
import { createOrderStore } from './support/orders';

describe.each(['admin', 'staff'])('as %s', (role) => {
  it.each([
    [3, 'partly_received'],
    [5, 'received'],
  ])('sets the status after receiving %i of 5 to %s', async (qty, expectedStatus) => {
    const store = await createOrderStore();
    const line = await store.createPurchaseLine();

    await store.applyMutation(buildReceiptInsert(line, qty), { role });

    expect(store.getPurchaseStatus(line)).toBe(expectedStatus);
  });

  it.each([
    ['draft', 'invalid_transition'],
    ['submitted', 'invalid_transition'],
    ['approved', 'invalid_transition'],
    ['sent', 'applied'],
    ['partly_received', 'applied'],
    ['received', 'applied'],
    ['closed', 'order_closed'],
    ['cancelled', 'order_closed'],
  ])('answers a receipt in status %s with %s', async (status, expectedOutcome) => {
    const store = await createOrderStore();
    const line = await store.createPurchaseLine({ status });

    expect(await store.getOutcome(buildReceiptInsert(line, 1), { role })).toBe(expectedOutcome);
  });
});

it.each([
  [false, 'over_receipt'],
  [true, 'applied'],
])('answers 6 of 5 and allowOverReceipt %s with %s', async (allowOverReceipt, expected) => {
  const store = await createOrderStore();
  const line = await store.createPurchaseLine();

  expect(await store.getOutcome(buildReceiptInsert(line, 6, { allowOverReceipt }))).toBe(expected);
});

it('rejects the second receipt of one delivery', async () => {
  const store = await createOrderStore();
  const line = await store.createPurchaseLine();
  await store.applyMutation(buildReceiptInsert(line, 5));

  expect(await store.getOutcome(buildReceiptInsert(line, 5))).toBe('receipt_conflict');
});

it('increases onHand once when two phones receive one delivery', async () => {
  const store = await createOrderStore();
  const line = await store.createPurchaseLine();
  await store.applyMutation(buildReceiptInsert(line, 5));

  await store.getOutcome(buildReceiptInsert(line, 5));

  expect(store.getProduct().onHand).toBe(5);
});

it('receives a delivery that has no order', async () => {
  const store = await createOrderStore();

  await store.applyMutation(
    buildReceiptInsert({ id: null, poId: null, productId: store.productId }, 2),
  );

  expect(store.getProduct().onHand).toBe(2);
});

it('reserves for the linked line first, then for the oldest order', async () => {
  const store = await createOrderStore();
  const lines = [
    await store.createCustomerLine(),
    await store.createCustomerLine(),
    await store.createCustomerLine(),
  ];
  const purchaseLine = await store.createPurchaseLine({ customerOrderLineId: lines[2].id });

  await store.applyMutation(buildReceiptInsert(purchaseLine, 2));

  expect(lines.map(store.getReservedQty)).toEqual([1, 0, 1]);
});
