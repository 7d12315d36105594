import { INSURER_COUNTRIES } from '@/data/offences/insurers';

import { findInsurerCountries } from '../insurers';

function findNames(query: string) {
  return findInsurerCountries(INSURER_COUNTRIES, query).map(({ name }) => name);
}

it('lists every country for a blank query', () => {
  expect(findNames(' ')).toHaveLength(INSURER_COUNTRIES.length);
});

it.each([
  ['oesterr', 'Österreich'],
  ['Holland', 'Niederlande'],
  ['königreich', 'Vereinigtes Königreich'],
  ['pl', 'Polen'],
])('finds %j', (query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

it('puts the country with the typed plate code first', () => {
  expect(findNames('H')).toEqual(['Ungarn', 'Niederlande']);
});
