import { describe, expect, it } from 'vitest';
import { buildReceiptInsert, buildSupplierInsert } from '../dev/sample-orders';
import { createOrderStore } from './support/orders';

function buildClosure(line, remainderSupplierId) {
  const payload = { id: line.poId, changes: { status: 'closed' }, remainderSupplierId };
  return { table: 'purchase_orders', op: 'update', payload };
}

describe('closing an order with remainderSupplierId', () => {
  it('drafts the quantity that is outstanding when the item is applied', async () => {
    const store = await createOrderStore();
    const line = await store.createPurchaseLine({ qtyOrdered: 5 });
    await store.applyMutation(buildReceiptInsert(line, 3));

    await store.applyMutation(buildClosure(line, store.supplierId));

    expect(store.database.listRows('purchase_lines')).toMatchObject([
      { qtyOrdered: 5, qtyReceived: 3 },
      { qtyOrdered: 2, qtyReceived: 0 },
    ]);
  });

  it('keeps a linked customer order on order', async () => {
    const store = await createOrderStore();
    const customerLine = await store.createCustomerLine();
    const line = await store.createPurchaseLine({ customerOrderLineId: customerLine.id });

    await store.applyMutation(buildClosure(line, store.supplierId));

    expect(store.getCustomerStatus(customerLine)).toBe('ordered');
  });

  it('creates one draft when two phones close the order', async () => {
    const store = await createOrderStore();
    const line = await store.createPurchaseLine();
    await store.applyMutation(buildClosure(line, store.supplierId));

    await store.applyMutation(buildClosure(line, store.supplierId));

    expect(store.database.listRows('purchase_orders')).toMatchObject([
      { status: 'closed' },
      { status: 'draft' },
    ]);
  });

  it('rejects a second closure for another supplier', async () => {
    const store = await createOrderStore();
    const line = await store.createPurchaseLine();
    const supplierInsert = buildSupplierInsert();
    await store.applyMutation(supplierInsert);
    await store.applyMutation(buildClosure(line, store.supplierId));

    const outcome = await store.getOutcome(buildClosure(line, supplierInsert.payload.id));

    expect(outcome).toBe('order_closed');
  });
});
