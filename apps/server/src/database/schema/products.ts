import type { ProductKind } from '@spineout/logic';
import { boolean, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineColumnIndex,
  defineIndexedForeignKey,
  defineSyncKeys,
  isoTimestamp,
  syncedColumns,
} from './columns';
import { stores } from './stores';

// Drizzle cannot express the deferred exclusion constraint that keeps active codes unique. It is in
// the migration unique_active_product_code.
export const products = pgTable(
  'products',
  {
    ...syncedColumns,
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    kind: text().$type<ProductKind>().notNull(),
    code: text().notNull(),
    sku: text(),
    title: text().notNull(),
    author: text(),
    publisher: text(),
    category: text(),
    location: text(),
    retailPrice: integer().notNull(),
    costPrice: integer().notNull(),
    taxRate: numeric().notNull(),
    onHand: integer().notNull(),
    reserved: integer().notNull().default(0),
    reorderLevel: integer().notNull(),
    // No foreign key: products are written before suppliers. The handlers keep it valid.
    supplierId: uuid(),
    notes: text(),
    archived: boolean().notNull(),
    lastCountedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('products', table),
    defineColumnIndex('products_code_index', [table.storeId, table.code]),
  ],
);

export const productAliases = pgTable(
  'product_aliases',
  { ...syncedColumns, productId: uuid().notNull() },
  (table) => [
    ...defineSyncKeys('product_aliases', table),
    ...defineIndexedForeignKey(
      'product_aliases_product',
      [table.storeId, table.productId],
      products,
    ),
  ],
);
