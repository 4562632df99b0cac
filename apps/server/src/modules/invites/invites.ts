import type { Member, Role } from '@spineout/logic';
import { and, desc, eq, gt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { addDays } from '../../clock';
import { invites } from '../../database/schema';
import { runStoreTransaction, type ActorContext } from '../../database/store-transaction';
import { ApiError } from '../../http/api-error';
import { generateSingleUseCode, hashSingleUseCode } from '../../secrets';
import { createAccount } from '../auth/accounts';
import { runAdminMutation } from '../members/admin-mutation';
import type { AcceptInviteRequest, CreatedInvite, Invite } from './schemas';

const INVITE_DAYS = 7;

export function createInvite(actorContext: ActorContext, role: Role): Promise<CreatedInvite> {
  return runAdminMutation(actorContext, async ({ transaction, actor, now }) => {
    const invite = { id: randomUUID(), role, createdAt: now, expiresAt: addDays(now, INVITE_DAYS) };
    const inviteCode = generateSingleUseCode();
    await transaction.insert(invites).values({
      ...invite,
      storeId: actor.storeId,
      createdBy: actor.id,
      codeHash: hashSingleUseCode(inviteCode),
    });
    return { ...invite, inviteCode };
  });
}

export async function listInvites({ database, actor, now }: ActorContext): Promise<Invite[]> {
  const { id, role, createdAt, expiresAt } = invites;
  return database
    .select({ id, role, createdAt, expiresAt })
    .from(invites)
    .where(and(eq(invites.storeId, actor.storeId), gt(expiresAt, now)))
    .orderBy(desc(createdAt));
}

export async function revokeInvite({ database, actor }: ActorContext, id: string): Promise<void> {
  const { rowCount } = await database
    .delete(invites)
    .where(and(eq(invites.storeId, actor.storeId), eq(invites.id, id)));
  if (rowCount === 0) throw new ApiError('not_found', `invites has no row with id ${id}`);
}

/** Uses up the invite and returns the new member. A failure leaves the invite usable. */
export async function acceptInvite(
  { database, now }: Omit<ActorContext, 'actor'>,
  { inviteCode, ...account }: AcceptInviteRequest,
): Promise<Member> {
  const isMatch = and(
    eq(invites.codeHash, hashSingleUseCode(inviteCode)),
    gt(invites.expiresAt, now),
  );
  const [invite] = await database.select().from(invites).where(isMatch);
  if (!invite) throw createInvalidCodeError();

  const { storeId, role } = invite;
  return runStoreTransaction(database, storeId, async (storeTransaction) => {
    // Of several concurrent requests, only one deletes the row.
    const { rowCount } = await storeTransaction.transaction.delete(invites).where(isMatch);
    if (rowCount === 0) throw createInvalidCodeError();
    return createAccount(storeTransaction, { ...account, storeId, role });
  });
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'inviteCode is unknown, used, revoked or expired');
}
