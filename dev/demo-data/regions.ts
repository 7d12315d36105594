import type { FakeApp } from '../fake-app';
import { fetchPreviewPackFile } from '../fakes/regions/preview';
import { installPack } from './install-pack';

export const DEMO_PACK_ID = 'demo-hamburg';

const INSTALLED_KEY = 'has-installed-demo-pack';

export async function installDemoPack(app: FakeApp): Promise<void> {
  await installPack(app, await fetchPreviewPackFile(`${DEMO_PACK_ID}.sqlite`));
}

function waitForStartup({ services }: FakeApp): Promise<void> {
  const { store } = services.startup;
  return new Promise((resolve) =>
    store.getState().status === 'opening' ? store.subscribe(() => resolve()) : resolve(),
  );
}

/** Installs the demo pack on the first visit, and again when the builder has changed it. A removed pack stays removed. */
export async function installDemoPackOnce(app: FakeApp): Promise<void> {
  const { deviceStorage, conditions } = app.fakes;
  if (conditions.getState().database === 'hanging') {
    return;
  }
  // The browser's SQLite crashes if a second database opens while the first one does.
  await waitForStartup(app);
  const installedPack = (await app.services.regions.listInstalledPacks()).find(({ id }) => id === DEMO_PACK_ID);
  const content = await fetchPreviewPackFile(`${DEMO_PACK_ID}.sqlite`);
  if (installedPack ? installedPack.sizeBytes !== content.length : deviceStorage.getItem(INSTALLED_KEY) === null) {
    await installPack(app, content);
    deviceStorage.setItem(INSTALLED_KEY, 'true');
  }
}
