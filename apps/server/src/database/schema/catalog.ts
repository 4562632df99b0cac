import { pgTable, text } from 'drizzle-orm/pg-core';

/** Bibliographic records that the operator imports. All stores share them. */
export const catalogBooks = pgTable('catalog_books', {
  isbn: text().primaryKey(),
  title: text().notNull(),
  author: text(),
  publisher: text(),
  category: text(),
});
