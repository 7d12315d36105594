import { addCalendarDays, type IsoDate } from '@/lib/berlin-time';

import { type AllowanceContext, calculateAllowance } from './allowances/engine';
import { type AllowanceLine, mergeLinesByCategory, sumAmountCents } from './allowances/lines';
import { FEDERAL_THRESHOLD_MINUTES } from './allowances/schemes';
import type { CalendarDay, CalendarSettings } from './calendar';
import { addMonths, type DateRange, getMonth, getMonthRange, type IsoMonth } from './date-range';
import { createHolidayLookup } from './holidays';
import {
  ABSENCE_KINDS,
  type AbsenceKind,
  getOvertime,
  getWorkedMinutes,
  getWorkedRange,
  type Shift,
  type ShiftCounter,
  sumCounters,
} from './shift';
import { createTimeRange, getOverlapMinutes, type TimeRange } from './time-range';
import { findVersion } from './versions';

/** The part of a shift that falls into one month. */
export interface StatementRow {
  shift: Shift;
  workedMinutes: number;
  /** Overtime counts in the month of the shift's date. */
  overtimeMinutes: number;
  allowanceLines: AllowanceLine[];
}

export interface Totals {
  shiftCount: number;
  workedMinutes: number;
  /** The part of `workedMinutes` that comes from extra shifts. */
  extraMinutes: number;
  overtimeMinutes: number;
  allowanceLines: AllowanceLine[];
  /** Null if no rates are confirmed for any day of the period. */
  allowanceCents: number | null;
  absences: AbsenceTotal[];
  counters: ShiftCounter[];
}

interface AbsenceTotal {
  kind: AbsenceKind;
  dayCount: number;
  cancelledShiftCount: number;
}

export interface MonthSummary {
  month: IsoMonth;
  days: CalendarDay[];
  rows: StatementRow[];
  totals: Totals;
  /** The month has some federal allowance time, but not more than five hours. */
  isBelowFederalThreshold: boolean;
  /** The dates of shifts that start before another one has ended. The shared time counts twice. */
  overlapDates: IsoDate[];
}

/** Returns the dates whose shifts can reach into `range`, given the limits on actual times. */
export function widenToAdjacentShifts({ firstDate, lastDate }: DateRange): DateRange {
  return { firstDate: addCalendarDays(firstDate, -3), lastDate: addCalendarDays(lastDate, 1) };
}

/** The rest of the row's shift lies in an adjacent month. */
export function isSplitRow({ shift, workedMinutes }: StatementRow): boolean {
  return workedMinutes < getWorkedMinutes(shift);
}

export function createAllowanceContext(settings: CalendarSettings): AllowanceContext {
  return { schedules: settings.allowanceSchedules, findHoliday: createHolidayLookup(settings.holidayRegions) };
}

export function calculateShiftAllowance(shift: Shift, context: AllowanceContext): AllowanceLine[] {
  const range = getWorkedRange(shift);
  return range && shift.plan ? calculateAllowance(range, shift.plan.hasNightAllowance, context) : [];
}

function getMonthTimeRange(month: IsoMonth): TimeRange {
  const getStart = (isoMonth: IsoMonth) => createTimeRange(`${isoMonth}-01`, '00:00', '00:00').start;
  return { start: getStart(month), end: getStart(addMonths(month, 1)) };
}

function listStatementRows(month: IsoMonth, shifts: readonly Shift[], context: AllowanceContext): StatementRow[] {
  const monthTimeRange = getMonthTimeRange(month);

  return shifts.flatMap((shift) => {
    const range = getWorkedRange(shift);
    const isDatedInMonth = getMonth(shift.date) === month;
    const workedMinutes = range ? getOverlapMinutes(range, monthTimeRange) : 0;
    const overtimeMinutes = isDatedInMonth ? getOvertime(shift).totalMinutes : 0;
    if (workedMinutes === 0 && overtimeMinutes === 0 && !(isDatedInMonth && shift.plan)) {
      return [];
    }
    const allowanceLines = calculateShiftAllowance(shift, context).filter((line) => line.month === month);
    return [{ shift, workedMinutes, overtimeMinutes, allowanceLines }];
  });
}

function listOverlapDates(rows: readonly StatementRow[]): IsoDate[] {
  const ranges = rows.flatMap(({ shift }) => {
    const range = getWorkedRange(shift);
    return range ? [{ ...range, date: shift.date }] : [];
  });
  const overlappingRanges = ranges.filter((range) =>
    ranges.some((other) => other !== range && other.start <= range.start && range.start < other.end),
  );
  return [...new Set(overlappingRanges.map(({ date }) => date))];
}

function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function calculateTotals(days: readonly CalendarDay[], rows: readonly StatementRow[], hasRates: boolean): Totals {
  const shifts = days.flatMap((day) => day.shifts);
  const allowanceLines = mergeLinesByCategory(rows.flatMap((row) => row.allowanceLines));
  const absences = ABSENCE_KINDS.map((kind) => ({
    kind,
    dayCount: days.filter((day) => day.absence === kind).length,
    cancelledShiftCount: shifts.filter((shift) => shift.plan && shift.absence === kind).length,
  }));

  return {
    shiftCount: shifts.filter((shift) => shift.plan && !shift.absence).length,
    workedMinutes: sumBy(rows, (row) => row.workedMinutes),
    extraMinutes: sumBy(rows, (row) => (row.shift.kind === 'extra' ? row.workedMinutes : 0)),
    overtimeMinutes: sumBy(rows, (row) => row.overtimeMinutes),
    allowanceLines,
    allowanceCents: hasRates ? sumAmountCents(allowanceLines) : null,
    absences: absences.filter(({ dayCount }) => dayCount > 0),
    counters: sumCounters(shifts.flatMap((shift) => shift.counters)),
  };
}

/** `days` must cover the month, widened by `widenToAdjacentShifts`; further days are ignored. */
export function summarizeMonth(month: IsoMonth, days: readonly CalendarDay[], context: AllowanceContext): MonthSummary {
  const monthRange = getMonthRange(month);
  const selectDays = ({ firstDate, lastDate }: DateRange) =>
    days.filter(({ date }) => date >= firstDate && date <= lastDate);
  const monthDays = selectDays(monthRange);
  const shifts = selectDays(widenToAdjacentShifts(monthRange)).flatMap((day) => day.shifts);
  const rows = listStatementRows(month, shifts, context);
  const totals = calculateTotals(monthDays, rows, findVersion(context.schedules, monthRange.lastDate) !== undefined);
  const federalMinutes = sumBy(totals.allowanceLines, (line) => (line.schemeKind === 'federal' ? line.minutes : 0));

  return {
    month,
    days: monthDays,
    rows,
    totals,
    isBelowFederalThreshold: federalMinutes > 0 && federalMinutes <= FEDERAL_THRESHOLD_MINUTES,
    overlapDates: listOverlapDates(rows),
  };
}

export function sumMonths(months: readonly MonthSummary[]): Totals {
  return calculateTotals(
    months.flatMap((month) => month.days),
    months.flatMap((month) => month.rows),
    months.some((month) => month.totals.allowanceCents !== null),
  );
}
