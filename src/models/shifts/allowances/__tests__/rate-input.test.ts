import fc from 'fast-check';

import { formatRateInput, MAX_CENTS_PER_HOUR, parseRateCents } from '../rate-input';

it.each(['1,50', '1.5', '1,5', ' 1,50 ', '1,50 €', '1.50€', '01,50', '1,50\u00A0EUR'])(
  'reads "%s" as 150 cents',
  (text) => {
    expect(parseRateCents(text)).toBe(150);
  },
);

it.each([
  ['2', 200],
  [',5', 50],
  ['0', 0],
])('reads "%s" as %i cents', (text, expectedCents) => {
  expect(parseRateCents(text)).toBe(expectedCents);
});

it.each(['', ',', '€', '-1', '1.500', '1,2,3', '1 5', '1e2', '150'])('rejects "%s"', (text) => {
  expect(parseRateCents(text)).toBeNull();
});

it('reads back every formatted rate', () => {
  fc.assert(
    fc.property(fc.nat(MAX_CENTS_PER_HOUR), (cents) => parseRateCents(formatRateInput(cents)) === cents),
    { seed: 6 },
  );
});
