import { v7 as uuidV7 } from 'uuid';
import type { Mutation, PurchaseOrderStatus } from '../src';

type Insert<Table> = Extract<Mutation, { table: Table; op: 'insert' }>;
type Overrides<Table> = Partial<Insert<Table>['payload']>;

export function buildSupplierInsert(overrides: Overrides<'suppliers'> = {}): Insert<'suppliers'> {
  const payload = { id: uuidV7(), name: 'Harbor Book Supply', leadDays: 4, ...overrides };
  return { table: 'suppliers', op: 'insert', payload };
}

export function buildPurchaseOrderInsert(supplierId: string): Insert<'purchase_orders'> {
  return { table: 'purchase_orders', op: 'insert', payload: { id: uuidV7(), supplierId } };
}

export function buildPurchaseLineInsert(
  poId: string,
  productId: string,
  overrides: Overrides<'purchase_lines'> = {},
): Insert<'purchase_lines'> {
  const defaults = { id: uuidV7(), poId, productId, qtyOrdered: 5, unitCost: 700, taxRate: '0.1' };
  return { table: 'purchase_lines', op: 'insert', payload: { ...defaults, ...overrides } };
}

export function buildPurchaseStatusUpdate(id: string, status: PurchaseOrderStatus): Mutation {
  return { table: 'purchase_orders', op: 'update', payload: { id, changes: { status } } };
}

/** Builds the first receipt of `qty` copies for `line`. */
export function buildReceiptInsert(
  line: { id: string; poId: string; productId: string },
  qty: number,
  overrides: Overrides<'receipts'> = {},
): Insert<'receipts'> {
  const lines = [
    { productId: line.productId, purchaseLineId: line.id, qty, previousQtyReceived: 0 },
  ];
  const payload = { id: uuidV7(), poId: line.poId, lines, allowOverReceipt: false, ...overrides };
  return { table: 'receipts', op: 'insert', payload };
}

export function buildCustomerOrderInsert(
  overrides: Overrides<'customer_orders'> = {},
): Insert<'customer_orders'> {
  const payload = { id: uuidV7(), customerLabel: 'Tuesday book club', deposit: 0, ...overrides };
  return { table: 'customer_orders', op: 'insert', payload };
}

export function buildCustomerLineInsert(
  orderId: string,
  productId: string,
  overrides: Overrides<'customer_order_lines'> = {},
): Insert<'customer_order_lines'> {
  const payload = { id: uuidV7(), orderId, productId, qty: 1, unitPrice: 1000, ...overrides };
  return { table: 'customer_order_lines', op: 'insert', payload };
}

export function buildPickupInsert(
  { id, orderId, productId }: { id: string; orderId: string; productId: string },
  qty: number,
): Insert<'customer_pickups'> {
  const payload = { orderId, lines: [{ customerOrderLineId: id, productId, qty }] };
  return { table: 'customer_pickups', op: 'insert', payload };
}
