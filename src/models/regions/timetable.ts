import { addCalendarDays, fromBerlinTime, getBerlinDate, HOUR_MS, type IsoDate } from '@/lib/berlin-time';

export interface TimetableInfo {
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** The latest departure of any trip, from the start of its service day. */
  maxDepartureSeconds: number;
  /** A GTFS-Realtime feed with trip updates for this timetable. */
  realtimeUrl: string | null;
}

/** GTFS times count from noon minus twelve hours, which differs from midnight when the clocks change. */
export function getServiceDayStartMs(date: IsoDate): number {
  return fromBerlinTime(date, '12:00') - 12 * HOUR_MS;
}

export interface ServiceDay {
  date: IsoDate;
  startMs: number;
}

/** Returns the days of the timetable whose trips can depart between the two instants. */
export function getServiceDays(timetable: TimetableInfo, fromMs: number, toMs: number): ServiceDay[] {
  const earliestStartMs = fromMs - timetable.maxDepartureSeconds * 1000;
  const days: ServiceDay[] = [];
  for (let date = getBerlinDate(earliestStartMs); date <= timetable.lastDate; date = addCalendarDays(date, 1)) {
    const startMs = getServiceDayStartMs(date);
    if (startMs > toMs) {
      break;
    }
    if (startMs >= earliestStartMs && date >= timetable.firstDate) {
      days.push({ date, startMs });
    }
  }
  return days;
}
