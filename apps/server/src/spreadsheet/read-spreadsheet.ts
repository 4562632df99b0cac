import { MAX_IMPORT_ROW_COUNT } from '@spineout/logic';
import iconv from 'iconv-lite';
import { ApiError } from '../http/api-error';
import { readCsv } from './csv';
import { detectEncoding } from './encoding';
import { createRowLimitError, type Spreadsheet } from './spreadsheet';
import { isZipArchive, readXlsx } from './xlsx';

/** Reads a CSV, TSV or XLSX file. The format comes from `content`, since file names mislead. */
export async function readSpreadsheet(content: Buffer, encoding?: string): Promise<Spreadsheet> {
  if (content.length === 0) throw new ApiError('file_empty', 'file has 0 bytes');
  const sheet = isZipArchive(content) ? await readXlsx(content) : readTextFile(content, encoding);
  if (sheet.rows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  return sheet;
}

function readTextFile(content: Buffer, encoding = detectEncoding(content)): Spreadsheet {
  return readCsv(iconv.decode(content, encoding), encoding);
}
