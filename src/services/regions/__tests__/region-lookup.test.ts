import fc from 'fast-check';

import { getBoundsAround, getDistanceMeters } from '@/models/maps/coordinates';

import {
  buildRegionPack,
  buildSquareRing,
  buildWays,
  getRegionPoint,
  REGION_ORIGIN,
} from '../../../../dev/testing/region-builders';
import { openPack } from '../../../../tools/packs/open-pack';
import { createOsmData } from '../../../../tools/packs/osm/osm-data';
import type { PackSources } from '../../../../tools/packs/pack-sources';
import { createRegionLookup } from '../region-lookup';

async function createLookup(...sourcesOfPacks: PackSources[]) {
  const packs = await Promise.all(sourcesOfPacks.map((sources) => openPack(buildRegionPack({ sources }))));
  return createRegionLookup(async () => packs);
}

describe('precincts', () => {
  const precincts = [
    { id: '23', rings: [buildSquareRing(0, 500), buildSquareRing(0, 100), buildSquareRing(5000, 100)] },
    { id: '27', rings: [buildSquareRing(1000, 500)] },
  ];

  it.each([
    ['inside an outline', 300, '23'],
    ['across the boundary', 510, '27'],
    ['in a hole', 0, null],
    ['in an exclave', 5000, '23'],
    ['outside all precincts', -600, null],
  ])('looks up a point %s', async (_, eastMeters, expectedId) => {
    const lookup = await createLookup({ precincts });

    expect(await lookup.findPrecinctId(getRegionPoint(eastMeters, 0))).toBe(expectedId);
  });

  it('returns only the outlines near the viewport', async () => {
    const lookup = await createLookup({ precincts });

    const areas = await lookup.findPrecinctAreas(getBoundsAround(getRegionPoint(-300, 0), 100));

    expect(areas.map(({ id }) => id)).toEqual(['23']);
  });
});

