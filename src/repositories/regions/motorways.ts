import type { SqlReader, SqlValue } from '@/api/database';
import type { Bounds } from '@/models/maps/coordinates';
import { decodePath } from '@/models/maps/geometry-encoding';
import { type KilometreMarker, MAX_SECTION_KILOMETRES, type MotorwaySection } from '@/models/regions/motorway';

const KILOMETRES_PER_DEGREE = 111;

interface SectionRow extends Omit<MotorwaySection, 'path' | 'isApproximate' | 'signedDestinations'> {
  path: Uint8Array;
  isApproximate: number;
  signedDestinations: string;
}

async function selectSections(pack: SqlReader, condition: string, parameters: SqlValue[]): Promise<MotorwaySection[]> {
  const rows = await pack.runQuery<SectionRow>(
    `SELECT road, start_kilometre AS startKilometre, end_kilometre AS endKilometre, is_approximate AS isApproximate,
       course_degrees AS courseDegrees, signed_destinations AS signedDestinations, path
     FROM motorway_sections WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    path: decodePath(row.path),
    isApproximate: row.isApproximate === 1,
    signedDestinations: JSON.parse(row.signedDestinations),
  }));
}

export function findSectionsAtKilometre(pack: SqlReader, road: string, kilometre: number): Promise<MotorwaySection[]> {
  return selectSections(
    pack,
    `road = ? AND start_kilometre BETWEEN ? AND ?
       AND ? BETWEEN min(start_kilometre, end_kilometre) AND max(start_kilometre, end_kilometre)`,
    [road, kilometre - MAX_SECTION_KILOMETRES, kilometre + MAX_SECTION_KILOMETRES, kilometre],
  );
}

export function findSectionsInBounds(pack: SqlReader, bounds: Bounds): Promise<MotorwaySection[]> {
  const lowestSouth = bounds.south - MAX_SECTION_KILOMETRES / KILOMETRES_PER_DEGREE;
  return selectSections(pack, 'south BETWEEN ? AND ? AND west <= ? AND north >= ? AND east >= ?', [
    lowestSouth,
    bounds.north,
    bounds.east,
    bounds.south,
    bounds.west,
  ]);
}

export function findMarkersAtKilometre(pack: SqlReader, road: string, kilometre: number): Promise<KilometreMarker[]> {
  return pack.runQuery('SELECT * FROM kilometre_markers WHERE road = ? AND kilometre = ?', [road, kilometre]);
}

export function findMarkersInBounds(pack: SqlReader, { south, west, north, east }: Bounds): Promise<KilometreMarker[]> {
  return pack.runQuery('SELECT * FROM kilometre_markers WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?', [
    south,
    north,
    west,
    east,
  ]);
}
