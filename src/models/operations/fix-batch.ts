import { advanceStop, isArrivalFix } from '@/models/operations/arrival';
import { recordArrival } from '@/models/operations/lifecycle';
import type { LocationFix } from '@/models/operations/location-fix';
import type { LogClock } from '@/models/operations/log-clock';
import type { Operation } from '@/models/operations/operation';
import type { TrackGap } from '@/models/operations/track';
import { advanceTracker, type TrackerState } from '@/models/operations/tracker';

/** Stored with the active operation, so that tracking continues in a new process. */
export interface TrackingState {
  tracker: TrackerState | null;
  /** The first fix of the current stop near the scene. */
  stop: LocationFix | null;
}

export const INITIAL_TRACKING_STATE: TrackingState = { tracker: null, stop: null };

export interface FixBatchResult {
  operation: Operation;
  tracking: TrackingState;
  points: LocationFix[];
  gaps: TrackGap[];
}

/** Sorts `fixes` and converts their timestamps to logged time. None lies after the clock's present. */
export function toLoggedFixes(fixes: readonly LocationFix[], clock: LogClock): LocationFix[] {
  return fixes
    .map((fix) => ({ ...fix, timestampMs: Math.min(Math.round(fix.timestampMs) + clock.offsetMs, clock.lastLoggedMs) }))
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

/** Applies `fixes`, oldest first, to the track, the distance and the arrival of an active operation. */
export function applyFixes(
  operation: Operation,
  tracking: TrackingState,
  fixes: readonly LocationFix[],
): FixBatchResult {
  const startedAtMs = Date.parse(operation.startedAt);
  const points: LocationFix[] = [];
  const gaps: TrackGap[] = [];
  let { tracker, stop } = tracking;
  let { distanceMeters } = operation;
  let canArrive = operation.status === 'enRoute' && operation.isArrivalDetectionEnabled;
  let updated = operation;

  for (const fix of fixes) {
    const { state, acceptedFix, isTrackPoint, addedMeters, gap } = advanceTracker(tracker, fix, startedAtMs);
    tracker = state;
    if (acceptedFix === null) {
      continue;
    }
    distanceMeters += addedMeters;
    if (isTrackPoint) {
      points.push(acceptedFix);
    }
    if (gap !== null) {
      gaps.push(gap);
    }
    if (canArrive && isArrivalFix(acceptedFix, operation.address)) {
      updated = recordArrival(operation, new Date(acceptedFix.timestampMs).toISOString(), 'automatic');
      canArrive = false;
    }
    stop = canArrive ? advanceStop(stop, acceptedFix, operation.address) : null;
  }
  return { operation: { ...updated, distanceMeters }, tracking: { tracker, stop }, points, gaps };
}
