import iconv from 'iconv-lite';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support';
import { EYRE_ISBN } from '../support/imports';

const BOOK = {
  isbn: EYRE_ISBN,
  title: 'Jane Eyre',
  author: 'Charlotte Brontë',
  publisher: 'Penguin',
  category: null,
};

const ONIX_21 = `<?xml version="1.0" encoding="ISO-8859-1"?>
<ONIXMessage><Product>
  <ProductIdentifier><ProductIDType>02</ProductIDType><IDValue>0141441143</IDValue></ProductIdentifier>
  <Series><Title><TitleType>01</TitleType><TitleText>Classics</TitleText></Title></Series>
  <Title><TitleType>01</TitleType><TitleText>Jane&nbsp;Eyre</TitleText></Title>
  <Contributor><ContributorRole>B01</ContributorRole><PersonName>An Editor</PersonName></Contributor>
  <Contributor><ContributorRole>A01</ContributorRole><PersonNameInverted>Brontë, Charlotte</PersonNameInverted></Contributor>
  <Publisher><PublisherName>Penguin</PublisherName></Publisher>
</Product></ONIXMessage>`;

const ONIX_30_SHORT = `<ONIXmessage release="3.0"><product>
  <productidentifier><b221>15</b221><b244>${EYRE_ISBN}</b244></productidentifier>
  <descriptivedetail>
    <titledetail><b202>01</b202><titleelement><x409>01</x409><b031>Jane Eyre</b031></titleelement></titledetail>
    <contributor><b035>A01</b035><b039>Charlotte</b039><b040>Brontë</b040></contributor>
  </descriptivedetail>
  <publishingdetail><publisher><b291>01</b291><b081>Penguin</b081></publisher></publishingdetail>
</product></ONIXmessage>`;

const CSV_HEADER = 'ISBN,Title,Author,Publisher\n';
const CSV_LINE = `${EYRE_ISBN},Jane Eyre,Charlotte Brontë,Penguin\n`;
const EDITION_LINE = `/type/edition\t/books/OL1M\t1\t2030\t${JSON.stringify({ title: 'Jane Eyre', isbn_10: ['0141441143'], publishers: ['Penguin'], authors: [{ key: '/authors/OL1A' }] })}\n`;
const AUTHOR_LINE = '/type/author\t/authors/OL1A\t1\t2030\t{"name":"Charlotte Brontë"}\n';

async function importCatalog(server, content, fileName = 'feed') {
  const directory = await mkdtemp(path.join(tmpdir(), 'spineout-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return server.runCommand(`catalog import ${filePath}`);
}

it.each([
  ['ONIX 2.1 in ISO-8859-1', iconv.encode(ONIX_21, 'latin1'), 'feed.xml'],
  ['ONIX 3.0 short tags in UTF-16', iconv.encode(ONIX_30_SHORT, 'utf-16'), 'feed.xml'],
  ['a short spreadsheet', CSV_HEADER + CSV_LINE, 'feed.csv'],
  [
    'a spreadsheet whose first megabyte is ASCII',
    CSV_HEADER + `,${'a'.repeat(400)},,\n`.repeat(3000) + CSV_LINE,
    'feed.csv',
  ],
  ['a gzipped Open Library dump', gzipSync(EDITION_LINE + AUTHOR_LINE), 'dump.txt.gz'],
])('imports a book from %s', async (_name, content, fileName) => {
  const server = await startTestServer();

  await importCatalog(server, content, fileName);

  expect(await server.bookLookup.findBooks([EYRE_ISBN])).toEqual([BOOK]);
});

it.each([
  ['before', [AUTHOR_LINE, EDITION_LINE]],
  ['after', [EDITION_LINE, AUTHOR_LINE]],
])('resolves an author who is imported %s the edition', async (_name, dumps) => {
  const server = await startTestServer();

  for (const dump of dumps) await importCatalog(server, dump);

  expect(await server.bookLookup.findBooks([EYRE_ISBN])).toEqual([BOOK]);
});

it('keeps the fields that a later file lacks', async () => {
  const server = await startTestServer();
  await importCatalog(server, CSV_HEADER + CSV_LINE);

  await importCatalog(server, `ISBN,Title\n${EYRE_ISBN},Jane Eyre\n`);

  expect(await server.bookLookup.findBooks([EYRE_ISBN])).toEqual([BOOK]);
});

it('prints the reason for skipped records', async () => {
  const server = await startTestServer();

  const [summary] = await importCatalog(server, `${CSV_HEADER}${CSV_LINE},Untitled,,\n`);

  expect(summary).toMatch(/: books 1, skipped 1 \(missing_isbn\)$/);
});

it('imports nothing from a truncated file', async () => {
  const server = await startTestServer();
  const content = EDITION_LINE.repeat(3000).slice(0, -10);

  await expect(importCatalog(server, content)).rejects.toThrow('line 3000 has incomplete');

  expect(await server.bookLookup.findBooks([EYRE_ISBN])).toEqual([]);
});

it.each([
  [
    'a truncated gzip file',
    gzipSync(EDITION_LINE.repeat(20_000)).subarray(0, -100),
    'dump.gz',
    'unexpected end of file',
  ],
  ['truncated XML', ONIX_30_SHORT.slice(0, -14), 'feed.xml', 'unclosed tag'],
  ['other XML', '<html></html>', 'feed.xml', 'root element must be ONIXMessage'],
  [
    'an entity from a DTD',
    '<!DOCTYPE a [<!ENTITY custom "x">]><ONIXMessage>&custom;</ONIXMessage>',
    'feed.xml',
    'undefined entity',
  ],
  ['an empty file', '', 'feed.xml', 'file is empty'],
])('names the cause for %s', async (_name, content, fileName, message) => {
  const server = await startTestServer();

  await expect(importCatalog(server, content, fileName)).rejects.toThrow(message);
});
