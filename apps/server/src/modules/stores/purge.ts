import { TABLE_NAMES } from '@spineout/logic';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { buildStoreCondition } from '../../database/row-reader';
import {
  deletedStoreTokens,
  deletions,
  members,
  pushResults,
  sessions,
  stores,
  users,
} from '../../database/schema';

/** Erases every store whose `purgeAt` has passed, one per transaction, and returns their ids. */
export async function purgeDueStores(database: QueryExecutor, now: string): Promise<string[]> {
  const isDue = lte(stores.purgeAt, now);
  const purgedStoreIds: string[] = [];

  for (const { id } of await database.select({ id: stores.id }).from(stores).where(isDue)) {
    await database.transaction(async (transaction) => {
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
    await transaction.execute(
      sql`delete from ${sql.identifier(table)} where ${buildStoreCondition(table, storeId)}`,
    );
  }
  await transaction.delete(users).where(inArray(users.id, userIds));
}
