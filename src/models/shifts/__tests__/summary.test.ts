import fc from 'fast-check';

import {
  buildCalendarSettings,
  buildEntries,
  buildShiftRecord,
  toTimestamp,
} from '../../../../dev/testing/shift-builders';
import { sumAmountCents } from '../allowances/lines';
import { STATUTORY_FEDERAL_SCHEME } from '../allowances/schemes';
import { resolveDays } from '../calendar';
import { calculateShiftAllowance, createAllowanceContext, summarizeMonth, sumMonths } from '../summary';

const RANGE = { firstDate: '2026-11-25', lastDate: '2027-02-05' };
const federalSettings = buildCalendarSettings({
  patterns: [],
  allowanceSchedules: [{ validFrom: '2026-01-01', scheme: STATUTORY_FEDERAL_SCHEME }],
});

function buildMonthSummary(month, settings, entries = buildEntries()) {
  return summarizeMonth(month, resolveDays(RANGE, settings, entries), createAllowanceContext(settings));
}

function buildWorkedShift(start, end) {
  const fields = { kind: 'swapped', typeId: 'night', actualStart: start, actualEnd: end };
  return buildEntries([buildShiftRecord(start.slice(0, 10), fields)]);
}

describe('a shift across a month end', () => {
  const entries = buildWorkedShift(toTimestamp('2026-12-31 18:00'), toTimestamp('2027-01-01 06:00'));
  const [december, january] = ['2026-12', '2027-01'].map(
    (month) => buildMonthSummary(month, federalSettings, entries).totals,
  );

  it('splits its hours', () => {
    expect([december.workedMinutes, january.workedMinutes]).toEqual([360, 360]);
  });

  it('splits its allowance', () => {
    expect([december.allowanceCents, january.allowanceCents]).toEqual([3786, 3786]);
  });

  it('counts itself and its overtime in the month it starts', () => {
    expect(december).toMatchObject({ shiftCount: 1, overtimeMinutes: 120 });
    expect(january).toMatchObject({ shiftCount: 0, overtimeMinutes: 0 });
  });

  it('neither loses nor doubles a minute or a cent', () => {
    const monthEndMs = Date.parse(toTimestamp('2026-12-01 00:00'));

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 700 }), fc.nat(700), (minutesBefore, minutesAfter) => {
        const [start, end] = [-minutesBefore, minutesAfter].map((minutes) => new Date(monthEndMs + minutes * 60_000));
        const shiftEntries = buildWorkedShift(start.toISOString(), end.toISOString());
        const months = ['2026-11', '2026-12'].map((month) => buildMonthSummary(month, federalSettings, shiftEntries));
        const lines = calculateShiftAllowance(months[0].rows[0].shift, createAllowanceContext(federalSettings));

        expect(sumMonths(months)).toMatchObject({
          workedMinutes: minutesBefore + minutesAfter,
          allowanceCents: sumAmountCents(lines),
        });
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});

it.each([
  ['01:00', true],
  ['01:01', false],
])('compares a month with night duty from 20:00 to %s with the five-hour threshold', (endTime, expectedFlag) => {
  const entries = buildWorkedShift(toTimestamp('2027-01-12 20:00'), toTimestamp(`2027-01-13 ${endTime}`));

  expect(buildMonthSummary('2027-01', federalSettings, entries).isBelowFederalThreshold).toBe(expectedFlag);
});

it('has no amount until rates are confirmed', () => {
  expect(
    buildMonthSummary('2027-01', buildCalendarSettings({ allowanceSchedules: [] })).totals.allowanceCents,
  ).toBeNull();
});

it.each(['leave', 'sickLeave', 'training'])('pays no allowance for a night shift during %s', (absence) => {
  const settings = buildCalendarSettings();
  const fullCents = buildMonthSummary('2027-01', settings).totals.allowanceCents;

  const { totals } = buildMonthSummary('2027-01', settings, buildEntries([], { '2027-01-14': absence }));

  expect(totals.allowanceCents).toBe(fullCents - 1500);
});

it('counts manual overtime on a day off', () => {
  const entries = buildEntries([buildShiftRecord('2027-01-11', { manualOvertimeMinutes: 90 })]);

  expect(buildMonthSummary('2027-01', buildCalendarSettings(), entries).totals.overtimeMinutes).toBe(90);
});

it.each([
  ['late', ['2027-01-12']],
  ['night', []],
])('reports whether an extra %s shift overlaps the early shift', (typeId, expectedDates) => {
  const entries = buildEntries([buildShiftRecord('2027-01-12_id', { kind: 'extra', typeId })]);

  expect(buildMonthSummary('2027-01', buildCalendarSettings(), entries).overlapDates).toEqual(expectedDates);
});
