import { getDistanceMeters } from '@/models/maps/coordinates';
import type { KilometreMarker } from '@/models/regions/motorway';

import type { OsmDraft, Point } from '../osm-draft';
import { getCurve, getRange, subdividePath } from '../plane';
import { getJunctionPoint, projectPlanPoint } from './plan';

const REF = 'A 7';
const MEDIAN_EAST = -1420;
const MEDIAN_HALF_WIDTH = 11;
const STEP_METERS = 50;
const STEP_COUNT = 42;
const FIRST_KILOMETRE = 148;
const RAMP_LENGTH_METERS = 300;

interface InterchangePlan {
  row: number;
  name: string;
  number: string;
  road: Record<string, string>;
}

const INTERCHANGES: InterchangePlan[] = [
  { row: 10, name: 'Hamburg-Altendorf', number: '26', road: { highway: 'primary', name: 'Hauptstraße', ref: 'B 433' } },
  { row: 4, name: 'Hamburg-Hafenfeld', number: '27', road: { highway: 'secondary', name: 'Steindamm' } },
];

/** `side` is 1 for the northbound carriageway in the east and -1 for the southbound one. */
const CARRIAGEWAYS = [
  { side: 1, destination: 'Flensburg' },
  { side: -1, destination: 'Hannover' },
];

function addInterchange(osm: OsmDraft, { row, name, number, road }: InterchangePlan): void {
  const townJunction = getJunctionPoint([0, row]);
  const north = townJunction[1];
  const getRampJunction = (side: number): Point => [MEDIAN_EAST + side * 75, north];
  osm.addWay(subdividePath([getRampJunction(1), townJunction]), road);
  osm.addWay([getRampJunction(-1), getRampJunction(1)], { ...road, bridge: 'yes', layer: '1' });

  for (const { side, destination } of CARRIAGEWAYS) {
    const east = MEDIAN_EAST + side * MEDIAN_HALF_WIDTH;
    const middle = Math.round(north / STEP_METERS) * STEP_METERS;
    const exit: Point = [east, middle - side * RAMP_LENGTH_METERS];
    const entry: Point = [east, middle + side * RAMP_LENGTH_METERS];
    const junction = getRampJunction(side);
    const ramp = { highway: 'motorway_link', oneway: 'yes' };
    osm.addNode(exit, { highway: 'motorway_junction', name, ref: number });
    osm.addWay(getCurve(exit, [east + side * 12, north - side * 110], junction), { ...ramp, destination: name });
    osm.addWay(getCurve(junction, [east + side * 12, north + side * 110], entry), {
      ...ramp,
      destination,
      'destination:ref': REF,
    });
  }
}

export function addMotorway(osm: OsmDraft): void {
  for (const { side, destination } of CARRIAGEWAYS) {
    const path = getRange(-STEP_COUNT, STEP_COUNT).map((step): Point => [
      MEDIAN_EAST + side * MEDIAN_HALF_WIDTH,
      side * step * STEP_METERS,
    ]);
    osm.addWay(path, { highway: 'motorway', ref: REF, oneway: 'yes', lanes: '3', maxspeed: '120', destination });
  }
  INTERCHANGES.forEach((interchange) => addInterchange(osm, interchange));
}

/** Returns one point on the median per whole kilometre, ascending southwards. */
export function getKilometrePoints(): KilometreMarker[] {
  const points: KilometreMarker[] = [];
  let previous = projectPlanPoint([MEDIAN_EAST, 2000]);
  let distanceMeters = 0;
  for (let north = 2000; north > -STEP_COUNT * STEP_METERS; north -= 1) {
    const current = projectPlanPoint([MEDIAN_EAST, north]);
    distanceMeters += getDistanceMeters(previous, current);
    previous = current;
    if (distanceMeters >= points.length * 1000) {
      points.push({ ...current, road: REF, kilometre: FIRST_KILOMETRE + points.length });
    }
  }
  return points;
}
