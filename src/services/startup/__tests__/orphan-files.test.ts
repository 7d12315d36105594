import { startTestApp } from '../../../../dev/testing/test-app';
import { deleteOrphanFiles } from '../orphan-files';
import { trackWrittenPaths } from '../tracked-file-store';

const PATH = 'operations/1/photo.jpg';
const BYTES = Uint8Array.of(1);

async function prepareCleanUp() {
  const { fakes, services } = await startTestApp();
  const trackedStore = trackWrittenPaths(fakes.fileStore);
  return {
    untrackedStore: fakes.fileStore,
    trackedStore,
    async listPathsAfterCleanUp() {
      await deleteOrphanFiles(services.database, trackedStore);
      return (await trackedStore.listFiles('')).map(({ path }) => path);
    },
  };
}

it('deletes a file of an earlier launch that no row refers to', async () => {
  const { untrackedStore, listPathsAfterCleanUp } = await prepareCleanUp();
  await untrackedStore.writeBytes(PATH, BYTES);

  expect(await listPathsAfterCleanUp()).toEqual([]);
});

it('keeps a download that is still running', async () => {
  const { untrackedStore, listPathsAfterCleanUp } = await prepareCleanUp();
  await untrackedStore.writeBytes('temporary/pack.sqlite', BYTES);

  expect(await listPathsAfterCleanUp()).toEqual(['temporary/pack.sqlite']);
});

it.each([
  ['writeBytes', (store) => store.writeBytes(PATH, BYTES)],
  ['appendBytes', (store) => store.appendBytes(PATH, BYTES)],
  ['importFile', (store) => store.importFile(store.createCacheFile(BYTES), PATH)],
  ['copyFile', (store) => store.copyFile('temporary/source', PATH)],
  ['moveFile', (store) => store.moveFile('temporary/source', PATH)],
])('keeps a file from %s in this launch, whose row is yet to follow', async (_method, writeFile) => {
  const { untrackedStore, trackedStore, listPathsAfterCleanUp } = await prepareCleanUp();
  await untrackedStore.writeBytes('temporary/source', BYTES);
  await writeFile(trackedStore);

  expect(await listPathsAfterCleanUp()).toContain(PATH);
});
