import { expect, it } from 'vitest';
import { parseCodeCell } from '../../src/spreadsheet/code-cells';
import {
  detectDateOrder,
  parseDate,
  parseTime,
  splitDateCell,
} from '../../src/spreadsheet/date-cells';
import { parseNumberCell } from '../../src/spreadsheet/number-cells';

it.each([
  ['="9780306406157"', 'ISBN', '9780306406157'],
  ["'9780306406157", 'ISBN', '9780306406157'],
  ['[0306406152]', 'ISBN', '9780306406157'],
  ['306406152', 'ISBN', '9780306406157'],
  ['9780306406157.0', 'ISBN', '9780306406157'],
  ['09780306406157', 'GTIN', '9780306406157'],
  ['36000291452', 'UPC', '0036000291452'],
])('parses %s in the column %s as %s', (cell, header, code) => {
  expect(parseCodeCell(cell, header)).toMatchObject({ code });
});

it('never expands a code in scientific notation', () => {
  expect(parseCodeCell('9.78031E+12', 'ISBN')).toEqual({ isValid: false, error: 'rounded_code' });
});

it.each([
  ['$1,250.50', null, 1_250_500_000],
  ['1.250,50 €', null, 1_250_500_000],
  ['1 250,5', null, 1_250_500_000],
  ['９９０円', null, 990_000_000],
  ['(2)', null, -2_000_000],
  ['12.989999999999998', null, 12_990_000],
  ['1.250', '.', 1_250_000],
  ['1.250', ',', 1_250_000_000],
  ['1.250', null, 'ambiguous_number'],
  ['12€50', null, 'invalid_number'],
  ['about 12', null, 'invalid_number'],
])('parses %s with fileSeparator %s as %s', (cell, fileSeparator, expected) => {
  expect(parseNumberCell(cell, fileSeparator)).toBe(expected);
});

it.each([
  '2030-02-05',
  '2030/2/5',
  '2030年2月5日',
  '20300205',
  '05.02.30',
  '5-Feb-30',
  'Tuesday, February 5th, 2030',
])('parses the date %s', (dateText) => {
  expect(parseDate(dateText, 'day_first')).toBe('2030-02-05');
});

it.each([
  ['9:05', '09:05:00'],
  ['12:30 AM', '00:30:00'],
  ['2:30:15 pm', '14:30:15'],
  ['10:00:00 -0500', '10:00:00-0500'],
  ['10:00:00.123Z', '10:00:00Z'],
  ['10:00 EST', null],
])('parses the time %s as %s', (timeText, expected) => {
  expect(parseTime(timeText)).toBe(expected);
});

it('splits a serial date number', () => {
  expect(splitDateCell('45296.5')).toEqual({ dateText: '2024-01-05', timeText: '12:00:00' });
});

it.each([
  [['01/02/2030', '13/02/2030'], 'day_first'],
  [['02/13/2030'], 'month_first'],
  [['02/11/2030'], 'month_first'],
  [['30/01/05'], 'year_first'],
  [['01/02/2030'], null],
])('detects the order of %j on 2030-03-01 as %s', (dateTexts, expected) => {
  expect(detectDateOrder(dateTexts, '2030-03-01')).toBe(expected);
});
