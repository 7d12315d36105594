import { type Coordinates, offsetCoordinates } from '@/models/maps/coordinates';

import { buildPack } from '../../tools/packs/build-pack';
import { createOsmData, type OsmRelation } from '../../tools/packs/osm/osm-data';
import type { PackSources } from '../../tools/packs/pack-sources';
import { createOsmDraft, type OsmDraft, type Point, type Tags } from '../demo-region/osm-draft';

const ORIGIN = { lat: 53.55, lng: 10 };
const HOUSE_SPACING_METERS = 20;
const HOUSE_OFFSET_METERS = 15;

export const HAMBURG_TAGS = { 'addr:city': 'Hamburg', 'addr:postcode': '20259', 'addr:suburb': 'Eimsbüttel' };

export function getFixturePoint([east, north]: Point): Coordinates {
  return offsetCoordinates(ORIGIN, east, north);
}

export interface AddressFixture extends OsmDraft {
  relations: OsmRelation[];
  /** Adds an eastward street of 400 m from `start`, with a house every 20 m on its north side. */
  addStreet(name: string, start: Point, houseNumbers: string[], localityTags?: Tags): void;
  buildPack(sources?: PackSources): Buffer;
}

/** Collects streets and addresses in metres from a point in Hamburg, and runs the real builder on them. */
export function createAddressFixture(): AddressFixture {
  const osm = createOsmDraft(getFixturePoint);
  const relations: OsmRelation[] = [];
  return {
    ...osm,
    relations,
    addStreet(name, [east, north], houseNumbers, localityTags = HAMBURG_TAGS) {
      osm.addWay(
        [0, 100, 200, 300, 400].map((offset) => [east + offset, north]),
        { highway: 'residential', name },
      );
      houseNumbers.forEach((houseNumber, index) => {
        const point = [east + (index + 1) * HOUSE_SPACING_METERS, north + HOUSE_OFFSET_METERS] as const;
        osm.addNode(point, { 'addr:street': name, 'addr:housenumber': houseNumber, ...localityTags });
      });
    },
    buildPack: (sources) =>
      buildPack({ id: 'fixture', name: 'Fixture', sources: { osm: createOsmData({ ...osm, relations }), ...sources } }),
  };
}
