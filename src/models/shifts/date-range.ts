import { addCalendarDays, countDaysBetween, type IsoDate } from '@/lib/berlin-time';

/** A calendar month, "YYYY-MM". */
export type IsoMonth = string;

/** Both ends are included. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { firstDate: `${month}-01`, lastDate: addCalendarDays(`${addMonths(month, 1)}-01`, -1) };
}

export function listMonths(year: number): IsoMonth[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
}

export function countDays({ firstDate, lastDate }: DateRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addCalendarDays(range.firstDate, index));
}
