import type { Role } from '@spineout/logic';
import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineSyncKeys, isoTimestamp, syncedColumns } from './columns';
import { stores } from './stores';

/** The credentials of one member. They are never synced. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});

export const members = pgTable(
  'members',
  {
    ...syncedColumns,
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    userId: uuid()
      .notNull()
      .unique('members_user_id_unique')
      .references(() => users.id),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    active: boolean().notNull(),
    /** Not synced, so it changes without a new `syncVersion`. */
    lastSyncedAt: isoTimestamp(),
  },
  (table) => defineSyncKeys('members', table),
);

export const invites = pgTable(
  'invites',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    role: text().$type<Role>().notNull(),
    createdBy: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ name: 'invites_pk', columns: [table.storeId, table.id] })],
);
