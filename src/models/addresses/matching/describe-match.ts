import type { Interpretation } from '@/models/addresses/matching/interpret-query';
import type { NameMatch } from '@/models/addresses/matching/match-name';
import type { SearchQuery } from '@/models/addresses/query/parse-query';
import { hasIndex, type TokenMask } from '@/models/addresses/query/token-mask';
import { FILLER_WORDS, isGenericWord, POSITION_WORDS, STREET_TYPES } from '@/models/addresses/query/vocabulary';
import type { SearchDeviation } from '@/models/addresses/search-result';

/** Returns the typed text of the tokens in `mask`, with the separators between neighbours. */
function getSourceText({ source, tokens }: SearchQuery, mask: TokenMask): string {
  const parts = tokens.map((token, index) => {
    const followsIncluded = index > 0 && hasIndex(mask, index - 1);
    if (!hasIndex(mask, index) || (token.isCompoundSuffix && followsIncluded)) {
      return '';
    }
    return (followsIncluded ? token.separator : ' ') + source.slice(token.start, token.end);
  });
  return parts.join('').trim();
}

/** Returns the tokens next to `name` that put another street type or preposition in it: "Osterweg" for "Osterstraße". */
function getConflictingMask(
  { tokens }: SearchQuery,
  { usedMask, feature }: Interpretation,
  name: NameMatch,
): TokenMask {
  const before = name.firstToken - 1;
  const after = name.lastToken + 1;
  const nameBeginsWithFiller = FILLER_WORDS.has(feature.words.split(' ')[0]);
  const conflictsBefore =
    nameBeginsWithFiller &&
    before >= 0 &&
    !hasIndex(usedMask, before) &&
    (isGenericWord(tokens[before].text) || POSITION_WORDS.has(tokens[before].text));
  const conflictsAfter = after < tokens.length && !hasIndex(usedMask, after) && STREET_TYPES.has(tokens[after].text);
  return (conflictsBefore ? 1 << before : 0) | (conflictsAfter ? 1 << after : 0);
}

export interface MatchDescription {
  deviations: SearchDeviation[];
  /** The typed details, such as "Hinterhaus 3. OG links". */
  detail: string;
}

/** Lists what the user must know before trusting a result: corrected names and words that it ignores. */
export function describeMatch(query: SearchQuery, interpretation: Interpretation): MatchDescription {
  const deviations: SearchDeviation[] = [];
  let unmatchedMask = interpretation.unmatchedMask;
  for (const name of [interpretation.name, interpretation.crossName].filter((match) => match !== null)) {
    const conflictingMask = getConflictingMask(query, interpretation, name);
    unmatchedMask &= ~conflictingMask;
    if (name.isCorrected || conflictingMask !== 0) {
      deviations.push({ kind: 'correctedName', text: getSourceText(query, name.mask | conflictingMask) });
    }
  }
  if (unmatchedMask !== 0) {
    deviations.push({ kind: 'unmatchedText', text: getSourceText(query, unmatchedMask) });
  }

  const lastIndex = query.tokens.length - 1;
  const detailMask = query.detailMask & ~interpretation.usedMask;
  const remainder = hasIndex(detailMask, lastIndex) ? query.source.slice(query.tokens[lastIndex].end) : '';
  return { deviations, detail: getSourceText(query, detailMask) + remainder };
}

function countDistinctiveLetters({ tokens }: SearchQuery, mask: TokenMask): number {
  return tokens.reduce(
    (sum, { text }, index) => (hasIndex(mask, index) && !isGenericWord(text) ? sum + text.length : sum),
    0,
  );
}

/** Returns false when the result ignores so much of the query that it would mislead. */
export function isPlausible(query: SearchQuery, { name, crossName, number, unmatchedMask }: Interpretation): boolean {
  if (unmatchedMask === 0 || (name.cost === 0 && number?.firstToken === name.lastToken + 1)) {
    return true;
  }
  // In "Unbekanntweg 5 Darmstadt" the street is unknown; the city must not turn into "Darmstädter Straße".
  const numberIndex = query.numbers.at(0)?.firstToken ?? 0;
  if (numberIndex > 0 && numberIndex < name.firstToken && hasIndex(unmatchedMask, numberIndex - 1)) {
    return false;
  }
  const matchedCount = countDistinctiveLetters(query, name.mask | (crossName?.mask ?? 0));
  return countDistinctiveLetters(query, unmatchedMask) < (name.isCorrected ? matchedCount / 2 : 1.5 * matchedCount);
}
