import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import type { AuthorRow, BookRow, CatalogRecord } from './catalog-records';
import { MAX_TEXT_LENGTH } from '@spineout/logic';

const BATCH_RECORD_COUNT = 2_000;

export interface FeedSummary {
  recordCount: number;
  bookCount: number;
  authorCount: number;
  skippedCountsByReason: Map<string, number>;
}

/** Upserts `records` in batches, so that memory use does not depend on their number. */
export async function writeCatalog(
  transaction: QueryExecutor,
  records: AsyncIterable<CatalogRecord> | CatalogRecord[],
  onProgress: (recordCount: number) => void,
): Promise<FeedSummary> {
  const skippedCountsByReason = new Map<string, number>();
  const summary = { recordCount: 0, bookCount: 0, authorCount: 0, skippedCountsByReason };
  // One statement cannot upsert the same key twice.
  const booksByIsbn = new Map<string, BookRow>();
  const authorsByKey = new Map<string, AuthorRow>();
  let hasAuthorKeys = false;

  async function flushBatch(): Promise<void> {
    const books = [...booksByIsbn.values()];
    hasAuthorKeys ||= books.some((book) => book.authorKeys !== null);
    await upsertBooks(transaction, books);
    await upsertAuthors(transaction, [...authorsByKey.values()]);
    booksByIsbn.clear();
    authorsByKey.clear();
  }

  for await (const record of records) {
    summary.recordCount++;
    if (record.type === 'book') {
      summary.bookCount++;
      for (const row of record.rows) booksByIsbn.set(row.isbn, row);
    } else if (record.type === 'author') {
      summary.authorCount++;
      authorsByKey.set(record.row.key, record.row);
    } else {
      skippedCountsByReason.set(record.reason, (skippedCountsByReason.get(record.reason) ?? 0) + 1);
    }
    if (summary.recordCount % BATCH_RECORD_COUNT === 0) {
      await flushBatch();
      onProgress(summary.recordCount);
    }
  }
  await flushBatch();
  if (hasAuthorKeys || summary.authorCount > 0) await resolveAuthorNames(transaction);
  return summary;
}

/** A field that a record lacks keeps its value from an earlier file. */
async function upsertBooks(transaction: QueryExecutor, books: BookRow[]): Promise<void> {
  await transaction.execute(sql`
    insert into catalog_books as book (isbn, title, author, author_keys, publisher, category)
    select * from json_to_recordset(${JSON.stringify(books)}) as source(
      isbn text, title text, author text, "authorKeys" text[], publisher text, category text)
    on conflict (isbn) do update set
      title = excluded.title,
      author = coalesce(excluded.author, book.author),
      author_keys = case
        when excluded.author is null then coalesce(excluded.author_keys, book.author_keys)
      end,
      publisher = coalesce(excluded.publisher, book.publisher),
      category = coalesce(excluded.category, book.category)`);
}

async function upsertAuthors(transaction: QueryExecutor, authors: AuthorRow[]): Promise<void> {
  await transaction.execute(sql`
    insert into catalog_authors (key, name)
    select * from json_to_recordset(${JSON.stringify(authors)}) as source(key text, name text)
    on conflict (key) do update set name = excluded.name`);
}

async function resolveAuthorNames(transaction: QueryExecutor): Promise<void> {
  const authorNames = sql`(
    select left(string_agg(name, ', ' order by array_position(author_keys, key)), ${MAX_TEXT_LENGTH})
    from catalog_authors where key = any(author_keys))`;
  await transaction.execute(sql`
    update catalog_books set author = ${authorNames}
    where author_keys is not null and coalesce(author, '') <> ${authorNames}`);
}
