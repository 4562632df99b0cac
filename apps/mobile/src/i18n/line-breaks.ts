const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const ZERO_WIDTH_SPACE = '\u200B';

/** A shorter text fits on one line. */
const MIN_WRAPPING_LENGTH = 10;
const JAPANESE_DATE_PATTERN = /(\d+年)?\d+月\d+日(まで)?/g;
/** The last word of a sentence (kanji, hiragana suffix, punctuation), or the end of a phrase. */
const JAPANESE_ENDING_PATTERN = /[一-龥]{0,2}[ぁ-ん]{1,7}[。？]|[ぁ-ん一-龥]{2,4}$/g;
/** Small kana and the long vowel mark, which must not start a line, with the preceding character. */
const JAPANESE_SYLLABLE_PATTERN = /[ぁ-ヶ一-龥][っゃゅょァィゥェォッャュョー]+/g;

export function preventSpaceBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

/** Keeps a range such as "M–Z" on one line. */
export function preventRangeBreaks(text: string): string {
  return text.replace(/\b\w[–-]\w\b/g, joinCharacters);
}

/** Japanese wraps between any two characters. This keeps dates, endings and syllables whole. */
export function preventJapaneseBreaks(text: string): string {
  if (text.length < MIN_WRAPPING_LENGTH) return text;
  return text
    .replace(JAPANESE_DATE_PATTERN, joinCharacters)
    .replace(JAPANESE_ENDING_PATTERN, joinCharacters)
    .replace(JAPANESE_SYLLABLE_PATTERN, joinCharacters);
}

/** Lets an e-mail address in `text` wrap before its @ sign or a dot, instead of inside a word. */
export function allowEmailBreaks(text: string): string {
  return text.replace(/\S+@\S+/g, (address) => address.replace(/[@.]\w/g, `${ZERO_WIDTH_SPACE}$&`));
}

function joinCharacters(text: string): string {
  return Array.from(text).join(WORD_JOINER);
}
