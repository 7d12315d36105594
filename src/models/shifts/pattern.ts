import { countDaysBetween, type IsoDate } from '@/lib/berlin-time';

import type { Version } from './versions';

export const MAX_CYCLE_DAYS = 16 * 7;

/** Many German rotas have an early and a night shift on the same day. */
export const MAX_SHIFTS_PER_CYCLE_DAY = 2;

/** The ids of the shift types of one day; empty for a day off. */
export type CycleDay = string[];

export interface ShiftPattern extends Version {
  /** A date on which the cycle is at its first day. It may lie before or after `validFrom`. */
  cycleStart: IsoDate;
  cycle: CycleDay[];
}

export function getCycleDay({ cycle, cycleStart }: ShiftPattern, date: IsoDate): CycleDay {
  const remainder = countDaysBetween(cycleStart, date) % cycle.length;
  return cycle[(remainder + cycle.length) % cycle.length];
}
