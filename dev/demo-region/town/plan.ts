import { type Coordinates, offsetCoordinates } from '@/models/maps/coordinates';

import type { Point, Tags } from '../osm-draft';
import { getRange, isInsideRectangle, type Rectangle } from '../plane';

// The town is planned on a rectangular lattice of columns and rows. `projectPlanPoint` bends it into shape.

const ORIGIN: Coordinates = { lat: 53.61, lng: 10.05 };
const ROTATION_RADIANS = -0.33;

export const COLUMNS = [
  -1150, -1000, -830, -690, -540, -400, -250, -120, 20, 150, 300, 430, 590, 730, 900, 1050, 1230, 1400,
];
export const ROWS = [
  -1450, -1290, -1150, -990, -850, -700, -560, -420, -130, 0, 130, 250, 390, 520, 680, 820, 990, 1140, 1310, 1460,
];
/** The river flows between this row and the next. */
export const SOUTH_BANK_ROW = 7;

export type Junction = readonly [column: number, row: number];

export const ROUNDABOUT: Junction = [14, 10];

export function projectPlanPoint([east, north]: Point): Coordinates {
  // The quadratic terms are those of z + z² / 11000, which curves the lattice and keeps its right angles.
  const bentEast = east + (east ** 2 - north ** 2) / 11_000 + 26 * Math.sin(north / 230);
  const bentNorth = north + (2 * east * north) / 11_000 + 26 * Math.sin(east / 270);
  return offsetCoordinates(
    ORIGIN,
    bentEast * Math.cos(ROTATION_RADIANS) - bentNorth * Math.sin(ROTATION_RADIANS),
    bentEast * Math.sin(ROTATION_RADIANS) + bentNorth * Math.cos(ROTATION_RADIANS),
  );
}

export interface StreetPlan {
  junctions: Junction[];
  tags: Tags;
}

const listRowJunctions = (row: number, first: number, last: number) =>
  getRange(first, last).map((column): Junction => [column, row]);
const listColumnJunctions = (column: number, first: number, last: number) =>
  getRange(first, last).map((row): Junction => [column, row]);

function planStreet(name: string, highway: string, junctions: Junction[], tags: Tags = {}): StreetPlan {
  return { junctions, tags: { name, highway, maxspeed: highway === 'residential' ? '30' : '50', ...tags } };
}

/** The streets with a fixed course. Residential streets fill the rest of the lattice. */
export const MAIN_STREETS: StreetPlan[] = [
  planStreet('Hauptstraße', 'primary', listRowJunctions(10, 0, 14), { ref: 'B 433' }),
  planStreet('Lindenauer Chaussee', 'primary', listRowJunctions(10, 14, 17), { ref: 'B 433' }),
  planStreet('Heußweg', 'secondary', listColumnJunctions(8, 7, 19)),
  planStreet('Süderstraße', 'secondary', listColumnJunctions(8, 0, 7)),
  planStreet('Max-Brauer-Allee', 'secondary', listColumnJunctions(14, 0, 10)),
  planStreet('Lindenallee', 'secondary', listColumnJunctions(14, 10, 19)),
  planStreet('Steindamm', 'secondary', listRowJunctions(4, 0, 17)),
  planStreet('Osterstraße', 'tertiary', listRowJunctions(12, 3, 14)),
  planStreet('Mühlendamm', 'tertiary', listColumnJunctions(3, 0, 10)),
  planStreet('Schmidtstraße', 'tertiary', listColumnJunctions(3, 10, 19)),
  planStreet('Nordring', 'tertiary', listRowJunctions(16, 0, 17)),
  planStreet(
    'Alte Landstraße',
    'tertiary',
    getRange(0, 5).map((step) => [8 - step, 12 + step]),
  ),
  planStreet(
    'Moorweg',
    'tertiary',
    getRange(0, 4).map((step) => [8 + step, 4 - step]),
  ),
  planStreet('Uferstraße', 'residential', listRowJunctions(8, 0, 17)),
  planStreet('Am Deich', 'residential', listRowJunctions(7, 0, 17)),
  planStreet('Marktstraße', 'residential', listRowJunctions(11, 3, 11), { oneway: 'yes' }),
  planStreet('Kirchenstraße', 'residential', listRowJunctions(9, 3, 11).reverse(), { oneway: 'yes' }),
  planStreet('Davidstraße', 'residential', listColumnJunctions(6, 8, 12), { oneway: 'yes' }),
  planStreet('Hauptmannsweg', 'residential', listRowJunctions(2, 12, 17)),
];

