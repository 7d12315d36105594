import fc from 'fast-check';

import { normalizeText } from '@/lib/text/normalize-text';

import { parseMeasures } from '../measures';

function readMeasures(query: string) {
  return parseMeasures(normalizeText(query)).measures;
}

it.each([
  ['27 zu schnell', 27],
  ['27km/h drüber', 27],
  ['siebenundzwanzig zu schnell', 27],
  ['77 statt 50', 27],
  ['57 in der 30er-Zone', 27],
  ['Tempo 30, 18 km/h', 18],
  ['mit 77 innerorts', 27],
  ['127 auf der Landstraße gefahren', 27],
  ['A7 27 zu schnell', 27],
  ['30er Zone 45 zu schnell', 45],
  ['zu schnell in der 30er Zone', undefined],
  ['Radfahrer mit 50 cm überholt', undefined],
])('reads the speed above the limit in %j', (query, expectedExcess) => {
  expect(readMeasures(query).excess).toBe(expectedExcess);
});

it('subtracts any limit from any higher speed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 13 }), fc.integer({ min: 1, max: 120 }), (tens, excess) => {
      expect(readMeasures(`${tens * 10 + excess} statt ${tens * 10}`).excess).toBe(excess);
    }),
    { seed: 1 },
  );
});

it.each([
  ['rot 1,5 sek', { redPhase: 1.5 }],
  ['rot 1.5s', { redPhase: 1.5 }],
  ['rot über eine Sekunde', { redPhase: 1.01 }],
  ['anderthalb Stunden', { duration: 90 }],
  ['HU ein halbes Jahr', { overdue: 6 }],
  ['TÜV 9', { overdue: 9 }],
  ['40-Tonner 12% überladen', { weightClass: 40, overload: 12 }],
  ['800 kg überladen', {}],
  ['Abstand 15 m bei 100', { speed: 100, gap: 3 }],
  ['0,6‰', { bloodAlcohol: 0.6 }],
  ['AAK 0,4', { bloodAlcohol: 0.8 }],
])('reads %j', (query, expectedMeasures) => {
  expect(readMeasures(query)).toEqual(expectedMeasures);
});
