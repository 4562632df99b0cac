import type { Member } from '@spineout/logic';
import { and, eq } from 'drizzle-orm';
import { addDays } from '../../clock';
import type { QueryExecutor } from '../../database/connection';
import { members, sessions, users } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { SESSION_DAYS } from '../../http/authentication';
import type { RequestContext } from '../../http/route';
import { generateToken, hashSecret } from '../../secrets';
import { verifyPassword } from './passwords';
import type { TokenResponse } from './schemas';

export type MemberKey = Pick<Member, 'storeId' | 'id'>;

export async function createSession(
  executor: QueryExecutor,
  member: MemberKey,
  now: string,
): Promise<TokenResponse> {
  const token = generateToken();
  await executor.insert(sessions).values({
    tokenHash: hashSecret(token),
    storeId: member.storeId,
    memberId: member.id,
    expiresAt: addDays(now, SESSION_DAYS),
  });
  return { token };
}

export async function signInWithPassword(
  { database, now }: RequestContext,
  email: string,
  password: string,
): Promise<TokenResponse> {
  const [member] = await database
    .select({ storeId: members.storeId, id: members.id, passwordHash: users.passwordHash })
    .from(users)
    .innerJoin(members, eq(members.userId, users.id))
    .where(and(eq(users.email, email), members.active));

  const isPasswordValid = await verifyPassword(member?.passwordHash, password);
  if (!member || !isPasswordValid) {
    throw new ApiError('invalid_credentials', 'email and password match no active member');
  }
  return createSession(database, member, now);
}

export async function deleteSession(executor: QueryExecutor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
