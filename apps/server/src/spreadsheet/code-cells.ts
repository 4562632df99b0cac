import { hasValidCheckDigit, parseProductCode, type ParsedProductCode } from '@spineout/logic';

export type ParsedCodeCell = ParsedProductCode | { isValid: false; error: 'rounded_code' };

// Exports keep a code from becoming a number with ="…", a leading apostrophe or brackets.
const WRAPPER_PATTERN = /^=?["'[]|["'\]]$/g;
// A spreadsheet shows a long number as 9.78031E+12 and saves only those digits.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+?\d+$/i;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}([.,]\d{3}){3,}$/;

export function unwrapCodeCell(cell: string): string {
  return cell.replace(WRAPPER_PATTERN, '').trim();
}

/** Parses a code, restoring the leading zeros that the column's `header` implies. */
export function parseCodeCell(cell: string, header: string): ParsedCodeCell {
  const text = unwrapCodeCell(cell).replace(/[.,]00?$/, '');
  const digits = GROUPED_NUMBER_PATTERN.test(text) ? text.replace(/\D/g, '') : text;
  if (SCIENTIFIC_NOTATION_PATTERN.test(digits)) return { isValid: false, error: 'rounded_code' };
  // A GTIN-14 with a leading zero is an EAN-13, not a UPC-A with an add-on.
  if (/^0\d{13}$/.test(digits) && hasValidCheckDigit(digits.slice(1)))
    return parseProductCode(digits.slice(1));
  return parseProductCode(restoreLeadingZeros(digits, header));
}

/** Returns true for an ISBN, EAN-13 or UPC-A. Eight digits are too often a date or an id. */
export function isLongCode(cell: string): boolean {
  return cell.length >= 10 && parseCodeCell(cell, '').isValid;
}

function restoreLeadingZeros(digits: string, header: string): string {
  if (!/^\d{7,11}$/.test(digits)) return digits;

  const isUpc = digits.length === 11 || (digits.length === 10 && /upc/i.test(header));
  const isIsbnColumn = header === '' || /isbn/i.test(header);
  if (!isUpc && !isIsbnColumn) return digits;

  const paddedDigits = digits.padStart(isUpc ? 12 : 10, '0');
  return parseProductCode(paddedDigits).isValid ? paddedDigits : digits;
}
