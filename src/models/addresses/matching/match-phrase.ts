import { getEditDistance } from '@/lib/text/edit-distance';
import { COSTS } from '@/models/addresses/matching/costs';
import type { IndexedName } from '@/models/addresses/matching/indexed-name';
import { getSoundKey } from '@/models/addresses/matching/sound-key';
import type { Phrase } from '@/models/addresses/query/parse-query';
import { STREET_TYPES } from '@/models/addresses/query/vocabulary';

/** A shorter phrase with a typo resembles the beginning of too many names. */
export const MIN_CORRECTED_PREFIX_LENGTH = 5;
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
  const prefixCost =
    lastWord > firstWord && STREET_TYPES.has(name.words[lastWord]) ? COSTS.streetTypePrefix : COSTS.prefix;
  return {
    phrase,
    firstWord,
    lastWord,
    cost: name.completeEnds.includes(end) ? cost : cost + prefixCost,
    isCorrected: cost > 0,
  };
}

/** One of the first two letters survives any single edit; "Philipp" and "Filip" share the first sound. */
function hasSimilarStart({ text }: Phrase, nameText: string, start: number): boolean {
  const first = nameText[start];
  const second = nameText[start + 1];
  return (
    text[0] === first ||
    text[1] === second ||
    text[0] === second ||
    text[1] === first ||
    text[1] === 'h' ||
    second === 'h'
  );
}

function getCorrectionCost(phrase: Phrase, nameText: string, maxEditCount: number): number {
  const editCount = getEditDistance(phrase.text, nameText, maxEditCount);
  return editCount > maxEditCount ? Infinity : editCount * COSTS.edit;
}

function findCorrection(phrase: Phrase, name: IndexedName, start: number): Correction | null {
  const phraseEnd = start + phrase.text.length;
  const soundsAlike = getSoundKey(name.text.slice(start, phraseEnd + MAX_SOUND_LENGTH_DIFFERENCE)).startsWith(
    phrase.soundKey,
  );
  const best = { end: 0, cost: Infinity };
  for (const end of name.completeEnds) {
    if (end > start && Math.abs(end - phraseEnd) <= MAX_SOUND_LENGTH_DIFFERENCE) {
      const nameText = name.text.slice(start, end);
      const isSameSound = soundsAlike && getSoundKey(nameText) === phrase.soundKey;
      const editCost = getCorrectionCost(phrase, nameText, phrase.maxEditCount);
      // Among names that sound alike, the closer spelling wins.
      const cost = isSameSound ? COSTS.soundAlike + (editCost > COSTS.edit ? COSTS.streetTypePrefix : 0) : editCost;
      if (cost < best.cost) {
        best.end = end;
        best.cost = cost;
      }
    }
  }
  if (best.cost <= COSTS.edit || phrase.text.length < MIN_CORRECTED_PREFIX_LENGTH) {
    return best.cost < Infinity ? best : null;
  }
  if (soundsAlike) {
    return { end: Math.min(phraseEnd, name.text.length - 1), cost: COSTS.soundAlike };
  }
  for (const end of [phraseEnd, phraseEnd - 1, phraseEnd + 1]) {
    if (end < name.text.length && getCorrectionCost(phrase, name.text.slice(start, end), 1) < Infinity) {
      return { end, cost: COSTS.edit };
    }
  }
  return best.cost < Infinity ? best : null;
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
    !hasSimilarStart(phrase, name.text, start)
  ) {
    return null;
  }
  const correction = findCorrection(phrase, name, start);
  return correction && createMatch(phrase, name, firstWord, correction);
}
