import type { ClockTime } from '../time-range';
import type { Version } from '../versions';

/** In ISO order, Monday first. */
export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

export const SPECIAL_DAY_KINDS = ['holiday', 'holidayEve', 'halfHoliday'] as const;

export const DAY_KINDS = [...WEEKDAYS, ...SPECIAL_DAY_KINDS] as const;

export type DayKind = (typeof DAY_KINDS)[number];

export interface AllowanceRule {
  /** A translation key in the additive and federal schemes; the user's text in the custom scheme. */
  name: string;
  /** The window opens on every day that is of at least one of these kinds. */
  days: readonly DayKind[];
  startTime: ClockTime;
  /** If not after `startTime`, the window closes on the following day. */
  endTime: ClockTime;
  centsPerHour: number;
  /** A night rule is skipped for shift types without night allowance. */
  isNightRule: boolean;
}

export interface AdditiveScheme {
  kind: 'additive';
  nightCents: number;
  sundayCents: number;
  holidayCents: number;
}

export interface FederalScheme {
  kind: 'federal';
  sundayOrHolidayCents: number;
  saturdayCents: number;
  nightCents: number;
}

export interface CustomScheme {
  kind: 'custom';
  rules: AllowanceRule[];
  /** Whether overlapping rules add up. Otherwise the highest rate applies. */
  isCumulative: boolean;
}

export type AllowanceScheme = AdditiveScheme | FederalScheme | CustomScheme;

export type SchemeKind = AllowanceScheme['kind'];

export interface AllowanceSchedule extends Version {
  scheme: AllowanceScheme;
}

export interface RuleSet {
  /** Unless `isCumulative` is set, only the first matching rule applies. */
  rules: AllowanceRule[];
  isCumulative: boolean;
}

/** The hourly rates of § 4 (1) EZulV as published on `STATUTORY_RATES_DATE`. */
export const STATUTORY_FEDERAL_SCHEME: FederalScheme = {
  kind: 'federal',
  sundayOrHolidayCents: 631,
  saturdayCents: 149,
  nightCents: 297,
};

export const STATUTORY_RATES_DATE = '2027-01-02';

/** § 3 (1) EZulV grants the allowance only for more than five hours in a calendar month. */
export const FEDERAL_THRESHOLD_MINUTES = 5 * 60;

const WHOLE_DAY = { startTime: '00:00', endTime: '00:00', isNightRule: false };
const EVERY_NIGHT = { name: 'night', days: WEEKDAYS, startTime: '20:00', endTime: '06:00', isNightRule: true };

function listAdditiveRules({ nightCents, sundayCents, holidayCents }: AdditiveScheme): AllowanceRule[] {
  return [
    { ...EVERY_NIGHT, centsPerHour: nightCents },
    { ...WHOLE_DAY, name: 'sunday', days: ['sunday'], centsPerHour: sundayCents },
    { ...WHOLE_DAY, name: 'holiday', days: ['holiday'], centsPerHour: holidayCents },
  ];
}

/** In the order of § 4 (1) EZulV: no. 1, no. 2 a, no. 2 b. */
function listFederalRules({ sundayOrHolidayCents, saturdayCents, nightCents }: FederalScheme): AllowanceRule[] {
  return [
    { ...WHOLE_DAY, name: 'sundayOrHoliday', days: ['sunday', 'holiday'], centsPerHour: sundayOrHolidayCents },
    {
      ...WHOLE_DAY,
      name: 'halfHoliday',
      days: ['halfHoliday'],
      startTime: '12:00',
      centsPerHour: sundayOrHolidayCents,
    },
    {
      name: 'saturday',
      days: ['saturday'],
      startTime: '13:00',
      endTime: '20:00',
      centsPerHour: saturdayCents,
      isNightRule: false,
    },
    { ...EVERY_NIGHT, centsPerHour: nightCents },
  ];
}

export function getRuleSet(scheme: AllowanceScheme): RuleSet {
  switch (scheme.kind) {
    case 'additive':
      return { rules: listAdditiveRules(scheme), isCumulative: true };
    case 'federal':
      return { rules: listFederalRules(scheme), isCumulative: false };
    case 'custom':
      return {
        rules: [...scheme.rules].sort((first, second) => second.centsPerHour - first.centsPerHour),
        isCumulative: scheme.isCumulative,
      };
  }
}
