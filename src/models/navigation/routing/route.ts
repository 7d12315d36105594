import type { AddressRef } from '@/models/addresses/address-ref';
import type { Coordinates } from '@/models/maps/coordinates';

export type ManoeuvreType =
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight'
  | 'uTurn'
  | 'keepLeft'
  | 'keepRight'
  | 'rampLeft'
  | 'rampRight'
  | 'rampStraight'
  | 'exitLeft'
  | 'exitRight'
  | 'merge'
  | 'roundabout'
  | 'leaveRoundabout'
  | 'arrive'
  | 'arriveLeft'
  | 'arriveRight';

export interface Manoeuvre {
  type: ManoeuvreType;
  /** The distance from the start of the route. */
  offsetMeters: number;
  /** The road after the manoeuvre; empty if it has neither name nor number. */
  roadName: string;
  /** The signposted destinations, such as "Frankfurt, Hanau"; empty if unknown. */
  signpost: string;
  /** The exit to take, counted from 1, if `type` is "roundabout"; null otherwise. */
  exitNumber: number | null;
}

export interface RoutePoint extends Coordinates {
  /** The distance and the driving time from the start of the route. */
  offsetMeters: number;
  offsetSeconds: number;
}

export interface Route {
  /** At least two points. */
  points: RoutePoint[];
  /** In driving order; the last one is the arrival. */
  manoeuvres: Manoeuvre[];
  distanceMeters: number;
  durationSeconds: number;
}

export interface RouteOrigin extends Coordinates {
  /** The direction of travel, if the vehicle is moving. */
  headingDegrees?: number | null;
}

export type RouteDestination = Coordinates & Partial<Pick<AddressRef, 'kind' | 'street' | 'headingDegrees'>>;

export function isArrival({ type }: Manoeuvre): boolean {
  return type === 'arrive' || type === 'arriveLeft' || type === 'arriveRight';
}

export function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

/** Returns the line from `offsetMeters` to the end of `route`; empty if nothing remains. */
export function getRemainingCoordinates({ points }: Route, offsetMeters: number): Coordinates[] {
  const nextIndex = points.findIndex((point) => point.offsetMeters > offsetMeters);
  if (nextIndex === -1) return [];
  const [previous, next] = [points[nextIndex - 1], points[nextIndex]];
  const fraction = (offsetMeters - previous.offsetMeters) / (next.offsetMeters - previous.offsetMeters);
  return [interpolateCoordinates(previous, next, fraction), ...points.slice(nextIndex)];
}
