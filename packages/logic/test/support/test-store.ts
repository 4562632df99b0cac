import { v7 as uuidV7 } from 'uuid';
import { MemoryDatabase } from '../../dev/memory-database';
import {
  buildMember,
  buildProductInsert,
  buildStockLevelInsert,
  buildStore,
} from '../../dev/sample-rows';
import {
  applyOutboxItems,
  buildFieldUpdate,
  UnitOfWork,
  type MutationContext,
  type Role,
  type Store,
} from '../../src';

interface ItemOptions {
  role?: Role;
  /** By default, 1 ms after the previous default, which is earlier than any `buildTimestamp`. */
  createdAt?: string;
}

export const NOW = '2027-01-09T23:00:00.000Z';

/** Returns the timestamp of `time`, such as `09:30`, on the day of `NOW`. */
export function buildTimestamp(time: string) {
  return `2027-01-09T${time}:00.000Z`;
}

export function buildProductUpdate(product, values) {
  return { table: 'products', op: 'update', payload: buildFieldUpdate(product, values) };
}

export function createTestStore(overrides: Partial<Store> = {}) {
  const database = new MemoryDatabase();
  const store = buildStore(overrides);
  const members = { admin: buildMember(store.id, 'admin'), staff: buildMember(store.id, 'staff') };
  database.putRow('stores', store);
  database.putRow('members', members.admin);
  database.putRow('members', members.staff);
  let defaultTimeMs = Date.parse('2027-01-08T00:00:00.000Z');

  /** Runs a server-only operation and persists its writes. */
  async function runOperation<Result>(
    operation: (context: MutationContext) => Promise<Result>,
    { role = 'admin', createdAt = new Date(++defaultTimeMs).toISOString() }: ItemOptions = {},
  ) {
    const unitOfWork = new UnitOfWork(database);
    const result = await operation({
      unitOfWork,
      actor: members[role],
      now: NOW,
      itemId: uuidV7(),
      createdAt,
    });
    database.writeChanges(unitOfWork.getChanges());
    return result;
  }

  /** Applies one outbox item and returns its status. Rejects with its `MutationError`. */
  function applyMutation(mutation: object, options?: ItemOptions) {
    return runOperation(async (context) => {
      const item = { id: context.itemId, createdAt: context.createdAt, ...mutation };
      const [result] = await applyOutboxItems(context, [item]);
      if (result.status === 'rejected') throw result.error;
      return result.status;
    }, options);
  }

  async function createProduct({ onHand = 0, ...fields } = {}) {
    const insert = buildProductInsert(fields);
    await applyMutation(insert);
    if (onHand !== 0) await applyMutation(buildStockLevelInsert(insert.payload.id, onHand));
    return database.getRow('products', insert.payload.id);
  }

  function getProduct(productId: string) {
    return database.getRow('products', productId);
  }

  return {
    id: store.id,
    database,
    members,
    runOperation,
    applyMutation,
    createProduct,
    getProduct,
  };
}
