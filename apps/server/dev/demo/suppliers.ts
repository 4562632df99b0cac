import { deriveId, type Mutation } from '@spineout/logic';
import { buildSupplierInsert } from '@spineout/logic/dev/sample-orders';
import { addDays } from '../../src/clock';
import { DEMO_PRODUCTS, type DemoProduct } from './products';
import { applyMutations, STORE_AGE_DAYS, type DemoStore } from './seed-context';

export const DEMO_SUPPLIERS = {
  harbor: {
    id: deriveId('demo_supplier', 'harbor'),
    name: 'Harbor Book Supply',
    leadDays: 4,
    accountNumber: 'HB-20417',
    discountRate: '0.44',
    contactNote: 'orders@harbor.example\nOrder by noon for same-day dispatch.',
  },
  northline: {
    id: deriveId('demo_supplier', 'northline'),
    name: 'Northline Distribution',
    leadDays: 6,
    accountNumber: '88-1093',
    discountRate: '0.42',
    contactNote: '555-0117',
  },
  smallPress: {
    id: deriveId('demo_supplier', 'smallPress'),
    name: 'Small Press Collective',
    leadDays: 10,
    discountRate: '0.4',
  },
  gifts: {
    id: deriveId('demo_supplier', 'gifts'),
    name: 'Paper & Twine Wholesale',
    leadDays: 7,
    discountRate: '0.55',
  },
};

export async function seedSuppliers(store: DemoStore): Promise<void> {
  const productUpdates = DEMO_PRODUCTS.map((product): Mutation => ({
    table: 'products',
    op: 'update',
    payload: { id: product.id, changes: { supplierId: getUsualSupplierId(product) } },
  }));
  await applyMutations(
    store,
    { actor: store.admin, createdAt: addDays(store.now, -STORE_AGE_DAYS) },
    [...Object.values(DEMO_SUPPLIERS).map(buildSupplierInsert), ...productUpdates],
  );
}

export function getUsualSupplierId({ kind, category }: DemoProduct): string {
  if (kind === 'merchandise') return DEMO_SUPPLIERS.gifts.id;
  if (category === 'Poetry') return DEMO_SUPPLIERS.smallPress.id;
  return category === 'Fiction' ? DEMO_SUPPLIERS.harbor.id : DEMO_SUPPLIERS.northline.id;
}
