import { parseScaledInteger } from '@spineout/logic';

export type DecimalSeparator = '.' | ',';

/** `parseNumberCell` returns millionths, which hold every price and tax rate exactly. */
export const NUMBER_DECIMAL_PLACES = 6;

const CURRENCY = String.raw`[A-Z]{0,2}\p{Sc}|[A-Z]{3}|円|\\|kr\.?|zł|Kč|Fr\.|Rs\.?|R`;
const UNIT_PATTERN = new RegExp(`${CURRENCY}|%|^'`, 'gu');
const NEGATIVE_PATTERN = /^[-−–▲△]\s*(.+)$|^\((.+)\)$|^(.*\d)-$/;
// Either a decimal number with three places or a grouped integer.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_NUMBER_LENGTH = 40;

function splitSign(cell: string): { digits: string; sign: number } {
  const text = cell.normalize('NFKC').replace(UNIT_PATTERN, '').trim();
  const match = NEGATIVE_PATTERN.exec(text);
  if (!match) return { digits: text.replace(/^\+/, ''), sign: 1 };
  return { digits: (match[1] ?? match[2] ?? match[3] ?? '').trim(), sign: -1 };
}

function getOtherSeparator(separator: string): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

/** Returns the decimal separator that `digits` implies, or null if it allows both. */
function inferSeparator(digits: string, expectedDecimalPlaces?: number): DecimalSeparator | null {
  const separators = digits.replace(/[^.,]/g, '');
  if (separators === '') return null;
  const lastSeparator = separators.endsWith('.') ? '.' : ',';
  if (separators.endsWith(lastSeparator.repeat(2))) return getOtherSeparator(lastSeparator);
  if (!AMBIGUOUS_PATTERN.test(digits) || expectedDecimalPlaces === 3) return lastSeparator;
  return expectedDecimalPlaces === 0 ? getOtherSeparator(lastSeparator) : null;
}

/**
 * Returns the decimal separator on which `cells` agree, or null if they show none or both.
 * `expectedDecimalPlaces` makes "1,250" a grouped integer in yen and a decimal number in dinars.
 */
export function detectDecimalSeparator(
  cells: string[],
  expectedDecimalPlaces?: number,
): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator>();
  for (const cell of new Set(cells)) {
    const { digits } = splitSign(cell.slice(0, MAX_NUMBER_LENGTH));
    const separator = /^[\d.,'’ ]+$/.test(digits) && inferSeparator(digits, expectedDecimalPlaces);
    if (separator) separators.add(separator);
  }
  const [separator = null] = separators;
  return separators.size === 1 ? separator : null;
}

/** Parses `cell` into millionths. `fileSeparator` decides only where the cell itself does not. */
export function parseNumberCell(
  cell: string,
  fileSeparator: DecimalSeparator | null,
): number | 'invalid_number' | 'ambiguous_number' {
  if (/^\d{1,9}$/.test(cell)) return Number(cell) * 10 ** NUMBER_DECIMAL_PLACES;
  const hasInnerUnit = /\d\s*[\p{L}\p{Sc}%\\]+\s*\d/u.test(cell.slice(0, MAX_NUMBER_LENGTH));
  if (cell.length > MAX_NUMBER_LENGTH || hasInnerUnit) return 'invalid_number';

  const { digits, sign } = splitSign(cell);
  const separator = inferSeparator(digits) ?? fileSeparator;
  if (separator === null && AMBIGUOUS_PATTERN.test(digits)) return 'ambiguous_number';

  // A formula can leave floating-point error, such as 12.989999999999998.
  const value = /^\d{1,9}[.,]\d{7,}$/.test(digits)
    ? Math.round(Number(digits.replace(',', '.')) * 10 ** NUMBER_DECIMAL_PLACES)
    : parseScaledInteger(digits, NUMBER_DECIMAL_PLACES, separator ?? '.');
  return value === null ? 'invalid_number' : sign * value;
}
