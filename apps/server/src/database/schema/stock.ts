import type { StockMovementReason } from '@spineout/logic';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineIndexedForeignKey,
  defineStoreForeignKey,
  defineSyncKeys,
  isoTimestamp,
  syncedColumns,
} from './columns';
import { members } from './members';
import { products } from './products';

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...syncedColumns,
    productId: uuid().notNull(),
    delta: integer().notNull(),
    reason: text().$type<StockMovementReason>().notNull(),
    refId: uuid(),
    memberId: uuid().notNull(),
    note: text(),
    isCorrection: boolean().notNull(),
    occurredAt: isoTimestamp().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('stock_movements', table),
    ...defineIndexedForeignKey(
      'stock_movements_product',
      [table.storeId, table.productId],
      products,
    ),
    defineStoreForeignKey('stock_movements_member_fk', [table.storeId, table.memberId], members),
    // Partial for the reason given at defineSyncKeys.
    index('stock_movements_occurred_at_index')
      .on(table.storeId, table.occurredAt)
      .where(sql`occurred_at > '-infinity'`),
  ],
);
