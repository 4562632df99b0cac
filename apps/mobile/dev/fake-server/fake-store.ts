import {
  applyOutboxItems,
  UnitOfWork,
  type ItemResult,
  type Mutation,
  type MutationContext,
  type Row,
  type Store,
  type TableName,
} from '@spineout/logic';
import { MemoryDatabase } from '@spineout/logic/dev/memory-database';
import { buildMember, buildStore } from '@spineout/logic/dev/sample-rows';
import { v7 as uuidV7 } from 'uuid';
import type { components } from '@/api/generated';

// Fixed ids let a saved session continue after the preview reloads.
const STORE_ID = '00000000-0000-4000-8000-000000000001';
export const MEMBER_IDS = {
  admin: '00000000-0000-4000-8000-000000000002',
  staff: '00000000-0000-4000-8000-000000000003',
};

type PullResponse = components['schemas']['PullResponse'];

/** The fake server's one store. It holds rows in memory and has no rules of its own. */
export class FakeStore {
  readonly id = STORE_ID;
  readonly database = new MemoryDatabase();
  /** Assign a new value to expire every cursor. */
  epoch = uuidV7();
  private readonly changeLog: { table: TableName; id: string }[] = [];
  private readonly resultsByItemId = new Map<string, ItemResult>();

  constructor() {
    this.putRow('stores', buildStore({ id: STORE_ID }));
    this.putRow('members', buildMember(STORE_ID, 'admin', MEMBER_IDS.admin));
    this.putRow('members', buildMember(STORE_ID, 'staff', MEMBER_IDS.staff));
  }

  getStoreRow(): Store {
    return this.database.getRow('stores', STORE_ID);
  }

  updateStoreRow(changes: Partial<Store>): void {
    this.putRow('stores', { ...this.getStoreRow(), ...changes });
  }

  putRow<Table extends TableName>(table: Table, row: Row<Table>): void {
    this.database.putRow(table, row);
    this.changeLog.push({ table, id: row.id });
  }

  /** Runs a function of packages/logic and keeps its writes. */
  async runOperation<Result>(
    memberId: string,
    operation: (context: MutationContext) => Promise<Result>,
  ): Promise<Result> {
    const unitOfWork = new UnitOfWork(this.database);
    const actor = this.database.getRow('members', memberId);
    const now = new Date().toISOString();
    const result = await operation({ unitOfWork, actor, now, createdAt: now, itemId: uuidV7() });

    const changes = unitOfWork.getChanges();
    this.database.writeChanges(changes);
    for (const { table, insertedRows, previousRows } of changes) {
      for (const { id } of [...insertedRows, ...previousRows]) this.changeLog.push({ table, id });
    }
    return result;
  }

  /** Applies `item`, or returns the stored result of a repeated id. */
  async applyItem(memberId: string, item: { id: string }): Promise<ItemResult> {
    const storedResult = this.resultsByItemId.get(item.id);
    if (storedResult) return storedResult;

    const [result] = await this.runOperation(memberId, (context) =>
      applyOutboxItems(context, [item]),
    );
    if (!result) throw new Error(`applyOutboxItems returned no result for item ${item.id}`);
    this.resultsByItemId.set(item.id, result);
    return result;
  }

  /** Applies `mutations` as another phone would. Throws if one is rejected. */
  async applyMutations(mutations: Mutation[], memberId = MEMBER_IDS.admin): Promise<void> {
    for (const mutation of mutations) {
      const item = { ...mutation, id: uuidV7(), createdAt: new Date().toISOString() };
      const result = await this.applyItem(memberId, item);
      if (result.status === 'rejected') throw result.error;
    }
  }

  /** Returns the current state of up to `limit` changed rows, or null if `cursor` has expired. */
  readPage(cursor: string | null, limit: number): PullResponse | null {
    const [epoch, position] = cursor?.split(':') ?? [this.epoch, '0'];
    if (epoch !== this.epoch) return null;

    const endIndex = Math.min(Number(position) + limit, this.changeLog.length);
    const changes: Record<string, unknown[]> = {};
    const deletions: PullResponse['deletions'] = [];
    for (const { table, id } of this.changeLog.slice(Number(position), endIndex)) {
      const row = this.database.findRow(table, id);
      if (row) (changes[table] ??= []).push(row);
      else deletions.push({ table, id });
    }

    const hasMore = endIndex < this.changeLog.length;
    return {
      changes,
      deletions,
      cursor: `${epoch}:${endIndex}`,
      hasMore,
      isCurrent: !hasMore,
      serverTime: new Date().toISOString(),
    };
  }
}
