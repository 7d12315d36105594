import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';

import { type Shift, type ShiftRecord, sumCounters } from './shift';
import { createShiftPlan, type ShiftType } from './shift-type';

/** Returns the fields to change. It receives the shift as stored at the time of the write. */
export type ShiftEdit = (shift: Shift) => Partial<ShiftRecord>;

const MAX_MANUAL_OVERTIME_MINUTES = 24 * 60;

function assertNoAbsence({ id, absence }: Shift): void {
  if (absence) {
    throw new UserError(`shift "${id}" is cancelled by absence "${absence}"`, t('shifts.errors.absenceOnDay'));
  }
}

/** Recorded times stay and are compared with the new type's times. */
export function swapShift(shift: Shift, type: ShiftType): Partial<ShiftRecord> {
  assertNoAbsence(shift);
  const fixedPlan = shift.actualStart ? createShiftPlan(type, shift.date) : null;
  if (shift.kind === 'extra') {
    return { typeId: type.id, fixedPlan };
  }
  return type.id === shift.patternType?.id
    ? { kind: 'regular', typeId: null, fixedPlan }
    : { kind: 'swapped', typeId: type.id, fixedPlan };
}

export function canMarkDayOff({ plan, kind, absence, actualStart }: Shift): boolean {
  return plan !== null && kind !== 'extra' && !absence && !actualStart;
}

export function markDayOff(shift: Shift): Partial<ShiftRecord> {
  assertNoAbsence(shift);
  if (shift.kind === 'extra') {
    throw new UserError(`shift "${shift.id}" has kind "extra"`, t('shifts.errors.extraShiftOff'));
  }
  if (shift.actualStart) {
    throw new UserError(`shift "${shift.id}" has an actualStart`, t('shifts.errors.hasActualTimes'));
  }
  return { kind: shift.patternType ? 'off' : 'regular', typeId: null, fixedPlan: null };
}

export function canResetToPattern(shift: Shift): boolean {
  const hasDeviation = shift.kind !== 'regular' || shift.fixedPlan !== null;
  return hasDeviation && shift.kind !== 'extra' && !shift.absence && !shift.actualStart;
}

export function resetToPattern(shift: Shift): Partial<ShiftRecord> {
  return shift.patternType ? swapShift(shift, shift.patternType) : markDayOff(shift);
}

export function addManualOvertime(shift: Shift, minutes: number): Partial<ShiftRecord> {
  const manualOvertimeMinutes = Math.max(0, shift.manualOvertimeMinutes + minutes);
  if (manualOvertimeMinutes > MAX_MANUAL_OVERTIME_MINUTES) {
    throw new UserError(
      `manualOvertimeMinutes ${manualOvertimeMinutes} exceeds ${MAX_MANUAL_OVERTIME_MINUTES}`,
      t('shifts.errors.overtimeTooLong'),
    );
  }
  return { manualOvertimeMinutes };
}

export function addToCounter(shift: Shift, key: string, increment: number): Partial<ShiftRecord> {
  return { counters: sumCounters([...shift.counters, { key, count: increment }]) };
}

/** Parses whole minutes such as "90" or "90 min". Returns null for any other text or an amount out of range. */
export function parseOvertimeMinutes(text: string): number | null {
  const minutes = Number(/^\+?\s*(\d+)\s*(min\.?|minuten)?$/i.exec(text.trim())?.[1]);
  return minutes >= 1 && minutes <= MAX_MANUAL_OVERTIME_MINUTES ? minutes : null;
}
