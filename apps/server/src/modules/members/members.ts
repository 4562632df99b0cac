import { requireRow, type Member } from '@spineout/logic';
import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { invites, members, sessions, signInCodes, users } from '../../database/schema';
import type { ActorContext } from '../../database/store-transaction';
import { ApiError } from '../../http/api-error';
import type { SignInCode } from '../auth/schemas';
import { createSignInCode } from '../auth/sign-in-codes';
import { isActiveAdmin, runAdminMutation } from './admin-mutation';
import type { MemberChanges, MemberDetails } from './schemas';

export async function listMembers({ database, actor }: ActorContext): Promise<MemberDetails[]> {
  const { id, storeId, userId, role, displayName, active, lastSyncedAt } = members;
  const rows = await database
    .select({ id, storeId, userId, role, displayName, active, lastSyncedAt, email: users.email })
    .from(members)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(storeId, actor.storeId))
    .orderBy(displayName, id);
  return actor.role === 'admin' ? rows : rows.map((row) => ({ ...row, email: undefined }));
}

export function updateMember(
  actorContext: ActorContext,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  return runAdminMutation(actorContext, async (context) => {
    const { transaction, unitOfWork } = context;
    const member = { ...(await requireRow(context, 'members', memberId)), ...changes };
    unitOfWork.putRow('members', member);

    const storeMembers = await unitOfWork.findRows('members', 'storeId', member.storeId);
    if (!storeMembers.some(isActiveAdmin)) {
      throw new ApiError('last_admin', `member ${memberId} is the only active administrator`);
    }

    if (!member.active) await revokeAccess(transaction, member);
    if (!isActiveAdmin(member)) await revokeIssuedCodes(transaction, member);
    return member;
  });
}

export function issueSignInCode(actorContext: ActorContext, memberId: string): Promise<SignInCode> {
  return runAdminMutation(actorContext, async (context) => {
    const { transaction, actor, now } = context;
    const member = await requireRow(context, 'members', memberId);
    if (!member.active) throw new ApiError('not_found', `no active member has id ${memberId}`);
    return createSignInCode(transaction, { member, createdBy: actor.id, now });
  });
}

async function revokeAccess(transaction: QueryExecutor, { id }: Member): Promise<void> {
  await transaction.delete(signInCodes).where(eq(signInCodes.memberId, id));
  await transaction.delete(sessions).where(eq(sessions.memberId, id));
}

/** A former administrator must not regain access through a code that they issued. */
async function revokeIssuedCodes(
  transaction: QueryExecutor,
  { storeId, id }: Member,
): Promise<void> {
  await transaction
    .delete(invites)
    .where(and(eq(invites.storeId, storeId), eq(invites.createdBy, id)));
  await transaction.delete(signInCodes).where(eq(signInCodes.createdBy, id));
}
