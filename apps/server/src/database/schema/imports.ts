import { boolean, date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { stores } from './stores';

/** The quantities that sales files have reported, which makes a repeated import idempotent. */
export const importedSales = pgTable(
  'imported_sales',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id, { onDelete: 'cascade' }),
    /** In the store's time zone. It is part of the key because receipt numbers can restart daily. */
    saleDate: date().notNull(),
    /** Derived from the product, the direction, and the transaction or else the time of day. */
    id: uuid().notNull(),
    productId: uuid().notNull(),
    isRefund: boolean().notNull(),
    /** True if the file gave neither a transaction nor a time of day. */
    isDailyTotal: boolean().notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ name: 'imported_sales_pk', columns: [table.storeId, table.saleDate, table.id] }),
  ],
);
