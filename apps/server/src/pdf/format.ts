import { getCurrencyDecimalPlaces } from '@spineout/logic';
import type { DocumentLanguage } from './schemas';

/** Replaces the line breaks within each entry, which could make a table row taller than a page. */
export function joinLines(...lines: (string | null)[]): string {
  return lines.flatMap((line) => line?.replaceAll('\n', ' ') ?? []).join('\n');
}

export function createAmountFormatter(
  currency: string,
  language: DocumentLanguage,
): (amount: number) => string {
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  const numberFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalPlaces,
  });
  return (amount) => numberFormat.format(amount / 10 ** decimalPlaces);
}

export function createDateFormatter(
  timeZone: string,
  language: DocumentLanguage,
): (timestamp: string) => string {
  const dateFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone,
  });
  return (timestamp) => dateFormat.format(new Date(timestamp));
}
