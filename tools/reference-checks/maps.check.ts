import { getViewport } from '@/models/maps/camera';
import { getBoundsAround } from '@/models/maps/coordinates';
import { isInsideRings } from '@/models/maps/polygon';
import { getTileWindow } from '@/models/maps/tile-window';
import { findWaterFeatures, loadBaseMap } from '@/services/maps/base-map';
import { findPackPois } from '@/services/maps/nearby-pois';

import { getReferencePath } from '../lib/reference-data';
import { buildPack } from '../packs/build-pack';
import { type NodePack, openPack } from '../packs/open-pack';
import { readSourceFiles } from '../packs/pack-sources';

// Heidelberg's extract lacks some nodes of its ways, as real extracts do.
const BISMARCKPLATZ = { lat: 49.4096, lng: 8.6934 };
const NECKAR_AT_OLD_BRIDGE = { lat: 49.4143, lng: 8.7085 };

let pack: NodePack;

beforeAll(async () => {
  const sources = await readSourceFiles({ osm: getReferencePath('osm/heidelberg-2020.osm.pbf') });
  pack = await openPack(buildPack({ id: 'heidelberg', name: 'Heidelberg', sources }));
});

it('names the streets around Bismarckplatz', async () => {
  const tileWindow = getTileWindow(getViewport({ center: BISMARCKPLATZ, zoom: 16 }, { width: 390, height: 844 }));

  const { features } = await loadBaseMap([pack], tileWindow);

  expect(features.map(({ properties }) => properties.name)).toEqual(
    expect.arrayContaining(['Hauptstraße', 'Sofienstraße', 'Bergheimer Straße']),
  );
});

it('fills the Neckar and leaves its bank dry', async () => {
  const { areas } = await findWaterFeatures(pack, getBoundsAround(BISMARCKPLATZ, 2000));

  expect(
    [NECKAR_AT_OLD_BRIDGE, BISMARCKPLATZ].map((point) => areas.some((rings) => isInsideRings(point, rings))),
  ).toEqual([true, false]);
});

it('lists the many platforms of Bismarckplatz once, as the nearest stop', async () => {
  const { pois } = await findPackPois([pack], BISMARCKPLATZ, 'transit');

  expect(pois.filter(({ name }) => name === 'Bismarckplatz')).toEqual([pois[0]]);
});
