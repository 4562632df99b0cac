import type { Actor, Subscription } from '@spineout/logic';
import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { members, sessions, stores } from '../database/schema';

export interface StoredSession {
  tokenHash: string;
  expiresAt: string;
  actor: Actor;
  subscription: Subscription;
  /** Read with the session, so that a pull with no changes needs no second query. */
  syncState: { epoch: string; latestVersion: number; lastSyncedAt: string | null };
}

/**
 * Loads an active member's session by its token hash. Requests that arrive in one iteration of the
 * event loop share a query. Nothing is cached, so a revoked session fails at once.
 */
export function createSessionLoader(
  database: Database,
): DataLoader<string, StoredSession | undefined> {
  const sessionQuery = database
    .select({
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      actor: { id: members.id, storeId: members.storeId, role: members.role },
      subscription: {
        subscriptionStatus: stores.subscriptionStatus,
        subscriptionEndsAt: stores.subscriptionEndsAt,
        graceEndsAt: stores.graceEndsAt,
      },
      syncState: {
        epoch: stores.syncEpoch,
        latestVersion: stores.latestSyncVersion,
        lastSyncedAt: members.lastSyncedAt,
      },
    })
    .from(sessions)
    .innerJoin(
      members,
      and(eq(members.storeId, sessions.storeId), eq(members.id, sessions.memberId)),
    )
    .innerJoin(stores, eq(stores.id, sessions.storeId))
    .where(and(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`, members.active))
    .prepare('find_sessions');

  return new DataLoader(
    async (tokenHashes) => {
      const rows = await sessionQuery.execute({ tokenHashes });
      const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}
