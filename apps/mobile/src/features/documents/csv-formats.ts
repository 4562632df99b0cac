import { formatScaledInteger, getCurrencyDecimalPlaces } from '@spineout/logic';
import { formatISO } from 'date-fns/formatISO';

/** Formats minor units as a plain decimal number, which a spreadsheet can sum. */
export function formatCsvAmount(amount: number, currency: string): string {
  return formatScaledInteger(amount, getCurrencyDecimalPlaces(currency));
}

export function formatCsvDate(timestamp: string | null | undefined): string | null {
  return timestamp ? formatISO(timestamp, { representation: 'date' }) : null;
}
