import { normalizeText } from '@/lib/text/normalize-text';
import { getBearingDifference } from '@/models/maps/coordinates';

import { type EdgeProjection, findBestCandidate } from '../network/edge-projection';
import {
  EdgeFlag,
  getEdgeLabel,
  hasEdgeFlag,
  isArcPermitted,
  RoadClass,
  type StreetNetwork,
} from '../network/street-network';
import type { PathEndpoint } from './find-path';
import type { RouteDestination, RouteOrigin } from './route';
import { COST_PER_SECOND, U_TURN_SECONDS } from './turn-graph';

// Each penalty makes an edge count as this many metres farther away.
const OTHER_STREET_PENALTY_METERS = 120;
const INACCESSIBLE_PENALTY_METERS = 400;
const SERVICE_ROAD_PENALTY_METERS = 15;
const ORIGIN_TUNNEL_PENALTY_METERS = 25;
const RIGHT_ANGLE_PENALTY_METERS = 30;

/** A map point this close to a motorway lies on it. */
const CARRIAGEWAY_HALF_WIDTH_METERS = 12;

type EdgeFilter = (edge: number) => boolean;

interface DirectedProjection {
  arc: number;
  fraction: number;
  /** The angle between the arc and the given heading; 0 without a heading. */
  deviationDegrees: number;
}

function getPermittedDirections(
  network: StreetNetwork,
  { edge, fraction, bearingDegrees }: EdgeProjection,
  headingDegrees: number | null,
): DirectedProjection[] {
  const deviationDegrees = headingDegrees === null ? null : getBearingDifference(bearingDegrees, headingDegrees);
  return [
    { arc: 2 * edge, fraction, deviationDegrees: deviationDegrees ?? 0 },
    { arc: 2 * edge + 1, fraction: 1 - fraction, deviationDegrees: 180 - (deviationDegrees ?? 180) },
  ].filter(({ arc }) => isArcPermitted(network, arc));
}

function getHeadingPenalty(directions: DirectedProjection[]): number {
  const deviationDegrees = Math.min(...directions.map((direction) => direction.deviationDegrees));
  return RIGHT_ANGLE_PENALTY_METERS * (deviationDegrees / 90) ** 2;
}

/** Returns the directions of the edge that the vehicle is on. Starting against the heading costs a U-turn. */
export function snapOrigin(network: StreetNetwork, origin: RouteOrigin, isEligible: EdgeFilter): PathEndpoint[] {
  const best = findBestCandidate(network, origin, isEligible, (projection) => {
    const directions = getPermittedDirections(network, projection, origin.headingDegrees ?? null);
    const tunnelPenalty = hasEdgeFlag(network, projection.edge, EdgeFlag.tunnel) ? ORIGIN_TUNNEL_PENALTY_METERS : 0;
    return { directions, scoreMeters: projection.distanceMeters + tunnelPenalty + getHeadingPenalty(directions) };
  });
  const directions = best?.directions ?? [];
  return directions.map(({ arc, fraction, deviationDegrees }) => ({
    arc,
    fraction,
    penalty: directions.length > 1 && deviationDegrees > 120 ? U_TURN_SECONDS * COST_PER_SECOND : 0,
  }));
}

function getDestinationPenalty(network: StreetNetwork, projection: EdgeProjection, destination: RouteDestination) {
  const { edge, distanceMeters } = projection;
  const roadClass = network.edgeClasses[edge];
  if (destination.kind === 'motorway') {
    const isCarriageway = roadClass <= RoadClass.trunk && !hasEdgeFlag(network, edge, EdgeFlag.link);
    return isCarriageway ? 0 : INACCESSIBLE_PENALTY_METERS;
  }
  if (hasEdgeFlag(network, edge, EdgeFlag.tunnel)) return INACCESSIBLE_PENALTY_METERS;

  const street = normalizeText(destination.street ?? '');
  if (street !== '' && normalizeText(getEdgeLabel(network, edge).name) === street) return 0;
  if (roadClass <= RoadClass.trunk) {
    const isOnCarriageway = street === '' && distanceMeters <= CARRIAGEWAY_HALF_WIDTH_METERS;
    return isOnCarriageway ? 0 : INACCESSIBLE_PENALTY_METERS;
  }
  const streetPenalty = street === '' ? 0 : OTHER_STREET_PENALTY_METERS;
  return streetPenalty + (roadClass === RoadClass.service ? SERVICE_ROAD_PENALTY_METERS : 0);
}

/** Returns the directions of the edge on which to stop: the address's own street, or the given carriageway. */
export function snapDestination(
  network: StreetNetwork,
  destination: RouteDestination,
  isEligible: EdgeFilter,
): PathEndpoint[] {
  const best = findBestCandidate(network, destination, isEligible, (projection) => {
    const directions = getPermittedDirections(network, projection, destination.headingDegrees ?? null);
    const penalty = getDestinationPenalty(network, projection, destination) + getHeadingPenalty(directions);
    return { directions, scoreMeters: projection.distanceMeters + penalty };
  });
  return (best?.directions ?? []).map(({ arc, fraction }) => ({ arc, fraction, penalty: 0 }));
}
