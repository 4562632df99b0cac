import { applyAsStaff, seedCustomerOrder, seedPurchaseOrder } from './order-builders';
import type { DemoStore } from './seed-context';
import { DEMO_SUPPLIERS, seedSuppliers } from './suppliers';

export async function seedOrders(store: DemoStore): Promise<void> {
  await seedSuppliers(store);
  await seedCompleteDelivery(store);
  await seedPartialDelivery(store);
  await seedUnsentOrders(store);
}

/** A received purchase order that made one customer order ready and served a collected one. */
async function seedCompleteDelivery(store: DemoStore): Promise<void> {
  const bookClub = await seedCustomerOrder(store, {
    customerLabel: 'Tuesday book club',
    contactNote: '555-0142\nCall after 4 pm',
    daysAgo: 13,
    dueInDays: 3,
    deposit: 2000,
    qtyByTitle: { Hamnet: 4, Pachinko: 1 },
  });
  const cafe = await seedCustomerOrder(store, {
    customerLabel: 'Corner café',
    contactNote: '555-0168',
    daysAgo: 13,
    dueInDays: -5,
    qtyByTitle: { Trust: 2 },
  });
  const lines = [
    ...bookClub.lines,
    ...cafe.lines,
    { title: 'James', qty: 6 },
    { title: 'Hamnet', qty: 3 },
  ];
  await seedPurchaseOrder(store, {
    supplierId: DEMO_SUPPLIERS.harbor.id,
    daysAgo: 12,
    status: 'sent',
    invoiceNumber: 'HB-771204',
    lines: lines.map((line) => ({ ...line, receivedQty: line.qty })),
  });
  await applyAsStaff(store, 6, [{ table: 'customer_pickups', op: 'insert', payload: cafe }]);
}

/** An overdue delivery for which a customer is still waiting. */
async function seedPartialDelivery(store: DemoStore): Promise<void> {
  const school = await seedCustomerOrder(store, {
    customerLabel: 'High school English class',
    contactNote: 'english@school.example',
    daysAgo: 9,
    dueInDays: -1,
    qtyByTitle: { Frankenstein: 12 },
  });
  await seedPurchaseOrder(store, {
    supplierId: DEMO_SUPPLIERS.northline.id,
    daysAgo: 8,
    status: 'sent',
    invoiceNumber: '5530918',
    lines: [
      { title: 'Jane Eyre', qty: 5, receivedQty: 3 },
      ...school.lines,
      { title: '1984', qty: 4, receivedQty: 4 },
      { title: 'Emma', qty: 3 },
    ],
  });
}

async function seedUnsentOrders(store: DemoStore): Promise<void> {
  await seedPurchaseOrder(store, {
    supplierId: DEMO_SUPPLIERS.harbor.id,
    daysAgo: 2,
    status: 'submitted',
    lines: [
      { title: 'Intermezzo', qty: 5 },
      { title: 'Yellowface', qty: 6 },
      { title: 'The Vegetarian', qty: 4 },
    ],
  });
  await seedPurchaseOrder(store, {
    supplierId: DEMO_SUPPLIERS.smallPress.id,
    daysAgo: 1,
    status: 'draft',
    lines: [
      { title: 'Small Things Like These', qty: 4 },
      { title: 'Convenience Store Woman', qty: 2 },
    ],
  });
  await seedCustomerOrder(store, {
    customerLabel: 'Library reading group',
    contactNote: '555-0190',
    daysAgo: 0,
    dueInDays: 14,
    qtyByTitle: { Circe: 3, 'The Song of Achilles': 1 },
  });
}
