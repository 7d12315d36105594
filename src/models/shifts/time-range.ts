import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { addCalendarDays, fromBerlinTime, type Instant, type IsoDate, MINUTE_MS, toEpochMs } from '@/lib/berlin-time';

/** A Berlin wall-clock time, "HH:mm". */
export type ClockTime = string;

/** ISO timestamps in UTC, so that they compare as strings. `end` is excluded. */
export interface TimeRange {
  start: string;
  end: string;
}

export const MINUTES_PER_DAY = 1440;

export function getMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function truncateToMinute(instant: Instant): string {
  return new Date(Math.floor(toEpochMs(instant) / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** An `endTime` that is not after `startTime` lies on the following day. */
export function createTimeRange(date: IsoDate, startTime: ClockTime, endTime: ClockTime): TimeRange {
  const endDate = endTime > startTime ? date : addCalendarDays(date, 1);
  return {
    start: new Date(fromBerlinTime(date, startTime)).toISOString(),
    end: new Date(fromBerlinTime(endDate, endTime)).toISOString(),
  };
}

/** Returns elapsed minutes, which differ from the wall-clock difference when daylight saving time changes. */
export function getDurationMinutes({ start, end }: TimeRange): number {
  return Math.max(0, differenceInMinutes(end, start));
}

export function getOverlapMinutes(first: TimeRange, second: TimeRange): number {
  return getDurationMinutes({
    start: first.start > second.start ? first.start : second.start,
    end: first.end < second.end ? first.end : second.end,
  });
}
