import { AREA_COST_FACTOR, COSTS, findCheapest } from '@/models/addresses/matching/costs';
import type { NameMatch, NameMatcher } from '@/models/addresses/matching/match-name';
import type { QueryNumber, SearchQuery } from '@/models/addresses/query/parse-query';
import { doMasksOverlap, hasIndex, type TokenMask } from '@/models/addresses/query/token-mask';
import { CATEGORY_WORDS, CONNECTOR_WORDS, FILLER_WORDS, STREET_TYPES } from '@/models/addresses/query/vocabulary';
import type { FeatureCategory, SearchArea, SearchFeature } from '@/models/addresses/search-feature';

/** The ways in which the query can mean each area, by area id, longest first. */
export type AreaMatches = Map<number, NameMatch[]>;

/** One reading of the query as a feature: which tokens are its name, its house number and its areas. */
export interface Interpretation {
  feature: SearchFeature;
  name: NameMatch;
  /** The second street of an intersection, or the street of a POI. */
  crossName: NameMatch | null;
  number: QueryNumber | null;
  hasArea: boolean;
  /** The tokens that the feature explains. */
  usedMask: TokenMask;
  /** The distinctive tokens before the details that it does not explain. */
  unmatchedMask: TokenMask;
  cost: number;
}

export interface QueryContext {
  query: SearchQuery;
  matchName: NameMatcher;
  areaMatches: AreaMatches;
}

function matchPostcode({ tokens, numbers }: SearchQuery, postcode: string): NameMatch[] {
  return tokens.flatMap(({ text }, index) => {
    const isHouseNumber = numbers[0]?.firstToken === index;
    const cost = text === postcode ? 0 : COSTS.prefix;
    const match = {
      firstToken: index,
      lastToken: index,
      mask: 1 << index,
      cost,
      isCorrected: false,
      letterCount: text.length,
    };
    return postcode.startsWith(text) && text.length > 1 && !isHouseNumber ? [match] : [];
  });
}

export function matchAreas(query: SearchQuery, matchName: NameMatcher, areas: SearchArea[]): AreaMatches {
  const areaMatches: AreaMatches = new Map();
  for (const { id, kind, words } of areas) {
    const kindCost = kind === 'district' ? COSTS.district : 0;
    const matches = (kind === 'postcode' ? matchPostcode(query, words) : matchName(words))
      .filter(({ firstToken }) => firstToken !== query.crossStreetStart)
      .map((match) => ({ ...match, cost: match.cost * (match.isCorrected ? 1 : AREA_COST_FACTOR) + kindCost }))
      .sort((first, second) => second.letterCount - 2 * second.cost - (first.letterCount - 2 * first.cost));
    if (matches.length > 0) {
      areaMatches.set(id, matches);
    }
  }
  return areaMatches;
}

/** Prefers the number after the name, as in German addresses. */
function findHouseNumber({ numbers }: SearchQuery, name: NameMatch): QueryNumber | null {
  const available = numbers.filter(({ mask }) => !doMasksOverlap(mask, name.mask));
  return available.find(({ firstToken }) => firstToken > name.lastToken) ?? available[0] ?? null;
}

/** Returns the cost of the token at `index` if it is no part of the name, number or areas of a feature. */
export function getUnmatchedCost(
  { tokens, detailMask }: SearchQuery,
  index: number,
  category: FeatureCategory,
): number {
  const { text, isNumber } = tokens[index];
  if (hasIndex(detailMask, index)) {
    return COSTS.unmatchedDetail;
  }
  // The number in "U3" or "A5" counts like its letter.
  const isLineNumber = isNumber && index > 0 && (category === 'stop' || category === 'junction');
  if (CONNECTOR_WORDS.has(text) || CATEGORY_WORDS[category].has(isLineNumber ? tokens[index - 1].text : text)) {
    return 0;
  }
  if (FILLER_WORDS.has(text)) {
    return COSTS.unmatchedFiller;
  }
  return STREET_TYPES.has(text) ? COSTS.unmatchedStreetType : COSTS.unmatchedWord + COSTS.unmatchedLetter * text.length;
}

/** Assigns the tokens that the names and the number leave over, and totals the cost. */
export function interpretQuery(
  { query, areaMatches }: QueryContext,
  { feature, name, crossName, number }: Pick<Interpretation, 'feature' | 'name' | 'crossName' | 'number'>,
): Interpretation {
  let usedMask = name.mask | (crossName?.mask ?? 0) | (number?.mask ?? 0);
  let cost = name.cost + (crossName?.cost ?? 0);
  if (number !== null && number.firstToken !== name.lastToken + 1) {
    cost += COSTS.numberApartFromName;
  }

  // The name of a stop or POI often includes its town, as in "Kreuz Heidelberg".
  let hasArea = feature.category !== 'street' && feature.areaIds.some((areaId) => areaMatches.has(areaId));
  for (const areaId of feature.areaIds) {
    const area = areaMatches.get(areaId)?.find(({ mask }) => !doMasksOverlap(mask, usedMask));
    if (area !== undefined) {
      hasArea = true;
      usedMask |= area.mask;
      cost += area.cost;
    }
  }

  let unmatchedMask = 0;
  for (let index = 0; index < query.tokens.length; index += 1) {
    if (!hasIndex(usedMask, index)) {
      const tokenCost = getUnmatchedCost(query, index, feature.category);
      unmatchedMask |= tokenCost > COSTS.unmatchedFiller ? 1 << index : 0;
      cost += tokenCost;
    }
  }
  return { feature, name, crossName, number, hasArea, usedMask, unmatchedMask, cost };
}

/** Returns the cheapest reading of the query as `feature`, or null if its name does not occur in the query. */
export function interpretAsFeature(context: QueryContext, feature: SearchFeature): Interpretation | null {
  const names = context.matchName(feature.words).filter(({ firstToken }) => firstToken < context.query.detailStart);
  return findCheapest(
    names.map((name) => {
      const number = feature.category === 'street' ? findHouseNumber(context.query, name) : null;
      return interpretQuery(context, { feature, name, crossName: null, number });
    }),
  );
}

/** Returns the cheapest reading of the query as `feature` and the street `crossWords` that it touches, or null. */
export function interpretAsPair(
  context: QueryContext,
  feature: SearchFeature,
  crossWords: string,
): Interpretation | null {
  const readings = context.matchName(crossWords).flatMap((crossName) =>
    context
      .matchName(feature.words)
      .filter(({ mask }) => !doMasksOverlap(mask, crossName.mask))
      .map((name) => interpretQuery(context, { feature, name, crossName, number: null })),
  );
  return findCheapest(readings);
}
