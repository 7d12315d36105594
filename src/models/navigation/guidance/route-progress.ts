import CheapRuler from 'cheap-ruler';

import { MINUTE_MS } from '@/lib/berlin-time';
import { getBearingDegrees, getBearingDifference, getDistanceMeters } from '@/models/maps/coordinates';
import type { LocationFix } from '@/models/operations/location-fix';

import type { Manoeuvre, Route } from '../routing/route';

/** Where the vehicle is on its route. */
export interface RouteProgress {
  /** The vehicle is between `route.points[segmentIndex]` and the next point. */
  segmentIndex: number;
  offsetMeters: number;
  offsetSeconds: number;
  timestampMs: number;
  /** False until the vehicle has been on the route; it may start in a car park or face the other way. */
  hasJoinedRoute: boolean;
  /** The distance between the vehicle and the route when the route was calculated. */
  startDistanceMeters: number;
  /** The number of consecutive fixes that contradict the route. */
  deviationCount: number;
}

export const MAX_GUIDANCE_ACCURACY_METERS = 60;

const REROUTE_DEVIATION_COUNT = 2;
const MIN_HEADING_SPEED_KMH = 10;
const CORRIDOR_METERS = 30;
const LANE_METERS = 8;
const ROUTE_END_METERS = 30;
const ROUTE_END_CORRIDOR_METERS = 80;
const PASSED_MANOEUVRE_METERS = 5;

// A fix is matched only near the previous one, so the work does not depend on the route's length.
const MIN_LOOKAHEAD_METERS = 100;
const MAX_LOOKAHEAD_METERS = 3000;
const LOOKAHEAD_METERS_PER_SECOND = 60;

/** Returns null at walking speed, where the reported heading is noise. */
export function getReliableHeading({ speedKmh, headingDegrees }: LocationFix): number | null {
  return speedKmh !== null && speedKmh >= MIN_HEADING_SPEED_KMH ? headingDegrees : null;
}

export function startProgress(route: Route, fix: LocationFix): RouteProgress {
  return {
    segmentIndex: 0,
    offsetMeters: 0,
    offsetSeconds: 0,
    timestampMs: fix.timestampMs,
    hasJoinedRoute: false,
    startDistanceMeters: getDistanceMeters(fix, route.points[0]),
    deviationCount: 0,
  };
}

function matchSegment(route: Route, segmentIndex: number, fix: LocationFix, ruler: CheapRuler) {
  const [start, end] = [route.points[segmentIndex], route.points[segmentIndex + 1]];
  const segment = [start, end].map(({ lng, lat }): [number, number] => [lng, lat]);
  const { point, t: fraction } = ruler.pointOnLine(segment, [fix.lng, fix.lat]);
  const heading = getReliableHeading(fix);
  return {
    segmentIndex,
    isBeyondEnd: fraction === 1,
    offsetMeters: start.offsetMeters + (end.offsetMeters - start.offsetMeters) * fraction,
    offsetSeconds: start.offsetSeconds + (end.offsetSeconds - start.offsetSeconds) * fraction,
    distanceMeters: ruler.distance(point, [fix.lng, fix.lat]),
    deviationDegrees: heading === null ? 0 : getBearingDifference(heading, getBearingDegrees(start, end)),
  };
}

type SegmentMatch = ReturnType<typeof matchSegment>;

function findBestMatch(route: Route, progress: RouteProgress, fix: LocationFix): SegmentMatch {
  const elapsedSeconds = Math.max(0, fix.timestampMs - progress.timestampMs) / 1000;
  const lookaheadMeters = MIN_LOOKAHEAD_METERS + elapsedSeconds * LOOKAHEAD_METERS_PER_SECOND;
  const maxOffsetMeters = progress.offsetMeters + Math.min(lookaheadMeters, MAX_LOOKAHEAD_METERS);
  const ruler = new CheapRuler(fix.lat, 'meters');
  // Where the route passes one spot twice, the heading and then the earlier pass decide.
  const getScore = ({ distanceMeters, deviationDegrees, offsetMeters }: SegmentMatch) =>
    distanceMeters + deviationDegrees / 12 + Math.abs(offsetMeters - progress.offsetMeters) / 100;

  let best = matchSegment(route, progress.segmentIndex, fix, ruler);
  for (let index = progress.segmentIndex + 1; index < route.points.length - 1; index += 1) {
    if (route.points[index].offsetMeters > maxOffsetMeters) break;
    const match = matchSegment(route, index, fix, ruler);
    // Beyond a corner, the next segment's direction applies; this is how a missed turn shows.
    const isPastBest = best.isBeyondEnd && best.segmentIndex === index - 1;
    if (isPastBest || getScore(match) < getScore(best)) best = match;
  }
  return best;
}

