import { and, eq, gt } from 'drizzle-orm';
import { addDays } from '../../clock';
import type { QueryExecutor } from '../../database/connection';
import { signInCodes } from '../../database/schema';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { RequestContext } from '../../http/route';
import { generateSingleUseCode, hashSingleUseCode } from '../../secrets';
import type { MemberKey } from './accounts';
import { replacePassword } from './password-change';
import type { SignInCode, TokenResponse } from './schemas';
import { createSession } from './sessions';

const SIGN_IN_CODE_DAYS = 1;

/** Creates a code for `member`, replacing any earlier one. */
export async function createSignInCode(
  executor: QueryExecutor,
  { member, createdBy, now }: { member: MemberKey; createdBy: string | null; now: string },
): Promise<SignInCode> {
  const signInCode = generateSingleUseCode();
  const expiresAt = addDays(now, SIGN_IN_CODE_DAYS);
  const codeColumns = { codeHash: hashSingleUseCode(signInCode), createdBy, expiresAt };
  await executor
    .insert(signInCodes)
    .values({ memberId: member.id, storeId: member.storeId, ...codeColumns })
    .onConflictDoUpdate({ target: signInCodes.memberId, set: codeColumns });
  return { signInCode, expiresAt };
}

export function acceptSignInCode(
  { database, now }: RequestContext,
  { signInCode, newPassword }: { signInCode: string; newPassword: string },
): Promise<TokenResponse> {
  const codeHash = hashSingleUseCode(signInCode);
  return runTransaction(database, async (transaction) => {
    const [member] = await transaction
      .delete(signInCodes)
      .where(and(eq(signInCodes.codeHash, codeHash), gt(signInCodes.expiresAt, now)))
      .returning({ storeId: signInCodes.storeId, id: signInCodes.memberId });
    if (!member) throw new ApiError('invalid_code', 'signInCode is unknown, used or expired');

    await replacePassword(transaction, { member, newPassword });
    return createSession(transaction, member, now);
  });
}
