import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { catalogBooks } from '../../database/schema';

export type CatalogBook = typeof catalogBooks.$inferSelect;

export interface BookLookup {
  findBook(isbn13: string): Promise<CatalogBook | undefined>;
}

export function createCatalogBookLookup(database: Database): BookLookup {
  return {
    async findBook(isbn13) {
      const [book] = await database
        .select()
        .from(catalogBooks)
        .where(eq(catalogBooks.isbn, isbn13));
      return book;
    },
  };
}
