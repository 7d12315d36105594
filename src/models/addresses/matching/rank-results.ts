import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import { COSTS, getDistanceCost, MAX_COST_ABOVE_BEST } from '@/models/addresses/matching/costs';
import { describeMatch, isPlausible } from '@/models/addresses/matching/describe-match';
import { type CostEstimate, createCostEstimator } from '@/models/addresses/matching/estimate-cost';
import type { TermPrefix } from '@/models/addresses/matching/index-terms';
import { transcribeText } from '@/models/addresses/matching/indexed-name';
import {
  interpretAsFeature,
  interpretAsPair,
  type Interpretation,
  interpretQuery,
  type QueryContext,
} from '@/models/addresses/matching/interpret-query';
import { matchHouseNumber } from '@/models/addresses/matching/match-house-number';
import { interpretAsStreetPoint } from '@/models/addresses/matching/match-street-points';
import type { SearchQuery } from '@/models/addresses/query/parse-query';
import type {
  FeatureAddress,
  FeatureLocation,
  Intersection,
  SearchFeature,
  StreetPoint,
} from '@/models/addresses/search-feature';
import type { RankedResult } from '@/models/addresses/search-result';
import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';

export interface RankingContext extends QueryContext {
  /** The position that nearer results are preferred to. */
  origin: Coordinates | null;
}

/** A typed city, district or postcode outweighs the user's position. */
const NAMED_AREA_DISTANCE_FACTOR = 0.25;
/** Aligning a name is the slowest step, so this limit keeps the time independent of the size of the pack. */
const MAX_CANDIDATE_COUNT = 80;
const CATEGORY_COSTS: Partial<Record<SearchFeature['category'], number>> = {
  street: 0,
  stop: COSTS.stop,
  junction: COSTS.stop,
  place: COSTS.place,
};

function getTotalCost(
  { origin }: RankingContext,
  { feature, cost, hasArea }: CostEstimate,
  point: Coordinates,
): number {
  const distanceCost = getDistanceCost(origin && getDistanceMeters(origin, point));
  const categoryCost = CATEGORY_COSTS[feature.category] ?? COSTS.poi;
  return cost + categoryCost + distanceCost * (hasArea ? NAMED_AREA_DISTANCE_FACTOR : 1);
}

/**
 * Interprets the `features` with the lowest estimated cost. Once a street explains the whole query, which rules out
 * an intersection, it skips the features whose estimate is too high for them to be shown.
 */
function interpretFeatures(
  context: RankingContext,
  features: SearchFeature[],
  corrections: TermPrefix[],
): Interpretation[] {
  const candidates = features
    .map(createCostEstimator(context, corrections))
    .map((estimate) => ({ estimate, totalCost: getTotalCost(context, estimate, estimate.feature) }))
    .sort((first, second) => first.totalCost - second.totalCost)
    .slice(0, MAX_CANDIDATE_COUNT);
  const interpretations: Interpretation[] = [];
  let maxCost = Infinity;
  for (const { estimate } of candidates) {
    const interpretation = estimate.cost <= maxCost ? interpretAsFeature(context, estimate.feature) : null;
    if (interpretation === null) {
      continue;
    }
    interpretations.push(interpretation);
    if (
      estimate.feature.category === 'street' &&
      interpretation.unmatchedMask === 0 &&
      context.query.crossStreetStart === null
    ) {
      maxCost = Math.min(maxCost, interpretation.cost + MAX_COST_ABOVE_BEST);
    }
  }
  return interpretations;
}

/** Returns the features that the query can mean, cheapest first. */
export function rankFeatures(
  context: RankingContext,
  features: SearchFeature[],
  corrections: TermPrefix[],
): Interpretation[] {
  return interpretFeatures(context, features, corrections)
    .map((interpretation) => ({ interpretation, cost: getTotalCost(context, interpretation, interpretation.feature) }))
    .sort(
      (first, second) => first.cost - second.cost || first.interpretation.feature.id - second.interpretation.feature.id,
    )
    .map(({ interpretation }) => interpretation);
}

