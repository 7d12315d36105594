import type { OpenPack } from '@/api/regions/open-pack';
import { groupBy } from '@/lib/group-by';
import { MAX_COST_ABOVE_BEST } from '@/models/addresses/matching/costs';
import { isPlausible } from '@/models/addresses/matching/describe-match';
import { getLongPrefixes, getLookupPhrases, getTermLookup } from '@/models/addresses/matching/index-terms';
import { type AreaMatches, type Interpretation, matchAreas } from '@/models/addresses/matching/interpret-query';
import { createNameMatcher } from '@/models/addresses/matching/match-name';
import {
  getFeatureResults,
  getIntersectionResults,
  getStreetPointResults,
  rankFeatures,
  type RankingContext,
} from '@/models/addresses/matching/rank-results';
import type { SearchQuery } from '@/models/addresses/query/parse-query';
import type { RankedResult } from '@/models/addresses/search-result';
import type { Coordinates } from '@/models/maps/coordinates';
import { getGridCell } from '@/models/maps/grid';
import {
  findFeatureAddresses,
  findFeatures,
  findIntersections,
  findNearAreaIds,
  findStreetPoints,
  findVocabulary,
  type SearchScope,
} from '@/repositories/addresses/search-index';

const MAX_NAMED_AREA_COUNT = 12;
const MAX_FEATURE_COUNT = 24;
/** The second street may be only a letter so far, so the best streets bring all of their intersections. */
const LEADING_STREET_COUNT = 3;

const nearAreaCache = new WeakMap<OpenPack, { cell: number; areaIds: number[] }>();

async function getNearScopes(pack: OpenPack, origin: Coordinates | null): Promise<SearchScope[]> {
  if (origin === null) {
    return [];
  }
  const cell = getGridCell(origin);
  const cached = nearAreaCache.get(pack);
  const areaIds = cached?.cell === cell ? cached.areaIds : await findNearAreaIds(pack.database, origin);
  nearAreaCache.set(pack, { cell, areaIds });
  return areaIds.map((areaId) => ({ areaId, mask: 0 }));
}

/** Takes the best areas for each group of tokens, so that a street named after a town cannot crowd out the typed town. */
function getNamedScopes(areaMatches: AreaMatches): SearchScope[] {
  const countsByMask = new Map<number, number>();
  return [...areaMatches]
    .flatMap(([areaId, matches]) => matches.map(({ mask, cost }) => ({ areaId, mask, cost })))
    .sort((first, second) => first.cost - second.cost)
    .filter(({ mask }) => {
      const count = (countsByMask.get(mask) ?? 0) + 1;
      countsByMask.set(mask, count);
      return count <= MAX_NAMED_AREA_COUNT;
    });
}

async function searchAddresses(
  { database }: OpenPack,
  context: RankingContext,
  ranked: Interpretation[],
): Promise<RankedResult[]> {
  const plausible = ranked.filter((interpretation) => isPlausible(context.query, interpretation));
  const selected = plausible
    .filter(({ cost }) => cost <= plausible[0].cost + MAX_COST_ABOVE_BEST)
    .slice(0, MAX_FEATURE_COUNT);
  if (selected.length === 0) {
    return [];
  }
  const requests = selected.map(({ feature, number }) => ({ featureId: feature.id, number: number?.number ?? null }));
  const addressesById = groupBy(await findFeatureAddresses(database, requests), ({ featureId }) => featureId);
  return selected.flatMap((interpretation) =>
    getFeatureResults(context, interpretation, addressesById.get(interpretation.feature.id) ?? []),
  );
}

async function searchStreetPoints(
  { database }: OpenPack,
  context: RankingContext,
  streets: Interpretation[],
): Promise<RankedResult[]> {
  if (streets.length === 0 || streets[0].unmatchedMask === 0 || context.query.crossStreetStart !== null) {
    return [];
  }
  const leadingStreets = streets.slice(0, LEADING_STREET_COUNT);
  const points = await findStreetPoints(
    database,
    leadingStreets.map(({ feature }) => feature.id),
  );
  const pointsById = groupBy(points, ({ streetId }) => streetId);
  return leadingStreets.flatMap((street) =>
    getStreetPointResults(context, street, pointsById.get(street.feature.id) ?? []),
  );
}

async function searchIntersections(
  { database }: OpenPack,
  context: RankingContext,
  streets: Interpretation[],
): Promise<RankedResult[]> {
  if (streets.length === 0 || (context.query.crossStreetStart === null && streets[0].unmatchedMask === 0)) {
    return [];
  }
  const intersections = await findIntersections(
    database,
    streets.map(({ feature }) => feature.id),
    LEADING_STREET_COUNT,
  );
  const intersectionsById = groupBy(intersections, ({ featureId }) => featureId);
  return streets.flatMap((street) =>
    getIntersectionResults(context, street, intersectionsById.get(street.feature.id) ?? []),
  );
}

/** Searches one pack with three SQL calls, and one more each for intersections, for POIs on a street and after `origin` has moved. */
export async function searchPack(
  pack: OpenPack,
  query: SearchQuery,
  origin: Coordinates | null,
): Promise<RankedResult[]> {
  const phrases = getLookupPhrases(query);
  if (phrases.length === 0) {
    return [];
  }
  const { bounds } = pack.info;
  const center = origin ?? { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const lookups = phrases.map(getTermLookup);
  const { corrections, areas } = await findVocabulary(pack.database, lookups, center);

  const matchName = createNameMatcher(query);
  const context = { query, matchName, origin, areaMatches: matchAreas(query, matchName, areas) };
  const scopes = [...(await getNearScopes(pack, origin)), ...getNamedScopes(context.areaMatches)];
  const features = await findFeatures(pack.database, [...lookups, ...getLongPrefixes(phrases), ...corrections], scopes);

  const ranked = rankFeatures(context, features, corrections);
  const streets = ranked.filter(({ feature, number }) => feature.category === 'street' && number === null);
  return [
    ...(await searchAddresses(pack, context, ranked)),
    ...(await searchIntersections(pack, context, streets)),
    ...(await searchStreetPoints(pack, context, streets)),
  ];
}
