import type { CustomerOrderStatus, PurchaseOrderStatus } from '@spineout/logic';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineIndexedForeignKey,
  defineStoreForeignKey,
  defineSyncKeys,
  isoTimestamp,
  syncedColumns,
} from './columns';
import { members } from './members';
import { products } from './products';
import { stores } from './stores';

export const suppliers = pgTable(
  'suppliers',
  {
    ...syncedColumns,
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    contactNote: text(),
    leadDays: integer().notNull(),
    accountNumber: text(),
    discountRate: numeric().notNull(),
    archived: boolean().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => defineSyncKeys('suppliers', table),
);

export const customerOrders = pgTable(
  'customer_orders',
  {
    ...syncedColumns,
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    customerLabel: text().notNull(),
    contactNote: text(),
    status: text().$type<CustomerOrderStatus>().notNull(),
    deposit: integer().notNull(),
    dueDate: date(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => defineSyncKeys('customer_orders', table),
);

export const customerOrderLines = pgTable(
  'customer_order_lines',
  {
    ...syncedColumns,
    orderId: uuid().notNull(),
    productId: uuid().notNull(),
    qty: integer().notNull(),
    unitPrice: integer().notNull(),
    taxRate: numeric().notNull(),
    reserved: integer().notNull(),
    reservedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('customer_order_lines', table),
    ...defineIndexedForeignKey(
      'customer_order_lines_order',
      [table.storeId, table.orderId],
      customerOrders,
    ),
    ...defineIndexedForeignKey(
      'customer_order_lines_product',
      [table.storeId, table.productId],
      products,
    ),
  ],
);

export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    ...syncedColumns,
    supplierId: uuid().notNull(),
    number: integer(),
    status: text().$type<PurchaseOrderStatus>().notNull(),
    note: text(),
    createdBy: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
    sentAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('purchase_orders', table),
    ...defineIndexedForeignKey(
      'purchase_orders_supplier',
      [table.storeId, table.supplierId],
      suppliers,
    ),
    defineStoreForeignKey('purchase_orders_member_fk', [table.storeId, table.createdBy], members),
    // Partial for the reason given at defineSyncKeys.
    uniqueIndex('purchase_orders_number_index')
      .on(table.storeId, table.number)
      .where(sql`number > 0`),
  ],
);

export const purchaseLines = pgTable(
  'purchase_lines',
  {
    ...syncedColumns,
    poId: uuid().notNull(),
    productId: uuid().notNull(),
    qtyOrdered: integer().notNull(),
    qtyReceived: integer().notNull(),
    unitCost: integer().notNull(),
    taxRate: numeric().notNull(),
    customerOrderLineId: uuid(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('purchase_lines', table),
    ...defineIndexedForeignKey('purchase_lines_order', [table.storeId, table.poId], purchaseOrders),
    ...defineIndexedForeignKey(
      'purchase_lines_product',
      [table.storeId, table.productId],
      products,
    ),
    ...defineIndexedForeignKey(
      'purchase_lines_customer_line',
      [table.storeId, table.customerOrderLineId],
      customerOrderLines,
    ),
  ],
);

export const receipts = pgTable(
  'receipts',
  {
    ...syncedColumns,
    poId: uuid(),
    supplierId: uuid(),
    invoiceNumber: text(),
    memberId: uuid().notNull(),
    occurredAt: isoTimestamp().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('receipts', table),
    ...defineIndexedForeignKey('receipts_order', [table.storeId, table.poId], purchaseOrders),
    ...defineIndexedForeignKey('receipts_supplier', [table.storeId, table.supplierId], suppliers),
    defineStoreForeignKey('receipts_member_fk', [table.storeId, table.memberId], members),
  ],
);

export const receiptLines = pgTable(
  'receipt_lines',
  {
    ...syncedColumns,
    receiptId: uuid().notNull(),
    productId: uuid().notNull(),
    purchaseLineId: uuid(),
    qty: integer().notNull(),
    unitCost: integer().notNull(),
  },
  (table) => [
    ...defineSyncKeys('receipt_lines', table),
    ...defineIndexedForeignKey('receipt_lines_receipt', [table.storeId, table.receiptId], receipts),
    ...defineIndexedForeignKey('receipt_lines_product', [table.storeId, table.productId], products),
    ...defineIndexedForeignKey(
      'receipt_lines_purchase_line',
      [table.storeId, table.purchaseLineId],
      purchaseLines,
    ),
  ],
);
