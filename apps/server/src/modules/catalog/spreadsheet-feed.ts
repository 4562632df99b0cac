import { isIsbn } from '@spineout/logic';
import { parse } from 'csv-parse';
import type { Readable } from 'node:stream';
import { detectColumns, hasColumn } from '../../spreadsheet/columns';
import { detectCsvOptions } from '../../spreadsheet/csv';
import { FieldReader } from '../../spreadsheet/field-reader';
import { RowError } from '../../spreadsheet/row-error';
import { createRow, type SheetRow, type Spreadsheet } from '../../spreadsheet/spreadsheet';
import { extractTable } from '../../spreadsheet/table-layout';
import { createBookRecord, type CatalogRecord } from './catalog-records';
import { pipeStream } from './pipe-stream';

const LAYOUT_SAMPLE_ROW_COUNT = 200;

export function readSheetFeed(sheet: Spreadsheet): CatalogRecord[] {
  const reader = createCatalogReader(sheet);
  return sheet.rows.map((row) => convertRow(reader, row));
}

/** Streams a CSV or TSV file of any length. Its leading rows determine the columns. */
export async function* readCsvFeed(
  text: Readable,
  leadingText: string,
  encoding: string,
): AsyncGenerator<CatalogRecord> {
  const records: AsyncIterable<string[]> = pipeStream(text, parse(detectCsvOptions(leadingText)));
  const leadingRows: SheetRow[] = [];
  let reader: FieldReader | undefined;
  let rowNumber = 0;

  for await (const record of records) {
    const row = createRow(record, ++rowNumber);
    if (!row) continue;
    if (reader) {
      yield convertRow(reader, row);
      continue;
    }
    leadingRows.push(row);
    if (leadingRows.length === LAYOUT_SAMPLE_ROW_COUNT) {
      reader = createCatalogReader(extractTable(leadingRows, encoding));
      yield* readSheetFeed(reader.sheet);
    }
  }
  if (!reader) yield* readSheetFeed(extractTable(leadingRows, encoding));
}

function createCatalogReader(sheet: Spreadsheet): FieldReader {
  const mapping = detectColumns(sheet, ['code', 'sku', 'title', 'author', 'publisher', 'category']);
  if (!hasColumn(mapping, 'code', 'sku') || !hasColumn(mapping, 'title')) {
    throw new Error('a spreadsheet must have an ISBN column and a Title column');
  }
  return new FieldReader(sheet, mapping);
}

function convertRow(reader: FieldReader, row: SheetRow): CatalogRecord {
  try {
    reader.validateCellCount(row);
    const isbns = reader
      .readCodes(row)
      .codes.map(({ code }) => code)
      .filter(isIsbn);
    return createBookRecord({
      codes: isbns.slice(0, 1),
      title: reader.readText(row, 'title'),
      author: reader.readAuthor(row).author,
      publisher: reader.readText(row, 'publisher'),
      category: reader.readText(row, 'category'),
    });
  } catch (error) {
    if (error instanceof RowError) return { type: 'skipped', reason: error.code };
    throw error;
  }
}
