import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineStoreForeignKey, isoTimestamp } from './columns';
import { members } from './members';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    storeId: uuid().notNull(),
    memberId: uuid().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    defineStoreForeignKey('sessions_member_fk', [table.storeId, table.memberId], members).onDelete(
      'cascade',
    ),
    index('sessions_member_index').on(table.memberId),
  ],
);

/** A member has at most one code: a new one replaces it. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    memberId: uuid().primaryKey(),
    storeId: uuid().notNull(),
    codeHash: text().notNull().unique('sign_in_codes_code_hash_unique'),
    /** The issuing administrator, or null for the operator. */
    createdBy: uuid(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    defineStoreForeignKey(
      'sign_in_codes_member_fk',
      [table.storeId, table.memberId],
      members,
    ).onDelete('cascade'),
  ],
);

/** All that remains of a purged store. These tokens answer 410 `store_deleted`. */
export const deletedStoreTokens = pgTable('deleted_store_tokens', {
  tokenHash: text().primaryKey(),
});

/** rate-limiter-flexible prescribes the names and order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
