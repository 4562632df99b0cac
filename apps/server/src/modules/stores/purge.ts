import { TABLE_NAMES } from '@spineout/logic';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { runQuery } from '../../database/query';
import {
  deletedStoreTokens,
  deletions,
  members,
  pushResults,
  sessions,
  stores,
  users,
} from '../../database/schema';
import { syncedTables } from '../../database/synced-tables';
import { runTransaction } from '../../database/transaction';

/** Erases every store whose `purgeAt` has passed, one per transaction, and returns their ids. */
export async function purgeDueStores(database: QueryExecutor, now: string): Promise<string[]> {
  const isDue = lte(stores.purgeAt, now);
  const purgedStoreIds: string[] = [];

  for (const { id } of await database.select({ id: stores.id }).from(stores).where(isDue)) {
    await runTransaction(database, async (transaction) => {
      // Check again under the lock: the request may be cancelled, or another instance may purge.
      const [store] = await transaction
        .select({ id: stores.id })
        .from(stores)
        .where(and(eq(stores.id, id), isDue))
        .for('update');
      if (!store) return;
      await deleteStoreRows(transaction, id);
      purgedStoreIds.push(id);
    });
  }
  return purgedStoreIds;
}

/** Sessions, sign-in codes and invites are deleted by their cascading foreign keys. */
async function deleteStoreRows(transaction: QueryExecutor, storeId: string): Promise<void> {
  const tokenHashQuery = transaction
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.storeId, storeId));
  await transaction.insert(deletedStoreTokens).select(tokenHashQuery);

  const storeMembers = await transaction.select().from(members).where(eq(members.storeId, storeId));
  const userIds = storeMembers.map((member) => member.userId);

  await transaction.delete(pushResults).where(eq(pushResults.storeId, storeId));
  await transaction.delete(deletions).where(eq(deletions.storeId, storeId));
  for (const table of TABLE_NAMES.toReversed()) {
    const { storeIdSqlName } = syncedTables[table];
    await runQuery(transaction, `delete from ${table} where ${storeIdSqlName} = $1`, [storeId]);
  }
  await transaction.delete(users).where(inArray(users.id, userIds));
}
