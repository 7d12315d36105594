import { fromBerlinTime } from '@/lib/berlin-time';
import type { AdditiveScheme, CustomScheme } from '@/models/shifts/allowances/schemes';
import type { CalendarEntries, CalendarSettings } from '@/models/shifts/calendar';
import { type AbsenceKind, createShiftRecord, type ShiftRecord } from '@/models/shifts/shift';
import { deriveShortName, type ShiftType } from '@/models/shifts/shift-type';

export const ADDITIVE_SCHEME: AdditiveScheme = {
  kind: 'additive',
  nightCents: 150,
  sundayCents: 350,
  holidayCents: 425,
};

/** The structure of Hamburg's police scheme, with invented rates. */
export const WEEKEND_NIGHT_SCHEME: CustomScheme = {
  kind: 'custom',
  isCumulative: false,
  rules: [
    {
      name: 'Sonn- und Feiertag',
      days: ['sunday', 'holiday'],
      startTime: '06:00',
      endTime: '20:00',
      centsPerHour: 200,
      isNightRule: false,
    },
    {
      name: 'Nacht',
      days: ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday'],
      startTime: '20:00',
      endTime: '06:00',
      centsPerHour: 300,
      isNightRule: true,
    },
    {
      name: 'Wochenendnacht',
      days: ['friday', 'saturday', 'holidayEve'],
      startTime: '20:00',
      endTime: '06:00',
      centsPerHour: 500,
      isNightRule: true,
    },
  ],
};

/** Converts a Berlin wall-clock time such as "2027-01-12 20:00" into an ISO timestamp. */
export function toTimestamp(berlinDateTime: string): string {
  const [date, time] = berlinDateTime.split(' ');
  return new Date(fromBerlinTime(date, time)).toISOString();
}

export function buildShiftType(id: string, name: string, startTime: string, endTime: string): ShiftType {
  return {
    id,
    name,
    shortName: deriveShortName(name),
    color: '#6366F1',
    isArchived: false,
    versions: [{ validFrom: '2026-01-01', startTime, endTime, hasNightAllowance: true }],
  };
}

/** Hamburg, additive rates, and from Monday 2026-01-05 every week: off, early, late, night, then three days off. */
export function buildCalendarSettings(overrides: Partial<CalendarSettings> = {}): CalendarSettings {
  return {
    types: [
      buildShiftType('early', 'Frühdienst', '06:00', '14:00'),
      buildShiftType('late', 'Spätdienst', '13:00', '21:00'),
      buildShiftType('night', 'Nachtdienst', '20:00', '06:00'),
    ],
    patterns: [
      { validFrom: '2026-01-05', cycleStart: '2026-01-05', cycle: [[], ['early'], ['late'], ['night'], [], [], []] },
    ],
    holidayRegions: [{ validFrom: '2026-01-01', state: 'HH', localHolidays: [] }],
    allowanceSchedules: [{ validFrom: '2026-01-01', scheme: ADDITIVE_SCHEME }],
    ...overrides,
  };
}

export function buildShiftRecord(id: string, overrides: Partial<ShiftRecord> = {}): ShiftRecord {
  return { ...createShiftRecord(id), ...overrides };
}

export function buildEntries(records: ShiftRecord[] = [], absences: Record<string, AbsenceKind> = {}): CalendarEntries {
  return { records, absences: new Map(Object.entries(absences)) };
}
