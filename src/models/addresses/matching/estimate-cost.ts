import { COSTS, MAX_COST_ABOVE_BEST } from '@/models/addresses/matching/costs';
import type { TermPrefix } from '@/models/addresses/matching/index-terms';
import { getNameKey } from '@/models/addresses/matching/indexed-name';
import { getUnmatchedCost, type Interpretation, type QueryContext } from '@/models/addresses/matching/interpret-query';
import { hasIndex, type TokenMask } from '@/models/addresses/query/token-mask';
import type { FeatureCategory, SearchFeature } from '@/models/addresses/search-feature';

/**
 * A token can be a misspelling that no correction covers, such as one after the indexed part of a long word.
 * With this limit, one such token cannot make the estimate so high that the cheapest feature is skipped.
 */
const MAX_TOKEN_COST = COSTS.soundAlike + MAX_COST_ABOVE_BEST;

const combineMasks = (spans: { mask: TokenMask }[]) => spans.reduce((union, { mask }) => union | mask, 0);

const findOccurrences = (nameKey: string, spellings: TermPrefix[]) =>
  spellings.reduce((union, { prefix, mask }) => (nameKey.includes(prefix) ? union | mask : union), 0);

export type CostEstimate = Pick<Interpretation, 'feature' | 'cost' | 'hasArea'>;

/**
 * Returns a function that estimates the lowest cost of a feature without aligning its name: the cost of the tokens
 * that are no house number, name none of its areas, and occur in its name neither as typed nor as one of `corrections`.
 */
export function createCostEstimator(
  { query, areaMatches }: QueryContext,
  corrections: TermPrefix[],
): (feature: SearchFeature) => CostEstimate {
  const numberMask = combineMasks(query.numbers);
  const areaMasks = new Map([...areaMatches].map(([areaId, matches]) => [areaId, combineMasks(matches)]));
  const typedSpellings = query.phrases
    .filter(({ firstToken, lastToken }) => firstToken === lastToken)
    .map(({ text, mask }) => ({ prefix: text, mask }));

  function getRemainingCost(usedMask: TokenMask, category: FeatureCategory): number {
    let cost = 0;
    for (let index = 0; index < query.detailStart; index += 1) {
      cost += hasIndex(usedMask, index) ? 0 : Math.min(getUnmatchedCost(query, index, category), MAX_TOKEN_COST);
    }
    return cost;
  }

  return (feature) => {
    const nameKey = getNameKey(feature.words);
    const areaMask = feature.areaIds.reduce((union, id) => union | (areaMasks.get(id) ?? 0), 0);
    const typedMask = numberMask | areaMask | findOccurrences(nameKey, typedSpellings);
    const typedCost = getRemainingCost(typedMask, feature.category);
    const correctedCost =
      typedCost > COSTS.soundAlike
        ? COSTS.soundAlike + getRemainingCost(typedMask | findOccurrences(nameKey, corrections), feature.category)
        : Infinity;
    return { feature, cost: Math.min(typedCost, correctedCost), hasArea: areaMask !== 0 };
  };
}
