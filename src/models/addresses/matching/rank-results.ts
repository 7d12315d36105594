import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import { normalizeHouseNumber } from '@/models/addresses/house-number';
import { COSTS, getDistanceCost, MAX_COST_ABOVE_BEST } from '@/models/addresses/matching/costs';
import { describeMatch, isPlausible } from '@/models/addresses/matching/describe-match';
import {
  findCheapest,
  interpretAsFeature,
  interpretAsIntersection,
  type Interpretation,
  interpretQuery,
  type QueryContext,
} from '@/models/addresses/matching/interpret-query';
import type { QueryNumber, SearchQuery } from '@/models/addresses/query/parse-query';
import { getRangeMask } from '@/models/addresses/query/token-mask';
import { tokenizeText } from '@/models/addresses/query/tokenize';
import type { FeatureAddress, FeatureLocation, Intersection, SearchFeature } from '@/models/addresses/search-feature';
import type { RankedResult } from '@/models/addresses/search-result';
import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';

export interface RankingContext extends QueryContext {
  /** The position that nearer results are preferred to. */
  origin: Coordinates | null;
}

/** A typed city, district or postcode outweighs the user's position. */
const NAMED_AREA_DISTANCE_FACTOR = 0.25;
const CATEGORY_COSTS: Partial<Record<SearchFeature['category'], number>> = { street: 0, stop: COSTS.stop };

function getTotalCost({ origin }: RankingContext, interpretation: Interpretation, point: Coordinates): number {
  const distanceCost = getDistanceCost(origin && getDistanceMeters(origin, point));
  const categoryCost = CATEGORY_COSTS[interpretation.feature.category] ?? COSTS.poi;
  return interpretation.cost + categoryCost + distanceCost * (interpretation.hasArea ? NAMED_AREA_DISTANCE_FACTOR : 1);
}

/** Returns the features that the query can mean, cheapest first. */
export function rankFeatures(context: RankingContext, features: SearchFeature[]): Interpretation[] {
  return features
    .map((feature) => interpretAsFeature(context, feature))
    .filter((interpretation) => interpretation !== null)
    .map((interpretation) => ({ interpretation, cost: getTotalCost(context, interpretation, interpretation.feature) }))
    .sort((first, second) => first.cost - second.cost)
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

/** Unlike normalisation, this keeps "Höhnerkamp" apart from "Hohnerkamp". */
function transcribeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replaceAll('\u0308', 'e').replaceAll('ß', 'ss');
}

/** Separates records that differ only in spelling or postcode, of which source data has many. */
function getTieBreakCost({ source, tokens }: SearchQuery, { name, postcode }: FeatureLocation): number {
  const hasOtherPostcode = tokens.some(({ isNumber, text }) => isNumber && text.length === 5 && text !== postcode);
  const hasOtherSpelling = !transcribeText(source).includes(transcribeText(name).replace(/asse$/, ''));
  return (hasOtherPostcode ? COSTS.otherPostcode : 0) + (hasOtherSpelling ? COSTS.otherSpelling : 0);
}

