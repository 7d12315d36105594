import CheapRuler from 'cheap-ruler';

import { type Coordinates, getBearingDegrees, getDistanceMeters, offsetCoordinates } from '@/models/maps/coordinates';
import { fromLngLat, toLngLat } from '@/models/maps/geometry-encoding';
import { type KilometreMarker, MAX_SECTION_KILOMETRES, type MotorwaySection } from '@/models/regions/motorway';
import { findNearestPathPosition, getPathLengthMeters } from '@/models/regions/path-geometry';

import { type Carriageway, getDistanceToCarriageway } from './carriageways';

const MAX_MARKER_OFFSET_METERS = 80;
const LENGTH_TOLERANCE_METERS = 150;
const MIN_CHORD_RATIO = 0.7;
const MAX_APPROXIMATE_KILOMETRES = 1;
const CARRIAGEWAY_OFFSET_METERS = 8;
const CURVE_SEGMENT_COUNT = 4;
const COURSE_MARKER_COUNT = 5;
const SIGN_RADIUS_METERS = 8000;

function getPostedMeters(first: KilometreMarker, second: KilometreMarker): number {
  return Math.abs(second.kilometre - first.kilometre) * 1000;
}

/** False across a gap in the values (A5: km 553 follows km 550 after one kilometre) and where a count restarts. */
function isPlausibleNeighbour(marker: KilometreMarker, next: KilometreMarker): boolean {
  const postedMeters = getPostedMeters(marker, next);
  const chordMeters = getDistanceMeters(marker, next);
  return (
    next.kilometre > marker.kilometre &&
    postedMeters <= MAX_SECTION_KILOMETRES * 1000 &&
    chordMeters >= postedMeters * MIN_CHORD_RATIO &&
    chordMeters <= postedMeters + LENGTH_TOLERANCE_METERS
  );
}

/** Splits the markers of one road into runs of ascending values that can be interpolated. */
function findMarkerRuns(markers: KilometreMarker[]): KilometreMarker[][] {
  const runs: KilometreMarker[][] = [];
  for (const marker of [...markers].sort((first, second) => first.kilometre - second.kilometre)) {
    const run = runs.findLast((candidate) => isPlausibleNeighbour(candidate[candidate.length - 1], marker));
    if (run) {
      run.push(marker);
    } else {
      runs.push([marker]);
    }
  }
  return runs;
}

function findRealPath(start: KilometreMarker, end: KilometreMarker, carriageway: Carriageway): Coordinates[] | null {
  const { path } = carriageway;
  if (
    [start, end].some((marker) => getDistanceToCarriageway(marker, carriageway) > MAX_MARKER_OFFSET_METERS) ||
    findNearestPathPosition(path, start).fraction >= findNearestPathPosition(path, end).fraction
  ) {
    return null;
  }
  const slice = new CheapRuler(start.lat).lineSlice(toLngLat(start), toLngLat(end), path.map(toLngLat)).map(fromLngLat);
  return Math.abs(getPathLengthMeters(slice) - getPostedMeters(start, end)) <= LENGTH_TOLERANCE_METERS ? slice : null;
}

/** Returns a Catmull-Rom curve from `run[index]` to the next marker, shifted onto the right-hand carriageway. */
function approximatePath(run: KilometreMarker[], index: number): Coordinates[] {
  const [start, end] = [run[index], run[index + 1]];
  const [before, after] = [run[index - 1] ?? start, run[index + 2] ?? end];
  const postedMeters = getPostedMeters(start, end);
  const interpolateAxis = (axis: keyof Coordinates, share: number) => {
    const startSlope = ((end[axis] - before[axis]) * postedMeters) / getPostedMeters(before, end);
    const endSlope = ((after[axis] - start[axis]) * postedMeters) / getPostedMeters(start, after);
    const eased = share ** 2 * (3 - 2 * share);
    const bend = share * (1 - share) * ((1 - share) * startSlope - share * endSlope);
    return start[axis] + eased * (end[axis] - start[axis]) + bend;
  };
  const radians = (getBearingDegrees(start, end) * Math.PI) / 180;
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, step) =>
    offsetCoordinates(
      {
        lat: interpolateAxis('lat', step / CURVE_SEGMENT_COUNT),
        lng: interpolateAxis('lng', step / CURVE_SEGMENT_COUNT),
      },
      CARRIAGEWAY_OFFSET_METERS * Math.cos(radians),
      -CARRIAGEWAY_OFFSET_METERS * Math.sin(radians),
    ),
  );
}

function rankSignedDestinations(point: Coordinates, { signs }: Carriageway): string[] {
  const counts = new Map<string, number>();
  for (const sign of signs.filter((candidate) => getDistanceMeters(point, candidate) <= SIGN_RADIUS_METERS)) {
    sign.destinations.forEach((name) => counts.set(name, (counts.get(name) ?? 0) + 1));
  }
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount).map(([name]) => name);
}

/** `run` is in the direction of travel. */
function createSection(run: KilometreMarker[], index: number, carriageways: Carriageway[]): MotorwaySection | null {
  const [start, end] = [run[index], run[index + 1]];
  const surroundings = run.slice(Math.max(0, index - COURSE_MARKER_COUNT), index + 2 + COURSE_MARKER_COUNT);
  const section = {
    road: start.road,
    startKilometre: start.kilometre,
    endKilometre: end.kilometre,
    courseDegrees: Math.round(getBearingDegrees(surroundings[0], surroundings[surroundings.length - 1])),
  };
  for (const carriageway of carriageways) {
    const path = findRealPath(start, end, carriageway);
    if (path) {
      return { ...section, path, isApproximate: false, signedDestinations: rankSignedDestinations(start, carriageway) };
    }
  }
  return Math.round(getPostedMeters(start, end)) <= MAX_APPROXIMATE_KILOMETRES * 1000
    ? { ...section, path: approximatePath(run, index), isApproximate: true, signedDestinations: [] }
    : null;
}

/** Returns the sections of both directions between the neighbouring `markers` of one road. */
export function createSections(markers: KilometreMarker[], carriageways: Carriageway[]): MotorwaySection[] {
  return findMarkerRuns(markers)
    .flatMap((run) => [run, run.toReversed()])
    .flatMap((run) => run.slice(1).flatMap((_, index) => createSection(run, index, carriageways) ?? []));
}
