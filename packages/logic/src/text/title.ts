const LEADING_PUNCTUATION_PATTERN = /^[\s'"‘“«„¿¡([「『〈《（【#*….]+(?=\S)/;
const LEADING_ARTICLE_PATTERN = /^(the|an?)\s+/i;

/** Returns `title` from the word under which a bookseller files it: "The Hobbit" gives "Hobbit". */
export function getFilingTitle(title: string): string {
  return title.replace(LEADING_PUNCTUATION_PATTERN, '').replace(LEADING_ARTICLE_PATTERN, '');
}
