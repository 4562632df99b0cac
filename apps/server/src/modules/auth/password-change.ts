import { and, eq, ne } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { sessions, signInCodes, users } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { SessionContext } from '../../http/route';
import { requireUser, type MemberKey } from './accounts';
import { hashPassword, verifyPassword } from './passwords';

/** Answers 403 for a wrong `password`, because a 401 would sign the member out. */
export async function requireCurrentPassword(
  { database, actor, rateLimiter, getClientAddress }: SessionContext,
  password: string,
): Promise<void> {
  const user = await requireUser(database, actor);
  await rateLimiter.limitAccountFailures(getClientAddress(), user.email, async () => {
    if (!(await verifyPassword(user.passwordHash, password))) {
      throw new ApiError('invalid_password', 'password does not match the current password');
    }
  });
}

/** Also revokes the member's sign-in code, and every session except `retainedTokenHash`. */
export async function replacePassword(
  transaction: QueryExecutor,
  {
    member,
    newPassword,
    retainedTokenHash,
  }: { member: MemberKey; newPassword: string; retainedTokenHash?: string },
): Promise<void> {
  const user = await requireUser(transaction, member);
  const passwordHash = await hashPassword(newPassword);
  const isRevoked = retainedTokenHash ? ne(sessions.tokenHash, retainedTokenHash) : undefined;

  await transaction.delete(signInCodes).where(eq(signInCodes.memberId, member.id));
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
  await transaction.delete(sessions).where(and(eq(sessions.memberId, member.id), isRevoked));
}
