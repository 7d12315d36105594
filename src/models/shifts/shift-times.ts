import {
  addCalendarDays,
  fromBerlinTime,
  HOUR_MS,
  type Instant,
  type IsoDate,
  MINUTE_MS,
  toEpochMs,
} from '@/lib/berlin-time';
import { UserError } from '@/lib/errors';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { getWorkedRange, isRunning, type Shift, type ShiftRecord } from './shift';
import { createShiftPlan, type ShiftPlan } from './shift-type';
import { type ClockTime, createTimeRange, getDurationMinutes, type TimeRange, truncateToMinute } from './time-range';

export const MAX_SHIFT_HOURS = 36;

const MAX_EARLY_START_MS = 12 * HOUR_MS;

/** From this long after the planned end, the user has probably forgotten to end the shift. */
const OVERDUE_AFTER_MS = 3 * HOUR_MS;

const UPCOMING_WITHIN_MS = 2 * HOUR_MS;

function requirePlan(shift: Shift): ShiftPlan {
  if (!shift.plan) {
    throw new UserError(`shift "${shift.id}" has no plan`, t('shifts.errors.noShiftPlanned'));
  }
  return shift.plan;
}

function recordActualTimes(shift: Shift, actualStart: string, actualEnd: string | null): Partial<ShiftRecord> {
  if (actualEnd !== null && actualEnd < actualStart) {
    throw new UserError(
      `actualEnd ${actualEnd} is before actualStart ${actualStart}`,
      t('shifts.errors.endBeforeStart'),
    );
  }
  if (actualEnd !== null && getDurationMinutes({ start: actualStart, end: actualEnd }) > MAX_SHIFT_HOURS * 60) {
    throw new UserError(
      `actualEnd ${actualEnd} is more than ${MAX_SHIFT_HOURS} hours after actualStart ${actualStart}`,
      t('shifts.errors.shiftTooLong', { hours: MAX_SHIFT_HOURS }),
    );
  }
  return { fixedPlan: requirePlan(shift), actualStart, actualEnd };
}

/** Returns the timestamps at which the clock shows `time` around `date`, nearest to `reference` first. */
function listOccurrences(time: ClockTime, date: IsoDate, reference: string): string[] {
  const referenceMs = Date.parse(reference);
  return [-1, 0, 1, 2]
    .map((dayOffset) => fromBerlinTime(addCalendarDays(date, dayOffset), time))
    .sort((first, second) => Math.abs(first - referenceMs) - Math.abs(second - referenceMs))
    .map(truncateToMinute);
}

function getDefaultEnd(plan: ShiftPlan, actualStart: string): string {
  return plan.end > actualStart
    ? plan.end
    : truncateToMinute(Date.parse(actualStart) + getDurationMinutes(plan) * MINUTE_MS);
}

function isStartableWithin(leadTimeMs: number, { plan, absence, actualStart }: Shift, now: Instant): boolean {
  const nowMs = toEpochMs(now);
  return (
    plan !== null &&
    !absence &&
    !actualStart &&
    nowMs >= Date.parse(plan.start) - leadTimeMs &&
    nowMs < Date.parse(plan.end)
  );
}

export function canStartShift(shift: Shift, now: Instant): boolean {
  return isStartableWithin(MAX_EARLY_START_MS, shift, now);
}

/** The shift has not been started although it is under way or about to begin. */
export function isShiftDue(shift: Shift, now: Instant): boolean {
  return isStartableWithin(UPCOMING_WITHIN_MS, shift, now);
}

export function isShiftOverdue(shift: Shift, now: Instant): boolean {
  return isRunning(shift) && toEpochMs(now) > Date.parse(requirePlan(shift).end) + OVERDUE_AFTER_MS;
}

/** The shift has been running for longer than any shift can last. */
export function isShiftAbandoned({ actualStart, actualEnd }: Shift, now: Instant): boolean {
  return actualStart !== null && !actualEnd && toEpochMs(now) - Date.parse(actualStart) > MAX_SHIFT_HOURS * HOUR_MS;
}

export function startShift(shift: Shift, now: Instant): Partial<ShiftRecord> {
  if (!canStartShift(shift, now)) {
    throw new UserError(`shift "${shift.id}" cannot start at ${truncateToMinute(now)}`, t('shifts.errors.cannotStart'));
  }
  return recordActualTimes(shift, truncateToMinute(now), null);
}

export function endShift(shift: Shift, endedAt: Instant): Partial<ShiftRecord> {
  if (!shift.actualStart || shift.actualEnd) {
    throw new UserError(`shift "${shift.id}" is not running`, t('shifts.errors.notRunning'));
  }
  return recordActualTimes(shift, shift.actualStart, truncateToMinute(endedAt));
}

/** The shift runs from then on if it is under way at `now`; otherwise its end defaults to the planned one. */
export function setActualStart(shift: Shift, time: ClockTime, now: Instant): Partial<ShiftRecord> {
  const plan = requirePlan(shift);
  const [actualStart] = listOccurrences(time, shift.date, plan.start);
  const nowTimestamp = truncateToMinute(now);
  const isUnderWay = isRunning(shift) || (actualStart <= nowTimestamp && nowTimestamp < plan.end);
  return recordActualTimes(
    shift,
    actualStart,
    shift.actualEnd ?? (isUnderWay ? null : getDefaultEnd(plan, actualStart)),
  );
}

export function setActualEnd(shift: Shift, time: ClockTime): Partial<ShiftRecord> {
  const plan = requirePlan(shift);
  const actualStart = shift.actualStart ?? plan.start;
  const occurrences = listOccurrences(time, shift.date, plan.end);
  return recordActualTimes(shift, actualStart, occurrences.find((end) => end > actualStart) ?? occurrences[0]);
}

function hasOwnPlannedTimes({ type, plan, date }: Shift): boolean {
  const typePlan = type && createShiftPlan(type, date);
  return plan?.start !== typePlan?.start || plan?.end !== typePlan?.end;
}

export function clearActualTimes(shift: Shift): Partial<ShiftRecord> {
  return { actualStart: null, actualEnd: null, fixedPlan: hasOwnPlannedTimes(shift) ? shift.fixedPlan : null };
}

export function setPlannedTimes(
  shift: Shift,
  times: { startTime?: ClockTime; endTime?: ClockTime },
): Partial<ShiftRecord> {
  const plan = requirePlan(shift);
  const { startTime = formatTime(plan.start), endTime = formatTime(plan.end) } = times;
  return { fixedPlan: { ...plan, ...createTimeRange(shift.date, startTime, endTime) } };
}

/** Returns the range in which an operation must start to belong to `shift`. */
export function getOperationRange(shift: Shift, now: Instant): TimeRange | null {
  const range = getWorkedRange(shift);
  const lastMinute = isRunning(shift) ? now : shift.actualEnd;
  // Actual times are truncated to the minute, so the last minute still belongs to the shift.
  return range && lastMinute ? { ...range, end: truncateToMinute(toEpochMs(lastMinute) + MINUTE_MS) } : range;
}
