import fc from 'fast-check';

import { fromBerlinTime, getBerlinDate, getBerlinTime, getIsoWeekday, HOUR_MS } from '../berlin-time';

const intlFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'medium',
});

it('agrees with Intl from 1996 to 2060', () => {
  const instants = fc.integer({ min: Date.UTC(1996, 0), max: Date.UTC(2060, 0) });

  fc.assert(
    fc.property(
      instants,
      (epochMs) => `${getBerlinDate(epochMs)} ${getBerlinTime(epochMs)}` === intlFormat.format(epochMs),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  ['2026-10-24', '2026-10-25', 11],
  ['2027-03-27', '2027-03-28', 9],
])('makes the night from %s to %s last %i hours', (startDate, endDate, hours) => {
  expect(fromBerlinTime(endDate, '06:00') - fromBerlinTime(startDate, '20:00')).toBe(hours * HOUR_MS);
});

it('resolves a repeated time to its first occurrence', () => {
  expect(fromBerlinTime('2026-10-25', '02:30')).toBe(Date.parse('2026-10-25T00:30Z'));
});

it('moves a skipped time forward', () => {
  expect(getBerlinTime(fromBerlinTime('2027-03-28', '02:30'))).toBe('03:30:00');
});

it('numbers Sunday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});
