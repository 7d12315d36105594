import { normalizeText, removeDiacritics } from '@/lib/text/normalize-text';
import { CATEGORY_WORDS, STREET_TYPES } from '@/models/addresses/query/vocabulary';

export interface Token {
  /** Normalised letters, or digits. */
  text: string;
  /** Like `text`, but with the "e" of "ae", "oe" and "ue", which a typo or a joined word can produce too. */
  literalText: string;
  isNumber: boolean;
  /** True for a street type that was split off a compound, such as "weg" in "Heußweg". */
  isCompoundSuffix: boolean;
  /** The source text between the previous word and this one. */
  separator: string;
  /** The source range of the word; both parts of a compound share it. */
  start: number;
  end: number;
}

const WORD_PATTERN = /[\p{L}\p{M}\u00ad]+|\d+/gu;
const MIN_STEM_LENGTH = 3;
const COMPOUND_SUFFIXES = [...STREET_TYPES, 'bruecke'];

function splitCompound(word: string): string[] {
  const suffix = COMPOUND_SUFFIXES.find((type) => word.length >= type.length + MIN_STEM_LENGTH && word.endsWith(type));
  // "Parkplatz" names a category, not a square.
  return suffix === undefined || CATEGORY_WORDS.parking.has(word) ? [word] : [word.slice(0, -suffix.length), suffix];
}

/** Splits a query or a name into words and numbers: "Heußweg 12a" gives "heuss", "weg", "12", "a". */
export function tokenizeText(source: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const { 0: word, index: start } of source.matchAll(WORD_PATTERN)) {
    const literalWord = removeDiacritics(word);
    if (literalWord === '') {
      continue;
    }
    const end = start + word.length;
    const isNumber = word[0] <= '9';
    for (const [index, literalText] of splitCompound(literalWord).entries()) {
      const separator = index === 0 ? source.slice(previousEnd, start) : '';
      tokens.push({
        text: normalizeText(literalText),
        literalText,
        isNumber,
        isCompoundSuffix: index > 0,
        separator,
        start,
        end,
      });
    }
    previousEnd = end;
  }
  return tokens;
}
