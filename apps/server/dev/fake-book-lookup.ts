import type { BookLookup, CatalogBook } from '../src/modules/catalog/book-lookup';

export const SAMPLE_BOOK: CatalogBook = {
  isbn: '9780306406157',
  title: 'Sample Title',
  author: 'A. Writer',
  publisher: 'Example Press',
  category: 'Fiction',
};

/** Returns `SAMPLE_BOOK` for its ISBN, and delegates every other ISBN to `catalogLookup`. */
export function createFakeBookLookup(catalogLookup: BookLookup): BookLookup {
  return {
    async findBooks(isbns) {
      const books = await catalogLookup.findBooks(
        isbns.filter((isbn) => isbn !== SAMPLE_BOOK.isbn),
      );
      return isbns.includes(SAMPLE_BOOK.isbn) ? [SAMPLE_BOOK, ...books] : books;
    },
  };
}
