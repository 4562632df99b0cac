import type { Member, NewAccount } from '@spineout/logic';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { QueryExecutor } from '../../database/connection';
import { members, users } from '../../database/schema';
import type { StoreTransaction } from '../../database/store-transaction';
import { ApiError } from '../../http/api-error';
import { hashPassword } from './passwords';

export type MemberKey = Pick<Member, 'storeId' | 'id'>;

type User = typeof users.$inferSelect;

/** Creates a user and its member. */
export async function createAccount(
  { transaction, unitOfWork }: StoreTransaction,
  { storeId, role, displayName, email, password }: NewAccount & Pick<Member, 'storeId' | 'role'>,
): Promise<Member> {
  const [user] = await transaction
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) throw new ApiError('email_taken', 'email belongs to an existing account');

  const member = { id: randomUUID(), storeId, userId: user.id, role, displayName, active: true };
  unitOfWork.putRow('members', member);
  return member;
}

export async function findActiveAccount(
  executor: QueryExecutor,
  email: string,
): Promise<{ member: MemberKey; passwordHash: string } | undefined> {
  const [account] = await executor
    .select({
      member: { storeId: members.storeId, id: members.id },
      passwordHash: users.passwordHash,
    })
    .from(users)
    .innerJoin(members, eq(members.userId, users.id))
    .where(and(eq(users.email, email), members.active));
  return account;
}

export async function requireUser(executor: QueryExecutor, member: MemberKey): Promise<User> {
  const [user] = await executor
    .select(getTableColumns(users))
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.storeId, member.storeId), eq(members.id, member.id)));
  if (!user) throw new ApiError('not_found', `members has no row with id ${member.id}`);
  return user;
}
