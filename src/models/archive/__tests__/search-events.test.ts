import type { Sector } from '@/models/navigation/search-area/search';

import { listSearchEvents } from '../search-events';

const POINT = { lat: 53.6, lng: 10 };
const TIME = '2027-01-10T09:01:00.000Z';

function buildSector(fields: Partial<Sector>): Sector {
  return {
    id: 'sector',
    title: 'Nord',
    street: 'Heußweg',
    polygons: [],
    labelPosition: POINT,
    createdAt: TIME,
    replacedAt: null,
    changes: [],
    ...fields,
  };
}

it('logs a sighting at its reported time, with its direction', () => {
  const sighting = {
    ...POINT,
    id: 'sighting',
    label: 'Heußweg',
    seenAt: TIME,
    recordedAt: '2027-01-10T09:03:00.000Z',
    headingDegrees: 45,
  };

  expect(listSearchEvents({ mode: null, sightings: [sighting], sectors: [] })).toMatchObject([
    { at: TIME, isReported: true, text: 'Heußweg · Richtung Nordost' },
  ]);
});

it('logs one entry for the sectors of a division', () => {
  const sectors = [buildSector({ title: 'Nord' }), buildSector({ title: 'Süd' })];

  expect(listSearchEvents({ mode: null, sightings: [], sectors })).toMatchObject([
    { title: 'Fahndungsabschnitte gebildet', text: 'Nord, Süd' },
  ]);
});

it('logs a searched sector but not its assignment', () => {
  const changes = (['assigned', 'searched'] as const).map((status) => ({
    status,
    deploymentId: 'vehicle',
    callSign: 'Peter 23/2',
    changedAt: TIME,
  }));

  const [, ...events] = listSearchEvents({ mode: null, sightings: [], sectors: [buildSector({ changes })] });

  expect(events).toMatchObject([{ title: 'Abschnitt abgesucht', text: 'Nord · Heußweg · Peter 23/2' }]);
});
