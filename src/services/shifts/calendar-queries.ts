import { addCalendarDays, getBerlinDate } from '@/lib/berlin-time';
import type { AllowanceLine } from '@/models/shifts/allowances/lines';
import type { CalendarSettings } from '@/models/shifts/calendar';
import { getMonthRange, type IsoMonth, listMonths } from '@/models/shifts/date-range';
import { BUILT_IN_COUNTER_KEYS, getWorkedRange, type Shift } from '@/models/shifts/shift';
import { isShiftDue } from '@/models/shifts/shift-times';
import {
  calculateShiftAllowance,
  createAllowanceContext,
  type MonthSummary,
  summarizeMonth,
  sumMonths,
  type Totals,
  widenToAdjacentShifts,
} from '@/models/shifts/summary';
import { findVersion } from '@/models/shifts/versions';
import { selectCalendarSettings, selectCounterNames } from '@/repositories/shifts/calendar-settings-repository';
import { selectRecentPartners } from '@/repositories/shifts/shift-repository';
import type { ServiceContext } from '@/services/service-context';

import { loadCalendar, type LoadedShift, loadRunningShift, loadShift } from './load-calendar';

const RECENT_PARTNER_COUNT = 6;

export interface CalendarMonth extends MonthSummary {
  settings: CalendarSettings;
}

export interface YearSummary {
  months: MonthSummary[];
  totals: Totals;
}

export interface ShiftDetail extends LoadedShift {
  /** Null if no rates are confirmed for the shift. */
  allowanceLines: AllowanceLine[] | null;
  /** The built-in counters, the user's own, and removed ones that this shift has used. */
  counterKeys: string[];
  recentPartners: string[];
}

export interface CalendarQueries {
  getSettings(): Promise<CalendarSettings>;
  getCounterNames(): Promise<string[]>;
  getMonth(month: IsoMonth): Promise<CalendarMonth>;
  getYear(year: number): Promise<YearSummary>;
  getShiftDetail(id: string): Promise<ShiftDetail | null>;
  /** Returns the running shift or, failing that, one that is due. */
  getCurrentShift(): Promise<Shift | null>;
}

export function createCalendarQueries({
  database,
  clock,
}: Pick<ServiceContext, 'database' | 'clock'>): CalendarQueries {
  return {
    getSettings: () => selectCalendarSettings(database),

    getCounterNames: () => selectCounterNames(database),

    async getMonth(month) {
      const { settings, days } = await loadCalendar(database, widenToAdjacentShifts(getMonthRange(month)));
      return { ...summarizeMonth(month, days, createAllowanceContext(settings)), settings };
    },

    async getYear(year) {
      const range = widenToAdjacentShifts({ firstDate: `${year}-01-01`, lastDate: `${year}-12-31` });
      const { settings, days } = await loadCalendar(database, range);
      const allowanceContext = createAllowanceContext(settings);
      const months = listMonths(year).map((month) => summarizeMonth(month, days, allowanceContext));
      return { months, totals: sumMonths(months) };
    },

    async getShiftDetail(id) {
      const loadedShift = await loadShift(database, id);
      if (!loadedShift) {
        return null;
      }
      const { shift, settings } = loadedShift;
      const lastDate = getBerlinDate(getWorkedRange(shift)?.end ?? shift.date);
      const hasRates = findVersion(settings.allowanceSchedules, lastDate) !== undefined;
      const usedKeys = shift.counters.map(({ key }) => key);
      return {
        ...loadedShift,
        allowanceLines: hasRates ? calculateShiftAllowance(shift, createAllowanceContext(settings)) : null,
        counterKeys: [...new Set([...BUILT_IN_COUNTER_KEYS, ...(await selectCounterNames(database)), ...usedKeys])],
        recentPartners: await selectRecentPartners(database, RECENT_PARTNER_COUNT),
      };
    },

    async getCurrentShift() {
      const runningShift = await loadRunningShift(database);
      if (runningShift) {
        return runningShift;
      }
      const now = clock.getNow();
      const today = getBerlinDate(now);
      const range = { firstDate: addCalendarDays(today, -1), lastDate: addCalendarDays(today, 1) };
      const { days } = await loadCalendar(database, range);
      return days.flatMap((day) => day.shifts).find((shift) => isShiftDue(shift, now)) ?? null;
    },
  };
}
