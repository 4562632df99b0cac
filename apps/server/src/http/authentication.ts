import { getEffectiveSubscriptionStatus, type SubscriptionStatus } from '@spineout/logic';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import { addDays } from '../clock';
import type { Database } from '../database/connection';
import { deletedStoreTokens, sessions } from '../database/schema';
import { hashSecret } from '../secrets';
import { ApiError } from './api-error';
import { createSessionLoader, type StoredSession } from './session-loader';

/** A session expires after this many days without a request. */
export const SESSION_DAYS = 90;

export interface Session extends Pick<StoredSession, 'tokenHash' | 'actor' | 'syncState'> {
  /** The effective status at the time of the request. */
  subscriptionStatus: SubscriptionStatus;
}

type Authenticator = (request: Request, now: string) => Promise<Session>;

export function createAuthenticator(database: Database): Authenticator {
  const sessionLoader = createSessionLoader(database);

  return async (request, now) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthenticated', 'Authorization must be "Bearer <token>"');

    const tokenHash = hashSecret(token);
    const row = await sessionLoader.load(tokenHash);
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
