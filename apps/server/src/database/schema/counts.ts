import type { CountLineOutcome, CountStatus } from '@spineout/logic';
import { bigint, boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineIndexedForeignKey,
  defineStoreForeignKey,
  defineSyncKeys,
  isoTimestamp,
  syncedColumns,
} from './columns';
import { members } from './members';
import { products } from './products';

export const counts = pgTable(
  'counts',
  {
    ...syncedColumns,
    name: text().notNull(),
    scopeLocation: text(),
    status: text().$type<CountStatus>().notNull(),
    startedBy: uuid().notNull(),
    appliedAt: isoTimestamp(),
    varianceAmount: bigint({ mode: 'number' }),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('counts', table),
    defineStoreForeignKey('counts_member_fk', [table.storeId, table.startedBy], members),
  ],
);

export const countLines = pgTable(
  'count_lines',
  {
    ...syncedColumns,
    countId: uuid().notNull(),
    productId: uuid().notNull(),
    expected: integer().notNull(),
    counted: integer().notNull(),
    entryCount: integer().notNull(),
    memberIds: jsonb().$type<string[]>().notNull(),
    firstScannedAt: isoTimestamp(),
    lastScannedAt: isoTimestamp(),
    resetAt: isoTimestamp(),
    isExcluded: boolean().notNull(),
    updatedAt: isoTimestamp().notNull(),
    outcome: text().$type<CountLineOutcome>(),
    variance: integer(),
    unitCost: integer(),
    movedSinceQty: integer(),
    resultingOnHand: integer(),
  },
  (table) => [
    ...defineSyncKeys('count_lines', table),
    ...defineIndexedForeignKey('count_lines_count', [table.storeId, table.countId], counts),
    ...defineIndexedForeignKey('count_lines_product', [table.storeId, table.productId], products),
  ],
);
