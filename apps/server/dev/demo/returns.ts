import type { Mutation, SupplierReturnStatus } from '@spineout/logic';
import {
  buildReturnConfirmation,
  buildReturnInsert,
  buildReturnLineInsert,
  buildReturnStatusUpdate,
} from '@spineout/logic/dev/sample-returns';
import { v7 as uuidV7 } from 'uuid';
import { addDays } from '../../src/clock';
import { applyAsStaff } from './order-builders';
import { getDemoProduct } from './products';
import { applyMutations, type DemoStore } from './seed-context';
import { DEMO_SUPPLIERS, getUsualSupplierId } from './suppliers';
import { DAYS_UNSOLD_BY_TITLE } from './titles';

const DELIVERED_QTY = 3;
const RETURNED_QTY = 2;

interface DemoReturn {
  supplierId: string;
  status: Exclude<SupplierReturnStatus, 'cancelled'>;
  daysAgo: number;
  titles: string[];
}

const DEMO_RETURNS: DemoReturn[] = [
  {
    supplierId: DEMO_SUPPLIERS.northline.id,
    status: 'credited',
    daysAgo: 120,
    titles: ['Don Quixote', 'The Power Broker'],
  },
  {
    supplierId: DEMO_SUPPLIERS.smallPress.id,
    status: 'confirmed',
    daysAgo: 9,
    titles: ['Leaves of Grass', 'The Waste Land and Other Poems'],
  },
  {
    supplierId: DEMO_SUPPLIERS.northline.id,
    status: 'draft',
    daysAgo: 1,
    titles: ['Moby-Dick', 'The Silk Roads', 'Cosmos'],
  },
];

export async function seedReturns(store: DemoStore): Promise<void> {
  for (const [title, daysUnsold] of Object.entries(DAYS_UNSOLD_BY_TITLE)) {
    await seedInvoicedDelivery(store, title, daysUnsold + 7);
  }
  for (const demoReturn of DEMO_RETURNS) await seedReturn(store, demoReturn);
}

function seedInvoicedDelivery(store: DemoStore, title: string, daysAgo: number): Promise<void> {
  const product = getDemoProduct(title);
  const payload = {
    id: uuidV7(),
    supplierId: getUsualSupplierId(product),
    invoiceNumber: `INV-${7000 - daysAgo}`,
    lines: [{ productId: product.id, qty: DELIVERED_QTY }],
  };
  return applyAsStaff(store, daysAgo, [{ table: 'receipts', op: 'insert', payload }]);
}

function seedReturn(
  store: DemoStore,
  { supplierId, status, daysAgo, titles }: DemoReturn,
): Promise<void> {
  const insert = buildReturnInsert(supplierId);
  const returnId = insert.payload.id;
  const lineInserts = titles
    .map(getDemoProduct)
    .map(({ id, costPrice }) =>
      buildReturnLineInsert(returnId, id, { qty: RETURNED_QTY, unitCost: costPrice }),
    );
  const lines = lineInserts.map(({ payload }) => payload);
  const mutations: Mutation[] = [insert, ...lineInserts];
  if (status !== 'draft') mutations.push(buildReturnConfirmation(returnId, lines));
  if (status === 'credited') mutations.push(buildReturnStatusUpdate(returnId, status));
  const createdAt = addDays(store.now, -daysAgo);
  return applyMutations(store, { actor: store.admin, createdAt }, mutations);
}
