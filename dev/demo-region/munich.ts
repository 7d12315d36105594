import { offsetCoordinates } from '@/models/maps/coordinates';

import { createOsmDraft, type OsmDraft } from './osm-draft';
import { getOutline, getRange } from './plane';

const ORIGIN = { lat: 48.15, lng: 11.58 };
const BLOCK_METERS = 140;
const EASTWARD_STREETS = ['Theresienstraße', 'Schellingstraße', 'Adalbertstraße'];
const NORTHWARD_STREETS = ['Türkenstraße', 'Amalienstraße', 'Ludwigstraße'];

/** Generates four invented blocks in Munich, a region without precincts. */
export function generateMunich(): OsmDraft {
  const osm = createOsmDraft(([east, north]) => offsetCoordinates(ORIGIN, east, north));
  const offsets = [0, BLOCK_METERS, 2 * BLOCK_METERS];
  offsets.forEach((offset, index) => {
    osm.addWay(
      offsets.map((east) => [east, offset]),
      { highway: 'residential', name: EASTWARD_STREETS[index] },
    );
    osm.addWay(
      offsets.map((north) => [offset, north]),
      { highway: 'residential', name: NORTHWARD_STREETS[index] },
    );
    for (const lotIndex of getRange(0, 19)) {
      const position = Math.floor(lotIndex / 2);
      const west = 10 + position * 24 + (position >= 5 ? 20 : 0);
      const south = offset + (lotIndex % 2 === 0 ? 9 : -25);
      osm.addArea(getOutline({ west, south, east: west + 24, north: south + 16 }), {
        building: 'apartments',
        'addr:street': EASTWARD_STREETS[index],
        'addr:housenumber': String(lotIndex + 1),
        'addr:postcode': '80799',
        'addr:suburb': 'Maxvorstadt',
        'addr:city': 'München',
      });
    }
  });
  return osm;
}
