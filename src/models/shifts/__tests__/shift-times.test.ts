import {
  buildCalendarSettings,
  buildEntries,
  buildShiftRecord,
  toTimestamp,
} from '../../../../dev/testing/shift-builders';
import { resolveDays } from '../calendar';
import { clearActualTimes, endShift, setActualEnd, setActualStart, setPlannedTimes, startShift } from '../shift-times';

/** Has a night shift from 20:00 to 06:00. */
const THURSDAY = '2027-01-14';
const NEXT_WEEK = toTimestamp('2027-01-21 12:00');

function buildNightShift(fields = {}) {
  const entries = buildEntries([buildShiftRecord(THURSDAY, fields)]);
  return resolveDays({ firstDate: THURSDAY, lastDate: THURSDAY }, buildCalendarSettings(), entries)[0].shifts[0];
}

function buildRunningShift() {
  return buildNightShift(startShift(buildNightShift(), toTimestamp('2027-01-14 20:00')));
}

describe('setActualStart', () => {
  it.each([
    ['19:30', '2027-01-14 19:30'],
    ['00:15', '2027-01-15 00:15'],
  ])('resolves %s to the instant nearest to the planned start', (time, expected) => {
    expect(setActualStart(buildNightShift(), time, NEXT_WEEK).actualStart).toBe(toTimestamp(expected));
  });

  it('completes a past shift with its planned end', () => {
    expect(setActualStart(buildNightShift(), '19:30', NEXT_WEEK).actualEnd).toBe(toTimestamp('2027-01-15 06:00'));
  });

  it('leaves a shift that is under way running', () => {
    expect(setActualStart(buildNightShift(), '19:30', toTimestamp('2027-01-14 21:00')).actualEnd).toBeNull();
  });

  it('rejects a start after the recorded end', () => {
    const shift = buildNightShift(setActualEnd(buildNightShift(), '23:00'));

    expect(() => setActualStart(shift, '01:00', NEXT_WEEK)).toThrow('is before actualStart');
  });
});

describe('setActualEnd', () => {
  it.each([
    ['07:15', '2027-01-15 07:15'],
    ['23:00', '2027-01-14 23:00'],
    ['19:00', '2027-01-15 19:00'],
  ])('resolves %s to the first instant after the start', (time, expected) => {
    expect(setActualEnd(buildNightShift(), time).actualEnd).toBe(toTimestamp(expected));
  });
});

it('records whole minutes', () => {
  expect(startShift(buildNightShift(), toTimestamp('2027-01-14 19:58:41')).actualStart).toBe(
    toTimestamp('2027-01-14 19:58'),
  );
});

it('refuses to start a shift of another day', () => {
  expect(() => startShift(buildNightShift(), NEXT_WEEK)).toThrow('cannot start');
});

it('refuses to end a forgotten shift days later', () => {
  expect(() => endShift(buildRunningShift(), NEXT_WEEK)).toThrow('more than 36 hours');
});

describe('clearActualTimes', () => {
  it('lets the shift follow the pattern again', () => {
    expect(clearActualTimes(buildRunningShift()).fixedPlan).toBeNull();
  });

  it('keeps planned times set for that day', () => {
    const { fixedPlan } = setPlannedTimes(buildNightShift(), { startTime: '18:00' });

    expect(clearActualTimes(buildNightShift({ fixedPlan })).fixedPlan).toEqual(fixedPlan);
  });
});
