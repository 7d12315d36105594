import { COSTS, MAX_COST_ABOVE_BEST } from '@/models/addresses/matching/costs';
import type { TermPrefix } from '@/models/addresses/matching/index-terms';
import { getNameKey } from '@/models/addresses/matching/indexed-name';
import { getUnmatchedCost, type QueryContext } from '@/models/addresses/matching/interpret-query';
import { hasIndex, type TokenMask } from '@/models/addresses/query/token-mask';
import type { SearchFeature } from '@/models/addresses/search-feature';

/**
 * A token can be a misspelling that no correction covers, such as one after the indexed part of a long word.
 * With this limit, one such token cannot make the estimate so high that the cheapest feature is skipped.
 */
const MAX_TOKEN_COST = COSTS.soundAlike + MAX_COST_ABOVE_BEST;

const combineMasks = (spans: { mask: TokenMask }[]) => spans.reduce((union, { mask }) => union | mask, 0);

/**
 * Returns a function that estimates the lowest cost of a feature without aligning its name: the cost of the tokens
 * that are no house number, name none of its areas, and occur in its name neither as typed nor as one of `corrections`.
 */
export function createCostEstimator(
  { query, areaMatches }: QueryContext,
  corrections: TermPrefix[],
): (feature: SearchFeature) => number {
  const numberMask = combineMasks(query.numbers);
  const areaMasks = new Map([...areaMatches].map(([areaId, matches]) => [areaId, combineMasks(matches)]));
  const typedSpellings = query.phrases
    .filter(({ firstToken, lastToken }) => firstToken === lastToken)
    .map(({ text, mask }) => ({ prefix: text, mask }));
  const spellings = [...typedSpellings, ...corrections];

  const nameMasks = new Map<string, TokenMask>();
  function getNameMask(words: string): TokenMask {
    const nameKey = getNameKey(words);
    return combineMasks(spellings.filter(({ prefix }) => nameKey.includes(prefix)));
  }

  return (feature) => {
    const nameMask = nameMasks.get(feature.words) ?? getNameMask(feature.words);
    nameMasks.set(feature.words, nameMask);
    const usedMask = feature.areaIds.reduce((union, id) => union | (areaMasks.get(id) ?? 0), nameMask | numberMask);
    let cost = 0;
    for (let index = 0; index < query.detailStart; index += 1) {
      cost += hasIndex(usedMask, index) ? 0 : Math.min(getUnmatchedCost(query.tokens[index], feature), MAX_TOKEN_COST);
    }
    return cost;
  };
}
