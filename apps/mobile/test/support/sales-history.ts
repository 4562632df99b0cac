import { buildFieldUpdate } from '@spineout/logic';
import { buildSupplierInsert } from '@spineout/logic/dev/sample-orders';
import { buildProductInsert, buildSaleInsert } from '@spineout/logic/dev/sample-rows';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

function buildPastTimestamp(daysAgo: number) {
  return subDays(new Date(), daysAgo).toISOString();
}

export function buildPastReceipt(productId: string, { qty, daysAgo, ...fields }) {
  const occurredAt = buildPastTimestamp(daysAgo);
  const payload = { id: randomUUID(), lines: [{ productId, qty }], occurredAt, ...fields };
  return { table: 'receipts', op: 'insert', payload };
}

/** A negative `qty` is a refund. */
export function buildPastSale(productId: string, { qty, daysAgo }) {
  const sale = buildSaleInsert(productId, qty);
  return { ...sale, payload: { ...sale.payload, occurredAt: buildPastTimestamp(daysAgo) } };
}

/**
 * Emma: 7 received, 7 sold and 1 refunded, so 1 is left at cost 500 and retail 900.
 * Dracula: 4 received 200 days ago and none sold, at cost 700 and retail 1,200.
 */
export function buildSalesHistory() {
  const supplier = buildSupplierInsert({ leadDays: 8 });
  const supplierId = supplier.payload.id;
  const inserts = [
    buildProductInsert({
      title: 'Emma',
      code: '9780141439587',
      category: 'Classics',
      location: 'Window',
      costPrice: 500,
      retailPrice: 900,
    }),
    buildProductInsert({
      title: 'Dracula',
      code: '9780141439846',
      category: 'Horror',
      location: 'Shelf 2',
      costPrice: 700,
      retailPrice: 1200,
    }),
  ];
  const [emma, dracula] = inserts.map((insert) => insert.payload);
  const supplierUpdates = [emma, dracula].map(({ id }) => ({
    table: 'products',
    op: 'update',
    payload: buildFieldUpdate({ id, supplierId: null }, { supplierId }),
  }));
  const mutations = [
    supplier,
    ...inserts,
    ...supplierUpdates,
    buildPastReceipt(emma.id, { qty: 7, daysAgo: 200 }),
    buildPastReceipt(dracula.id, { qty: 4, daysAgo: 200, supplierId, invoiceNumber: 'INV-204' }),
    buildPastSale(emma.id, { qty: 7, daysAgo: 10 }),
    buildPastSale(emma.id, { qty: -1, daysAgo: 10 }),
  ];
  return { supplierId, emma, dracula, mutations };
}
