import fc from 'fast-check';

import { normalizeText } from '@/lib/text/normalize-text';

import { parseMeasures } from '../measures';

function readMeasures(query: string) {
  return parseMeasures(normalizeText(query), '2027-01-10').measures;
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
  ['77/50', 27],
  ['127 bei 100', 27],
  ['97 in 70', 27],
  ['Lkw 87 Landstraße', 27],
  ['Lkw mit 107 auf der Autobahn', 27],
  ['Gespann mit 107 außerorts', 27],
  ['mit 160 auf der Autobahn', undefined],
  ['mit 35 km/h in der Spielstraße', undefined],
  ['zu schnell in der 30er Zone', undefined],
  ['Radfahrer mit 50 cm überholt', undefined],
])('reads the speed above the limit in %j', (query, expectedExcess) => {
  expect(readMeasures(query).excess).toBe(expectedExcess);
});

it('reads no overload from two weights that need not belong to one vehicle', () => {
  expect(readMeasures('12 t auf 7,5 t Brücke').overload).toBeUndefined();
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
  ['Rotzeit 1,2', { redPhase: 1.2 }],
  ['anderthalb Stunden', { duration: 90 }],
  ['HU ein halbes Jahr', { overdue: 6 }],
  ['TÜV 9', { overdue: 9 }],
  ['HU 10/26', { overdue: 2.5 }],
  ['TÜV 11.2026', { overdue: 1.5 }],
  ['TÜV seit März', { overdue: 9.5 }],
  ['HU April 2025', { overdue: 20.5 }],
  ['zGG 3500 gewogen 4200', { weightClass: 3.5, overload: 20 }],
  ['3,5t mit 4.200 kg', { weightClass: 3.5, overload: 20 }],
  ['40-Tonner, 6 t zu schwer', { weightClass: 40, overload: 15 }],
  ['40-Tonner 12% überladen', { weightClass: 40, overload: 12 }],
  ['800 kg überladen', {}],
  ['Abstand 15 m bei 100', { speed: 100, gap: 3 }],
  ['Drängler 15 m 100 km/h', { speed: 100, gap: 3 }],
  ['Abstand 0,9 s bei 140', { speed: 140, gap: 5 }],
  ['3/10 bei 150', { speed: 150, gap: 2.99 }],
  ['0,6‰', { bloodAlcohol: 0.6 }],
  ['AAK 0,4', { bloodAlcohol: 0.8 }],
])('reads %j', (query, expectedMeasures) => {
  expect(readMeasures(query)).toEqual(expectedMeasures);
});
