import fc from 'fast-check';

import { ADDITIVE_SCHEME, toTimestamp, WEEKEND_NIGHT_SCHEME } from '../../../../../dev/testing/shift-builders';
import { createHolidayLookup } from '../../holidays';
import { calculateAllowance } from '../engine';
import { sumAmountCents } from '../lines';
import { STATUTORY_FEDERAL_SCHEME } from '../schemes';

const findHoliday = createHolidayLookup([{ validFrom: '2020-01-01', state: 'HH', localHolidays: [] }]);

function createContext(scheme) {
  return { schedules: [{ validFrom: '2020-01-01', scheme }], findHoliday };
}

function calculateLines(scheme, start, end, hasNightAllowance = true) {
  const range = { start: toTimestamp(start), end: toTimestamp(end) };
  return calculateAllowance(range, hasNightAllowance, createContext(scheme));
}

function getMinutesByRule(lines) {
  return Object.fromEntries(lines.map((line) => [line.ruleName, line.minutes]));
}

describe('additive scheme', () => {
  it('pays 15.00 for 20:00 to 06:00 at 1.50 per night hour', () => {
    expect(sumAmountCents(calculateLines(ADDITIVE_SCHEME, '2027-01-12 20:00', '2027-01-13 06:00'))).toBe(1500);
  });

  it('adds the night, Sunday and holiday terms for the same minutes', () => {
    const lines = calculateLines(ADDITIVE_SCHEME, '2027-10-31 20:00', '2027-10-31 22:00');

    expect(getMinutesByRule(lines)).toEqual({ night: 120, sunday: 120, holiday: 120 });
  });

  it('omits only the night term without night allowance', () => {
    const lines = calculateLines(ADDITIVE_SCHEME, '2027-01-09 20:00', '2027-01-10 06:00', false);

    expect(getMinutesByRule(lines)).toEqual({ sunday: 360 });
  });

  it.each([
    ['2026-10-24', '2026-10-25', 11],
    ['2027-03-27', '2027-03-28', 9],
  ])('counts elapsed time in the night from %s', (startDate, endDate, expectedHours) => {
    const lines = calculateLines(ADDITIVE_SCHEME, `${startDate} 20:00`, `${endDate} 06:00`);

    expect(getMinutesByRule(lines).night).toBe(expectedHours * 60);
  });

  it('rounds half a cent up', () => {
    expect(sumAmountCents(calculateLines(ADDITIVE_SCHEME, '2027-01-12 20:00', '2027-01-12 20:01'))).toBe(3);
  });
});

describe('federal scheme', () => {
  it.each([
    ['a Saturday', '2027-01-23', { saturday: 420, night: 120 }],
    ['the Saturday before Easter', '2027-03-27', { halfHoliday: 600 }],
    ['the Saturday before Whitsun', '2027-05-15', { halfHoliday: 600 }],
    ['24 December', '2026-12-24', { halfHoliday: 600 }],
    ['31 December', '2026-12-31', { halfHoliday: 600 }],
    ['24 December on a Sunday', '2028-12-24', { sundayOrHoliday: 660 }],
    ['a holiday on a Saturday', '2026-10-31', { sundayOrHoliday: 660 }],
    ['a holiday on a Sunday', '2027-10-31', { sundayOrHoliday: 660 }],
    ['a working day', '2027-01-12', { night: 120 }],
  ])('classifies 11:00 to 22:00 on %s', (_description, date, expectedMinutes) => {
    const lines = calculateLines(STATUTORY_FEDERAL_SCHEME, `${date} 11:00`, `${date} 22:00`);

    expect(getMinutesByRule(lines)).toEqual(expectedMinutes);
  });

  it('keeps the order of the statute when the night rate is edited to be the highest', () => {
    const scheme = { ...STATUTORY_FEDERAL_SCHEME, nightCents: 900 };

    expect(sumAmountCents(calculateLines(scheme, '2027-01-10 21:00', '2027-01-10 22:00'))).toBe(631);
  });

  it('pays Sunday night hours without night allowance', () => {
    const lines = calculateLines(STATUTORY_FEDERAL_SCHEME, '2027-01-10 20:00', '2027-01-11 06:00', false);

    expect(getMinutesByRule(lines)).toEqual({ sundayOrHoliday: 240 });
  });
});

