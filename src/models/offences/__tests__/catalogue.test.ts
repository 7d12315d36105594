import { createGroupDefinitions } from '@/data/offences/groups';
import { SIGN_NAMES } from '@/data/offences/sign-names';

import { buildCatalogue } from '../catalogue';
import { FULL_FINE_RANGE } from '../filter';
import { formatOffenceTitle, isWarningFine } from '../offence';

const { offences, offencesByCode } = buildCatalogue(createGroupDefinitions());

it('has 2,716 different codes', () => {
  expect([offences.length, offencesByCode.size]).toEqual([2716, 2716]);
});

it('gives every offence a title of its own', () => {
  expect(new Set(offences.map(formatOffenceTitle)).size).toBe(offences.length);
});

it('builds a title from the group and the variant', () => {
  expect(formatOffenceTitle(offencesByCode.get('103763')!)).toBe(
    'Zu schnell gefahren, innerorts, um 26–30 km/h, Pkw/Krad',
  );
});

it('names exactly the signs that offences refer to', () => {
  expect(new Set(offences.flatMap(({ signIds }) => signIds))).toEqual(new Set(Object.keys(SIGN_NAMES)));
});

it('ends the fine slider at the highest fine', () => {
  expect(Math.max(...offences.map(({ fineCents }) => fineCents))).toBe(FULL_FINE_RANGE.maxCents);
});

it('does not count a low fine that carries a point as a warning fine', () => {
  expect(offencesByCode.get('136612')).toMatchObject({ fineCents: 3500, points: 1 });
  expect(isWarningFine(offencesByCode.get('136612')!)).toBe(false);
});
