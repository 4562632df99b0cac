import { formatScaledInteger, getCurrencyDecimalPlaces } from '@spineout/logic';
import { formatISO } from 'date-fns/formatISO';

/** The currencies of the countries that print on US Letter. */
const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export function getPaperSize(currency: string): 'A4' | 'LETTER' {
  return LETTER_PAPER_CURRENCIES.includes(currency) ? 'LETTER' : 'A4';
}

/** Formats minor units as a plain decimal number, which a spreadsheet can sum. */
export function formatCsvAmount(amount: number, currency: string): string {
  return formatScaledInteger(amount, getCurrencyDecimalPlaces(currency));
}

export function formatCsvDate(timestamp: string | null | undefined): string | null {
  return timestamp ? formatISO(timestamp, { representation: 'date' }) : null;
}