function isDeviation(route: Route, progress: RouteProgress, match: SegmentMatch, fix: LocationFix): boolean {
  const { distanceMeters, deviationDegrees } = match;
  const corridorMeters = Math.max(CORRIDOR_METERS, 1.5 * fix.accuracyMeters);
  if (route.distanceMeters - progress.offsetMeters < ROUTE_END_METERS) {
    // The last metres to the scene may lead off the road, so only driving away counts.
    const endCorridorMeters = ROUTE_END_CORRIDOR_METERS + (progress.hasJoinedRoute ? 0 : progress.startDistanceMeters);
    return getReliableHeading(fix) !== null && distanceMeters > endCorridorMeters;
  }
  if (!progress.hasJoinedRoute) return distanceMeters > progress.startDistanceMeters + corridorMeters;
  return (
    distanceMeters > corridorMeters || deviationDegrees > 135 || (deviationDegrees > 60 && distanceMeters > LANE_METERS)
  );
}

export function advanceProgress(route: Route, progress: RouteProgress, fix: LocationFix): RouteProgress {
  const match = findBestMatch(route, progress, fix);
  if (isDeviation(route, progress, match, fix)) return { ...progress, deviationCount: progress.deviationCount + 1 };

  const isOnRoute = match.distanceMeters <= CORRIDOR_METERS / 2 && match.deviationDegrees < 60;
  return {
    ...progress,
    segmentIndex: match.segmentIndex,
    offsetMeters: match.offsetMeters,
    offsetSeconds: match.offsetSeconds,
    timestampMs: fix.timestampMs,
    hasJoinedRoute: progress.hasJoinedRoute || isOnRoute,
    deviationCount: 0,
  };
}

export function isOffRoute(progress: RouteProgress): boolean {
  return progress.deviationCount >= REROUTE_DEVIATION_COUNT;
}

/** What the driver needs to know at one moment. */
export interface GuidanceStep {
  manoeuvre: Manoeuvre;
  manoeuvreDistanceMeters: number;
  /** The manoeuvre after the next one, if it follows too closely to be announced by itself. */
  followingManoeuvre: Manoeuvre | null;
  remainingMeters: number;
  remainingSeconds: number;
}

const FOLLOWING_MANOEUVRE_METERS = 120;

export function getGuidanceStep(route: Route, progress: RouteProgress): GuidanceStep {
  const { manoeuvres } = route;
  const passedMeters = progress.offsetMeters - PASSED_MANOEUVRE_METERS;
  const manoeuvre =
    manoeuvres.find(({ offsetMeters }) => offsetMeters >= passedMeters) ?? manoeuvres[manoeuvres.length - 1];
  const following = manoeuvres.at(manoeuvres.indexOf(manoeuvre) + 1);
  const isFollowingClose =
    following !== undefined &&
    following.type !== 'leaveRoundabout' &&
    following.offsetMeters - manoeuvre.offsetMeters <= FOLLOWING_MANOEUVRE_METERS;
  return {
    manoeuvre,
    manoeuvreDistanceMeters: Math.max(0, manoeuvre.offsetMeters - progress.offsetMeters),
    followingManoeuvre: isFollowingClose ? following : null,
    remainingMeters: Math.max(0, route.distanceMeters - progress.offsetMeters),
    remainingSeconds: Math.max(0, route.durationSeconds - progress.offsetSeconds),
  };
}

/** Rounds to whole minutes, at least one, so that the displayed arrival time is the clock plus the displayed duration. */
export function getRemainingDurationMs({ remainingSeconds }: GuidanceStep): number {
  return Math.max(1, Math.round(remainingSeconds / 60)) * MINUTE_MS;
}
