import type { Page } from '@playwright/test';

/** Installs a pack file, such as "dev/public/packs/demo-munich.sqlite", beside the installed ones. */
export async function installPackFile(page: Page, filePath: string) {
  await page.route('**/pack-under-test', (route) => route.fulfill({ path: filePath }), { times: 1 });
  await page.evaluate(async () => {
    const { fakes, services } = window.preview;
    const response = await fetch('/pack-under-test');
    await fakes.fileStore.writeBytes('temporary/pack-under-test', new Uint8Array(await response.arrayBuffer()));
    await services.regions.installPackFile('temporary/pack-under-test');
  });
}

export async function removeAllPacks(page: Page) {
  await page.evaluate(async () => {
    const { regions } = window.preview.services;
    for (const { id } of await regions.listInstalledPacks()) {
      await regions.deletePack(id);
    }
  });
}

/** Lists a later version of a pack in the index of the fake host. */
export async function publishUpdate(page: Page, packId: string) {
  await page.evaluate(async (id) => {
    const index = await (await fetch('/packs/index.json')).json();
    const entry = index.packs.find((pack: { id: string }) => pack.id === id);
    index.packs.push({ ...entry, version: '2099-01-01T00:00:00.000Z' });
    window.preview.fakes.packHost.publishFile('index.json', new TextEncoder().encode(JSON.stringify(index)));
  }, packId);
}

/** Makes every query to the installed packs fail or never answer, to show error and loading states. */
export async function breakPackQueries(page: Page, behaviour: 'failing' | 'hanging') {
  await page.evaluate(async (isFailing) => {
    for (const { database } of await window.preview.services.regions.getOpenPacks()) {
      database.runQuery = () => new Promise((_, reject) => isFailing && reject(new Error('disk I/O error')));
    }
  }, behaviour === 'failing');
}