describe('custom scheme', () => {
  it.each([
    ['a Friday', '2027-01-14', '2027-01-15', { Nacht: 600 }],
    ['a Saturday', '2027-01-15', '2027-01-16', { Wochenendnacht: 600 }],
    ['a Sunday', '2027-01-16', '2027-01-17', { Wochenendnacht: 600 }],
    ['a Monday', '2027-01-17', '2027-01-18', { Nacht: 600 }],
    ['Ascension Day', '2027-05-05', '2027-05-06', { Wochenendnacht: 600 }],
  ])('pays the whole night before %s at one rate', (_description, startDate, endDate, expectedMinutes) => {
    const lines = calculateLines(WEEKEND_NIGHT_SCHEME, `${startDate} 20:00`, `${endDate} 06:00`);

    expect(getMinutesByRule(lines)).toEqual(expectedMinutes);
  });

  it('applies a window that opened before the shift began', () => {
    const lines = calculateLines(WEEKEND_NIGHT_SCHEME, '2027-01-17 05:00', '2027-01-17 07:00');

    expect(getMinutesByRule(lines)).toEqual({ Wochenendnacht: 60, 'Sonn- und Feiertag': 60 });
  });

  it('adds overlapping rules when it is cumulative', () => {
    const scheme = { ...WEEKEND_NIGHT_SCHEME, isCumulative: true };

    expect(sumAmountCents(calculateLines(scheme, '2027-05-05 20:00', '2027-05-05 21:00'))).toBe(800);
  });
});

describe('dated schedules', () => {
  const range = { start: toTimestamp('2027-01-12 20:00'), end: toTimestamp('2027-01-13 06:00') };
  const raisedSchedule = { validFrom: '2027-01-13', scheme: { ...ADDITIVE_SCHEME, nightCents: 200 } };

  it('changes the rate at midnight', () => {
    const schedules = [{ validFrom: '2020-01-01', scheme: ADDITIVE_SCHEME }, raisedSchedule];

    expect(calculateAllowance(range, true, { schedules, findHoliday }).map((line) => line.amountCents)).toEqual([
      600, 1200,
    ]);
  });

  it('pays nothing before the first schedule', () => {
    expect(sumAmountCents(calculateAllowance(range, true, { schedules: [raisedSchedule], findHoliday }))).toBe(1200);
  });
});

describe('compared with a minute-by-minute calculation', () => {
  const berlinFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const holidays = ['2026-10-31', '2026-12-25', '2026-12-26', '2027-01-01', '2027-03-26', '2027-03-29'];
  const halfHolidays = ['2026-12-24', '2026-12-31', '2027-03-27'];

  function classifyMinute(epochMs) {
    const [date, time] = berlinFormat.format(epochMs).split(' ');
    const weekday = new Date(date).getUTCDay();
    return {
      isNight: time >= '20:00' || time < '06:00',
      isSunday: weekday === 0,
      isHoliday: holidays.includes(date),
      isHalfHoliday: halfHolidays.includes(date) && time >= '12:00',
      isSaturdayAfternoon: weekday === 6 && time >= '13:00' && time < '20:00',
    };
  }

  function getAdditiveRate({ isNight, isSunday, isHoliday }) {
    return (isNight ? 150 : 0) + (isSunday ? 350 : 0) + (isHoliday ? 425 : 0);
  }

  function getFederalRate({ isNight, isSunday, isHoliday, isHalfHoliday, isSaturdayAfternoon }) {
    if (isSunday || isHoliday || isHalfHoliday) {
      return 631;
    }
    return (isSaturdayAfternoon ? 149 : 0) + (isNight ? 297 : 0);
  }

  // Ten days from each date cover both daylight saving changes, Christmas, the year end and Easter.
  const startMsArbitrary = fc
    .tuple(fc.constantFrom('2026-10-23', '2026-12-23', '2027-03-23'), fc.nat(10 * 1440))
    .map(([date, minutes]) => Date.parse(date) + minutes * 60_000);

  it.each([
    ['additive', ADDITIVE_SCHEME, getAdditiveRate],
    ['federal', STATUTORY_FEDERAL_SCHEME, getFederalRate],
  ])('gives the same %s amount, rounded once', (_kind, scheme, getRate) => {
    fc.assert(
      fc.property(startMsArbitrary, fc.nat(1500), (startMs, minuteCount) => {
        const range = {
          start: new Date(startMs).toISOString(),
          end: new Date(startMs + minuteCount * 60_000).toISOString(),
        };
        const rates = Array.from({ length: minuteCount }, (_, index) =>
          getRate(classifyMinute(startMs + index * 60_000)),
        );
        const expectedCents = Math.round(rates.reduce((sum, rate) => sum + rate, 0) / 60);

        expect(sumAmountCents(calculateAllowance(range, true, createContext(scheme)))).toBe(expectedCents);
      }),
      { seed: 6, numRuns: 150 },
    );
  });
});
