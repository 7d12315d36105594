import type { SqlReader } from '@/api/database';
import { type CalendarDay, type CalendarSettings, resolveDays } from '@/models/shifts/calendar';
import type { DateRange } from '@/models/shifts/date-range';
import { getDateFromShiftId, type Shift } from '@/models/shifts/shift';
import { selectCalendarSettings } from '@/repositories/shifts/calendar-settings-repository';
import { selectCalendarEntries, selectRunningShiftId } from '@/repositories/shifts/shift-repository';

export interface LoadedCalendar {
  settings: CalendarSettings;
  days: CalendarDay[];
}

export interface LoadedShift {
  settings: CalendarSettings;
  day: CalendarDay;
  shift: Shift;
}

export async function loadCalendar(reader: SqlReader, range: DateRange): Promise<LoadedCalendar> {
  const settings = await selectCalendarSettings(reader);
  return { settings, days: resolveDays(range, settings, await selectCalendarEntries(reader, range)) };
}

export async function loadShift(reader: SqlReader, id: string): Promise<LoadedShift | null> {
  const date = getDateFromShiftId(id);
  if (Number.isNaN(Date.parse(date))) {
    return null;
  }
  const { settings, days } = await loadCalendar(reader, { firstDate: date, lastDate: date });
  const shift = days[0].shifts.find((candidate) => candidate.id === id);
  return shift ? { settings, day: days[0], shift } : null;
}

export async function loadRunningShift(reader: SqlReader): Promise<Shift | null> {
  const id = await selectRunningShiftId(reader);
  return id === null ? null : ((await loadShift(reader, id))?.shift ?? null);
}
