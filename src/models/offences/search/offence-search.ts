import type { IsoDate } from '@/lib/berlin-time';

import type { OffenceCatalogue } from '../catalogue';
import type { CriminalOffenceMatch } from '../criminal-offence';
import { EMPTY_FILTER, matchesFilter, type OffenceFilter } from '../filter';
import type { Offence } from '../offence';
import { type Citation, createCitationPattern } from './citations';
import { createCriminalOffenceMatcher } from './criminal-offence-matcher';
import { Lexicon } from './lexicon';
import type { Measures } from './measures';
import { type ParsedQuery, parseQuery } from './query';
import { FREQUENCY_FACTORS, type ScoredOffence, scoreOffences } from './ranking';
import { buildSearchIndex, type SearchIndex } from './search-index';

export interface OffenceSearchResult {
  criminalOffences: CriminalOffenceMatch[];
  /** Best first. Empty when the query names a criminal offence. */
  offences: Offence[];
  /** What the catalogue has on the subject of a query that names a criminal offence. */
  relatedOffences: Offence[];
  /** The values that were read from the query. */
  measures: Measures;
}

export type OffenceSearch = (query: string, filter?: OffenceFilter) => OffenceSearchResult;

/** Lower the second, third and all later offences of a group, so that its variants do not crowd out other groups. */
const SIBLING_FACTORS = [1, 0.82, 0.68, 0.6, 0.55, 0.5];
/** Applies where a provision is cited, but not as the first one, which names the rule that was broken. */
const SECONDARY_CITATION_FACTOR = 0.2;

function compareScores(first: ScoredOffence, second: ScoredOffence): number {
  return second.score - first.score;
}

function mergeGroups(scoredGroups: ScoredOffence[][], filter: OffenceFilter): Offence[] {
  const merged: ScoredOffence[] = [];
  for (const scoredOffences of scoredGroups) {
    scoredOffences
      .filter(({ offence }) => matchesFilter(offence, filter))
      .sort(compareScores)
      .forEach(({ offence, score }, rank) => {
        merged.push({ offence, score: score * SIBLING_FACTORS[Math.min(rank, SIBLING_FACTORS.length - 1)] });
      });
  }
  return merged.sort(compareScores).map(({ offence }) => offence);
}

function scoreByFrequency({ groups }: OffenceCatalogue): ScoredOffence[][] {
  return groups.map((group) =>
    group.offences.map((offence) => ({ offence, score: FREQUENCY_FACTORS[group.frequency] })),
  );
}

function restrictToCitation(scoredGroups: ScoredOffence[][], citation: Citation): ScoredOffence[][] {
  const pattern = createCitationPattern(citation);
  return scoredGroups.map((scoredOffences) =>
    scoredOffences.flatMap(({ offence, score }) => {
      const position = offence.legalBasis.search(pattern);
      return position < 0 ? [] : { offence, score: position === 0 ? score : score * SECONDARY_CITATION_FACTOR };
    }),
  );
}

function findByText(
  index: SearchIndex,
  { clauses, measures, citation }: ParsedQuery,
  filter: OffenceFilter,
): Offence[] {
  const scoredGroups = scoreOffences(index, clauses, measures);
  if (citation === null) {
    return mergeGroups(scoredGroups, filter);
  }
  const offences = mergeGroups(restrictToCitation(scoredGroups, citation), filter);
  if (offences.length > 0) {
    return offences;
  }
  return mergeGroups(restrictToCitation(scoreByFrequency(index.catalogue), citation), filter);
}

function findByCode({ offences }: OffenceCatalogue, codePrefix: string, filter: OffenceFilter): Offence[] {
  return offences
    .filter((offence) => offence.code.startsWith(codePrefix) && matchesFilter(offence, filter))
    .sort((first, second) => Number(first.code) - Number(second.code));
}

/** Builds the index and returns the search over it. A blank query gives every offence that passes the filter. */
export function createOffenceSearch(catalogue: OffenceCatalogue, getToday: () => IsoDate): OffenceSearch {
  const lexicon = new Lexicon();
  const matchCriminalOffences = createCriminalOffenceMatcher(lexicon);
  const index = buildSearchIndex(catalogue, lexicon);

  return (query, filter = EMPTY_FILTER) => {
    if (query.trim() === '') {
      const offences = mergeGroups(scoreByFrequency(catalogue), filter);
      return { criminalOffences: [], offences, relatedOffences: [], measures: {} };
    }
    const parsedQuery = parseQuery(index, query, getToday());
    const { measures } = parsedQuery;
    const criminalOffences = matchCriminalOffences(parsedQuery);
    let offences = findByText(index, parsedQuery, filter);
    if (parsedQuery.codePrefix !== null) {
      const codeMatches = findByCode(catalogue, parsedQuery.codePrefix, filter);
      // Three digits that name a sign mean the sign first.
      offences = [
        ...new Set(parsedQuery.codePrefix.length > 3 ? [...codeMatches, ...offences] : [...offences, ...codeMatches]),
      ];
    }
    return criminalOffences.some(({ isCertain }) => isCertain)
      ? { criminalOffences, offences: [], relatedOffences: offences, measures }
      : { criminalOffences, offences, relatedOffences: [], measures };
  };
}
