import type { SupplierReturnStatus } from '@spineout/logic';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIndexedForeignKey, defineSyncKeys, isoTimestamp, syncedColumns } from './columns';
import { suppliers } from './orders';
import { products } from './products';

export const supplierReturns = pgTable(
  'supplier_returns',
  {
    ...syncedColumns,
    supplierId: uuid().notNull(),
    status: text().$type<SupplierReturnStatus>().notNull(),
    reference: text(),
    createdAt: isoTimestamp().notNull(),
    confirmedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('supplier_returns', table),
    ...defineIndexedForeignKey(
      'supplier_returns_supplier',
      [table.storeId, table.supplierId],
      suppliers,
    ),
  ],
);

export const returnLines = pgTable(
  'return_lines',
  {
    ...syncedColumns,
    returnId: uuid().notNull(),
    productId: uuid().notNull(),
    qty: integer().notNull(),
    unitCost: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('return_lines', table),
    ...defineIndexedForeignKey(
      'return_lines_return',
      [table.storeId, table.returnId],
      supplierReturns,
    ),
    ...defineIndexedForeignKey('return_lines_product', [table.storeId, table.productId], products),
  ],
);
