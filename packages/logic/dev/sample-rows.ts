import { v7 as uuidV7 } from 'uuid';
import { generateInStoreCode, type Member, type Mutation, type Role, type Store } from '../src';

type ProductInsert = Extract<Mutation, { table: 'products'; op: 'insert' }>;

export function buildStore(overrides: Partial<Store> = {}): Store {
  return {
    id: uuidV7(),
    name: 'Sample Books',
    currency: 'USD',
    defaultTaxRate: '0.1',
    timeZone: 'UTC',
    salesSource: 'app',
    subscriptionStatus: 'active',
    subscriptionEndsAt: '2099-01-01T00:00:00.000Z',
    graceEndsAt: '2099-01-15T00:00:00.000Z',
    purgeAt: null,
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildMember(storeId: string, role: Role, id = uuidV7()): Member {
  const displayName = role === 'admin' ? 'Store manager' : 'Bookseller';
  return { id, storeId, userId: id, role, displayName, active: true };
}

export function buildProductInsert(
  overrides: Partial<ProductInsert['payload']> = {},
): ProductInsert {
  return {
    table: 'products',
    op: 'insert',
    payload: {
      id: uuidV7(),
      kind: 'book',
      code: generateInStoreCode(),
      title: 'Middlemarch',
      taxRate: '0.1',
      ...overrides,
    },
  };
}

export function buildStockLevelInsert(productId: string, qty: number): Mutation {
  return { table: 'stock_levels', op: 'insert', payload: { productId, qty } };
}

export function buildSaleInsert(productId: string, qty = 1): Mutation {
  return {
    table: 'stock_movements',
    op: 'insert',
    payload: { id: uuidV7(), productId, delta: -qty, reason: 'sale_adjust' },
  };
}
