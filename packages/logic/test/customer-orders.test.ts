import { describe, expect, it } from 'vitest';
import { buildPickupInsert, buildPurchaseStatusUpdate } from '../dev/sample-orders';
import { buildSaleInsert, buildStockLevelInsert } from '../dev/sample-rows';
import { customerOrderSchema, deriveRemainderOrderId } from '../src';
import { createOrderStore } from './support/orders';

function buildStatusUpdate(id, status) {
  return { table: 'customer_orders', op: 'update', payload: { id, changes: { status } } };
}

describe.each(['admin', 'staff'])('status updates as %s', (role) => {
  describe.each([
    ['open', ['open', 'cancelled']],
    ['ordered', ['ordered', 'cancelled']],
    ['ready', ['ready', 'cancelled']],
    ['collected', ['collected']],
    ['cancelled', ['cancelled']],
  ])('from %s', (status, acceptedStatuses) => {
    const targets = customerOrderSchema.shape.status.options.map((target) => [
      target,
      acceptedStatuses.includes(target) ? 'applied' : 'invalid_transition',
    ]);

    it.each(targets)('answers %s with %s', async (target, expected) => {
      const store = await createOrderStore();
      const { orderId } = await store.createCustomerLine();
      const order = store.database.getRow('customer_orders', orderId);
      store.database.putRow('customer_orders', { ...order, status });

      expect(await store.getOutcome(buildStatusUpdate(orderId, target), { role })).toBe(expected);
    });
  });
});

describe('derived status', () => {
  it.each([
    [1, 'open'],
    [2, 'ready'],
  ])('for qty 2 and onHand %i is %s', async (onHand, expectedStatus) => {
    const store = await createOrderStore({ onHand });

    expect(store.getCustomerStatus(await store.createCustomerLine({ qty: 2 }))).toBe(
      expectedStatus,
    );
  });

  it('is ordered when the uncovered line is linked', async () => {
    const store = await createOrderStore();
    const line = await store.createCustomerLine();

    await store.createPurchaseLine({ customerOrderLineId: line.id });

    expect(store.getCustomerStatus(line)).toBe('ordered');
  });

  it('returns to open when the linked purchase order is closed', async () => {
    const store = await createOrderStore();
    const line = await store.createCustomerLine();
    const { poId } = await store.createPurchaseLine({ customerOrderLineId: line.id });

    await store.applyMutation(buildPurchaseStatusUpdate(poId, 'closed'));

    expect(store.getCustomerStatus(line)).toBe('open');
  });
});

describe('reservations', () => {
  it('reserves the last copy once', async () => {
    const store = await createOrderStore({ onHand: 1 });

    const lines = [await store.createCustomerLine(), await store.createCustomerLine()];

    expect(lines.map(store.getReservedQty)).toEqual([1, 0]);
  });

  it.each([
    ['a sale', (productId) => buildSaleInsert(productId)],
    ['a stock level', (productId) => buildStockLevelInsert(productId, 1)],
  ])('releases the newest reservation after %s', async (_title, buildMutation) => {
    const store = await createOrderStore({ onHand: 2 });
    const lines = [await store.createCustomerLine(), await store.createCustomerLine()];

    await store.applyMutation(buildMutation(store.productId));

    expect(lines.map(store.getReservedQty)).toEqual([1, 0]);
  });

  it('reserves stock that became available after the line was saved', async () => {
    const store = await createOrderStore();
    const line = await store.createCustomerLine();
    await store.applyMutation(buildStockLevelInsert(store.productId, 1));
    const previousReservedQty = store.getReservedQty(line);
    const payload = { customerOrderLineId: line.id };

    await store.applyMutation({ table: 'reservations', op: 'insert', payload });

    expect([previousReservedQty, store.getReservedQty(line)]).toEqual([0, 1]);
  });

  it('releases the reservations of a cancelled order', async () => {
    const store = await createOrderStore({ onHand: 1 });
    const { orderId } = await store.createCustomerLine();

    await store.applyMutation(buildStatusUpdate(orderId, 'cancelled'));

    expect(store.getProduct().reserved).toBe(0);
  });
});

describe('pickups', () => {
  describe.each(['admin', 'staff'])('as %s', (role) => {
    it.each([
      ['open', 'applied'],
      ['ordered', 'applied'],
      ['ready', 'applied'],
      ['collected', 'already_collected'],
      ['cancelled', 'order_closed'],
    ])('answers a pickup in status %s with %s', async (status, expectedOutcome) => {
      const store = await createOrderStore();
      const line = await store.createCustomerLine();
      const order = store.database.getRow('customer_orders', line.orderId);
      store.database.putRow('customer_orders', { ...order, status });

      expect(await store.getOutcome(buildPickupInsert(line, 1), { role })).toBe(expectedOutcome);
    });
  });

  it('rejects the second pickup of one order', async () => {
    const store = await createOrderStore({ onHand: 3 });
    const line = await store.createCustomerLine();
    await store.applyMutation(buildPickupInsert(line, 1));

    expect(await store.getOutcome(buildPickupInsert(line, 1))).toBe('already_collected');
  });

  it('decreases onHand once when two phones collect one order', async () => {
    const store = await createOrderStore({ onHand: 3 });
    const line = await store.createCustomerLine();
    await store.applyMutation(buildPickupInsert(line, 1));

    await store.getOutcome(buildPickupInsert(line, 1));

    expect(store.getProduct()).toMatchObject({ onHand: 2, reserved: 0 });
  });

  it("keeps a newer order's reservation", async () => {
    const store = await createOrderStore({ onHand: 2 });
    const lines = [await store.createCustomerLine(), await store.createCustomerLine()];

    await store.applyMutation(buildPickupInsert(lines[0], 1));

    expect(lines.map(store.getCustomerStatus)).toEqual(['collected', 'ready']);
  });

  it('moves the remainder to a new order with its link and the unused deposit', async () => {
    const store = await createOrderStore({ onHand: 1 });
    const line = await store.createCustomerLine({ qty: 3, deposit: 1500 });
    await store.createPurchaseLine({ customerOrderLineId: line.id });

    await store.applyMutation(buildPickupInsert(line, 1));

    const remainder = store.database.getRow(
      'customer_orders',
      deriveRemainderOrderId(line.orderId),
    );
    expect(remainder).toMatchObject({ status: 'ordered', deposit: 400 });
  });
});
