import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { catalogBooks } from '../../database/schema';

export type CatalogBook = Omit<typeof catalogBooks.$inferSelect, 'authorKeys'>;

export interface BookLookup {
  /** Returns the records that exist for `isbns`, which are ISBN-13s, in no particular order. */
  findBooks(isbns: string[]): Promise<CatalogBook[]>;
}

export function createCatalogBookLookup(database: Database): BookLookup {
  const { isbn, title, author, publisher, category } = catalogBooks;
  return {
    findBooks: (isbns) =>
      database
        .select({ isbn, title, author, publisher, category })
        .from(catalogBooks)
        .where(sql`${isbn} = any(${sql.param(isbns)})`),
  };
}
