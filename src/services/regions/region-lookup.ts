import type { OpenPack } from '@/api/regions/open-pack';
import type { AddressRef } from '@/models/addresses/address-ref';
import {
  type Bounds,
  type Coordinates,
  doBoundsOverlap,
  getBoundsAround,
  getDistanceMeters,
} from '@/models/maps/coordinates';
import { type KilometreMarker, parseMotorwayName } from '@/models/regions/motorway';
import {
  describeMarker,
  findMotorwayPosition,
  MAX_MOTORWAY_DISTANCE_METERS,
  type MotorwayQuery,
  resolveMotorwayQuery,
} from '@/models/regions/motorway-position';
import { addMargin, PACK_MARGIN_METERS } from '@/models/regions/pack-bounds';
import { hasSource } from '@/models/regions/pack-info';
import { isInsidePrecinct, type PrecinctArea } from '@/models/regions/precinct';
import {
  findMarkersAtKilometre,
  findMarkersInBounds,
  findSectionsAtKilometre,
  findSectionsInBounds,
} from '@/repositories/regions/motorways';
import { getPrecinctArea, listPrecinctBounds, type PrecinctBounds } from '@/repositories/regions/precincts';

export interface RegionLookup {
  /** Resolves with null outside Hamburg, and if no pack has precinct boundaries. */
  findPrecinctId(point: Coordinates): Promise<string | null>;
  findPrecinctAreas(bounds: Bounds): Promise<PrecinctArea[]>;
  findKilometreMarkers(bounds: Bounds): Promise<KilometreMarker[]>;
  /** Resolves with one position if the direction is recognised, and else with one per carriageway. */
  findMotorwayPositions(query: MotorwayQuery): Promise<AddressRef[]>;
  /** Resolves with null unless `point` lies on a motorway that runs along `headingDegrees`. */
  findMotorwayPositionAt(point: Coordinates, headingDegrees: number | null): Promise<AddressRef | null>;
}

interface CachedPrecinct extends PrecinctBounds {
  area?: PrecinctArea;
}

const SAME_MARKER_METERS = 300;

/** A regional pack and the nationwide one hold the same markers. */
function removeDuplicateMarkers(markers: KilometreMarker[]): KilometreMarker[] {
  const markersByLabel = new Map<string, KilometreMarker>();
  return markers.filter((marker) => {
    const label = `${marker.road} ${marker.kilometre}`;
    const previousMarker = markersByLabel.get(label);
    markersByLabel.set(label, marker);
    return !previousMarker || getDistanceMeters(previousMarker, marker) > SAME_MARKER_METERS;
  });
}

export function createRegionLookup(getPacks: () => Promise<OpenPack[]>): RegionLookup {
  const precinctsByPack = new WeakMap<OpenPack, CachedPrecinct[]>();

  /** Packs with streets come first, since their motorway positions follow the real geometry. */
  async function collectFromPacks<Item>(bounds: Bounds | null, find: (pack: OpenPack) => Promise<Item[]>) {
    const packs = (await getPacks())
      .filter(({ info }) => bounds === null || doBoundsOverlap(addMargin(info.bounds, PACK_MARGIN_METERS), bounds))
      .sort((first, second) => Number(hasSource(second.info, 'osm')) - Number(hasSource(first.info, 'osm')));
    return (await Promise.all(packs.map(find))).flat();
  }

  async function findAreasInPack(pack: OpenPack, bounds: Bounds): Promise<PrecinctArea[]> {
    if (!hasSource(pack.info, 'precincts')) {
      return [];
    }
    const precincts: CachedPrecinct[] = precinctsByPack.get(pack) ?? (await listPrecinctBounds(pack.database));
    precinctsByPack.set(pack, precincts);
    return Promise.all(
      precincts
        .filter((precinct) => doBoundsOverlap(precinct, bounds))
        .map(async (precinct) => (precinct.area ??= await getPrecinctArea(pack.database, precinct.id))),
    );
  }

  const findAreas = (bounds: Bounds) => collectFromPacks(null, (pack) => findAreasInPack(pack, bounds));

  return {
    async findPrecinctId(point) {
      const areas = await findAreas(getBoundsAround(point, 0));
      return areas.find((area) => isInsidePrecinct(point, area))?.id ?? null;
    },
    async findPrecinctAreas(bounds) {
      return [...new Map((await findAreas(bounds)).map((area) => [area.id, area])).values()];
    },
    async findKilometreMarkers(bounds) {
      const markers = await collectFromPacks(bounds, ({ database }) => findMarkersInBounds(database, bounds));
      return removeDuplicateMarkers(markers);
    },
    async findMotorwayPositions(query) {
      const road = parseMotorwayName(query.road) ?? query.road;
      const { kilometre } = query;
      const sections = await collectFromPacks(null, (pack) => findSectionsAtKilometre(pack.database, road, kilometre));
      if (sections.length > 0) {
        return resolveMotorwayQuery(query, sections);
      }
      const markers = await collectFromPacks(null, (pack) => findMarkersAtKilometre(pack.database, road, kilometre));
      return removeDuplicateMarkers(markers).map(describeMarker);
    },
    async findMotorwayPositionAt(point, headingDegrees) {
      const bounds = getBoundsAround(point, MAX_MOTORWAY_DISTANCE_METERS);
      const sections = await collectFromPacks(bounds, ({ database }) => findSectionsInBounds(database, bounds));
      return findMotorwayPosition(point, headingDegrees, sections);
    },
  };
}
