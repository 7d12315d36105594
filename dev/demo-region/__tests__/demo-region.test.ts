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

it('has an underground station near the start position', async () => {
  const { maps } = await startServices();

  const { pois } = await maps.findPackPois(DEMO_START_POSITION, 'transit');

  expect(pois[0]).toMatchObject({ name: 'U Osterstraße', detail: 'U3, 181' });
});
