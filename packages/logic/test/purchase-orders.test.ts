import { describe, expect, it } from 'vitest';
import { buildPurchaseLineInsert, buildPurchaseStatusUpdate } from '../dev/sample-orders';
import { approvePurchaseOrder, proposeUnitCost, purchaseOrderSchema } from '../src';
import { createOrderStore } from './support/orders';

const STATUSES = purchaseOrderSchema.shape.status.options;

describe('status updates', () => {
  const cases = [
    ['draft', 'staff', ['submitted', 'cancelled']],
    ['draft', 'admin', ['submitted', 'cancelled']],
    ['submitted', 'staff', ['cancelled']],
    ['submitted', 'admin', ['draft', 'cancelled']],
    ['approved', 'staff', ['sent']],
    ['approved', 'admin', ['draft', 'sent', 'cancelled']],
    ['sent', 'staff', []],
    ['sent', 'admin', ['closed']],
    ['partly_received', 'staff', []],
    ['partly_received', 'admin', ['closed']],
    ['received', 'staff', []],
    ['received', 'admin', []],
    ['closed', 'staff', []],
    ['closed', 'admin', []],
    ['cancelled', 'staff', []],
    ['cancelled', 'admin', []],
  ];

  describe.each(cases)('from %s as %s', (status, role, allowedStatuses) => {
    const targets = STATUSES.map((target) => [
      target,
      allowedStatuses.includes(target) ? target : status,
    ]);

    it.each(targets)('an update to %s results in %s', async (target, expectedStatus) => {
      const store = await createOrderStore();
      const line = await store.createPurchaseLine({ status });

      await store.getOutcome(buildPurchaseStatusUpdate(line.poId, target), { role });

      expect(store.getPurchaseStatus(line)).toBe(expectedStatus);
    });
  });

  it.each([
    ['sent', 'sent', 'staff', 'applied'],
    ['approved', 'cancelled', 'staff', 'forbidden'],
    ['submitted', 'approved', 'staff', 'forbidden'],
    ['submitted', 'approved', 'admin', 'invalid_transition'],
    ['sent', 'cancelled', 'admin', 'invalid_transition'],
  ])('answers %s to %s as %s with %s', async (status, target, role, expectedOutcome) => {
    const store = await createOrderStore();
    const { poId } = await store.createPurchaseLine({ status });

    expect(await store.getOutcome(buildPurchaseStatusUpdate(poId, target), { role })).toBe(
      expectedOutcome,
    );
  });
});

describe('approvePurchaseOrder', () => {
  it.each([
    ['submitted', 'admin', 3850, 'approved'],
    ['approved', 'admin', 3850, 'approved'],
    ['submitted', 'admin', 3849, 'order_changed'],
    ['draft', 'admin', 3850, 'invalid_transition'],
    ['sent', 'admin', 3850, 'invalid_transition'],
    ['partly_received', 'admin', 3850, 'invalid_transition'],
    ['received', 'admin', 3850, 'invalid_transition'],
    ['closed', 'admin', 3850, 'invalid_transition'],
    ['cancelled', 'admin', 3850, 'invalid_transition'],
    ...STATUSES.map((status) => [status, 'staff', 3850, 'forbidden']),
  ])('from %s as %s with expectedTotal %i gives %s', async (status, role, total, expected) => {
    const store = await createOrderStore();
    const { poId } = await store.createPurchaseLine({ status });

    const outcome = await store
      .runOperation((context) => approvePurchaseOrder(context, poId, total), { role })
      .then(
        (order) => order.status,
        (error) => error.code,
      );

    expect(outcome).toBe(expected);
  });
});

it.each([
  ['submitted', 'applied'],
  ['approved', 'order_locked'],
])('answers a line insert in status %s with %s', async (status, expectedOutcome) => {
  const store = await createOrderStore();
  const { poId, productId } = await store.createPurchaseLine({ status });

  expect(await store.getOutcome(buildPurchaseLineInsert(poId, productId))).toBe(expectedOutcome);
});

it("sets the product's supplierId from its first purchase line", async () => {
  const store = await createOrderStore();

  await store.createPurchaseLine();

  expect(store.getProduct().supplierId).toBe(store.supplierId);
});

it('rejects the deletion of a supplier that has orders', async () => {
  const store = await createOrderStore();
  await store.createPurchaseLine();
  const mutation = { table: 'suppliers', op: 'delete', payload: { id: store.supplierId } };

  expect(await store.getOutcome(mutation)).toBe('supplier_in_use');
});

it('rejects a currency with other decimal places once a line has a cost', async () => {
  const store = await createOrderStore();
  await store.createPurchaseLine();
  const payload = { id: store.id, changes: { currency: 'JPY' } };

  expect(await store.getOutcome({ table: 'stores', op: 'update', payload })).toBe(
    'currency_decimals_differ',
  );
});

it.each([
  [700, '0.4', 700],
  [0, '0.4', 1200],
  [0, '0', 0],
])(
  'proposes for costPrice %i and discountRate %s a unit cost of %i',
  (costPrice, discountRate, expected) => {
    expect(proposeUnitCost({ costPrice, retailPrice: 2000 }, { discountRate })).toBe(expected);
  },
);
