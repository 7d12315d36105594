import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';
import type { LocationFix } from '@/models/operations/location-fix';
import { MAX_FIX_INTERVAL_MS, type TrackGap } from '@/models/operations/track';

const MAX_ACCURACY_METERS = 50;
const POINT_INTERVAL_MS = 5000;
const POINT_SPACING_METERS = 10;
const MAX_PLAUSIBLE_SPEED_KMH = 300;
/** After this many implausible fixes in a row, the fix before them was the wrong one. */
const MAX_OUTLIER_COUNT = 3;
const MIN_DRIVING_SPEED_KMH = 7;

/** All that the tracker keeps between fixes. Its size does not depend on the length of the track. */
export interface TrackerState {
  lastFix: LocationFix;
  lastPoint: LocationFix;
  /** The position up to which distance has been counted. */
  distanceOrigin: Coordinates;
  outlierCount: number;
}

export interface TrackerStep {
  state: TrackerState | null;
  /** The fix with a corrected speed; null when it was ignored. */
  acceptedFix: LocationFix | null;
  /** Whether `acceptedFix` is to be stored as a track point. */
  isTrackPoint: boolean;
  addedMeters: number;
  gap: TrackGap | null;
}

/** Rejects inaccurate fixes and the position 0,0, which devices report when they have none. */
export function isUsableFix({ lat, lng, accuracyMeters }: LocationFix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) && accuracyMeters >= 0 && accuracyMeters <= MAX_ACCURACY_METERS;
}

export function findGap(fromMs: number, toMs: number): TrackGap | null {
  return toMs - fromMs > MAX_FIX_INTERVAL_MS
    ? { startedAt: new Date(fromMs).toISOString(), endedAt: new Date(toMs).toISOString() }
    : null;
}

/** Returns the lowest speed that explains the displacement, allowing for the accuracy of both fixes. */
function getMinimumSpeedKmh(from: LocationFix, to: LocationFix): number {
  const meters = getDistanceMeters(from, to) - from.accuracyMeters - to.accuracyMeters;
  return (meters / (to.timestampMs - from.timestampMs)) * 3600;
}

/** Without a speed that confirms movement, only a displacement far beyond position noise counts. */
function getMinimumStepMeters({ speedKmh, accuracyMeters }: LocationFix): number {
  const isDriving = speedKmh !== null && speedKmh >= MIN_DRIVING_SPEED_KMH;
  return isDriving ? Math.max(POINT_SPACING_METERS, accuracyMeters) : Math.max(30, 4 * accuracyMeters);
}

function ignoreFix(state: TrackerState | null): TrackerStep {
  return { state, acceptedFix: null, isTrackPoint: false, addedMeters: 0, gap: null };
}

function restartTrack(fix: LocationFix, previousPointMs: number): TrackerStep {
  return {
    state: { lastFix: fix, lastPoint: fix, distanceOrigin: fix, outlierCount: 0 },
    acceptedFix: fix,
    isTrackPoint: true,
    addedMeters: 0,
    gap: findGap(previousPointMs, fix.timestampMs),
  };
}

function continueTrack(state: TrackerState, fix: LocationFix): TrackerStep {
  const stepMeters = getDistanceMeters(state.distanceOrigin, fix);
  const hasMoved = stepMeters >= getMinimumStepMeters(fix);
  const isTrackPoint =
    fix.timestampMs - state.lastPoint.timestampMs >= POINT_INTERVAL_MS ||
    getDistanceMeters(state.lastPoint, fix) >= POINT_SPACING_METERS;
  return {
    state: {
      lastFix: fix,
      lastPoint: isTrackPoint ? fix : state.lastPoint,
      distanceOrigin: hasMoved ? fix : state.distanceOrigin,
      outlierCount: 0,
    },
    acceptedFix: fix,
    isTrackPoint,
    addedMeters: hasMoved ? stepMeters : 0,
    gap: findGap(state.lastPoint.timestampMs, fix.timestampMs),
  };
}

/** Processes one fix in constant time. `state` is null before the first accepted fix. */
export function advanceTracker(state: TrackerState | null, fix: LocationFix, startedAtMs: number): TrackerStep {
  if (!isUsableFix(fix) || fix.timestampMs < startedAtMs) {
    return ignoreFix(state);
  }
  if (state === null) {
    return restartTrack(fix, startedAtMs);
  }
  if (fix.timestampMs <= state.lastFix.timestampMs) {
    return ignoreFix(state);
  }
  const minimumSpeedKmh = getMinimumSpeedKmh(state.lastFix, fix);
  if (minimumSpeedKmh > MAX_PLAUSIBLE_SPEED_KMH) {
    return state.outlierCount < MAX_OUTLIER_COUNT
      ? ignoreFix({ ...state, outlierCount: state.outlierCount + 1 })
      : restartTrack(fix, state.lastPoint.timestampMs);
  }
  // Android reports 0 when it has no speed.
  const isSpeedContradicted = fix.speedKmh === 0 && minimumSpeedKmh >= MIN_DRIVING_SPEED_KMH;
  return continueTrack(state, isSpeedContradicted ? { ...fix, speedKmh: null } : fix);
}
