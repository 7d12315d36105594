import { getEditDistance } from '@/lib/text/edit-distance';

import type { Term } from './lexicon';
import type { SearchIndex } from './search-index';
import { isNumber, splitWords, VERB_PARTICLES } from './words';

/** One meaning of a query. A text satisfies it with any of its terms. */
export interface Clause {
  terms: Term[];
  /** From 0 to 1: how sure it is that the query has this meaning. */
  confidence: number;
}

/** A completion's confidence rises from this value to 1 with the share of the word that has been typed. */
const MIN_COMPLETION_CONFIDENCE = 0.3;
const COMPOUND_PART_CONFIDENCE = 0.8;
/** The parts of a word that the catalogue contains as a whole only widen the results. */
const KNOWN_COMPOUND_PART_CONFIDENCE = 0.4;
const NUMBER_CONFIDENCE = 0.5;

const MAX_COMPLETION_COUNT = 12;
const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_INNER_PREFIX_LENGTH = 5;

const CONJUNCTIONS = ['und', 'ohne', 'obwohl', 'weil', 'trotz'];

interface ResolvedWord {
  word: string;
  /** Other words that may be meant. */
  alternatives: string[];
  confidence: number;
}

function getGroupCount(index: SearchIndex, word: string): number {
  return index.groupsByTerm.get(index.lexicon.findTerms(word)[0])?.length ?? 0;
}

function findCompletions(index: SearchIndex, prefix: string): string[] {
  return (index.wordsByInitial.get(prefix[0]) ?? []).filter((word) => word.startsWith(prefix));
}

/** Returns the known words that are the fewest edits away. The first letter is trusted unless no word fits. */
function findCorrections(index: SearchIndex, word: string, maxDistance: number): string[] {
  for (let distance = 1; distance <= maxDistance; distance += 1) {
    const isClose = (candidate: string) =>
      Math.abs(candidate.length - word.length) <= distance && getEditDistance(word, candidate, distance) <= distance;
    const corrections = (index.wordsByInitial.get(word[0]) ?? []).filter(isClose);
    if (corrections.length > 0) {
      return corrections;
    }
  }
  if (word.length <= MIN_CORRECTED_LENGTH + 1) {
    return [];
  }
  const endings = [word, word.slice(1)];
  const withOtherInitial = [...index.wordsByInitial.keys()].flatMap((initial) =>
    endings.map((ending) => initial + ending),
  );
  return [word.slice(1), word[1] + word[0] + word.slice(2), ...withOtherInitial].filter((candidate) =>
    index.lexicon.hasSpelling(candidate),
  );
}

function chooseWord(index: SearchIndex, candidates: string[], confidence: number): ResolvedWord[] {
  const [word, ...alternatives] = candidates
    .map((candidate) => ({ candidate, groupCount: getGroupCount(index, candidate) }))
    .sort((first, second) => second.groupCount - first.groupCount)
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({ candidate }) => candidate);
  return word === undefined ? [] : [{ word, alternatives, confidence }];
}

/** Replaces an unknown word with the known words that are most likely meant; with none if it resembles nothing. */
function resolveUnknownWord(index: SearchIndex, word: string, isLastWord: boolean): ResolvedWord[] {
  const completions = isLastWord || word.length >= MIN_INNER_PREFIX_LENGTH ? findCompletions(index, word) : [];
  if (completions.length > 0) {
    const typedShare = word.length / completions[0].length;
    return chooseWord(index, completions, MIN_COMPLETION_CONFIDENCE + (1 - MIN_COMPLETION_CONFIDENCE) * typedShare);
  }
  if (word.length < MIN_CORRECTED_LENGTH) {
    return [];
  }
  // A short word that is one edit from a known one is often just another word.
  const correctionConfidence = 1 - 2 / word.length;
  const closeCorrections = findCorrections(index, word, 1);
  if (closeCorrections.length > 0) {
    return chooseWord(index, closeCorrections, correctionConfidence);
  }
  const toParts = (parts: string[]) =>
    parts.map((part) => ({ word: part, alternatives: [], confidence: COMPOUND_PART_CONFIDENCE }));
  const parts = index.lexicon.splitCompound(word);
  if (parts.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS) {
    return toParts(parts);
  }
  const corrections = findCorrections(index, word, 2);
  return corrections.length > 0
    ? chooseWord(index, corrections, correctionConfidence ** 2)
    : toParts(findKnownEnds(index, word));
}

