import { describeOffenceTime, resolveOffenceTime } from '../offence-time';

it('resolves an earlier time to today', () => {
  expect(resolveOffenceTime('09:55', Date.parse('2027-01-10T10:00:00+01:00'))).toBe('2027-01-10T08:55:00.000Z');
});

it('resolves a time before midnight to yesterday', () => {
  expect(resolveOffenceTime('23:58', Date.parse('2027-01-10T00:03:00+01:00'))).toBe('2027-01-09T22:58:00.000Z');
});

it('resolves a time in the repeated hour to its latest past occurrence', () => {
  expect(resolveOffenceTime('02:05', Date.parse('2026-10-25T02:10:00+01:00'))).toBe('2026-10-25T01:05:00.000Z');
});

it.each([
  ['2027-01-10T00:01:00+01:00', 'Tatzeit 00:01'],
  ['2027-01-09T00:05:00+01:00', 'Tatzeit 00:05 (Vortag)'],
])('describes an offence at %s as "%s"', (offenceAt, expected) => {
  expect(describeOffenceTime({ offenceAt, startedAt: '2027-01-10T00:03:00+01:00' })).toBe(expected);
});
