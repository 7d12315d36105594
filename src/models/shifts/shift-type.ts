import type { IsoDate } from '@/lib/berlin-time';

import { type ClockTime, createTimeRange, type TimeRange } from './time-range';
import { findVersion, type Version } from './versions';

export interface ShiftTypeVersion extends Version {
  startTime: ClockTime;
  endTime: ClockTime;
  hasNightAllowance: boolean;
}

export interface ShiftType {
  id: string;
  name: string;
  /** The label in the month grid. */
  shortName: string;
  color: string;
  /** An archived type is no longer offered, but still names the shifts that use it. */
  isArchived: boolean;
  /** Sorted by `validFrom`. The first one is valid from `EARLIEST_DATE`. */
  versions: ShiftTypeVersion[];
}

/** What a shift type means on one date. */
export interface ShiftPlan extends TimeRange {
  typeId: string;
  hasNightAllowance: boolean;
}

export const MAX_SHORT_NAME_LENGTH = 5;

export function getTypeVersion(type: ShiftType, date: IsoDate): ShiftTypeVersion {
  return findVersion(type.versions, date) ?? type.versions[0];
}

export function createShiftPlan(type: ShiftType, date: IsoDate): ShiftPlan {
  const { startTime, endTime, hasNightAllowance } = getTypeVersion(type, date);
  return { typeId: type.id, hasNightAllowance, ...createTimeRange(date, startTime, endTime) };
}

/** "Frühdienst" and "Früh-Schicht" both become "Früh". */
export function deriveShortName(name: string): string {
  const stem = name.trim().replace(/(?<=\p{L})[- ]?(dienst|schicht)/iu, '');
  return [...stem].slice(0, MAX_SHORT_NAME_LENGTH).join('').trim();
}

export function hasSameTerms(first: ShiftTypeVersion, second: ShiftTypeVersion): boolean {
  return (
    first.startTime === second.startTime &&
    first.endTime === second.endTime &&
    first.hasNightAllowance === second.hasNightAllowance
  );
}

export function listActiveTypes(types: readonly ShiftType[]): ShiftType[] {
  return types.filter((type) => !type.isArchived);
}
