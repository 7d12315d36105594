import * as catalogue from '@/models/offences/catalogue';
import { createServices } from '@/services/create-services';

import { installPack } from '../../../../dev/demo-data/install-pack';
import { buildDemoPack } from '../../../../dev/demo-region/build-demo-pack';
import { waitForever } from '../../../../dev/fakes/conditions';
import { createFakes, startTestApp } from '../../../../dev/testing/test-app';

/** Resolves with the status at which the first frame is drawn. */
async function launchUntilFirstFrame(fakes) {
  const { startup } = createServices(fakes);
  void startup.start();
  const { status } = await new Promise((resolve) => startup.store.subscribe(resolve));
  startup.stop();
  return status;
}

it('draws the first frame while a pack is still opening', async () => {
  const app = await startTestApp();
  await installPack(app, await buildDemoPack('demo-hamburg'));
  app.fakes.packOpener.openPackFile = waitForever;

  expect(await launchUntilFirstFrame(app.fakes)).toBe('ready');
});

it('draws the first frame while the files are still being listed', async () => {
  const fakes = createFakes();
  fakes.fileStore.listFiles = waitForever;

  expect(await launchUntilFirstFrame(fakes)).toBe('ready');
});

it('does not build the offence catalogue at launch', async () => {
  const buildCatalogue = jest.spyOn(catalogue, 'buildCatalogue');

  const { services } = await startTestApp();
  expect(buildCatalogue).not.toHaveBeenCalled();

  services.offences.getCatalogue();
  expect(buildCatalogue).toHaveBeenCalledTimes(1);
});
