import { tokenizeText } from '@/models/addresses/query/tokenize';

/** Keeps word masks within 31 bits. */
const MAX_WORD_COUNT = 16;
const EXPANDED_STREET_TYPES = new Map([
  ['str', 'strasse'],
  ['pl', 'platz'],
]);
const ABBREVIATION_LENGTHS = new Map([...EXPANDED_STREET_TYPES].map(([short, long]) => [long, short.length]));

export interface IndexedName {
  words: string[];
  /** The words joined without spaces. */
  text: string;
  /** The offset in `text` of each word, followed by the length of `text`. */
  offsets: number[];
  /** The offsets at which a word, or its usual abbreviation, is complete. */
  completeEnds: number[];
}

/** Returns the stored form of a name: "Max-Brauer-Str." gives "max braur strasse". */
export function getNameWords(name: string): string {
  return tokenizeText(name.normalize('NFKC'))
    .slice(0, MAX_WORD_COUNT)
    .map(({ text }) => EXPANDED_STREET_TYPES.get(text) ?? text)
    .join(' ');
}

/** Returns a key that all spellings of one name share, with or without spaces and hyphens. */
export function getNameKey(nameWords: string): string {
  return nameWords.replaceAll(' ', '');
}

/** Unlike normalisation, this keeps "Höhnerkamp" apart from "Hohnerkamp". */
export function transcribeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replaceAll('\u0308', 'e').replaceAll('ß', 'ss');
}

export function createIndexedName(nameWords: string): IndexedName {
  const words = nameWords.split(' ');
  const offsets = [0];
  const completeEnds: number[] = [];
  for (const word of words) {
    const start = offsets[offsets.length - 1];
    const abbreviationLength = ABBREVIATION_LENGTHS.get(word);
    if (abbreviationLength !== undefined) {
      completeEnds.push(start + abbreviationLength);
    }
    completeEnds.push(start + word.length);
    offsets.push(start + word.length);
  }
  return { words, text: words.join(''), offsets, completeEnds };
}
