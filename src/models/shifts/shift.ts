import type { IsoDate } from '@/lib/berlin-time';

import type { ShiftPlan, ShiftType } from './shift-type';
import { getDurationMinutes, type TimeRange } from './time-range';

type ShiftKind = 'regular' | 'swapped' | 'off' | 'extra';

export const ABSENCE_KINDS = ['leave', 'sickLeave', 'training', 'compensatoryLeave'] as const;

export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

export const BUILT_IN_COUNTER_KEYS = ['identityCheck', 'fileReference'];

export interface ShiftCounter {
  /** One of `BUILT_IN_COUNTER_KEYS`, or the name of the user's own counter. */
  key: string;
  count: number;
}

/** What the user entered for one shift. A shift that only follows the pattern has no record. */
export interface ShiftRecord {
  /** Begins with `date`; see `getPatternShiftId` and `getExtraShiftId`. */
  id: string;
  /** The day on which the shift is planned to start. */
  date: IsoDate;
  kind: ShiftKind;
  /** The chosen shift type of a swapped or extra shift. */
  typeId: string | null;
  /** Set once the shift has its own planned times or has started. Later pattern and type changes do not affect it. */
  fixedPlan: ShiftPlan | null;
  actualStart: string | null;
  actualEnd: string | null;
  manualOvertimeMinutes: number;
  partner: string;
  notes: string;
  counters: ShiftCounter[];
}

/** A record resolved against the pattern, the shift types and the absences. */
export interface Shift extends ShiftRecord {
  /** Null on a day off, like `plan`. */
  type: ShiftType | null;
  plan: ShiftPlan | null;
  /** The type that the pattern assigns, regardless of a swap. */
  patternType: ShiftType | null;
  /** The absence that cancels this shift. */
  absence: AbsenceKind | null;
}

export interface Overtime {
  computedMinutes: number;
  manualMinutes: number;
  totalMinutes: number;
}

/** `slotIndex` is the position among the pattern's shifts on `date`. */
export function getPatternShiftId(date: IsoDate, slotIndex: number): string {
  return slotIndex === 0 ? date : `${date}_${slotIndex}`;
}

export function getExtraShiftId(date: IsoDate, uuid: string): string {
  return `${date}_${uuid}`;
}

export function getDateFromShiftId(id: string): IsoDate {
  return id.slice(0, 10);
}

export function createShiftRecord(id: string): ShiftRecord {
  return {
    id,
    date: getDateFromShiftId(id),
    kind: 'regular',
    typeId: null,
    fixedPlan: null,
    actualStart: null,
    actualEnd: null,
    manualOvertimeMinutes: 0,
    partner: '',
    notes: '',
    counters: [],
  };
}

export function isRunning(record: ShiftRecord): boolean {
  return record.actualStart !== null && record.actualEnd === null;
}

/** Returns the actual times, each falling back to the planned one; null for a day off or an absence. */
export function getWorkedRange({ plan, absence, actualStart, actualEnd }: Shift): TimeRange | null {
  return plan && !absence ? { start: actualStart ?? plan.start, end: actualEnd ?? plan.end } : null;
}

export function getWorkedMinutes(shift: Shift): number {
  const range = getWorkedRange(shift);
  return range ? getDurationMinutes(range) : 0;
}

/** Overtime = max(0, actual − planned) + manual overtime. The computed part is 0 until the shift has ended. */
export function getOvertime(shift: Shift): Overtime {
  const computedMinutes =
    shift.plan && shift.actualEnd ? Math.max(0, getWorkedMinutes(shift) - getDurationMinutes(shift.plan)) : 0;
  const manualMinutes = shift.manualOvertimeMinutes;
  return { computedMinutes, manualMinutes, totalMinutes: computedMinutes + manualMinutes };
}

/** Adds up counters by key, in order of first appearance, and drops those that are not positive. */
export function sumCounters(counters: readonly ShiftCounter[]): ShiftCounter[] {
  const counts = new Map<string, number>();
  for (const { key, count } of counters) {
    counts.set(key, (counts.get(key) ?? 0) + count);
  }
  return [...counts].map(([key, count]) => ({ key, count })).filter(({ count }) => count > 0);
}
