import type { Manoeuvre } from '../routing/route';
import type { GuidanceStep } from './route-progress';

/** A manoeuvre is announced when it becomes the next one, on the approach, and right before it. */
type AnnouncementStage = 'preview' | 'approach' | 'now';

export interface Announcement {
  manoeuvre: Manoeuvre;
  stage: AnnouncementStage;
  /** The distance to the manoeuvre when it was announced. */
  distanceMeters: number;
}

const MIN_SPEED_KMH = 30;
const NOW_SECONDS = 6;
const APPROACH_SECONDS = 30;

/** The time that one prompt needs before the next may start. */
const PROMPT_SECONDS = 8;

/** Returns the announcement that is due after `previous`, or null. Distances scale with the speed. */
export function findDueAnnouncement(
  { manoeuvre, manoeuvreDistanceMeters: distanceMeters }: GuidanceStep,
  speedKmh: number | null,
  previous: Announcement | null,
): Announcement | null {
  const metersPerSecond = Math.max(speedKmh ?? 0, MIN_SPEED_KMH) / 3.6;
  const secondsAhead = distanceMeters / metersPerSecond;
  const stage = secondsAhead <= NOW_SECONDS ? 'now' : secondsAhead <= APPROACH_SECONDS ? 'approach' : 'preview';
  const announcement: Announcement = { manoeuvre, stage, distanceMeters };
  if (previous?.manoeuvre !== manoeuvre) return announcement;
  if (previous.stage === 'now' || stage === 'preview' || stage === previous.stage) return null;
  const secondsSincePrevious = (previous.distanceMeters - distanceMeters) / metersPerSecond;
  return stage === 'now' || secondsSincePrevious >= PROMPT_SECONDS ? announcement : null;
}

/** Rounds a distance to the steps that a driver can use: 10 m, 50 m from 200 m, and 100 m from 1 km. */
export function roundGuidanceDistance(meters: number): number {
  const stepMeters = meters < 200 ? 10 : meters < 1000 ? 50 : 100;
  return Math.round(meters / stepMeters) * stepMeters;
}
