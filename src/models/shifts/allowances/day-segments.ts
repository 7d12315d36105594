import { DAY_MS, getBerlinDate, getBerlinOffsetMs, HOUR_MS, type IsoDate, MINUTE_MS } from '@/lib/berlin-time';

import type { TimeRange } from '../time-range';

/** Part of a time range in which the wall clock runs without a jump and without passing midnight. */
export interface DaySegment {
  date: IsoDate;
  /** Wall-clock minutes since midnight. */
  startMinute: number;
  endMinute: number;
}

/** Splits `range` at Berlin midnights and at daylight saving changes, so a repeated hour appears twice. */
export function splitIntoDaySegments(range: TimeRange): DaySegment[] {
  const segments: DaySegment[] = [];
  const rangeEndMs = Date.parse(range.end);
  let startMs = Date.parse(range.start);

  while (startMs < rangeEndMs) {
    const offsetMs = getBerlinOffsetMs(startMs);
    const timeOfDayMs = (startMs + offsetMs) % DAY_MS;
    const midnightMs = startMs - timeOfDayMs;
    let endMs = Math.min(rangeEndMs, midnightMs + DAY_MS);
    if (getBerlinOffsetMs(endMs - 1) !== offsetMs) {
      // The clocks change at 01:00 UTC.
      endMs = midnightMs + offsetMs + HOUR_MS;
    }
    segments.push({
      date: getBerlinDate(startMs),
      startMinute: Math.floor(timeOfDayMs / MINUTE_MS),
      endMinute: Math.floor((endMs - midnightMs) / MINUTE_MS),
    });
    startMs = endMs;
  }
  return segments;
}
