import { CRIMINAL_OFFENCES } from '@/data/offences/criminal-offences';

import type { CriminalOffence, CriminalOffenceMatch } from '../criminal-offence';
import type { Lexicon, Term } from './lexicon';
import type { ParsedQuery } from './query';
import { getPrimaryTerms } from './search-index';

export type CriminalOffenceMatcher = (query: ParsedQuery) => CriminalOffenceMatch[];

/** Excludes doubtful corrections, barely started words and the parts of a compound that the catalogue knows. */
const MIN_CONFIDENCE = 0.7;

function isCited({ provisions }: CriminalOffence, { citation }: ParsedQuery): boolean {
  return provisions.some(
    ({ law, section }) =>
      // Without a law, a low section number more likely means the StVO.
      section === citation?.section && (citation.law ? citation.law === law.toLowerCase() : law === 'StGB'),
  );
}

/** Adds the words of the criminal offences to `lexicon`, so that they are completed and corrected like others. */
export function createCriminalOffenceMatcher(lexicon: Lexicon): CriminalOffenceMatcher {
  const parseTerms = (text: string) => getPrimaryTerms(lexicon.addText(text));
  const rules = CRIMINAL_OFFENCES.map((criminalOffence) => ({
    criminalOffence,
    phrases: criminalOffence.phrases.split(', ').map(parseTerms),
    hints: criminalOffence.hints?.split(', ').map(parseTerms) ?? [],
    exceptions: parseTerms(criminalOffence.exceptions ?? ''),
  }));
  const [bicycleTerm] = parseTerms('Fahrrad');

  return (query) => {
    const terms = new Set(
      query.clauses.filter(({ confidence }) => confidence >= MIN_CONFIDENCE).map((clause) => clause.terms[0]),
    );
    const isInQuery = (phrase: Term[]) => phrase.every((term) => terms.has(term));
    const { bloodAlcohol = 0 } = query.measures;

    return rules.flatMap(({ criminalOffence, phrases, hints, exceptions }) => {
      const alcoholLimit =
        criminalOffence.bloodAlcoholLimits?.[terms.has(bicycleTerm) ? 'bicycle' : 'motorVehicle'] ?? Infinity;
      const isExcepted = exceptions.some((term) => terms.has(term));
      const isCertain =
        isCited(criminalOffence, query) || bloodAlcohol >= alcoholLimit || (!isExcepted && phrases.some(isInQuery));
      return isCertain || (!isExcepted && hints.some(isInQuery)) ? [{ criminalOffence, isCertain }] : [];
    });
  };
}
