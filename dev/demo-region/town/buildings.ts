import type { OsmDraft, Point } from '../osm-draft';
import { getLength, getPointAlong, isInsideRectangle, type Random } from '../plane';
import { RIVER_BANKS } from './landscape';
import { getDistrict, getJunctionPoint, INDUSTRIAL_BLOCK, ROUNDABOUT, SITES } from './plan';
import type { Street } from './streets';

type Interval = readonly [minimum: number, maximum: number];

interface BuildingStyle {
  building: string;
  width: Interval;
  depth: Interval;
  gap: Interval;
  setback: Interval;
}

const TENEMENT: BuildingStyle = {
  building: 'apartments',
  width: [16, 28],
  depth: [13, 16],
  gap: [0, 0],
  setback: [2, 2],
};
const TERRACE: BuildingStyle = {
  building: 'residential',
  width: [22, 40],
  depth: [11, 13],
  gap: [6, 14],
  setback: [4, 7],
};
const HOUSE: BuildingStyle = { building: 'house', width: [11, 17], depth: [10, 14], gap: [11, 22], setback: [5, 11] };
const WAREHOUSE: BuildingStyle = {
  building: 'industrial',
  width: [35, 70],
  depth: [28, 48],
  gap: [10, 22],
  setback: [6, 10],
};

const TOWN_CENTER: Point = [0, 200];
const HALF_WIDTHS: Record<string, number> = { primary: 12, secondary: 10, tertiary: 9, residential: 7 };
const RASTER_CELL_METERS = 2;
const RASTER_SIZE = 1700;

/** A rectangle beside the segment `from`-`to`, in metres along it and to its left. */
interface Lot {
  from: Point;
  to: Point;
  along: Interval;
  left: Interval;
}

function chooseStyle(point: Point): BuildingStyle {
  if (isInsideRectangle(point, INDUSTRIAL_BLOCK)) {
    return WAREHOUSE;
  }
  const distance = getLength(point, TOWN_CENTER);
  if (distance < 650) {
    return TENEMENT;
  }
  return distance < 1100 ? TERRACE : HOUSE;
}

/** Returns the raster cells of a lot without its rim, so that neighbours can share a wall. */
function getRasterCells({ from, to, along, left }: Lot): number[] {
  const getIndex = (meters: number) => Math.round(meters / RASTER_CELL_METERS) + RASTER_SIZE / 2;
  const cells: number[] = [];
  for (let alongMeters = along[0] + 1.5; alongMeters <= along[1] - 1.5; alongMeters += 1.5) {
    for (let leftMeters = Math.min(...left); leftMeters <= Math.max(...left); leftMeters += 1.5) {
      const [east, north] = getPointAlong(from, to, alongMeters, leftMeters);
      cells.push(getIndex(north) * RASTER_SIZE + getIndex(east));
    }
  }
  return cells;
}

function isBuildable(point: Point): boolean {
  return (
    !isInsideRectangle(point, RIVER_BANKS) &&
    !SITES.some(({ block }) => isInsideRectangle(point, block)) &&
    getLength(point, getJunctionPoint(ROUNDABOUT)) > 55
  );
}

/** Returns the lot's corners; `wingRatio` above 0 recesses the rear wall, which leaves a wing of that width. */
function getFootprint({ from, to, along: [start, end], left: [front, rear] }: Lot, wingRatio: number): Point[] {
  const wingEnd = start + (end - start) * wingRatio;
  const recess = front + (rear - front) * 0.65;
  const rearWall: Point[] =
    wingRatio > 0
      ? [
          [end, recess],
          [wingEnd, recess],
          [wingEnd, rear],
        ]
      : [[end, rear]];
  const corners: Point[] = [[start, front], [end, front], ...rearWall, [start, rear]];
  return corners.map(([along, left]) => getPointAlong(from, to, along, left));
}

/** Lines both sides of every street with numbered buildings: odd numbers on the left, even ones on the right. */
export function addBuildings(osm: OsmDraft, streets: Street[], random: Random): void {
  const raster = new Uint8Array(RASTER_SIZE ** 2);
  const occupyCells = (cells: number[]) => cells.forEach((cell) => (raster[cell] = 1));
  const getSegments = ({ path }: Street) => path.slice(1).map((to, index) => ({ from: path[index], to }));

  for (const street of streets) {
    const halfWidth = HALF_WIDTHS[street.tags.highway] - 1;
    for (const { from, to } of getSegments(street)) {
      occupyCells(
        getRasterCells({
          from,
          to,
          along: [-halfWidth, getLength(from, to) + halfWidth],
          left: [-halfWidth, halfWidth],
        }),
      );
    }
  }

  function addStreetSide(street: Street, side: number): void {
    let houseNumber = side === 1 ? 1 : 2;
    let hasSuffix = false;
    for (const { from, to } of getSegments(street)) {
      let start = 9;
      while (start < getLength(from, to) - 20) {
        const style = chooseStyle(getPointAlong(from, to, start, side * 25));
        const end = Math.min(start + random(...style.width), getLength(from, to) - 9);
        const front = HALF_WIDTHS[street.tags.highway] + random(...style.setback);
        const wingRatio = random() < 0.35 ? random(0.35, 0.6) : 0;
        const depth = random(...style.depth) * (wingRatio > 0 ? 1.4 : 1);
        const lot: Lot = { from, to, along: [start, end], left: [side * front, side * (front + depth)] };
        const center = getPointAlong(from, to, (start + end) / 2, side * (front + depth / 2));
        const cells = getRasterCells(lot);
        if (!isBuildable(center) || cells.some((cell) => raster[cell] === 1)) {
          start += 5;
          continue;
        }
        occupyCells(cells);
        const district = getDistrict(center);
        hasSuffix = !hasSuffix && houseNumber > 14 && random() < 0.05;
        osm.addArea(getFootprint(lot, wingRatio), {
          building: style.building,
          'addr:street': street.tags.name,
          'addr:housenumber': hasSuffix ? `${houseNumber - 2}a` : String(houseNumber),
          'addr:postcode': district.postcode,
          'addr:suburb': district.name,
          'addr:city': 'Hamburg',
        });
        houseNumber += hasSuffix ? 0 : 2;
        start = end + random(...style.gap);
      }
    }
  }

  for (const street of streets) {
    addStreetSide(street, 1);
    addStreetSide(street, -1);
  }
}
