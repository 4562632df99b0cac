import iconv from 'iconv-lite';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { detectEncoding } from '../../spreadsheet/encoding';
import { isZipArchive, readXlsx } from '../../spreadsheet/xlsx';
import type { CatalogRecord } from './catalog-records';
import { readOnixFeed } from './onix-feed';
import { readOpenLibraryFeed } from './open-library-feed';
import { pipeStream } from './pipe-stream';
import { readCsvFeed, readSheetFeed } from './spreadsheet-feed';

const SAMPLE_BYTE_COUNT = 1024 * 1024;
const XML_ENCODING_PATTERN = /^<\?xml[^>]*\sencoding=["']([\w.-]+)["']/;

/** Returns the records of the file at `path`, whose content determines its format. */
export async function readFeed(
  path: string,
  requestedEncoding?: string,
): Promise<AsyncIterable<CatalogRecord> | CatalogRecord[]> {
  const sample = await readSample(path);
  if (sample.length === 0) throw new Error('file is empty');
  if (isZipArchive(sample)) return readSheetFeed(await readXlsx(await readFile(path)));

  const prefix = sample.toString('latin1', 0, 200);
  if (prefix.startsWith('/type/')) return readOpenLibraryFeed(openFile(path).setEncoding('utf8'));

  const encoding =
    requestedEncoding ?? XML_ENCODING_PATTERN.exec(prefix)?.[1] ?? detectSampleEncoding(sample);
  const sampleText = iconv.decode(sample, encoding);
  const text = pipeStream(openFile(path), iconv.decodeStream(encoding));
  const isXml = sampleText.trimStart().startsWith('<');
  return isXml ? readOnixFeed(text) : readCsvFeed(text, sampleText, encoding);
}

/** Text beyond an ASCII `sample` need not be ASCII, so it is read as the superset UTF-8. */
function detectSampleEncoding(sample: Buffer): string {
  const encoding = detectEncoding(sample);
  return encoding === 'ASCII' ? 'UTF-8' : encoding;
}

function openFile(path: string): Readable {
  const stream = createReadStream(path);
  return path.endsWith('.gz') ? pipeStream(stream, createGunzip()) : stream;
}

async function readSample(path: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of openFile(path) as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= SAMPLE_BYTE_COUNT) break;
  }
  return Buffer.concat(chunks);
}
