import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPurchaseLineInsert,
  buildPurchaseOrderInsert,
  buildPurchaseStatusUpdate,
  buildSupplierInsert,
} from '@spineout/logic/dev/sample-orders';
import type { TestMember } from './accounts';
import { applyItems, buildItem, createProduct } from './sync';

/** Pushes `mutation` and returns its payload. */
export async function applyMutation(member: TestMember, { table, op, payload }) {
  await applyItems(member, [buildItem(table, op, payload)]);
  return payload;
}

export function createSupplier(admin: TestMember) {
  return applyMutation(admin, buildSupplierInsert());
}

/** Creates a submitted purchase order with a total of 3,850 and returns its only line. */
export async function createPurchaseLine(admin: TestMember, productOverrides = {}) {
  const product = await createProduct(admin, productOverrides);
  const supplier = await createSupplier(admin);
  const order = await applyMutation(admin, buildPurchaseOrderInsert(supplier.id));
  const line = await applyMutation(admin, buildPurchaseLineInsert(order.id, product.id));
  await applyMutation(admin, buildPurchaseStatusUpdate(order.id, 'submitted'));
  return line;
}

export async function createSentPurchaseLine(admin: TestMember) {
  const line = await createPurchaseLine(admin);
  await admin.client.post(`/purchase-orders/${line.poId}/approve`).expect(200);
  await applyMutation(admin, buildPurchaseStatusUpdate(line.poId, 'sent'));
  return line;
}

export async function createCustomerLine(admin: TestMember) {
  const product = await createProduct(admin);
  const order = await applyMutation(admin, buildCustomerOrderInsert({ dueDate: '2030-03-31' }));
  return applyMutation(admin, buildCustomerLineInsert(order.id, product.id));
}
