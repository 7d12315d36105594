import type { PickedPhoto } from '@/api/documents/dependencies';
import { createStatementContent, type StatementContent } from '@/models/documents/statement';
import { insertOperation } from '@/repositories/operations/operations';

import type { FakeApp } from '../../../../dev/fake-app';
import { buildSignature, SAMPLE_PROFILE } from '../../../../dev/testing/document-builders';
import { buildClosedOperation } from '../../../../dev/testing/operation-builders';
import { createFakes, startTestApp, TEST_START_TIME } from '../../../../dev/testing/test-app';

export const REF = { id: 'document-1', operationId: 'operation-1' };
export const SIGNATURES = { witness: buildSignature(1), officer: buildSignature(2) };

/** Starts an app with a profile and one closed operation. */
export async function startDocumentApp(fakes = createFakes()) {
  const app = await startTestApp(fakes);
  await insertOperation(app.services.database, buildClosedOperation({ reason: 'Raub', fileRef: '023/1K/0412' }));
  await app.services.documents.saveProfile(SAMPLE_PROFILE);
  return { ...app, documents: app.services.documents };
}

export function buildContent(fields: Partial<StatementContent> = {}) {
  return createStatementContent({
    startedAt: TEST_START_TIME,
    lastName: 'Yılmaz',
    statementText: 'Er lief weg.',
    ...fields,
  });
}

export async function addSignedStatement({ services: { documents } }: FakeApp) {
  await documents.saveStatementDraft(REF, buildContent());
  await documents.signStatement(REF, SIGNATURES);
}

export function pickPhotos({ fakes, services }: FakeApp, photos: (string | PickedPhoto)[], onProgress?: () => void) {
  fakes.photoPicker.pickPhotos = async () =>
    photos.map((photo) => (typeof photo === 'string' ? { uri: photo, exif: {} } : photo));
  return services.documents.addPhotos(REF, 'library', onProgress);
}

/** The fake printer's file holds the HTML. */
export function getSharedHtml({ fakes }: FakeApp) {
  return new TextDecoder().decode(fakes.sharing.sharedFiles.at(-1)?.bytes);
}

export async function listFilePaths({ fakes }: FakeApp) {
  return (await fakes.fileStore.listFiles('')).map(({ path }) => path);
}
