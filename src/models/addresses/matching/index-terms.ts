import { getDeletionVariants } from '@/lib/text/edit-distance';
import { createIndexedName } from '@/models/addresses/matching/indexed-name';
import { getSoundKey } from '@/models/addresses/matching/sound-key';
import type { Phrase, SearchQuery } from '@/models/addresses/query/parse-query';
import type { TokenMask } from '@/models/addresses/query/token-mask';
import { FILLER_WORDS, isGenericWord } from '@/models/addresses/query/vocabulary';

/** Terms are cut to this length, which bounds the number of variants. Ranking compares the whole name. */
const TERM_LENGTH = 12;
/** Features are listed under longer terms, because many names can begin alike: "Kleingartenverein …". */
const LONG_TERM_LENGTH = 24;
const SOUND_KEY_LENGTH = 9;
/** Sorts before all letters and digits, so the ranges of spelling variants never include sound variants. */
const SOUND_VARIANT_MARKER = '#';
const MIN_VARIANT_LENGTH = 4;
const MAX_LOOKUP_COUNT = 14;

export interface IndexTerm {
  term: string;
  /** Begins with `term`. */
  longTerm: string;
  /** Keys under which a misspelt query finds `term`. */
  variants: string[];
}

/** The beginning of index terms, and the tokens of the query that it stands for. */
export interface TermPrefix {
  prefix: string;
  mask: TokenMask;
}

export interface TermLookup extends TermPrefix {
  variants: string[];
}

const cutTerm = (text: string) => text.slice(0, TERM_LENGTH);
const cutLongTerm = (text: string) => text.slice(0, LONG_TERM_LENGTH);

/** A key and its misspelling with one edit share a variant: the key itself, or the key without one letter. */
function getVariants(text: string, soundKey: string): string[] {
  const addDeletions = (key: string) =>
    [key, ...getDeletionVariants(key)].filter(({ length }) => length >= MIN_VARIANT_LENGTH);
  const soundVariants = addDeletions(soundKey.slice(0, SOUND_KEY_LENGTH)).map(
    (variant) => SOUND_VARIANT_MARKER + variant,
  );
  return [...addDeletions(cutTerm(text)), ...soundVariants];
}

/** Returns the rest of the name from each word that a query can begin with: "maxbraurallee" and "braurallee". */
export function getIndexTerms(nameWords: string): IndexTerm[] {
  const { words, text, offsets } = createIndexedName(nameWords);
  const firstNonFiller = words.findIndex((word) => !FILLER_WORDS.has(word));
  return words.flatMap((word, index) => {
    if (index > 0 && index !== firstNonFiller && isGenericWord(word)) {
      return [];
    }
    const rest = text.slice(offsets[index]);
    const variants = /^\d+$/.test(rest) ? [] : getVariants(rest, getSoundKey(rest));
    return [{ term: cutTerm(rest), longTerm: cutLongTerm(rest), variants }];
  });
}

function canBeginName(phrase: Phrase, { tokens, numbers }: SearchQuery): boolean {
  const token = tokens[phrase.firstToken];
  if (
    token.isCompoundSuffix ||
    numbers.some(({ mask }) => (mask & phrase.mask) === phrase.mask && mask !== phrase.mask)
  ) {
    return false;
  }
  if (phrase.lastToken > phrase.firstToken) {
    return true;
  }
  if (token.isNumber) {
    // The first short number is the house number; others may begin a postcode.
    return numbers[0]?.firstToken !== phrase.firstToken;
  }
  const next = tokens.at(phrase.firstToken + 1);
  const isShortOrGeneric = phrase.text.length <= 2 || FILLER_WORDS.has(phrase.text);
  return !isShortOrGeneric || next === undefined || next.isNumber;
}

/** Returns the phrases worth looking up, one for each distinct term prefix. */
export function getLookupPhrases(query: SearchQuery): Phrase[] {
  const phrasesByPrefix = new Map<string, Phrase>();
  for (const phrase of query.phrases) {
    if (canBeginName(phrase, query) && !phrasesByPrefix.has(cutTerm(phrase.text))) {
      phrasesByPrefix.set(cutTerm(phrase.text), phrase);
    }
  }
  // In a long text, the street is most likely next to the house number.
  const anchor = query.numbers.at(0)?.firstToken ?? 0;
  return [...phrasesByPrefix.values()]
    .sort((first, second) => Math.abs(first.firstToken - anchor) - Math.abs(second.firstToken - anchor))
    .slice(0, MAX_LOOKUP_COUNT);
}

/** Returns the prefix of `phrase`, with the beginnings of the variants of the terms that it may be a misspelling of. */
export function getTermLookup({ text, soundKey, maxEditCount, mask }: Phrase): TermLookup {
  return { prefix: cutTerm(text), mask, variants: maxEditCount > 0 ? getVariants(text, soundKey) : [] };
}

/** Returns the longer prefixes of those `phrases` that exceed a term. */
export function getLongPrefixes(phrases: Phrase[]): TermPrefix[] {
  return phrases
    .filter(({ text }) => text.length > TERM_LENGTH)
    .map(({ text, mask }) => ({ prefix: cutLongTerm(text), mask }));
}
