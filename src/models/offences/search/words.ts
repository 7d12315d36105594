import { stemmer } from '@orama/stemmers/german';

import { normalizeText } from '@/lib/text/normalize-text';

const WORD_PATTERN = /[a-z]+|\d+(?:,\d+)?/g;
const NEGATING_PREFIX = /\bun(?=angeschnallt|beleuchtet|gesichert|versichert)/g;

/** The first parts of separable verbs, as in "ab|biegen". */
export const VERB_PARTICLES =
  'ab an auf aus ein vor zu nach mit weg durch um fest frei raus rein los hoch vorbei weiter zuruck'.split(' ');

const PARTICLE = `(${VERB_PARTICLES.join('|')})`;
const PARTICIPLE = new RegExp(`^${PARTICLE}?ge(?!lb|hw|gen|ne)(.{3,}(?:t|en)(?:e[mnrs]?)?)$`);
const ZU_INFINITIVE = new RegExp(`^${PARTICLE}zu(.{3,}n)$`);
const VERB_ENDING = /^(.{2,}?(?:[^c]h|[bdfgklmnprsz]))(?:e?t)+(?:e[mnrs]?)?$/;
const NOUN_ENDING = /^(.{4,})ung(?:en)?$/;

/** Returns the normalised words and numbers in `text`. "ungesichert" gives "nicht" and "gesichert". */
export function splitWords(text: string): string[] {
  return normalizeText(text).replace(NEGATING_PREFIX, 'nicht ').match(WORD_PATTERN) ?? [];
}

/** The Snowball stemmer leaves "geparkt" and "parkt" apart from "parken", so verb forms are reduced first. */
export function stemWord(word: string): string {
  return stemmer(
    word
      .replace(PARTICIPLE, '$1$2')
      .replace(ZU_INFINITIVE, '$1$2')
      .replace(VERB_ENDING, '$1')
      .replace(NOUN_ENDING, '$1'),
  );
}

export function isNumber(word: string): boolean {
  return word[0] <= '9';
}
