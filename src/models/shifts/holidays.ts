import { getHolidays } from 'feiertagejs';

import { addCalendarDays, getBerlinDate, type IsoDate } from '@/lib/berlin-time';

import { findVersion, type Version } from './versions';

// prettier-ignore
export const FEDERAL_STATES = [
  'BW', 'BY', 'BE', 'BB', 'HB', 'HH', 'HE', 'MV', 'NI', 'NW', 'RP', 'SL', 'SN', 'ST', 'SH', 'TH',
] as const;

export type FederalState = (typeof FEDERAL_STATES)[number];

export type HolidayId = ReturnType<typeof getHolidays>[number]['name'] | 'TAG_DER_BEFREIUNG' | 'VOLKSAUFSTAND';

export interface HolidayRegionVersion extends Version {
  state: FederalState;
  /** Those of the state's `LOCAL_HOLIDAYS` that apply at the user's station. */
  localHolidays: HolidayId[];
}

export type HolidayLookup = (date: IsoDate) => HolidayId | null;

/** Holidays that apply in only some municipalities of a state. */
export const LOCAL_HOLIDAYS: Partial<Record<FederalState, HolidayId[]>> = {
  BY: ['MARIAHIMMELFAHRT', 'AUGSBURGER_FRIEDENSFEST'],
  SN: ['FRONLEICHNAM'],
  TH: ['FRONLEICHNAM'],
};

/** feiertagejs lacks these. */
const BERLIN_ONE_OFF_HOLIDAYS: [IsoDate, HolidayId][] = [
  ['2020-05-08', 'TAG_DER_BEFREIUNG'],
  ['2025-05-08', 'TAG_DER_BEFREIUNG'],
  ['2028-06-17', 'VOLKSAUFSTAND'],
];

function listLibraryHolidays(year: number, region: Parameters<typeof getHolidays>[1]): [IsoDate, HolidayId][] {
  // `holiday.date` is noon UTC, whereas `holiday.dateString` depends on the device's time zone.
  return getHolidays(year, region).map((holiday) => [getBerlinDate(holiday.date), holiday.name]);
}

function listHolidays(year: number, { state, localHolidays }: HolidayRegionVersion): [IsoDate, HolidayId][] {
  const statewide = listLibraryHolidays(year, state).filter(([, id]) => !LOCAL_HOLIDAYS[state]?.includes(id));
  // The library's region AUGSBURG observes every local holiday.
  const local = localHolidays.flatMap((localId) =>
    listLibraryHolidays(year, 'AUGSBURG').filter(([, id]) => id === localId),
  );
  return [...statewide, ...local, ...(state === 'BE' ? BERLIN_ONE_OFF_HOLIDAYS : [])];
}

/** Where no version is in force, only nationwide holidays apply. */
export function createHolidayLookup(versions: readonly HolidayRegionVersion[]): HolidayLookup {
  const cache = new Map<string, Map<IsoDate, HolidayId>>();

  return (date) => {
    const region = findVersion(versions, date);
    const year = Number(date.slice(0, 4));
    const cacheKey = `${region?.validFrom}/${year}`;
    let holidays = cache.get(cacheKey);
    if (!holidays) {
      holidays = new Map(region ? listHolidays(year, region) : listLibraryHolidays(year, 'BUND'));
      cache.set(cacheKey, holidays);
    }
    return holidays.get(date) ?? null;
  };
}

/** 24 and 31 December and the Saturdays before Easter and Whitsun (§ 3 (2) no. 3 EZulV). */
export function isHalfHoliday(date: IsoDate, findHoliday: HolidayLookup): boolean {
  if (date.endsWith('-12-24') || date.endsWith('-12-31')) {
    return true;
  }
  const holidayInTwoDays = findHoliday(addCalendarDays(date, 2));
  return holidayInTwoDays === 'OSTERMONTAG' || holidayInTwoDays === 'PFINGSTMONTAG';
}
