import fc from 'fast-check';

import { addCalendarDays } from '@/lib/berlin-time';

import {
  buildCalendarSettings,
  buildEntries,
  buildShiftRecord,
  toTimestamp,
} from '../../../../dev/testing/shift-builders';
import { resolveDays } from '../calendar';
import { getCycleDay, MAX_CYCLE_DAYS } from '../pattern';
import { getOvertime, getWorkedMinutes } from '../shift';
import { deriveShortName } from '../shift-type';

const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31' };
const TUESDAY = '2027-01-12';
const cycleArbitrary = fc.array(fc.subarray(['early', 'night']), { minLength: 1, maxLength: MAX_CYCLE_DAYS });

function resolveShifts(date, entries = buildEntries(), settings = buildCalendarSettings()) {
  return resolveDays({ firstDate: date, lastDate: date }, settings, entries)[0].shifts;
}

describe('pattern', () => {
  it('repeats in both directions from the cycle start', () => {
    fc.assert(
      fc.property(cycleArbitrary, fc.integer({ min: -30, max: 30 }), fc.nat(), (cycle, repetition, seed) => {
        const index = seed % cycle.length;
        const date = addCalendarDays(TUESDAY, repetition * cycle.length + index);

        expect(getCycleDay({ validFrom: TUESDAY, cycleStart: TUESDAY, cycle }, date)).toBe(cycle[index]);
      }),
      { seed: 6 },
    );
  });

  it('leaves the days before a new pattern unchanged', () => {
    const settings = buildCalendarSettings();
    const expectedDays = resolveDays(JANUARY, settings, buildEntries());

    fc.assert(
      fc.property(cycleArbitrary, fc.nat(30), (cycle, dayIndex) => {
        const pattern = { validFrom: addCalendarDays(JANUARY.firstDate, dayIndex), cycleStart: '2026-12-01', cycle };
        const days = resolveDays(JANUARY, { ...settings, patterns: [...settings.patterns, pattern] }, buildEntries());

        expect(days.slice(0, dayIndex)).toEqual(expectedDays.slice(0, dayIndex));
      }),
      { seed: 6, numRuns: 30 },
    );
  });

  it('plans nothing before the first pattern', () => {
    expect(resolveShifts('2025-12-30')[0].plan).toBeNull();
  });

  it('plans two shifts on one day', () => {
    const patterns = [{ validFrom: TUESDAY, cycleStart: TUESDAY, cycle: [['early', 'night']] }];
    const shifts = resolveShifts(TUESDAY, buildEntries(), buildCalendarSettings({ patterns }));

    expect(shifts.map((shift) => shift.type.id)).toEqual(['early', 'night']);
  });

  it('shows a night shift on the day it starts', () => {
    const [shift] = resolveShifts('2027-01-14');

    expect(shift.plan).toMatchObject({ start: toTimestamp('2027-01-14 20:00'), end: toTimestamp('2027-01-15 06:00') });
  });
});

describe('shift type', () => {
  it('applies new times from their date only', () => {
    const settings = buildCalendarSettings();
    settings.types[0].versions.push({
      validFrom: TUESDAY,
      startTime: '05:30',
      endTime: '14:00',
      hasNightAllowance: true,
    });
    const getStart = (date) => resolveShifts(date, buildEntries(), settings)[0].plan.start;

    expect(getStart('2027-01-05')).toBe(toTimestamp('2027-01-05 06:00'));
    expect(getStart(TUESDAY)).toBe(toTimestamp('2027-01-12 05:30'));
  });

  it.each([
    ['Frühdienst', 'Früh'],
    ['Nacht-Schicht', 'Nacht'],
    ['Dienstsport', 'Diens'],
    [' Tag ', 'Tag'],
  ])('abbreviates "%s" as "%s"', (name, expectedShortName) => {
    expect(deriveShortName(name)).toBe(expectedShortName);
  });
});

describe('records and absences', () => {
  it('changes only the swapped day', () => {
    const settings = buildCalendarSettings();
    const entries = buildEntries([buildShiftRecord(TUESDAY, { kind: 'swapped', typeId: 'late' })]);
    const patternDays = resolveDays(JANUARY, settings, buildEntries());

    const changedDays = resolveDays(JANUARY, settings, entries).filter(
      (day, index) => day.shifts[0].type !== patternDays[index].shifts[0].type,
    );

    expect(changedDays.map((day) => [day.date, day.shifts[0].type.id])).toEqual([[TUESDAY, 'late']]);
  });

  it('removes the plan on a day off', () => {
    const [shift] = resolveShifts(TUESDAY, buildEntries([buildShiftRecord(TUESDAY, { kind: 'off' })]));

    expect(shift).toMatchObject({ plan: null, patternType: { id: 'early' } });
  });

  it('counts no time during leave', () => {
    expect(resolveShifts(TUESDAY, buildEntries([], { [TUESDAY]: 'leave' })).map(getWorkedMinutes)).toEqual([0]);
  });

  it('keeps recorded duty on a day of sickness', () => {
    const record = buildShiftRecord(TUESDAY, {
      actualStart: toTimestamp('2027-01-12 06:00'),
      actualEnd: toTimestamp('2027-01-12 09:00'),
    });

    expect(resolveShifts(TUESDAY, buildEntries([record], { [TUESDAY]: 'sickLeave' })).map(getWorkedMinutes)).toEqual([
      180,
    ]);
  });

  it.each([
    ['leave', 480],
    ['sickLeave', 0],
  ])('counts an extra shift during %s as %i minutes', (absence, expectedMinutes) => {
    const record = buildShiftRecord(`${TUESDAY}_id`, { kind: 'extra', typeId: 'late' });
    const [, extraShift] = resolveShifts(TUESDAY, buildEntries([record], { [TUESDAY]: absence }));

    expect(getWorkedMinutes(extraShift)).toBe(expectedMinutes);
  });
});

describe('overtime', () => {
  function calculateOvertime(startTime, endTime) {
    const record = buildShiftRecord(TUESDAY, {
      actualStart: toTimestamp(`${TUESDAY} ${startTime}`),
      actualEnd: endTime && toTimestamp(`${TUESDAY} ${endTime}`),
      manualOvertimeMinutes: 30,
    });
    return getOvertime(resolveShifts(TUESDAY, buildEntries([record]))[0]);
  }

  it('adds the excess over the planned length to the manual part', () => {
    expect(calculateOvertime('06:00', '14:45')).toEqual({ computedMinutes: 45, manualMinutes: 30, totalMinutes: 75 });
  });

  it('does not subtract a shorter shift', () => {
    expect(calculateOvertime('06:00', '12:00').totalMinutes).toBe(30);
  });

  it('computes nothing while the shift is running', () => {
    expect(calculateOvertime('05:30', null).computedMinutes).toBe(0);
  });
});
