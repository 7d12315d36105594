import { splitNormalizedWords } from '@/lib/text/normalize-text';

const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 12;

/** Marks the start of each number with "#", so that a number in a query matches only there. */
function joinWords(words: string[]): string {
  return words.join(' ').replace(/(^| )(?=\d)/g, '$1#');
}

/** Lets "023/1K/0412" be found as "0231K0412" and as "412" too. */
function getReferenceVariants(reference: string): string[] {
  const words = splitNormalizedWords(reference);
  return [words, [words.join('')], words.map((word) => word.replace(/^0+/, ''))].map(joinWords);
}

/** Returns the text that `getSearchTerms` is matched against. */
export function buildSearchText(references: string[], texts: string[]): string {
  const fields = [
    ...references.flatMap(getReferenceVariants),
    ...texts.map((text) => joinWords(splitNormalizedWords(text))),
  ];
  return [...new Set(fields)].join(' | ');
}

/**
 * Returns the substrings that a search text must all contain. Letters match anywhere in a word, so that "jacke" finds
 * "Lederjacke"; a number matches only the start of one. Punctuation joins words to a phrase, as in "23/2".
 */
export function getSearchTerms(query: string): string[] {
  return query
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .map((token) => joinWords(splitNormalizedWords(token)))
    .filter((term) => term !== '')
    .slice(0, MAX_TERM_COUNT);
}
