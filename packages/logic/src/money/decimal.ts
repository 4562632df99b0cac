// Groups of three digits, or the Indian system's groups of two before a final group of three.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;

/**
 * Parses a non-negative decimal number into an integer scaled by 10^`decimalPlaces`: "12.5" with
 * 2 places is 1250. Accepts digit grouping and full-width digits. Returns null if `text` is not
 * such a number or has more significant decimals than `decimalPlaces`.
 */
export function parseScaledInteger(
  text: string,
  decimalPlaces: number,
  decimalSeparator: string,
): number | null {
  const normalizedText = text.normalize('NFKC').replaceAll('’', "'").trim();
  const [integerText = '', fractionText = '', ...extraParts] =
    normalizedText.split(decimalSeparator);
  const integerDigits = GROUPED_INTEGER_PATTERN.test(integerText)
    ? integerText.replace(/\D/g, '')
    : integerText;
  if (extraParts.length > 0 || !/^\d+$/.test(integerDigits + fractionText)) return null;

  const fractionDigits = fractionText.replace(/0+$/, '');
  if (fractionDigits.length > decimalPlaces) return null;

  const scaledInteger = Number(integerDigits + fractionDigits.padEnd(decimalPlaces, '0'));
  return Number.isSafeInteger(scaledInteger) ? scaledInteger : null;
}

/** Formats `scaledInteger` with exactly `decimalPlaces` decimals, a point and no grouping. */
export function formatScaledInteger(scaledInteger: number, decimalPlaces: number): string {
  if (decimalPlaces === 0) return String(scaledInteger);
  const sign = scaledInteger < 0 ? '-' : '';
  const digits = String(Math.abs(scaledInteger)).padStart(decimalPlaces + 1, '0');
  return `${sign}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

/** Removes insignificant zeros from a decimal string: "0.100" becomes "0.1", "10.0" becomes "10". */
export function trimDecimalZeros(decimalText: string): string {
  return decimalText.includes('.') ? decimalText.replace(/\.?0+$/, '') : decimalText;
}
