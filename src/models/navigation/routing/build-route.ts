import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@/models/maps/coordinates';

import { getArcCoordinates, getEdge, type StreetNetwork } from '../network/street-network';
import { buildManoeuvres, getRoadName } from './build-manoeuvres';
import type { Path } from './find-path';
import { interpolateCoordinates, type Manoeuvre, type ManoeuvreType, type Route, type RoutePoint } from './route';
import { getTurnSeconds } from './turn-graph';

/** A destination closer to the road's centre line than this has no side. */
const MIN_SIDE_DISTANCE_METERS = 5;

/** Returns the part of `line` between two shares of its length; at least two points. */
function sliceLine(line: Coordinates[], startFraction: number, endFraction: number): Coordinates[] {
  if (startFraction === 0 && endFraction === 1) return line;
  const offsets = [0];
  line.slice(1).forEach((point, index) => offsets.push(offsets[index] + getDistanceMeters(line[index], point)));
  const [startMeters, endMeters] = [startFraction, endFraction].map((fraction) => fraction * offsets[line.length - 1]);

  function getPointAt(meters: number): Coordinates {
    const index = Math.max(
      1,
      offsets.findIndex((offset) => offset >= meters),
    );
    const fraction = (meters - offsets[index - 1]) / (offsets[index] - offsets[index - 1]) || 0;
    return interpolateCoordinates(line[index - 1], line[index], fraction);
  }

  const innerPoints = line.filter((_, index) => offsets[index] > startMeters && offsets[index] < endMeters);
  return [getPointAt(startMeters), ...innerPoints, getPointAt(endMeters)];
}

function classifyArrival(points: readonly RoutePoint[], destination: Coordinates): ManoeuvreType {
  const end = points[points.length - 1];
  const previous = points.findLast((point) => end.offsetMeters - point.offsetMeters > 1);
  if (previous === undefined || getDistanceMeters(end, destination) < MIN_SIDE_DISTANCE_METERS) return 'arrive';
  const angle = (getBearingDegrees(end, destination) - getBearingDegrees(previous, end) + 360) % 360;
  if (angle > 30 && angle < 150) return 'arriveRight';
  return angle > 210 && angle < 330 ? 'arriveLeft' : 'arrive';
}

export function buildRoute(network: StreetNetwork, path: Path, destination: Coordinates): Route {
  const { arcs } = path;
  const points: RoutePoint[] = [];
  const arcOffsetsMeters: number[] = [];
  let offsetMeters = 0;
  let offsetSeconds = 0;

  arcs.forEach((arc, index) => {
    const startFraction = index === 0 ? path.origin.fraction : 0;
    const endFraction = index === arcs.length - 1 ? path.destination.fraction : 1;
    const line = sliceLine(getArcCoordinates(network, arc), startFraction, endFraction);
    if (index === 0) points.push({ ...line[0], offsetMeters, offsetSeconds });
    else offsetSeconds += getTurnSeconds(network, arcs[index - 1], arc);
    arcOffsetsMeters.push(offsetMeters);

    const metersPerSecond = network.edgeSpeedsKmh[getEdge(arc)] / 3.6;
    for (let pointIndex = 1; pointIndex < line.length; pointIndex += 1) {
      const segmentMeters = getDistanceMeters(line[pointIndex - 1], line[pointIndex]);
      offsetMeters += segmentMeters;
      offsetSeconds += segmentMeters / metersPerSecond;
      points.push({ lat: line[pointIndex].lat, lng: line[pointIndex].lng, offsetMeters, offsetSeconds });
    }
  });

  const createManoeuvre = (type: ManoeuvreType, arc: number, atMeters: number): Manoeuvre => ({
    type,
    offsetMeters: atMeters,
    roadName: getRoadName(network, arc),
    signpost: '',
    exitNumber: null,
  });
  const startsAgainstHeading = path.origin.penalty > 0;
  const manoeuvres = [
    ...(startsAgainstHeading ? [createManoeuvre('uTurn', arcs[0], 0)] : []),
    ...buildManoeuvres(network, arcs, arcOffsetsMeters),
    createManoeuvre(classifyArrival(points, destination), arcs[arcs.length - 1], offsetMeters),
  ];
  return { points, manoeuvres, distanceMeters: offsetMeters, durationSeconds: offsetSeconds };
}
