import { getEditDistance } from '@/lib/text/edit-distance';
import { COSTS } from '@/models/addresses/matching/costs';
import type { IndexedName } from '@/models/addresses/matching/indexed-name';
import { getSoundKey } from '@/models/addresses/matching/sound-key';
import type { Phrase } from '@/models/addresses/query/parse-query';
import { STREET_TYPES } from '@/models/addresses/query/vocabulary';

/** A shorter phrase with a typo resembles the beginning of too many names. */
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const FILTER_LENGTH = 10;
const MAX_FILTER_MISS_COUNT = 3;
const MIN_TWICE_CORRECTED_LENGTH = 6;
/** "Meyer" and "Mair", or "Phillipp" and "Filip", differ by at most this many letters in length. */
const MAX_SOUND_LENGTH_DIFFERENCE = 3;

/** A phrase of the query aligned with consecutive words of a name. */
export interface PhraseMatch {
  phrase: Phrase;
  firstWord: number;
  lastWord: number;
  cost: number;
  isCorrected: boolean;
}

interface Correction {
  end: number;
  cost: number;
}

function createMatch(phrase: Phrase, name: IndexedName, firstWord: number, { end, cost }: Correction): PhraseMatch {
  let lastWord = firstWord;
  while (name.offsets[lastWord + 1] < end) {
    lastWord += 1;
  }
  if (name.completeEnds.includes(end)) {
    return { phrase, firstWord, lastWord, cost, isCorrected: cost > 0 };
  }
  if (phrase.isWholeWord) {
    // "Oststraße" is another name than "Osterstraße", not its beginning.
    return { phrase, firstWord, lastWord, cost: cost + COSTS.edit + COSTS.prefix, isCorrected: true };
  }
  const endsInStreetType = lastWord > firstWord && STREET_TYPES.has(name.words[lastWord]);
  return {
    phrase,
    firstWord,
    lastWord,
    cost: cost + (endsInStreetType ? COSTS.streetTypePrefix : COSTS.prefix),
    isCorrected: cost > 0,
  };
}

/** A cheap filter: from the first difference on, most letters must still occur at about the same position. */
function isSimilar({ text }: Phrase, nameText: string, start: number): boolean {
  let index = 0;
  while (text[index] === nameText[start + index]) {
    index += 1;
  }
  const end = Math.min(text.length, index + FILTER_LENGTH);
  let remainingMissCount = Math.min(MAX_FILTER_MISS_COUNT, Math.floor(text.length / 2) - 1);
  for (; index < end && remainingMissCount >= 0; index += 1) {
    const position = nameText.indexOf(text[index], Math.max(start, start + index - 2));
    if (position < 0 || position > start + index + 2) {
      remainingMissCount -= 1;
    }
  }
  return remainingMissCount >= 0;
}

/** Compares `phrase` with whole words by spelling, by sound, and by sound with one typo. */
function getCorrectionCost({ text, soundKey, maxEditCount }: Phrase, words: string): number {
  const editCount = getEditDistance(text, words, maxEditCount);
  const soundEditCount = getEditDistance(soundKey, getSoundKey(words), 1);
  if (soundEditCount === 0) {
    return COSTS.soundAlike + (editCount > 1 ? COSTS.distantSpelling : 0);
  }
  const editCost = editCount <= maxEditCount ? editCount * COSTS.edit : Infinity;
  const isSoundWithTypo = soundEditCount === 1 && text.length >= MIN_TWICE_CORRECTED_LENGTH;
  return isSoundWithTypo ? Math.min(editCost, COSTS.soundAlike + COSTS.edit) : editCost;
}

function findWordCorrection(phrase: Phrase, name: IndexedName, start: number): Correction | null {
  let best = { end: start, cost: Infinity };
  for (const end of name.completeEnds) {
    if (end > start && Math.abs(end - start - phrase.text.length) <= MAX_SOUND_LENGTH_DIFFERENCE) {
      const cost = getCorrectionCost(phrase, name.text.slice(start, end));
      best = cost < best.cost ? { end, cost } : best;
    }
  }
  return best.cost < Infinity ? best : null;
}

function findPrefixCorrection(phrase: Phrase, name: IndexedName, start: number): Correction | null {
  const phraseEnd = start + phrase.text.length;
  if (phrase.text.length < MIN_CORRECTED_PREFIX_LENGTH || phrase.isWholeWord || phraseEnd > name.text.length) {
    return null;
  }
  if (getSoundKey(name.text.slice(start, phraseEnd + MAX_SOUND_LENGTH_DIFFERENCE)).startsWith(phrase.soundKey)) {
    return { end: Math.min(phraseEnd, name.text.length - 1), cost: COSTS.soundAlike };
  }
  const end = [phraseEnd, phraseEnd - 1, phraseEnd + 1].find(
    (offset) => getEditDistance(phrase.text, name.text.slice(start, offset), 1) <= 1,
  );
  return end === undefined ? null : { end, cost: COSTS.edit };
}

function findCorrection(phrase: Phrase, name: IndexedName, start: number): Correction | null {
  const wordCorrection = findWordCorrection(phrase, name, start);
  const isSingleCorrection = wordCorrection !== null && wordCorrection.cost <= COSTS.edit;
  return isSingleCorrection ? wordCorrection : (findPrefixCorrection(phrase, name, start) ?? wordCorrection);
}

/** Aligns `phrase` with `name` from the word `firstWord` on: exactly, as a prefix, by sound or with typos. */
export function matchPhrase(phrase: Phrase, name: IndexedName, firstWord: number): PhraseMatch | null {
  const start = name.offsets[firstWord];
  const end = start + phrase.text.length;
  if (name.text.startsWith(phrase.text, start)) {
    const splitsNumber = name.text[end - 1] <= '9' && !name.completeEnds.includes(end);
    return splitsNumber ? null : createMatch(phrase, name, firstWord, { end, cost: 0 });
  }
  if (
    phrase.maxEditCount === 0 ||
    end > name.text.length + MAX_SOUND_LENGTH_DIFFERENCE ||
    !isSimilar(phrase, name.text, start)
  ) {
    return null;
  }
  const correction = findCorrection(phrase, name, start);
  return correction && createMatch(phrase, name, firstWord, correction);
}