describe('motorways', () => {
  // Between the markers the road runs 300 m north, then 200 m north-east.
  const centreLine = [
    [0, -100],
    [0, 0],
    [0, 300],
    [120, 460],
    [180, 540],
  ];
  const buildCarriageway = (offsetMeters: number) =>
    centreLine.map(([east, north]) => getRegionPoint(east + offsetMeters, north));
  const buildMotorway = (ref: string, northTags = {}) =>
    buildWays([
      { path: buildCarriageway(10), tags: { highway: 'motorway', ref, ...northTags } },
      { path: buildCarriageway(-10).toReversed(), tags: { highway: 'motorway', ref } },
    ]);
  const buildMarkers = (road: string) => [
    { ...REGION_ORIGIN, road, kilometre: 150 },
    { ...getRegionPoint(120, 460), road, kilometre: 150.5 },
  ];
  const regionalSources = { osm: createOsmData(buildMotorway('A 7')), kilometrePoints: buildMarkers('A7') };
  const buildMarkerSources = (kilometres: number[]) => ({
    osm: undefined,
    kilometrePoints: kilometres.map((kilometre, index) => ({
      ...getRegionPoint(0, index * 1000),
      road: 'A7',
      kilometre,
    })),
  });
  const findLabels = async (lookup, kilometre: number, direction = '', road = 'A7') =>
    (await lookup.findMotorwayPositions({ road, kilometre, direction })).map(({ label }) => label).sort();

  it('interpolates along the geometry of the carriageway that leads to the named city', async () => {
    const lookup = await createLookup(regionalSources);

    const positions = await lookup.findMotorwayPositions({ road: 'A7', kilometre: 150.2, direction: 'Flensburg' });

    expect(positions).toMatchObject([{ label: 'A7 km 150,2 Ri. Flensburg', headingDegrees: 0 }]);
    expect(getDistanceMeters(positions[0], getRegionPoint(10, 200))).toBeLessThan(4);
  });

  it('describes every found position with the same label', async () => {
    const lookup = await createLookup(regionalSources);

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1500, max: 1505 }),
        fc.constantFrom('Flensburg', 'Hannover'),
        async (tenths, direction) => {
          const [position] = await lookup.findMotorwayPositions({ road: 'A7', kilometre: tenths / 10, direction });

          expect((await lookup.findMotorwayPositionAt(position, null))?.label).toBe(position.label);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each([
    ['flens', 'Flensburg'],
    ['Hanover', 'Hannover'],
    ['KASSEL', 'Kassel'],
    ['Kiel', 'Kiel'],
    ['sued', 'Süden'],
    ['FFM', 'Frankfurt'],
  ])('reads the direction "%s" as %s', async (typedText, name) => {
    const lookup = await createLookup(regionalSources);

    expect(await findLabels(lookup, 150.2, typedText)).toEqual([`A7 km 150,2 Ri. ${name}`]);
  });

  it.each(['', 'Atlantis'])('offers both carriageways for the direction "%s"', async (typedText) => {
    const lookup = await createLookup(regionalSources);

    expect(await findLabels(lookup, 150.2, typedText)).toEqual([
      'A7 km 150,2 Ri. Flensburg',
      'A7 km 150,2 Ri. Hannover',
    ]);
  });

  it('names the directions of a short motorway by its signs or the compass', async () => {
    const osm = createOsmData(buildMotorway('A 253', { destination: 'Wilhelmsburg;Centrum' }));
    const lookup = await createLookup({ osm, kilometrePoints: buildMarkers('A253') });

    expect(await findLabels(lookup, 150.2, '', 'A253')).toEqual([
      'A253 km 150,2 Ri. Süden',
      'A253 km 150,2 Ri. Wilhelmsburg',
    ]);
  });

  it('uses OSM milestones for a road without official points', async () => {
    const elements = buildMotorway('A 7');
    const milestones = buildMarkers('A7').map(({ lat, lng, kilometre }, index) => ({
      id: 9000 + index,
      lat,
      lng,
      tags: { highway: 'milestone', distance: String(kilometre).replace('.', ',') },
    }));
    const lookup = await createLookup({
      osm: createOsmData({ ...elements, nodes: [...elements.nodes, ...milestones] }),
    });

    expect(await findLabels(lookup, 150.2, 'Flensburg')).toEqual(['A7 km 150,2 Ri. Flensburg']);
  });

  it('lets the heading choose the carriageway when the fix lies on the other one', async () => {
    const lookup = await createLookup(regionalSources);

    const position = await lookup.findMotorwayPositionAt(getRegionPoint(10, 200), 180);

    expect(position?.label).toBe('A7 km 150,2 Ri. Hannover');
  });

  it.each([
    ['beside the motorway', getRegionPoint(70, 100), null],
    ['crossing it on a bridge', getRegionPoint(0, 100), 90],
  ])('finds no position for a vehicle %s', async (_, point, headingDegrees) => {
    const lookup = await createLookup(regionalSources);

    expect(await lookup.findMotorwayPositionAt(point, headingDegrees)).toBeNull();
  });

  it('finds a position in a pack of markers only', async () => {
    const lookup = await createLookup(buildMarkerSources([150, 151, 152]));

    const [position] = await lookup.findMotorwayPositions({ road: 'a 7', kilometre: 151.3, direction: 'Flensburg' });

    expect(getDistanceMeters(position, getRegionPoint(8, 1300))).toBeLessThan(2);
  });

  it('names no direction for a standing vehicle in a pack of markers only', async () => {
    const lookup = await createLookup(buildMarkerSources([150, 151]));

    expect((await lookup.findMotorwayPositionAt(getRegionPoint(8, 300), null))?.label).toBe('A7 km 150,3');
  });

  it('does not interpolate across a gap in the values', async () => {
    const lookup = await createLookup(buildMarkerSources([549, 550, 553, 554]));

    expect(await findLabels(lookup, 551)).toEqual([]);
  });

  it('finds both positions of a value that occurs twice on one road', async () => {
    const lookup = await createLookup(buildMarkerSources([1, 2, 3, 4, 5, 1, 2]));

    expect(await findLabels(lookup, 1.5, 'Flensburg')).toHaveLength(2);
  });

  it('finds a marker without neighbours', async () => {
    const lookup = await createLookup(buildMarkerSources([150]));

    expect(await findLabels(lookup, 150)).toEqual(['A7 km 150,0']);
  });

  it('prefers the real geometry when two packs cover a position', async () => {
    const lookup = await createLookup({ osm: undefined, kilometrePoints: buildMarkers('A7') }, regionalSources);

    const positions = await lookup.findMotorwayPositions({ road: 'A7', kilometre: 150.2, direction: 'Flensburg' });

    expect(positions.map((position) => getDistanceMeters(position, getRegionPoint(10, 200)) < 4)).toEqual([true]);
  });

  it('returns each marker of the viewport once, with the 500 m signs', async () => {
    const lookup = await createLookup(buildMarkerSources([150, 151, 152]), buildMarkerSources([150, 151]));

    const markers = await lookup.findKilometreMarkers(getBoundsAround(REGION_ORIGIN, 1100));

    expect(markers.map(({ kilometre }) => kilometre)).toEqual([150, 150.5, 151]);
  });
});
