import { addCalendarDays, fromBerlinTime, getBerlinDate, HOUR_MS, type IsoDate } from '@/lib/berlin-time';

export interface TimetableInfo {
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** A GTFS-Realtime feed with trip updates for this timetable. */
  realtimeUrl: string | null;
}

/** A trip belongs to the service day on which it starts, so the builder refuses times beyond this. */
export const MAX_TRIP_DAYS = 3;

/** GTFS times count from noon minus twelve hours, which differs from midnight when the clocks change. */
export function getServiceDayStartMs(date: IsoDate): number {
  return fromBerlinTime(date, '12:00') - 12 * HOUR_MS;
}

/** Returns the days of the timetable whose trips can be under way between the two instants. */
export function getServiceDates(timetable: TimetableInfo, fromMs: number, toMs: number): IsoDate[] {
  const dates: IsoDate[] = [];
  const lastDate = getBerlinDate(toMs + HOUR_MS);
  let date = addCalendarDays(getBerlinDate(fromMs), 1 - MAX_TRIP_DAYS);
  for (; date <= lastDate; date = addCalendarDays(date, 1)) {
    dates.push(date);
  }
  return dates.filter((candidate) => candidate >= timetable.firstDate && candidate <= timetable.lastDate);
}
