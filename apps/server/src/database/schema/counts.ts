import type { CountLineOutcome, CountStatus } from '@spineout/logic';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineStoreForeignKey, defineSyncKeys, isoTimestamp, syncedColumns } from './columns';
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
    defineStoreForeignKey('count_lines_count_fk', [table.storeId, table.countId], counts),
    defineStoreForeignKey('count_lines_product_fk', [table.storeId, table.productId], products),
    index('count_lines_count_index').on(table.countId, table.storeId),
    index('count_lines_product_index').on(table.productId, table.storeId),
  ],
);
