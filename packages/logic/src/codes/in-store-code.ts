import { appendCheckDigit } from './check-digit';

// GS1 reserves this prefix for codes that are valid inside one store.
const IN_STORE_PREFIX = '20';
const BODY_LENGTH = 10;

/** Returns a random EAN-13 for a product that has no barcode. */
export function generateInStoreCode(): string {
  const body = String(Math.floor(Math.random() * 10 ** BODY_LENGTH)).padStart(BODY_LENGTH, '0');
  return appendCheckDigit(IN_STORE_PREFIX + body);
}

export function isInStoreCode(code: string): boolean {
  return code.length === 13 && code.startsWith(IN_STORE_PREFIX);
}
