import fc from 'fast-check';

import { addCalendarDays } from '@/lib/berlin-time';
import { formatDate } from '@/lib/format';

import { parseBirthDate } from '../birth-date';

const TODAY = '2027-01-10';

it.each([
  '03.04.1985',
  '3.4.85',
  ' 3. 4. 1985 ',
  '03041985',
  '030485',
  '3/4/1985',
  '3,4,1985',
  '03-04-1985',
  '1985-04-03',
])('reads %j', (text) => {
  expect(parseBirthDate(text, TODAY)).toBe('1985-04-03');
});

it.each([
  ['10.01.27', '2027-01-10'],
  ['11.01.27', '1927-01-11'],
])('puts the two-digit year of %s in the past', (text, expected) => {
  expect(parseBirthDate(text, TODAY)).toBe(expected);
});

it.each(['', 'gestern', '31.02.1985', '29.02.2023', '3.13.1985', '11.01.2027', '3.4.185', '3.4.1885'])(
  'rejects %j',
  (text) => {
    expect(parseBirthDate(text, TODAY)).toBeNull();
  },
);

it('reads every formatted date back', () => {
  const anyDate = fc.nat(40_000).map((dayCount) => addCalendarDays(TODAY, -dayCount));
  const property = fc.property(anyDate, (date) => parseBirthDate(formatDate(date), TODAY) === date);

  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});
