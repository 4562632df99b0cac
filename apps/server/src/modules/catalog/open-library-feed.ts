import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { cleanText, createBookRecord, type CatalogRecord } from './catalog-records';

// Dump records are community-edited, so a field of an unexpected type is treated as absent.
const textSchema = z.string().optional().catch(undefined);
const textListSchema = z.array(z.string()).default([]).catch([]);
const authorKeySchema = z.string().regex(/^[\w/]+$/);
const authorSchema = z.object({ name: textSchema });
const editionSchema = z.object({
  title: textSchema,
  isbn_13: textListSchema,
  isbn_10: textListSchema,
  publishers: textListSchema,
  subjects: textListSchema,
  authors: z
    .array(z.object({ key: authorKeySchema }))
    .default([])
    .catch([]),
});

/** Streams a dump, whose lines have five tab-separated columns: type, key, revision, time, JSON. */
export async function* readOpenLibraryFeed(text: Readable): AsyncGenerator<CatalogRecord> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: text, crlfDelay: Infinity })) {
    lineNumber++;
    if (line === '') continue;
    const [type, key = '', , , json = ''] = line.split('\t');
    if (type === '/type/edition') yield convertEdition(parseJson(json, lineNumber));
    else if (type === '/type/author') yield convertAuthor(key, parseJson(json, lineNumber));
    else yield { type: 'skipped', reason: 'other_record_type' };
  }
}

function parseJson(json: string, lineNumber: number): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Error(`line ${lineNumber} has incomplete or invalid JSON`, { cause: error });
  }
}

function convertEdition(value: unknown): CatalogRecord {
  const edition = editionSchema.parse(value);
  return createBookRecord({
    codes: [...edition.isbn_13, ...edition.isbn_10],
    title: edition.title,
    authorKeys: edition.authors.map((author) => author.key),
    publisher: edition.publishers[0],
    category: edition.subjects[0],
  });
}

function convertAuthor(key: string, value: unknown): CatalogRecord {
  const name = cleanText(authorSchema.parse(value).name);
  return name
    ? { type: 'author', row: { key, name } }
    : { type: 'skipped', reason: 'missing_name' };
}
