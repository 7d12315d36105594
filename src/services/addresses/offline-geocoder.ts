import type { OpenPack } from '@/api/regions/open-pack';
import { formatCoordinates } from '@/models/addresses/format-address';
import { COSTS, getDistanceCost } from '@/models/addresses/matching/costs';
import { selectBestResults } from '@/models/addresses/matching/select-results';
import {
  describeAddress,
  describeCoordinates,
  describeStreetPosition,
  DESCRIPTION_RADIUS_METERS,
  findStreetPosition,
  type Position,
  type PositionDescription,
} from '@/models/addresses/position-description';
import { parseCoordinates } from '@/models/addresses/query/parse-coordinates';
import { parseMotorwayQuery } from '@/models/addresses/query/parse-motorway-query';
import { MAX_QUERY_LENGTH, parseQuery } from '@/models/addresses/query/parse-query';
import { createSearchResult, type RankedResult, type SearchResult } from '@/models/addresses/search-result';
import { type Bounds, type Coordinates, doBoundsOverlap, getBoundsAround } from '@/models/maps/coordinates';
import { findIntersections } from '@/repositories/addresses/search-index';
import {
  findHouseNumbers,
  findNearbyAddresses,
  findNearbyRoads,
  type HouseNumberPoint,
} from '@/repositories/addresses/surroundings';
import type { RegionLookup } from '@/services/regions/region-lookup';

import { searchPack } from './search-pack';

const MAX_RESULT_COUNT = 15;

/** The part of the region services that the geocoder uses. */
export type RegionSource = RegionLookup & { getOpenPacks(): Promise<OpenPack[]> };

export interface OfflineGeocoder {
  /** Searches all installed packs. Results nearer to `origin` rank higher. */
  searchOffline(text: string, origin: Coordinates | null): Promise<SearchResult[]>;
  /** Falls back to the coordinates where no pack knows the position. */
  describePosition(position: Position): Promise<PositionDescription>;
  findHouseNumbers(bounds: Bounds): Promise<HouseNumberPoint[]>;
}

export function createOfflineGeocoder(regions: RegionSource): OfflineGeocoder {
  async function getPacksIn(bounds: Bounds) {
    return (await regions.getOpenPacks()).filter(({ info }) => doBoundsOverlap(info.bounds, bounds));
  }

  async function findStreet(position: Position) {
    const bounds = getBoundsAround(position, DESCRIPTION_RADIUS_METERS);
    const streets = await Promise.all(
      (await getPacksIn(bounds)).map(async ({ database }) => {
        const [roads, addresses] = await Promise.all([
          findNearbyRoads(database, bounds),
          findNearbyAddresses(database, position, bounds),
        ]);
        const streetPosition = findStreetPosition(position, roads, addresses);
        return streetPosition ? [{ ...streetPosition, database }] : [];
      }),
    );
    return streets
      .flat()
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .at(0);
  }

  async function describePosition(position: Position): Promise<PositionDescription> {
    const point = { lat: position.lat, lng: position.lng };
    const [street, motorway, precinctId] = await Promise.all([
      findStreet(position),
      regions.findMotorwayPositionAt(point, position.headingDegrees ?? null),
      regions.findPrecinctId(point),
    ]);
    if (motorway !== null && !street?.isOnStreet) {
      return describeAddress({ ...motorway, precinctId });
    }
    if (street === undefined) {
      return describeCoordinates(point, precinctId);
    }
    const intersections = await findIntersections(street.database, [street.street.featureId]);
    return describeStreetPosition(position, street, intersections, precinctId);
  }

  async function searchCoordinates(point: Coordinates, origin: Coordinates | null): Promise<SearchResult[]> {
    const { address } = await describePosition(point);
    const coordinates = formatCoordinates(point);
    return [createSearchResult({ ...address, detail: address.label === coordinates ? '' : coordinates }, origin)];
  }

  async function searchMotorways(text: string, origin: Coordinates | null): Promise<RankedResult[]> {
    const query = parseMotorwayQuery(text);
    if (query === null) {
      return [];
    }
    const results = (await regions.findMotorwayPositions(query)).map(async (address) => {
      const detail = [address.detail, query.detail].filter(Boolean).join(' ');
      const result = createSearchResult(
        { ...address, detail, precinctId: await regions.findPrecinctId(address) },
        origin,
      );
      const cost = query.isUnambiguous
        ? COSTS.motorway
        : COSTS.ambiguousMotorway + getDistanceCost(result.distanceMeters);
      return { ...result, cost };
    });
    return Promise.all(results);
  }

  return {
    describePosition,

    async searchOffline(text, origin) {
      const query = parseQuery(text);
      const point = parseCoordinates(text.slice(0, MAX_QUERY_LENGTH));
      if (point !== null) {
        return searchCoordinates(point, origin);
      }
      const packSearches = (await regions.getOpenPacks()).map((pack) => searchPack(pack, query, origin));
      const results = await Promise.all([searchMotorways(query.source, origin), ...packSearches]);
      return selectBestResults(results.flat(), MAX_RESULT_COUNT);
    },

    async findHouseNumbers(bounds) {
      const packs = await getPacksIn(bounds);
      return (await Promise.all(packs.map(({ database }) => findHouseNumbers(database, bounds)))).flat();
    },
  };
}
