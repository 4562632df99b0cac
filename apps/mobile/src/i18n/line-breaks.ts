const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const ZERO_WIDTH_SPACE = '\u200B';

/** A shorter text fits on one line. */
const MIN_WRAPPING_LENGTH = 10;
const JAPANESE_CHARACTER_PATTERN = /[ぁ-ヶ一-龥]/;
const JAPANESE_WORD_PATTERNS = [
  // A date: 2027年2月8日まで
  /(\d+年)?\d+月\d+日(まで)?/g,
  // The verb that ends the last sentence, with its prefix: お問い合わせください。
  /[おご]?\d*([一-龥][いきしり])?[一-龥]{0,4}[ぁ-ん]{1,7}[。？]$/,
  // The last characters of an earlier sentence, or of a phrase: ます。
  /[ぁ-ん]{2}。|[ぁ-ん一-龥]{2,4}$/g,
  // A katakana word: スキャナー
  /[ァ-ヶー]{2,7}/g,
  // A small hiragana, which must not start a line, and the character before it: なっ
  /[ぁ-ん一-龥][っゃゅょ]/g,
];

export function preventSpaceBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

/** Keeps a range such as "M–Z" on one line. */
export function preventRangeBreaks(text: string): string {
  return text.replace(/\b\w[–-]\w\b/g, joinCharacters);
}

/** Japanese wraps between any two characters. This keeps dates, endings and loanwords whole. */
export function preventJapaneseBreaks(text: string): string {
  if (text.length < MIN_WRAPPING_LENGTH || !JAPANESE_CHARACTER_PATTERN.test(text)) return text;
  return JAPANESE_WORD_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, joinCharacters),
    text,
  );
}

/** Lets an e-mail address in `text` wrap before its @ sign or a dot, instead of inside a word. */
export function allowEmailBreaks(text: string): string {
  return text.replace(/\S+@\S+/g, (address) => address.replace(/[@.]\w/g, `${ZERO_WIDTH_SPACE}$&`));
}

function joinCharacters(text: string): string {
  return Array.from(text).join(WORD_JOINER);
}