function createResult(
  context: RankingContext,
  interpretation: Interpretation,
  location: FeatureLocation,
  fields: Pick<AddressRef, 'kind' | 'label' | 'street' | 'houseNumber'>,
): RankedResult {
  const { query, origin } = context;
  const { lat, lng, postcode, city, district, precinctId } = location;
  const { deviations, detail } = describeMatch(query, interpretation);
  const { category } = interpretation.feature;
  return {
    address: createAddressRef({ ...fields, lat, lng, postcode, city, district, precinctId, detail }),
    category: category === 'street' ? null : category,
    lines: '',
    deviations,
    distanceMeters: origin && getDistanceMeters(origin, location),
    cost: getTotalCost(context, interpretation, location) + getTieBreakCost(query, location),
  };
}

/** Separates records that differ only in spelling or postcode, of which source data has many. */
function getTieBreakCost({ source, tokens }: SearchQuery, { name, postcode }: FeatureLocation): number {
  const hasOtherPostcode = tokens.some(({ isNumber, text }) => isNumber && text.length === 5 && text !== postcode);
  const hasOtherSpelling = !transcribeText(source).includes(transcribeText(name).replace(/asse$/, ''));
  return (hasOtherPostcode ? COSTS.otherPostcode : 0) + (hasOtherSpelling ? COSTS.otherSpelling : 0);
}

function createAddressResult(
  context: RankingContext,
  interpretation: Interpretation,
  address: FeatureAddress,
): RankedResult {
  const { name, street, houseNumber, number, lines } = address;
  const { category } = interpretation.feature;
  const featureKind = category === 'street' || category === 'stop' ? category : 'poi';
  const kind = number === null ? featureKind : 'address';
  const label = number === null ? name : `${name} ${houseNumber}`;
  return { ...createResult(context, interpretation, address, { kind, label, street, houseNumber }), lines };
}

/** Turns a feature and its rows near the typed number into results. */
export function getFeatureResults(
  context: RankingContext,
  interpretation: Interpretation,
  addresses: FeatureAddress[],
): RankedResult[] {
  const { number: typed, feature } = interpretation;
  if (typed === null) {
    const result = createAddressResult(context, interpretation, addresses[0]);
    const expectsIntersection = context.query.crossStreetStart !== null && feature.category === 'street';
    return [{ ...result, cost: result.cost + (expectsIntersection ? COSTS.streetInsteadOfIntersection : 0) }];
  }
  return matchHouseNumber(context.query, typed, addresses).map(({ address, number, cost, isSubstitute }) => {
    const reading = number === typed ? interpretation : interpretQuery(context, { ...interpretation, number });
    const result = createAddressResult(context, reading, address);
    if (isSubstitute) {
      result.deviations.push({ kind: 'missingHouseNumber', text: typed.label });
    }
    return { ...result, cost: result.cost + cost };
  });
}

/** Returns those of the stops and POIs on `street` that the rest of the query names. */
export function getStreetPointResults(
  context: RankingContext,
  street: Interpretation,
  points: StreetPoint[],
): RankedResult[] {
  return points.flatMap((point) => {
    const interpretation = interpretAsStreetPoint(context, street, point);
    const result = interpretation && createAddressResult(context, interpretation, point);
    return result ? [{ ...result, cost: result.cost + COSTS.pointOnStreet }] : [];
  });
}

/** Returns the intersections of `street` with a street that the query names, or all of them after a lone connector. */
export function getIntersectionResults(
  context: RankingContext,
  street: Interpretation,
  intersections: Intersection[],
): RankedResult[] {
  const { query } = context;
  const listsAll = query.crossStreetStart === query.tokens.length && street.unmatchedMask === 0;
  return intersections.flatMap((intersection) => {
    const interpretation = listsAll ? street : interpretAsPair(context, street.feature, intersection.crossWords);
    if (interpretation === null || !isPlausible(query, interpretation)) {
      return [];
    }
    const { name, crossStreet } = intersection;
    const isReversed =
      interpretation.crossName !== null && interpretation.crossName.firstToken < interpretation.name.firstToken;
    const streets = isReversed ? [crossStreet, name] : [name, crossStreet];
    const fields = { kind: 'intersection', label: streets.join(' / '), street: streets[0], houseNumber: '' } as const;
    const result = createResult(context, interpretation, intersection, fields);
    return [{ ...result, cost: result.cost + (query.crossStreetStart === null ? COSTS.implicitIntersection : 0) }];
  });
}
