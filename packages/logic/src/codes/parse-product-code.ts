import { appendCheckDigit, hasValidCheckDigit, hasValidIsbn10CheckDigit } from './check-digit';

export type BarcodeFormat = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

export type ProductCodeError = 'invalid_format' | 'invalid_check_digit' | 'price_code';

export interface ValidProductCode {
  isValid: true;
  /** The stored form: 8 digits for EAN-8, otherwise 13. */
  code: string;
  /** `code`, followed by the UPC-E reading if 8 digits are valid as both EAN-8 and UPC-E. */
  lookupCodes: string[];
}

export type ParsedProductCode = ValidProductCode | { isValid: false; error: ProductCodeError };

const SEPARATOR_PATTERN = /[\s\-‐-―−ー]/g;
const ISBN_LABEL_PATTERN = /^ISBN(-?1[03](?=[:\s]))?:?/;
// A UPC-A or EAN-13, optionally followed by a 2-digit or 5-digit add-on.
const LONG_CODE_PATTERN = /^(\d{12,13})(\d{2}|\d{5})?$/;
// The lower barcode of a Japanese book encodes its category and price, which many titles share.
const JAPANESE_PRICE_CODE_PATTERN = /^19[12]\d{10}$/;

/** Validates a scanned, typed or imported code and converts it to its stored form. */
export function parseProductCode(input: string, format?: BarcodeFormat): ParsedProductCode {
  const digits = input
    .normalize('NFKC')
    .toUpperCase()
    .trim()
    .replace(ISBN_LABEL_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '');

  const lookupCodes = listValidReadings(digits, format);
  if (lookupCodes === null) return { isValid: false, error: 'invalid_format' };

  const [code] = lookupCodes;
  if (code === undefined) return { isValid: false, error: 'invalid_check_digit' };
  if (JAPANESE_PRICE_CODE_PATTERN.test(code)) return { isValid: false, error: 'price_code' };
  return { isValid: true, code, lookupCodes };
}

export function isIsbn(code: string): boolean {
  return /^97[89]\d{10}$/.test(code);
}

/** Returns each reading of `digits` with a valid check digit, or null if no format matches. */
function listValidReadings(digits: string, format?: BarcodeFormat): string[] | null {
  if (/^\d{9}[\dX]$/.test(digits)) {
    return hasValidIsbn10CheckDigit(digits) ? [appendCheckDigit(`978${digits.slice(0, 9)}`)] : [];
  }
  if (/^\d{8}$/.test(digits)) {
    const readings: string[] = [];
    if (format !== 'upc-e') readings.push(digits);
    if (format !== 'ean-8' && /^[01]/.test(digits)) readings.push(expandUpcE(digits));
    return readings.filter(hasValidCheckDigit);
  }
  const mainCode = LONG_CODE_PATTERN.exec(digits)?.[1];
  if (mainCode === undefined) return null;
  return [mainCode.padStart(13, '0')].filter(hasValidCheckDigit);
}

/** Restores the zeros that UPC-E suppresses and returns 13 digits. */
function expandUpcE(upcE: string): string {
  const numberSystem = upcE.slice(0, 1);
  const checkDigit = upcE.slice(7);
  return `0${numberSystem}${expandUpcEBody(upcE.slice(1, 7))}${checkDigit}`;
}

function expandUpcEBody(body: string): string {
  const lastDigit = Number(body.slice(5));
  if (lastDigit <= 2) return `${body.slice(0, 2)}${lastDigit}0000${body.slice(2, 5)}`;
  if (lastDigit <= 4) return `${body.slice(0, lastDigit)}00000${body.slice(lastDigit, 5)}`;
  return `${body.slice(0, 5)}0000${lastDigit}`;
}
