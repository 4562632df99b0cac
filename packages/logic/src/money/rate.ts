import { formatScaledInteger, parseScaledInteger, trimDecimalZeros } from './decimal';

// A rate is a decimal fraction from 0 to 1 with up to 6 places, such as "0.08875".
const RATE_DECIMAL_PLACES = 6;
const PERCENT_DECIMAL_PLACES = RATE_DECIMAL_PLACES - 2;
export const RATE_SCALE = 1_000_000;

/** Returns `rate` × `RATE_SCALE`, which is an exact integer. */
export function scaleRate(rate: string): number {
  return Math.round(Number(rate) * RATE_SCALE);
}

/** Returns the non-negative `amount` × `rate`, rounded half up. */
export function multiplyByRate(amount: number, rate: string): number {
  // The intermediate product can exceed 2^53.
  const scaledProduct = BigInt(amount) * BigInt(scaleRate(rate));
  return Number((scaledProduct + BigInt(RATE_SCALE / 2)) / BigInt(RATE_SCALE));
}

/** Converts a percentage from 0 to 100 into a rate: "8.875" becomes "0.08875". */
export function parsePercent(text: string, decimalSeparator: string): string | null {
  const numberText = text.replace(/[%％]\s*$/, '');
  const scaledRate = parseScaledInteger(numberText, PERCENT_DECIMAL_PLACES, decimalSeparator);
  if (scaledRate === null || scaledRate > RATE_SCALE) return null;
  return trimDecimalZeros(formatScaledInteger(scaledRate, RATE_DECIMAL_PLACES));
}

/** Converts `rate` into a percentage without the sign: "0.08875" becomes "8.875". */
export function formatPercent(rate: string): string {
  return trimDecimalZeros(formatScaledInteger(scaleRate(rate), PERCENT_DECIMAL_PLACES));
}
