import { createGroupDefinitions } from '@/data/offences/groups';

import { buildCatalogue } from '../catalogue';
import { formatVariant, type Offence } from '../offence';
import { getVariantChoices } from '../variant-choices';

const { groups, offencesByCode } = buildCatalogue(createGroupDefinitions());

function findReachableOffences(start: Offence) {
  const reached = new Set([start]);
  for (const offence of reached) {
    const { switches, tableOffences } = getVariantChoices(offence);
    [...tableOffences, ...switches.flatMap(({ choices }) => choices.map((choice) => choice.offence))].forEach((next) =>
      reached.add(next),
    );
  }
  return reached;
}

it('lists a small group in one table', () => {
  const { switches, tableOffences } = getVariantChoices(offencesByCode.get('141312')!);

  expect(switches).toEqual([]);
  expect(tableOffences.map(({ code }) => code)).toEqual(['141312', '141313', '141314', '141315']);
});

it('keeps the other options when one is switched', () => {
  const { switches } = getVariantChoices(offencesByCode.get('103763')!);
  const areaChoices = switches.find(({ dimension }) => dimension === 'area')!.choices;

  expect(areaChoices.map(({ offence }) => formatVariant(offence))).toEqual([
    'innerorts, um 26–30 km/h, Pkw/Krad',
    'außerorts, um 26–30 km/h, Pkw/Krad',
  ]);
});

it('reaches every offence of every group from the basic offence', () => {
  const incompleteGroups = groups.filter(({ offences }) => findReachableOffences(offences[0]).size < offences.length);

  expect(incompleteGroups.map(({ title }) => title)).toEqual([]);
});
