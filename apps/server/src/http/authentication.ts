import {
  getEffectiveSubscriptionStatus,
  type Actor,
  type SubscriptionStatus,
} from '@spineout/logic';
import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { addDays } from '../clock';
import type { Database } from '../database/connection';
import { deletedStoreTokens, members, sessions, stores } from '../database/schema';
import { hashSecret } from '../secrets';
import { ApiError } from './api-error';

/** A session expires after this many days without a request. */
export const SESSION_DAYS = 90;

export interface Session {
  tokenHash: string;
  actor: Actor;
  /** The effective status at the time of the request. */
  subscriptionStatus: SubscriptionStatus;
  /** Read with the session, so that a pull with no changes needs no second query. */
  syncState: { epoch: string; latestVersion: number; lastSyncedAt: string | null };
}

type Authenticator = (request: Request, now: string) => Promise<Session>;

export function createAuthenticator(database: Database): Authenticator {
  const sessionQuery = database
    .select({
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
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), members.active))
    .prepare('find_session');

  return async (request, now) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthenticated', 'Authorization must be "Bearer <token>"');

    const tokenHash = hashSecret(token);
    const [row] = await sessionQuery.execute({ tokenHash });
    if (!row || row.expiresAt <= now) throw await createInvalidTokenError(database, tokenHash);

    // Extend the session at most once a day.
    if (row.expiresAt < addDays(now, SESSION_DAYS - 1)) {
      const expiresAt = addDays(now, SESSION_DAYS);
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }

    const subscriptionStatus = getEffectiveSubscriptionStatus(row.subscription, now);
    return { tokenHash, actor: row.actor, subscriptionStatus, syncState: row.syncState };
  };
}

export function requireAdminRole({ actor }: Session): void {
  if (actor.role !== 'admin') {
    throw new ApiError('forbidden', `operation requires role admin, received ${actor.role}`);
  }
}

export function requireSubscription({ subscriptionStatus }: Session): void {
  if (subscriptionStatus === 'inactive') {
    throw new ApiError('subscription_inactive', 'subscriptionStatus is inactive');
  }
}

async function createInvalidTokenError(database: Database, tokenHash: string): Promise<ApiError> {
  const matchCount = await database.$count(
    deletedStoreTokens,
    eq(deletedStoreTokens.tokenHash, tokenHash),
  );
  return matchCount > 0
    ? new ApiError('store_deleted', 'token belongs to a purged store')
    : new ApiError('unauthenticated', 'token is unknown, expired or revoked');
}
