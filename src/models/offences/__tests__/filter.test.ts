import fc from 'fast-check';

import { formatDecimal } from '@/lib/format';

import {
  EMPTY_FILTER,
  FINE_STEPS_CENTS,
  getFineAtPosition,
  getFinePosition,
  matchesFilter,
  moveFineLimit,
  parseFineCents,
} from '../filter';
import type { Offence } from '../offence';

function buildOffence(facts: Partial<Offence>) {
  return { fineCents: 1000, points: 0, drivingBanMonths: 0, ...facts } as Offence;
}

describe('matchesFilter', () => {
  it.each([
    [4999, false],
    [5000, true],
    [10000, true],
    [10001, false],
  ])('for %i cents in the range 50–100 € is %s', (fineCents, expected) => {
    const filter = { ...EMPTY_FILTER, fineRange: { minCents: 5000, maxCents: 10000 } };

    expect(matchesFilter(buildOffence({ fineCents }), filter)).toBe(expected);
  });

  it.each([
    ['isWarningFineOnly', { fineCents: 5500 }, { fineCents: 6000 }],
    ['requiresPoints', { points: 1 }, { points: 0 }],
    ['requiresDrivingBan', { drivingBanMonths: 1 }, { drivingBanMonths: 0 }],
  ])('with %s accepts %j and rejects %j', (key, accepted, rejected) => {
    const filter = { ...EMPTY_FILTER, [key]: true };

    expect([accepted, rejected].map((facts) => matchesFilter(buildOffence(facts), filter))).toEqual([true, false]);
  });
});

describe('parseFineCents', () => {
  it.each([
    ['50', 5000],
    [' 112,50 ', 11250],
    ['112.5', 11250],
    ['55,', 5500],
    ['1.000', 100000],
    ['50,- €', 5000],
    ['50 Euro', 5000],
  ])('reads %j', (text, expectedCents) => {
    expect(parseFineCents(text)).toBe(expectedCents);
  });

  it.each(['', 'abc', '-5', '1,234', '1e3', '12345678'])('rejects %j', (text) => {
    expect(parseFineCents(text)).toBeNull();
  });

  it('reads every amount as the app formats it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 999_999 }),
        (cents) => parseFineCents(formatDecimal(cents / 100, 2)) === cents,
      ),
      { seed: 1 },
    );
  });
});

describe('slider positions', () => {
  it('maps each step to a position and back', () => {
    expect(FINE_STEPS_CENTS.map((cents) => getFineAtPosition(getFinePosition(cents)))).toEqual(FINE_STEPS_CENTS);
  });

  it('interpolates a typed amount between the neighbouring steps', () => {
    expect(getFinePosition(9000)).toBeCloseTo((getFinePosition(8000) + getFinePosition(10000)) / 2);
  });

  it('stops at the ends of the track', () => {
    expect([getFineAtPosition(-1), getFineAtPosition(2), getFinePosition(900_000)]).toEqual([0, 200_000, 1]);
  });

  it('stops a limit at the other one', () => {
    expect(moveFineLimit({ minCents: 1000, maxCents: 5000 }, 'minCents', 8000)).toEqual({
      minCents: 5000,
      maxCents: 5000,
    });
  });
});
