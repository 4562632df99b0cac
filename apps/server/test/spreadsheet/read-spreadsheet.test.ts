import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readSpreadsheet } from '../../src/spreadsheet/read-spreadsheet';

const CSV =
  'ISBN,Title,Qty\n9780060883287,Cien años de soledad,3\n9780140444308,Les Misérables,1\n';
const CELLS = [
  ['9780060883287', 'Cien años de soledad', '3'],
  ['9780140444308', 'Les Misérables', '1'],
];

async function readCells(content, encoding?) {
  const { rows } = await readSpreadsheet(Buffer.from(content), encoding);
  return rows.map((row) => row.cells);
}

it.each([
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
  ['CR', CSV.replaceAll('\n', '\r')],
  ['a BOM', `\ufeff${CSV}`],
  ['UTF-16', iconv.encode(CSV, 'utf-16')],
  ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
  ['title rows', `Stock\nPrinted 1 March, 2030\n\n${CSV}`],
  ['blank rows', CSV.replaceAll('\n', '\n,,\n')],
  ['a totals row', `${CSV}Total,,4\n`],
  ['a totals row that sums the codes', `${CSV}19560201327595,Total,4\n`],
  ['a repeated header', `${CSV}ISBN,Title,Qty\n`],
])('reads the same cells from a file with %s', async (_name, content) => {
  expect(await readCells(content)).toEqual(CELLS);
});

it('decodes with the requested encoding', async () => {
  const content = iconv.encode('書名\n雪国\n', 'Shift_JIS');

  expect(await readCells(content, 'Shift_JIS')).toEqual([['雪国']]);
});

it('keeps a title that starts with a quotation mark', async () => {
  expect(await readCells('Title,Qty\n"Why" Stories,1\nEmma,2\n')).toEqual([
    ['"Why" Stories', '1'],
    ['Emma', '2'],
  ]);
});

it('keeps a book whose title is Total', async () => {
  expect(await readCells('Title,ISBN\nTotal,9780140444308\n')).toEqual([
    ['Total', '9780140444308'],
  ]);
});

it('counts blank rows and the header in rowNumber', async () => {
  const { rows } = await readSpreadsheet(Buffer.from('\nTitle,Notes\nEmma,"a\nb"\n\nDracula,\n'));

  expect(rows.map((row) => row.rowNumber)).toEqual([3, 5]);
});

it('reads the numbers and dates of an XLSX file', async () => {
  const soldAt = { value: new Date('2030-02-28T10:15:00Z'), format: 'dd/mm/yyyy hh:mm' };
  const content = await writeXlsxFile([
    ['ISBN', 'Price', 'Date'],
    [9780140444308, 0.1 + 0.2, soldAt],
  ]).toBuffer();

  expect(await readCells(content)).toEqual([['9780140444308', '0.3', '2030-02-28 10:15:00']]);
});

it('reads the worksheet that has known headers', async () => {
  const content = await writeXlsxFile([
    { sheet: 'Cover', data: [['Annual stock list']] },
    { sheet: 'Items', data: [['Title'], ['Emma']] },
  ]).toBuffer();

  expect(await readCells(content)).toEqual([['Emma']]);
});

it.each([
  ['no bytes', '', 'file_empty'],
  ['only a header', 'ISBN,Title\n', 'file_empty'],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'file_unsupported'],
  ['a partial last row', CSV.slice(0, -8), 'file_truncated'],
  ['an unclosed quote', `${CSV}9780141439587,"Emma`, 'file_truncated'],
  ['100,001 rows', `Title\n${'a\n'.repeat(100_001)}`, 'too_many_rows'],
])('rejects a file that contains %s', async (_name, content, code) => {
  await expect(readCells(content)).rejects.toMatchObject({ code });
});

it('rejects a truncated XLSX file', async () => {
  const content = await writeXlsxFile([['Title'], ['Emma']]).toBuffer();

  await expect(readCells(content.subarray(0, 500))).rejects.toMatchObject({
    code: 'file_truncated',
  });
});

it('rejects an XLSX file that states more than 200 MB unpacked', async () => {
  const content = await writeXlsxFile([['Title'], ['Emma']]).toBuffer();
  const uncompressedSizeOffset = content.indexOf('PK\x01\x02') + 24;
  content.writeUInt32LE(201 * 1024 * 1024, uncompressedSizeOffset);

  await expect(readCells(content)).rejects.toMatchObject({ code: 'file_too_large' });
});
