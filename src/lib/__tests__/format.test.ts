import { buildFileName } from '../file-name';
import { formatCents, formatDateTime, formatDistance, formatDuration } from '../format';

it.each([
  [0, '0 Sek.'],
  [450_000, '7 Min. 30 Sek.'],
  [2_880_000, '48 Min.'],
  [3_930_000, '1 Std. 5 Min.'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [148, '150 m'],
  [996, '1,0 km'],
  [4140, '4,1 km'],
])('formats %i m as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

it('formats cents with a decimal comma and grouping', () => {
  expect(formatCents(123_405)).toBe('1.234,05 €');
});

it('formats an instant in Berlin time', () => {
  expect(formatDateTime('2026-12-31T23:30:00Z')).toBe('01.01.2027, 00:30 Uhr');
});

it('keeps path separators out of a file name', () => {
  expect(buildFileName('../Az. 023/1K: Müller', 'pdf')).toBe('Az-023-1K-Müller.pdf');
});
