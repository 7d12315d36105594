import { addCalendarDays, countDaysBetween, getBerlinDate, getIsoWeekday, type IsoDate } from '@/lib/berlin-time';

import type { GtfsFiles } from './gtfs-files';
import type { CsvRow } from './read-csv';

const WEEKDAY_COLUMNS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const SERVICE_ADDED = 1;

// Some feeds give open-ended services a start or end date that is decades away.
const MAX_FUTURE_DAYS = 3 * 366;
const MAX_PERIOD_DAYS = 12 * 366;

function getDate(row: CsvRow, column: string): IsoDate {
  const value = row.getText(column);
  const date = value.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  if (!/^\d{4}-\d{2}-\d{2}$/.test(date) || Number.isNaN(Date.parse(date))) {
    throw new Error(`${column} must have the form YYYYMMDD, received "${value}"`);
  }
  return date;
}

/** Returns the days on which each service runs, with the exceptions of calendar_dates.txt applied. */
export function readServiceDates(files: GtfsFiles): Map<string, Set<IsoDate>> {
  const datesByService = new Map<string, Set<IsoDate>>();
  const latestDate = addCalendarDays(getBerlinDate(Date.now()), MAX_FUTURE_DAYS);
  function getDates(row: CsvRow): Set<IsoDate> {
    const dates = datesByService.get(row.getText('service_id')) ?? new Set();
    datesByService.set(row.getText('service_id'), dates);
    return dates;
  }

  if (files.hasTable('calendar.txt')) {
    files.readRows('calendar.txt', ['service_id', 'start_date', 'end_date', ...WEEKDAY_COLUMNS], (row) => {
      const dates = getDates(row);
      const runsOnWeekday = WEEKDAY_COLUMNS.map((column) => row.getNumber(column) === 1);
      const endDate = [getDate(row, 'end_date'), latestDate].sort()[0];
      const dayCount = Math.min(countDaysBetween(getDate(row, 'start_date'), endDate) + 1, MAX_PERIOD_DAYS);
      const startDate = addCalendarDays(endDate, 1 - dayCount);
      const startWeekdayIndex = getIsoWeekday(startDate) - 1;
      for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
        if (runsOnWeekday[(startWeekdayIndex + dayIndex) % 7]) {
          dates.add(addCalendarDays(startDate, dayIndex));
        }
      }
    });
  }
  if (files.hasTable('calendar_dates.txt')) {
    files.readRows('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
      if (row.getNumber('exception_type') === SERVICE_ADDED) {
        getDates(row).add(getDate(row, 'date'));
      } else {
        getDates(row).delete(getDate(row, 'date'));
      }
    });
  }
  return datesByService;
}
