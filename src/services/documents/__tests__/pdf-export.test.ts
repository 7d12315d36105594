import { EMPTY_PROFILE } from '@/models/documents/profile';

import { waitForever } from '../../../../dev/fakes/conditions';
import { getSharedHtml, listFilePaths, startDocumentApp } from './document-fixtures';

const REQUEST = { title: 'Vermerk', fileName: 'Vermerk 023/1K', blocks: [] };
const PRINT_FAILED = { userMessage: expect.stringContaining('Das PDF ließ sich nicht erstellen') };

afterEach(() => jest.useRealTimers());

it('shares a PDF under a safe file name', async () => {
  const { documents, fakes } = await startDocumentApp();

  await documents.exportPdf({ ...REQUEST, fileName: '../Vermerk 023/1K' });

  expect(fakes.sharing.sharedFiles).toMatchObject([{ name: 'Vermerk-023-1K.pdf', mimeType: 'application/pdf' }]);
});

it('puts the profile in the header', async () => {
  const app = await startDocumentApp();

  await app.documents.exportPdf(REQUEST);

  expect(getSharedHtml(app)).toContain('POK’in Anna Berg · Dienstnummer PP012345');
});

it('leaves a blank for a missing file reference', async () => {
  const app = await startDocumentApp();

  await app.documents.exportPdf({ ...REQUEST, officer: EMPTY_PROFILE, references: { fileRef: '', caseNumber: '' } });

  expect(getSharedHtml(app)).toMatch(/>Az\. _+</);
});

it('names full storage as the cause', async () => {
  const { documents, fakes } = await startDocumentApp();
  fakes.conditions.setState({ isStorageFull: true });

  await expect(documents.exportPdf(REQUEST)).rejects.toMatchObject({
    userMessage: 'Speicher voll – PDF nicht erstellt. Die Eingaben bleiben erhalten.',
  });
});

it('neither shares nor keeps an empty file', async () => {
  const app = await startDocumentApp();
  app.fakes.pdfPrinter.printHtml = async () => app.fakes.fileStore.createCacheFile(new Uint8Array());

  await expect(app.documents.exportPdf(REQUEST)).rejects.toMatchObject(PRINT_FAILED);

  expect([app.fakes.sharing.sharedFiles, await listFilePaths(app)]).toEqual([[], []]);
});

it('times out when the printer never answers', async () => {
  const { documents, fakes } = await startDocumentApp();
  fakes.pdfPrinter.printHtml = waitForever;
  jest.useFakeTimers();

  const result = documents.exportPdf(REQUEST).catch((error) => error);
  await jest.advanceTimersByTimeAsync(90_000);

  expect(await result).toMatchObject(PRINT_FAILED);
});
