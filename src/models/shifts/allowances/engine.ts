import { addCalendarDays, getIsoWeekday, type IsoDate } from '@/lib/berlin-time';

import { getMonth } from '../date-range';
import { type HolidayLookup, isHalfHoliday } from '../holidays';
import { getMinuteOfDay, MINUTES_PER_DAY, type TimeRange } from '../time-range';
import { findVersion } from '../versions';
import { type DaySegment, splitIntoDaySegments } from './day-segments';
import { type AllowanceLine, mergeLinesByMonthAndCategory, priceLines } from './lines';
import { type AllowanceRule, type AllowanceSchedule, getRuleSet, WEEKDAYS } from './schemes';

export interface AllowanceContext {
  /** Sorted by `validFrom`. */
  schedules: readonly AllowanceSchedule[];
  findHoliday: HolidayLookup;
}

/** The span in which `rule` applies, in minutes since midnight of the segment's day. */
interface RuleWindow {
  rule: AllowanceRule;
  startMinute: number;
  endMinute: number;
}

function opensOnDate({ days }: AllowanceRule, date: IsoDate, findHoliday: HolidayLookup): boolean {
  return (
    days.includes(WEEKDAYS[getIsoWeekday(date) - 1]) ||
    (days.includes('holiday') && findHoliday(date) !== null) ||
    (days.includes('holidayEve') && findHoliday(addCalendarDays(date, 1)) !== null) ||
    (days.includes('halfHoliday') && isHalfHoliday(date, findHoliday))
  );
}

/** Returns the parts of `segment` that `rule` covers: the rest of the previous day's window, and that day's own. */
function listRuleWindows(rule: AllowanceRule, segment: DaySegment, findHoliday: HolidayLookup): RuleWindow[] {
  const ruleStartMinute = getMinuteOfDay(rule.startTime);
  const ruleEndMinute = getMinuteOfDay(rule.endTime) + (rule.endTime > rule.startTime ? 0 : MINUTES_PER_DAY);
  const windows: RuleWindow[] = [];

  for (const dayOffset of [-1, 0]) {
    const startMinute = Math.max(segment.startMinute, ruleStartMinute + dayOffset * MINUTES_PER_DAY);
    const endMinute = Math.min(segment.endMinute, ruleEndMinute + dayOffset * MINUTES_PER_DAY);
    if (startMinute < endMinute) {
      const openingDate = dayOffset === 0 ? segment.date : addCalendarDays(segment.date, dayOffset);
      if (opensOnDate(rule, openingDate, findHoliday)) {
        windows.push({ rule, startMinute, endMinute });
      }
    }
  }
  return windows;
}

/** Cuts overlapping windows so that each minute belongs to the first one that covers it. */
function removeOverlaps(windows: readonly RuleWindow[]): RuleWindow[] {
  const boundaries = [...new Set(windows.flatMap((window) => [window.startMinute, window.endMinute]))];
  boundaries.sort((first, second) => first - second);

  return boundaries.flatMap((startMinute, index) => {
    const window = windows.find(
      (candidate) => candidate.startMinute <= startMinute && startMinute < candidate.endMinute,
    );
    return window ? [{ rule: window.rule, startMinute, endMinute: boundaries[index + 1] }] : [];
  });
}

function listSegmentLines(segment: DaySegment, hasNightAllowance: boolean, context: AllowanceContext): AllowanceLine[] {
  const schedule = findVersion(context.schedules, segment.date);
  if (!schedule) {
    return [];
  }
  const { rules, isCumulative } = getRuleSet(schedule.scheme);
  const windows = rules
    .filter((rule) => hasNightAllowance || !rule.isNightRule)
    .flatMap((rule) => listRuleWindows(rule, segment, context.findHoliday));

  return (isCumulative ? windows : removeOverlaps(windows)).map(({ rule, startMinute, endMinute }) => ({
    month: getMonth(segment.date),
    schemeKind: schedule.scheme.kind,
    ruleName: rule.name,
    centsPerHour: rule.centsPerHour,
    minutes: endMinute - startMinute,
    amountCents: 0,
  }));
}

/**
 * Returns the allowance for one shift. Each elapsed minute is paid by its Berlin wall-clock time, under the schedule
 * in force on its own calendar day; a minute before the first schedule earns nothing.
 */
export function calculateAllowance(
  range: TimeRange,
  hasNightAllowance: boolean,
  context: AllowanceContext,
): AllowanceLine[] {
  const lines = splitIntoDaySegments(range).flatMap((segment) => listSegmentLines(segment, hasNightAllowance, context));
  return priceLines(mergeLinesByMonthAndCategory(lines));
}
