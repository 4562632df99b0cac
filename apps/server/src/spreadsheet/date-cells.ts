import { DateTime, type TokenParser } from 'luxon';

export const DATE_ORDERS = ['month_first', 'day_first', 'year_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const PARSER_OPTIONS = { zone: 'utc', locale: 'en-US' };
// Luxon formats, for text whose separators have been replaced by spaces. `yy` accepts 4 digits.
const PARSER_BY_ORDER = {
  month_first: buildParser('M d yy'),
  day_first: buildParser('d M yy'),
  year_first: buildParser('yy M d'),
};
const UNAMBIGUOUS_PARSERS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yy',
  'MMMM d yy',
].map(buildParser);
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\(.\)/i;
const TIME_PATTERN =
  /^(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT)?([+-]\d\d(?::?\d\d)?)?$/i;
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
const SERIAL_NUMBER_EPOCH = DateTime.utc(1899, 12, 30);
const SECONDS_PER_DAY = 86_400;
const MAX_PLAUSIBLE_AGE = { years: 2 };

function buildParser(format: string): TokenParser {
  return DateTime.buildFormatParser(format, PARSER_OPTIONS);
}

/** Splits a cell into its date and its time of day. Either may be empty. */
export function splitDateCell(cell: string): { dateText: string; timeText: string } {
  const text = SERIAL_NUMBER_PATTERN.test(cell) ? formatSerialNumber(cell) : cell.normalize('NFKC');
  const timeIndex = text.search(/\d{1,2}:\d\d/);
  if (timeIndex === -1) return { dateText: text, timeText: '' };
  return {
    dateText: text
      .slice(0, timeIndex)
      .replace(/(T| at )$/, '')
      .trim(),
    timeText: text.slice(timeIndex),
  };
}

/** A spreadsheet cell that has lost its date format holds the number of days since the epoch. */
function formatSerialNumber(cell: string): string {
  const seconds = Math.round(Number(cell.replace(',', '.')) * SECONDS_PER_DAY);
  return SERIAL_NUMBER_EPOCH.plus({ seconds }).toFormat('yyyy-MM-dd HH:mm:ss');
}

/** Returns the ISO calendar date of `dateText`, or null if it is not a date. */
export function parseDate(dateText: string, order: DateOrder): string | null {
  const text = dateText
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/[\s,./年月日-]+/g, ' ')
    .trim();
  for (const parser of [...UNAMBIGUOUS_PARSERS, PARSER_BY_ORDER[order]]) {
    const date = DateTime.fromFormatParser(text, parser, PARSER_OPTIONS);
    if (date.isValid && date.year > 1970) return date.toISODate();
  }
  return null;
}

/** Returns `timeText` as an ISO time with its UTC offset, if any, or null if it is not a time. */
export function parseTime(timeText: string): string | null {
  const match = TIME_PATTERN.exec(timeText);
  if (!match) return null;
  const [, hourText, minute, second = '00', meridiem, utcLabel, offset] = match;
  let hour = Number(hourText);
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minute}:${second}${offset ?? (utcLabel ? 'Z' : '')}`;
}

/**
 * Returns the order that makes most of `dateTexts` valid, recent and no later than `today`.
 * Returns null if two such orders give different dates.
 */
export function detectDateOrder(dateTexts: string[], today: string): DateOrder | null {
  const earliestDate = DateTime.fromISO(today).minus(MAX_PLAUSIBLE_AGE).toFormat('yyyy-MM-dd');
  const readings = DATE_ORDERS.map((order) => {
    const dates = dateTexts.flatMap((dateText) => parseDate(dateText, order) ?? []);
    const plausibleDates = dates.filter((date) => date >= earliestDate && date <= today);
    return { order, result: dates.join(), score: dates.length + plausibleDates.length };
  });
  const bestScore = Math.max(...readings.map((reading) => reading.score));
  const [best, ...tiedReadings] = readings.filter((reading) => reading.score === bestScore);
  return best && tiedReadings.every(({ result }) => result === best.result) ? best.order : null;
}