/** Returns the longest known start and end of a compound whose other part is unknown, such as "Kaugummi|reifen". */
function findKnownEnds(index: SearchIndex, word: string): string[] {
  const lengths = Array.from({ length: word.length - 7 }, (_, offset) => word.length - 3 - offset);
  const starts = lengths.map((length) => word.slice(0, length));
  const ends = lengths.map((length) => word.slice(-length));
  return [starts, ends].flatMap((parts) => parts.find((part) => index.lexicon.hasSpelling(part)) ?? []);
}

/** Joins words that were typed apart, such as "Rettungs Gasse". */
function joinSplitCompounds(index: SearchIndex, words: string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1) ?? '';
    if (previousWord.length >= 4 && word.length >= 3 && index.lexicon.hasSpelling(previousWord + word)) {
      joinedWords[joinedWords.length - 1] += word;
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

/** Rejoins a separable verb whose particle ends a part of the sentence: "rollt weg" gives "wegrollt". */
function joinSeparableVerb(index: SearchIndex, words: string[]): string[] {
  const particleIndex = words.findIndex(
    (word, wordIndex) =>
      VERB_PARTICLES.includes(word) && (wordIndex === words.length - 1 || CONJUNCTIONS.includes(words[wordIndex + 1])),
  );
  const particle = words[particleIndex];
  const verb = words.find(
    (word, wordIndex) =>
      wordIndex < particleIndex && /t(?:en?)?$/.test(word) && index.lexicon.findTerms(particle + word).length > 0,
  );
  return verb === undefined
    ? words
    : words.flatMap((word, wordIndex) => (wordIndex === particleIndex ? [] : word === verb ? particle + verb : word));
}

/** Turns free text into clauses. It completes the last word, corrects typing errors and splits compounds. */
export function parseClauses(index: SearchIndex, text: string): Clause[] {
  const { lexicon } = index;
  const words = joinSeparableVerb(index, joinSplitCompounds(index, splitWords(text)));
  const resolutions = words.map((word, wordIndex) =>
    isNumber(word) || lexicon.isKnownWord(word)
      ? [{ word, alternatives: [], confidence: 1 }]
      : resolveUnknownWord(index, word, wordIndex === words.length - 1),
  );
  const resolvedWords = resolutions.flat();

  const clauses = lexicon.tokenize(resolvedWords.map(({ word }) => word)).flatMap(({ wordIndex, terms, plainWord }) => {
    const { alternatives, confidence } = resolvedWords[wordIndex];
    const parts = plainWord === null ? [] : lexicon.splitCompound(plainWord);
    return [
      {
        terms: [...new Set([...terms, ...alternatives.flatMap((word) => lexicon.findTerms(word))])],
        confidence: plainWord !== null && isNumber(plainWord) ? NUMBER_CONFIDENCE : confidence,
      },
      ...parts.map((part) => ({
        terms: lexicon.findTerms(part),
        confidence: confidence * KNOWN_COMPOUND_PART_CONFIDENCE,
      })),
    ].filter((clause) => clause.terms.length > 0);
  });
  // In "barfuß gefahren" the unknown word is the subject, and the weak one alone would match unrelated offences.
  const hasUnknownWord = resolutions.some((resolution) => resolution.length === 0);
  return hasUnknownWord && clauses.every(({ terms }) => lexicon.weakTerms.has(terms[0])) ? [] : clauses;
}
