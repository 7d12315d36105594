import { addCalendarDays, fromBerlinTime, getBerlinDate, type IsoDate } from '@/lib/berlin-time';
import type { Operation } from '@/models/operations/operation';

/** Both days are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface ArchiveFilter {
  text: string;
  /** Applies to the day on which an operation started. */
  dateRange: DateRange | null;
}

export const EMPTY_FILTER: ArchiveFilter = { text: '', dateRange: null };

export type ArchiveItem = { kind: 'day'; date: IsoDate } | { kind: 'operation'; operation: Operation };

export function isFilterActive({ text, dateRange }: ArchiveFilter): boolean {
  return text.trim() !== '' || dateRange !== null;
}

/** Returns the `dayCount` days that end with `today`. */
export function getRecentDays(today: IsoDate, dayCount: number): DateRange {
  return { from: addCalendarDays(today, 1 - dayCount), to: today };
}

/** Accepts the two days in either order. */
export function createDateRange(first: IsoDate, second: IsoDate): DateRange {
  return first <= second ? { from: first, to: second } : { from: second, to: first };
}

/** Returns the timestamps of the Berlin midnights around `range`. */
export function getRangeTimestamps({ from, to }: DateRange): [start: string, end: string] {
  const getMidnight = (date: IsoDate) => new Date(fromBerlinTime(date, '00:00')).toISOString();
  return [getMidnight(from), getMidnight(addCalendarDays(to, 1))];
}

/** Inserts a day heading before the first operation of each day. */
export function groupByDay(operations: readonly Operation[]): ArchiveItem[] {
  const items: ArchiveItem[] = [];
  let previousDate = '';
  for (const operation of operations) {
    const date = getBerlinDate(operation.startedAt);
    if (date !== previousDate) items.push({ kind: 'day', date });
    items.push({ kind: 'operation', operation });
    previousDate = date;
  }
  return items;
}
