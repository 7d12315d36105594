import { createNodeHost } from '../../../../dev/testing/node-host';
import { runPaperworkFlow } from '../../../../dev/testing/paperwork-flow';
import { readAllRows } from '../../../../dev/testing/stored-data';
import { createFakes, startTestApp } from '../../../../dev/testing/test-app';

it('stores no absolute URI', async () => {
  const app = await startTestApp();

  await runPaperworkFlow(app);

  expect(JSON.stringify(await readAllRows(app))).not.toContain(':///');
});

it('finds the audio, photo and signature after the document directory has moved', async () => {
  const files = new Map();
  const { fileBackend, ...storage } = createNodeHost();
  const saveFile = async (path, bytes) => void files.set(path, bytes);
  const operationId = await runPaperworkFlow(
    await startTestApp(createFakes({ ...storage, fileBackend: { ...fileBackend, saveFile } })),
  );

  const movedBackend = { ...fileBackend, initialFiles: files, getUri: (path) => `file:///moved/${path}` };
  const { fakes, services } = await startTestApp(createFakes({ ...storage, fileBackend: movedBackend }));

  const { subjects } = await services.operations.getOperationRecord(operationId);
  const [{ photos }] = await services.documents.listPhotoFolders(operationId);
  const [{ signing }] = await services.documents.listStatements(operationId);
  const paths = [subjects[0].versions.at(-1).audio.path, photos[0].path, signing.witnessSignaturePath];
  expect(await Promise.all(paths.map(fakes.fileStore.getByteCount))).not.toContain(null);
});
