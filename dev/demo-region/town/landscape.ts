import type { OsmDraft, Point } from '../osm-draft';
import {
  getCenter,
  getCurve,
  getOutline,
  getOval,
  getRange,
  insetRectangle,
  type Rectangle,
  subdividePath,
} from '../plane';
import { COLUMNS, getJunctionPoint, INDUSTRIAL_BLOCK, ROWS, type Site, SITES, SOUTH_BANK_ROW } from './plan';
import { getBridgeEnds } from './streets';

export const RIVER_BANKS: Rectangle = {
  west: -2100,
  south: ROWS[SOUTH_BANK_ROW],
  east: 2100,
  north: ROWS[SOUTH_BANK_ROW + 1],
};

const BRIDGE_COLUMNS = [3, 8, 11, 14];
const FOOTBRIDGE_COLUMN = 11;

function addRiver(osm: OsmDraft): void {
  const course = getRange(-70, 70).map((step): Point => [
    step * 30,
    getCenter(RIVER_BANKS)[1] + 26 * Math.sin(step / 4.5),
  ]);
  const getBank = (side: number) =>
    course.map(([east, north]): Point => [east, north + side * (32 + 9 * Math.sin(east / 210))]);
  osm.addArea(getOutline(insetRectangle(RIVER_BANKS, 12)), { landuse: 'meadow' });
  osm.addArea([...getBank(-1), ...getBank(1).reverse()], { natural: 'water', water: 'river' });
  osm.addWay(course, { waterway: 'river', name: 'Wandau' });
}

function addRiversidePaths(osm: OsmDraft): void {
  const getBankPoints = (column: number): [Point, Point] => [
    getJunctionPoint([column, SOUTH_BANK_ROW]),
    getJunctionPoint([column, SOUTH_BANK_ROW + 1]),
  ];
  const bridges = BRIDGE_COLUMNS.map((column) => getBridgeEnds(...getBankPoints(column)));
  osm.addWay(subdividePath(bridges.map(([south]) => south)), { highway: 'footway', name: 'Südlicher Uferweg' });
  osm.addWay(subdividePath(bridges.map(([, north]) => north)), {
    highway: 'cycleway',
    foot: 'yes',
    name: 'Wandauwanderweg',
  });

  const [southJunction, northJunction] = getBankPoints(FOOTBRIDGE_COLUMN);
  const footbridge = getBridgeEnds(southJunction, northJunction);
  osm.addWay([southJunction, footbridge[0]], { highway: 'footway' });
  osm.addWay(footbridge, { highway: 'footway', bridge: 'yes', layer: '1', name: 'Fährsteg' });
  osm.addWay([footbridge[1], northJunction], { highway: 'footway' });
}

/** Adds a circular path with a branch to each corner of `block`, where the streets meet. */
function addParkPaths(osm: OsmDraft, block: Rectangle): void {
  const [east, north] = getCenter(block);
  const loop = getOval([east, north], (block.east - block.west) * 0.3, (block.north - block.south) * 0.3, 0.18);
  const corners: Point[] = [
    [block.east, block.north],
    [block.west, block.north],
    [block.west, block.south],
    [block.east, block.south],
  ];
  osm.addArea(loop, { highway: 'footway' });
  corners.forEach((corner, index) => {
    const start = loop[3 + index * 6];
    osm.addWay(getCurve(start, [(start[0] + corner[0] * 2) / 3, (start[1] * 2 + corner[1]) / 3], corner), {
      highway: 'footway',
    });
  });
}

function addSite(osm: OsmDraft, { block, tags }: Site): void {
  osm.addArea(getOutline(insetRectangle(block, 12)), tags);
  if (!tags.amenity) {
    addParkPaths(osm, block);
  }
  if (tags.amenity === 'hospital') {
    osm.addArea(getOutline(insetRectangle(block, 38)), { building: 'hospital' });
  }
  if (tags.leisure === 'park') {
    const pond = getOval(getCenter(block), (block.east - block.west) * 0.17, (block.north - block.south) * 0.14, 0.3);
    osm.addArea(pond, { natural: 'water', water: 'pond' });
  }
}

export function addLandscape(osm: OsmDraft): void {
  addRiver(osm);
  addRiversidePaths(osm);
  SITES.forEach((site) => addSite(osm, site));
  osm.addArea(getOutline(INDUSTRIAL_BLOCK), { landuse: 'industrial' });
  osm.addArea(getOval([COLUMNS[0] - 720, 950], 300, 720, 0.2), { landuse: 'forest', name: 'Nordfelder Gehege' });
  osm.addArea(getOval([COLUMNS[0] - 690, -1050], 270, 520, 0.2), { landuse: 'forest' });
  osm.addArea(getOval([1780, 700], 280, 640, 0.2), { landuse: 'forest', name: 'Lindenauer Holz' });
  osm.addArea(getOval([1760, -1000], 250, 420, 0.25), { landuse: 'meadow', name: 'Südermoorer Wiesen' });
  osm.addArea(getOval([1760, -1020], 110, 190, 0.3), { natural: 'water', water: 'lake', name: 'Moorsee' });
}
