import { pgTable, text } from 'drizzle-orm/pg-core';

/** Bibliographic records that the operator imports. All stores share them. */
export const catalogBooks = pgTable('catalog_books', {
  isbn: text().primaryKey(),
  title: text().notNull(),
  author: text(),
  publisher: text(),
  category: text(),
  /** Keys of `catalogAuthors`, from which an import derives `author`. */
  authorKeys: text().array(),
});

/** Open Library lists authors apart from editions, and either file may be imported first. */
export const catalogAuthors = pgTable('catalog_authors', {
  key: text().primaryKey(),
  name: text().notNull(),
});
