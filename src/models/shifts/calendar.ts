import type { IsoDate } from '@/lib/berlin-time';

import type { AllowanceSchedule } from './allowances/schemes';
import { type DateRange, listDates } from './date-range';
import { createHolidayLookup, type HolidayId, type HolidayRegionVersion } from './holidays';
import { getCycleDay, MAX_SHIFTS_PER_CYCLE_DAY, type ShiftPattern } from './pattern';
import {
  type AbsenceKind,
  createShiftRecord,
  getPatternShiftId,
  getWorkedRange,
  isRunning,
  type Shift,
  type ShiftRecord,
} from './shift';
import { createShiftPlan, type ShiftType } from './shift-type';
import { findVersion } from './versions';

/** Every list of versions is sorted by `validFrom`. */
export interface CalendarSettings {
  types: ShiftType[];
  patterns: ShiftPattern[];
  holidayRegions: HolidayRegionVersion[];
  allowanceSchedules: AllowanceSchedule[];
}

/** The user's entries within a date range. */
export interface CalendarEntries {
  records: ShiftRecord[];
  absences: Map<IsoDate, AbsenceKind>;
}

export interface CalendarDay {
  date: IsoDate;
  holiday: HolidayId | null;
  absence: AbsenceKind | null;
  /** The pattern's shifts, then extra shifts. A day off has one entry without a plan, which can hold notes. */
  shifts: Shift[];
}

function isCancelledBy(absence: AbsenceKind, record: ShiftRecord): boolean {
  // Recorded duty stands. An extra shift, such as a court appointment during leave, is cancelled only by sickness.
  return record.actualStart === null && (record.kind !== 'extra' || absence === 'sickLeave');
}

function resolveShift(
  record: ShiftRecord,
  patternTypeId: string | undefined,
  absence: AbsenceKind | null,
  types: readonly ShiftType[],
): Shift {
  const findType = (typeId: string | undefined) => types.find(({ id }) => id === typeId) ?? null;
  const type = record.kind === 'off' ? null : findType(record.fixedPlan?.typeId ?? record.typeId ?? patternTypeId);
  return {
    ...record,
    type,
    plan: type && (record.fixedPlan ?? createShiftPlan(type, record.date)),
    patternType: findType(patternTypeId),
    absence: absence && isCancelledBy(absence, record) ? absence : null,
  };
}

function resolveShifts(
  date: IsoDate,
  records: readonly ShiftRecord[],
  absence: AbsenceKind | null,
  { patterns, types }: CalendarSettings,
): Shift[] {
  const pattern = findVersion(patterns, date);
  const patternTypeIds = pattern ? getCycleDay(pattern, date) : [];
  const shifts: Shift[] = [];
  for (let slotIndex = 0; slotIndex < MAX_SHIFTS_PER_CYCLE_DAY; slotIndex += 1) {
    const id = getPatternShiftId(date, slotIndex);
    const record = records.find((candidate) => candidate.id === id);
    if (slotIndex === 0 || slotIndex < patternTypeIds.length || record) {
      shifts.push(resolveShift(record ?? createShiftRecord(id), patternTypeIds.at(slotIndex), absence, types));
    }
  }
  const extraRecords = records.filter(({ kind }) => kind === 'extra');
  return [...shifts, ...extraRecords.map((record) => resolveShift(record, undefined, absence, types))];
}

/** Applies, in this order: the pattern in force, the user's records, absences. */
export function resolveDays(range: DateRange, settings: CalendarSettings, entries: CalendarEntries): CalendarDay[] {
  const findHoliday = createHolidayLookup(settings.holidayRegions);
  const recordsByDate = new Map<IsoDate, ShiftRecord[]>();
  for (const record of entries.records) {
    recordsByDate.set(record.date, [...(recordsByDate.get(record.date) ?? []), record]);
  }

  return listDates(range).map((date) => {
    const absence = entries.absences.get(date) ?? null;
    const shifts = resolveShifts(date, recordsByDate.get(date) ?? [], absence, settings);
    return { date, holiday: findHoliday(date), absence, shifts };
  });
}

/** Returns the shift that a tap on `day` opens: the running one, else the first that takes place. */
export function getMainShift({ shifts }: CalendarDay): Shift {
  return shifts.find(isRunning) ?? shifts.find(getWorkedRange) ?? shifts[0];
}
