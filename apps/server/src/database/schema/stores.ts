import type { SalesSource, SubscriptionStatus } from '@spineout/logic';
import { bigint, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns';

export const stores = pgTable('stores', {
  id: uuid().primaryKey(),
  /** Incremented by every write transaction of the store. */
  latestSyncVersion: bigint({ mode: 'number' }).notNull().default(1),
  /** Part of every cursor. Changing it forces all phones to repeat their first sync. */
  syncEpoch: uuid().notNull().defaultRandom(),
  /** The version at which the synced columns below last changed. */
  syncVersion: bigint({ mode: 'number' }).notNull().default(1),
  name: text().notNull(),
  currency: text().notNull(),
  defaultTaxRate: numeric().notNull(),
  timeZone: text().notNull(),
  salesSource: text().$type<SalesSource>().notNull().default('app'),
  subscriptionStatus: text().$type<SubscriptionStatus>().notNull(),
  subscriptionEndsAt: isoTimestamp().notNull(),
  graceEndsAt: isoTimestamp().notNull(),
  purgeAt: isoTimestamp(),
  updatedAt: isoTimestamp().notNull(),
});
