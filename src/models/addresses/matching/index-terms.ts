import { getDeletionVariants, getEditDistance } from '@/lib/text/edit-distance';
import { createIndexedName } from '@/models/addresses/matching/indexed-name';
import { MIN_CORRECTED_PREFIX_LENGTH } from '@/models/addresses/matching/match-phrase';
import { getSoundKey } from '@/models/addresses/matching/sound-key';
import type { Phrase, SearchQuery } from '@/models/addresses/query/parse-query';
import type { TokenMask } from '@/models/addresses/query/token-mask';
import { FILLER_WORDS, isGenericWord } from '@/models/addresses/query/vocabulary';

/** Terms are cut to this length, which bounds the number of variants. Ranking compares the whole name. */
const TERM_LENGTH = 12;
/** Sorts before all letters and digits, so the ranges of spelling variants never include sound variants. */
const SOUND_VARIANT_MARKER = '#';
const MIN_SOUND_KEY_LENGTH = 4;
const MAX_CORRECTED_TERM_COUNT = 16;

export interface IndexTerm {
  term: string;
  /** Keys under which a misspelt query finds `term`. */
  variants: string[];
}

/** The beginning of index terms, and the tokens of the query that it stands for. */
export interface TermPrefix {
  prefix: string;
  mask: TokenMask;
}

const cutTerm = (text: string) => text.slice(0, TERM_LENGTH);

function getVariants(text: string, soundKey: string): string[] {
  const term = cutTerm(text);
  const spellingVariants = term.length >= MIN_CORRECTED_PREFIX_LENGTH ? [term, ...getDeletionVariants(term)] : [term];
  return soundKey.length >= MIN_SOUND_KEY_LENGTH
    ? [...spellingVariants, cutTerm(SOUND_VARIANT_MARKER + soundKey)]
    : spellingVariants;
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
    return [{ term: cutTerm(rest), variants: /^\d+$/.test(rest) ? [] : getVariants(rest, getSoundKey(rest)) }];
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
    return numbers.every(({ firstToken }) => firstToken !== phrase.firstToken);
  }
  const next = tokens.at(phrase.firstToken + 1);
  const isShortOrGeneric = phrase.text.length <= 2 || FILLER_WORDS.has(phrase.text);
  return !isShortOrGeneric || next === undefined || next.isNumber;
}

/** Returns the phrases worth looking up, longest first, one for each distinct term prefix. */
export function getLookupPhrases(query: SearchQuery): Phrase[] {
  const phrasesByPrefix = new Map<string, Phrase>();
  for (const phrase of query.phrases) {
    if (canBeginName(phrase, query) && !phrasesByPrefix.has(cutTerm(phrase.text))) {
      phrasesByPrefix.set(cutTerm(phrase.text), phrase);
    }
  }
  return [...phrasesByPrefix.values()].sort((first, second) => second.text.length - first.text.length);
}

export function getTermPrefix({ text, mask }: Phrase): TermPrefix {
  return { prefix: cutTerm(text), mask };
}

/** Returns the beginnings of the variants of all terms within one edit of a phrase, or of the same sound. */
export function getVariantPrefixes(phrases: Phrase[]): string[] {
  const correctablePhrases = phrases.filter(({ maxEditCount }) => maxEditCount > 0);
  return [...new Set(correctablePhrases.flatMap(({ text, soundKey }) => getVariants(text, soundKey)))];
}

function isCorrectionOf(term: string, phrase: Phrase): boolean {
  const prefix = cutTerm(phrase.text);
  if (phrase.maxEditCount === 0 || term.length < prefix.length - 3 || term.startsWith(prefix)) {
    return false;
  }
  // Cutting both strings to `TERM_LENGTH` can turn one insertion or deletion into two edits.
  const maxEditCount = prefix.length === TERM_LENGTH ? 2 : 1;
  const lengths = [prefix.length, prefix.length - 1, prefix.length + 1];
  return (
    lengths.some((length) => getEditDistance(prefix, term.slice(0, length), maxEditCount) <= maxEditCount) ||
    getSoundKey(term).startsWith(phrase.soundKey.slice(0, TERM_LENGTH / 2))
  );
}

/** Keeps those of `terms` that correct a phrase. Corrections of longer phrases are more telling and come first. */
export function selectCorrections(terms: string[], phrases: Phrase[]): TermPrefix[] {
  const corrections = new Map<string, TermPrefix>();
  for (const phrase of phrases) {
    for (const term of terms) {
      if (corrections.size < MAX_CORRECTED_TERM_COUNT && !corrections.has(term) && isCorrectionOf(term, phrase)) {
        corrections.set(term, { prefix: term, mask: phrase.mask });
      }
    }
  }
  return [...corrections.values()];
}
