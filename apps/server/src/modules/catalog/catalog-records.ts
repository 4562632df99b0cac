import { isIsbn, MAX_TEXT_LENGTH, parseProductCode } from '@spineout/logic';
import type { catalogAuthors, catalogBooks } from '../../database/schema';

export type BookRow = typeof catalogBooks.$inferSelect;
export type AuthorRow = typeof catalogAuthors.$inferSelect;

/** One record of a feed. A book has one row per ISBN. */
export type CatalogRecord =
  | { type: 'book'; rows: BookRow[] }
  | { type: 'author'; row: AuthorRow }
  | { type: 'skipped'; reason: string };

type FeedText = string | null | undefined;

interface FeedBook {
  codes: string[];
  title: FeedText;
  author?: FeedText;
  authorKeys?: string[];
  publisher: FeedText;
  category: FeedText;
}

export function createBookRecord(book: FeedBook): CatalogRecord {
  const isbns = new Set<string>();
  for (const code of book.codes) {
    const parsedCode = parseProductCode(code);
    if (parsedCode.isValid && isIsbn(parsedCode.code)) isbns.add(parsedCode.code);
  }
  if (isbns.size === 0) return { type: 'skipped', reason: 'missing_isbn' };

  const title = cleanText(book.title);
  if (title === null) return { type: 'skipped', reason: 'missing_title' };

  const fields = {
    title,
    author: cleanText(book.author),
    authorKeys: book.authorKeys?.length ? book.authorKeys : null,
    publisher: cleanText(book.publisher),
    category: cleanText(book.category),
  };
  if ([title, fields.author, fields.publisher].some((text) => text?.includes('\ufffd'))) {
    return { type: 'skipped', reason: 'undecodable_text' };
  }
  return { type: 'book', rows: [...isbns].map((isbn) => ({ isbn, ...fields })) };
}

/** Returns `text` on one line, as a value that a product's text fields accept. */
export function cleanText(text: FeedText): string | null {
  const line = (text ?? '').replace(/\s+/g, ' ').trim().slice(0, MAX_TEXT_LENGTH);
  return line.replace(/[\0\ud800-\udfff]/gu, '') || null;
}
