import { parseProductCode } from '../codes/parse-product-code';
import type { Product } from '../entities/product';
import { getFilingTitle } from './title';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const ASCII_TEXT_PATTERN = /^[\n -~]*$/;

// Letters and quotation marks that Unicode decomposition leaves unchanged.
const ASCII_EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Removes differences of case, accents, width and hiragana versus katakana. */
export function normalizeSearchText(text: string): string {
  if (ASCII_TEXT_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[øłđıßæœ‘’“”]/g, (character) => ASCII_EQUIVALENTS[character] ?? character)
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Returns the text of which every search term must be a substring. It sorts by filing title. */
export function buildProductSearchText(
  product: Pick<Product, 'title' | 'author' | 'publisher' | 'code'>,
): string {
  const { title, author, publisher, code } = product;
  const filingTitle = getFilingTitle(title);
  const titlePrefix = title.slice(0, title.length - filingTitle.length);
  return normalizeSearchText([filingTitle, titlePrefix, author, publisher, code].join('\n'));
}

/** Splits `query` into normalized terms. A hyphenated ISBN or an ISBN-10 matches the stored code. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter((term) => term !== '')
    .map((term) => normalizeCodeTerm(getFilingTitle(term)));
}

function normalizeCodeTerm(term: string): string {
  const digits = term.replaceAll('-', '');
  // The stored ISBN-13 contains the ISBN-10 without its check digit.
  if (digits.length === 10 && parseProductCode(digits).isValid) return digits.slice(0, 9);
  return /^97[89]\d*$/.test(digits) ? digits : term;
}