function getBlock(westColumn: number, southRow: number, eastColumn: number, northRow: number): Rectangle {
  return { west: COLUMNS[westColumn], south: ROWS[southRow], east: COLUMNS[eastColumn], north: ROWS[northRow] };
}

export interface Site {
  block: Rectangle;
  tags: Tags;
}

/** Blocks without residential streets or houses. */
export const SITES: Site[] = [
  { block: getBlock(10, 12, 14, 15), tags: { leisure: 'park', name: 'Stadtpark' } },
  { block: getBlock(6, 11, 7, 12), tags: { leisure: 'park', name: 'Rosengarten' } },
  { block: getBlock(10, 4, 12, 6), tags: { leisure: 'park', name: 'Deichpark' } },
  { block: getBlock(0, 13, 3, 16), tags: { landuse: 'cemetery', name: 'Friedhof Nordfeld' } },
  { block: getBlock(15, 5, 17, 7), tags: { landuse: 'allotments', name: 'Kleingärten Südermoor' } },
  { block: getBlock(9, 16, 11, 17), tags: { leisure: 'sports_centre', name: 'Sportpark Nordfeld' } },
  { block: getBlock(14, 12, 16, 13), tags: { amenity: 'hospital', name: 'Klinikum Lindenau', emergency: 'yes' } },
  { block: getBlock(9, 9, 10, 10), tags: { amenity: 'parking', name: 'Parkplatz Am Markt' } },
];

export const INDUSTRIAL_BLOCK = getBlock(0, 0, 5, 7);

export interface District {
  name: string;
  postcode: string;
  precinctId: string;
  area: Rectangle;
}

const RIVER_NORTH = -275;
const EDGE = 2200;
const getArea = (west: number, south: number, east: number, north: number) => ({ west, south, east, north });

export const DISTRICTS: District[] = [
  { name: 'Altendorf', postcode: '22301', precinctId: '23', area: getArea(-EDGE, RIVER_NORTH, COLUMNS[14], ROWS[15]) },
  { name: 'Nordfeld', postcode: '22303', precinctId: '27', area: getArea(-EDGE, ROWS[15], COLUMNS[14], EDGE) },
  { name: 'Lindenau', postcode: '22305', precinctId: '27', area: getArea(COLUMNS[14], RIVER_NORTH, EDGE, EDGE) },
  { name: 'Hafenfeld', postcode: '22307', precinctId: '41', area: getArea(-EDGE, -EDGE, COLUMNS[8], RIVER_NORTH) },
  { name: 'Südermoor', postcode: '22309', precinctId: '41', area: getArea(COLUMNS[8], -EDGE, EDGE, RIVER_NORTH) },
];

export function getDistrict(point: Point): District {
  const district = DISTRICTS.find(({ area }) => isInsideRectangle(point, area));
  if (!district) {
    throw new Error(`point ${point} lies outside all districts`);
  }
  return district;
}

/** The union of the districts of each precinct. */
export const PRECINCT_OUTLINES: Record<string, Point[]> = {
  23: [
    [-EDGE, RIVER_NORTH],
    [COLUMNS[14], RIVER_NORTH],
    [COLUMNS[14], ROWS[15]],
    [-EDGE, ROWS[15]],
  ],
  27: [
    [-EDGE, ROWS[15]],
    [COLUMNS[14], ROWS[15]],
    [COLUMNS[14], RIVER_NORTH],
    [EDGE, RIVER_NORTH],
    [EDGE, EDGE],
    [-EDGE, EDGE],
  ],
  41: [
    [-EDGE, -EDGE],
    [EDGE, -EDGE],
    [EDGE, RIVER_NORTH],
    [-EDGE, RIVER_NORTH],
  ],
};

const MAIN_COLUMNS = [3, 8, 14];
const MAIN_ROWS = [4, 7, 8, 10, 12, 15, 16];

/** Returns a junction's position. Side streets are shifted a little at each junction, except around sites. */
export function getJunctionPoint([column, row]: Junction): Point {
  const point: Point = [COLUMNS[column], ROWS[row]];
  const isAtSite = SITES.some(
    ({ block }) =>
      point[0] >= block.west && point[0] <= block.east && point[1] >= block.south && point[1] <= block.north,
  );
  if (isAtSite) {
    return point;
  }
  return [
    point[0] + (MAIN_COLUMNS.includes(column) ? 0 : 20 * Math.sin(column * 2.4 + row * 1.1)),
    point[1] + (MAIN_ROWS.includes(row) ? 0 : 18 * Math.sin(row * 2.1 + column * 0.9)),
  ];
}
