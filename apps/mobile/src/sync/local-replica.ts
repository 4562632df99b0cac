import {
  applyOutboxItems,
  getEffectiveSubscriptionStatus,
  MutationError,
  TABLE_NAMES,
  UnitOfWork,
  type Actor,
  type BatchContext,
  type Mutation,
  type OutboxItem,
  type Subscription,
} from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { LocalDatabase, Transaction } from '@/database/local-database';
import { createRowReader } from '@/database/row-reader';
import { selectOne } from '@/database/sql';
import { writeChangeSets, type ChangeSet } from './change-set';
import {
  appendOutboxItems,
  deleteOutboxItems,
  finalizeAcknowledgedItems,
  readOutboxEntries,
} from './outbox';
import type { SyncClock } from './sync-clock';
import { drainUndoLog, loadReplacedRows, writeWithUndo } from './undo-log';

/** The phone's copy of the store: the server's rows with the outbox items applied on top. */
export class LocalReplica {
  constructor(
    private readonly database: LocalDatabase,
    private readonly memberId: string,
    private readonly clock: SyncClock,
  ) {}

  /**
   * Applies and queues `mutations` in one transaction, or throws the first `MutationError` and
   * changes nothing. A remedy passes the rejected items that it replaces as `replacedItemIds`.
   */
  async executeMutations(
    mutations: readonly Mutation[],
    replacedItemIds: readonly string[] = [],
  ): Promise<OutboxItem[]> {
    const items = mutations.map((mutation) => ({
      ...mutation,
      id: uuidV7(),
      createdAt: this.clock.createTimestamp(),
    }));

    await this.database.write(async (transaction) => {
      const account = await this.readAccount(transaction);
      if (getEffectiveSubscriptionStatus(account, this.clock.getNow()) === 'inactive') {
        throw new MutationError('subscription_inactive', 'subscriptionStatus is inactive');
      }
      const context = this.createContext(transaction, account);
      for (const result of await applyOutboxItems(context, items)) {
        if (result.status === 'rejected') throw result.error;
      }
      await writeWithUndo(transaction, context.unitOfWork);
      await appendOutboxItems(transaction, items);
      if ((await deleteOutboxItems(transaction, replacedItemIds)) < replacedItemIds.length) {
        throw new MutationError('duplicate_id', 'replacedItemIds has an id that is not queued');
      }
    });
    return items;
  }

  /** Writes the pages of one pull. With `isFullSync`, they replace all synced rows. */
  applyPull(pages: readonly ChangeSet[], isFullSync: boolean): Promise<void> {
    return this.database.write(async (transaction) => {
      if (isFullSync) await clearSyncedTables(transaction);
      await finalizeAcknowledgedItems(transaction);
      await this.rebaseOutbox(transaction, pages);
    });
  }

  /** Removes items from the outbox and undoes their local effects. */
  discardItems(itemIds: readonly string[]): Promise<void> {
    return this.database.write(async (transaction) => {
      await deleteOutboxItems(transaction, itemIds);
      await this.rebaseOutbox(transaction, []);
    });
  }

  /** Undoes the local mutations, writes `pages`, and replays the items that are still queued. */
  private async rebaseOutbox(transaction: Transaction, pages: readonly ChangeSet[]): Promise<void> {
    await writeChangeSets(transaction, [...(await drainUndoLog(transaction)), ...pages]);

    const entries = await readOutboxEntries(transaction, ['pending', 'acknowledged']);
    const items = entries.map((entry) => entry.item);
    const context = this.createContext(transaction, await this.readAccount(transaction));
    // An item whose replay is rejected stays queued, because the server decides.
    await applyOutboxItems(context, items);
    await loadReplacedRows(transaction, context.unitOfWork);
    await writeWithUndo(transaction, context.unitOfWork);
  }

  private createContext(transaction: Transaction, actor: Actor): BatchContext {
    const unitOfWork = new UnitOfWork(createRowReader(transaction));
    return { unitOfWork, actor, now: this.clock.getNow() };
  }

  private readAccount(transaction: Transaction): Promise<Actor & Subscription> {
    return selectOne(
      transaction,
      `SELECT members.id, storeId, role, subscriptionStatus, subscriptionEndsAt, graceEndsAt
       FROM members JOIN stores ON stores.id = storeId WHERE members.id = ?`,
      [this.memberId],
    );
  }
}

async function clearSyncedTables(transaction: Transaction): Promise<void> {
  for (const table of TABLE_NAMES) {
    await transaction.execute(`DELETE FROM ${table}`);
    transaction.markChanged(table);
  }
  await transaction.execute('DELETE FROM undo_log');
}
