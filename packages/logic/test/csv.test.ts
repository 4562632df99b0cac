import { expect, it } from 'vitest';
import { formatCsv } from '../src';

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    formatCsv([
      ['Title', 'Qty'],
      ['こころ', 2],
    ]),
  ).toBe('\ufeffTitle,Qty\r\nこころ,2\r\n');
});

it.each([
  ['Salt, Fat', '"Salt, Fat"'],
  ['=1+1', `"'=1+1"`],
  ['@A1\nB', `"'@A1\nB"`],
  ['-1+1', `"'-1+1"`],
  ['-12.50', '-12.50'],
])('formats the cell %j as %j', (cell, expectedText) => {
  expect(formatCsv([[cell]])).toBe(`\ufeff${expectedText}\r\n`);
});
