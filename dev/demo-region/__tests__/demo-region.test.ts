import { getDistanceMeters } from '@/models/maps/coordinates';

import { installPack } from '../../demo-data/install-pack';
import { startTestApp } from '../../testing/test-app';
import { buildDemoPack } from '../build-demo-pack';
import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../locations';

let content: Buffer;

beforeAll(async () => {
  content = await buildDemoPack('demo-hamburg');
});

async function startServices() {
  const app = await startTestApp();
  await installPack(app, content);
  return app.services;
}

it.each(Object.values(DEMO_ADDRESSES))('has $label where locations.ts says', async (expected) => {
  const { addresses } = await startServices();

  const { address } = await addresses.describePosition(expected);

  const { street, houseNumber, postcode, district, precinctId } = expected;
  expect(address).toMatchObject({ street, houseNumber, postcode, district, precinctId });
});

it('opens a map without a position inside the town', async () => {
  const { maps } = await startServices();

  const { center } = await maps.getDefaultCamera();

  expect(getDistanceMeters(center, DEMO_START_POSITION)).toBeLessThan(1500);
});

it('has an underground station near the start position', async () => {
  const { maps } = await startServices();

  const { pois } = await maps.findPackPois(DEMO_START_POSITION, 'transit');

  expect(pois[0]).toMatchObject({ name: 'U Osterstraße', detail: 'U3, 181' });
});
