import { eq } from 'drizzle-orm';
import { addDays } from '../../clock';
import type { QueryExecutor } from '../../database/connection';
import { sessions, users } from '../../database/schema';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import { SESSION_DAYS } from '../../http/authentication';
import type { RequestContext } from '../../http/route';
import { generateToken, hashSecret } from '../../secrets';
import { findActiveAccount, type MemberKey } from './accounts';
import { verifyPassword } from './passwords';
import type { TokenResponse } from './schemas';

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
  const account = await findActiveAccount(database, email);
  const isPasswordValid = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordValid) throw createInvalidCredentialsError();

  return runTransaction(database, async (transaction) => {
    // Lock the user row, so that a concurrent password change cannot miss this session.
    const [user] = await transaction
      .select({ passwordHash: users.passwordHash })
      .from(users)
      .where(eq(users.email, email))
      .for('share');
    if (user?.passwordHash !== account.passwordHash) throw createInvalidCredentialsError();
    return createSession(transaction, account.member, now);
  });
}

export async function deleteSession(executor: QueryExecutor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email and password match no active member');
}