function getNumberCost(typed: QueryNumber, { number, suffix, houseNumber }: FeatureAddress): number {
  if (number === null) {
    return Infinity;
  }
  if (number !== typed.number) {
    const isOtherSide = (number - typed.number) % 2 !== 0;
    const difference = Math.abs(number - typed.number) + (isOtherSide ? 2 : 0) + (suffix === '' ? 0 : 0.5);
    return COSTS.missingNumber + difference / 1000;
  }
  if (suffix === typed.suffix) {
    const rangeCost = typed.lastNumber === typed.number ? COSTS.coveringRange : COSTS.partOfRange;
    return normalizeHouseNumber(houseNumber) === typed.label ? 0 : rangeCost;
  }
  return COSTS.otherSuffix + (suffix === '' ? 0 : COSTS.coveringRange);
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

/** Returns `typed` with the following tokens, if together they spell an unusual label such as "13 HH" or "43 Haus 2". */
function extendNumber({ tokens }: SearchQuery, typed: QueryNumber, label: string): QueryNumber | null {
  const labelTokens = /^\d+[a-z]?$/i.test(label) ? [] : tokenizeText(label);
  const lastToken = typed.firstToken + labelTokens.length - 1;
  const isSpelledOut =
    lastToken > typed.lastToken &&
    labelTokens.every(({ text }, index) => tokens.at(typed.firstToken + index)?.text === text);
  return isSpelledOut ? { ...typed, lastToken, mask: getRangeMask(typed.firstToken, lastToken) } : null;
}

/** A neighbour further away than this says less about the position than the street does. */
const MAX_NEIGHBOUR_COST = COSTS.missingNumber + 20 / 1000;

/** Turns a feature and its rows near the typed number into results: the matches, or else the closest substitute. */
export function getFeatureResults(
  context: RankingContext,
  interpretation: Interpretation,
  addresses: FeatureAddress[],
): RankedResult[] {
  const { number: typed, feature } = interpretation;
  const create = (address: FeatureAddress, addedCost: number) => {
    const result = createAddressResult(context, interpretation, address);
    return { ...result, cost: result.cost + addedCost };
  };
  const [featureItself] = addresses.filter(({ number }) => number === null);
  if (typed === null) {
    const expectsIntersection = context.query.crossStreetStart !== null && feature.category === 'street';
    return [create(featureItself, expectsIntersection ? COSTS.streetInsteadOfIntersection : 0)];
  }

  const spelledOut = addresses.flatMap((address) => {
    const number = extendNumber(context.query, typed, address.houseNumber);
    return number
      ? [createAddressResult(context, interpretQuery(context, { ...interpretation, number }), address)]
      : [];
  });
  if (spelledOut.length > 0) {
    return spelledOut;
  }
  const candidates = addresses.map((address) => ({ address, cost: getNumberCost(typed, address) }));
  const matches = candidates.filter(({ cost }) => cost < COSTS.otherSuffix);
  if (matches.length > 0) {
    const siblings = candidates.filter(
      ({ address }) => typed.suffix === '' && address.number === typed.number && address.suffix !== '',
    );
    return [
      ...matches.map(({ address, cost }) => create(address, cost)),
      ...siblings.map(({ address }) => create(address, COSTS.otherSuffix)),
    ];
  }
  const neighbour = findCheapest(candidates.filter(({ cost }) => cost <= MAX_NEIGHBOUR_COST));
  const substitute = neighbour ? create(neighbour.address, neighbour.cost) : create(featureItself, MAX_NEIGHBOUR_COST);
  substitute.deviations.push({ kind: 'missingHouseNumber', text: typed.label });
  return [substitute];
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
    const interpretation = listsAll
      ? street
      : interpretAsIntersection(context, street.feature, intersection.crossWords);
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

/** Overlapping packs, and spellings of one street, yield the same location more than once. */
function isDuplicate(first: RankedResult, second: RankedResult): boolean {
  const getKey = ({ label }: AddressRef) => transcribeText(label).replace(/[\s.-]/g, '');
  const maxDistanceMeters = first.address.kind === 'street' ? 1000 : 75;
  return (
    first.address.kind === second.address.kind &&
    getDistanceMeters(first.address, second.address) < maxDistanceMeters &&
    getKey(first.address) === getKey(second.address)
  );
}

/** Sorts the results of all sources, and drops duplicates and far worse matches. */
export function selectBestResults(results: RankedResult[], limit: number): RankedResult[] {
  const selected: RankedResult[] = [];
  for (const result of [...results].sort((first, second) => first.cost - second.cost)) {
    if (selected.length === limit || result.cost > (selected[0]?.cost ?? Infinity) + MAX_COST_ABOVE_BEST) {
      break;
    }
    if (!selected.some((other) => isDuplicate(other, result))) {
      selected.push(result);
    }
  }
  return selected;
}
