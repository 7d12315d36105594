import { EMPTY_PROFILE } from '@/models/documents/profile';

import { SAMPLE_PROFILE } from '../../../../dev/testing/document-builders';
import { restartTestApp } from '../../../../dev/testing/test-app';
import {
  addSignedStatement,
  buildContent,
  getSharedHtml,
  listFilePaths,
  REF,
  SIGNATURES,
  startDocumentApp,
} from './document-fixtures';

describe('a new statement', () => {
  it('is prefilled from its operation, without a caution', async () => {
    const { documents } = await startDocumentApp();

    const statement = await documents.openStatement(REF);

    expect(statement?.content).toMatchObject({
      subject: 'Raub',
      location: 'Hauptstraße 12, 22301 Hamburg',
      cautionedAt: null,
    });
  });

  it('is not stored by opening it', async () => {
    const { documents } = await startDocumentApp();

    await documents.openStatement(REF);

    expect(await documents.listStatements(REF.operationId)).toEqual([]);
  });

  it('does not exist for an unknown operation', async () => {
    const { documents } = await startDocumentApp();

    expect(await documents.openStatement({ ...REF, operationId: 'unknown' })).toBeNull();
  });
});

it('keeps an incomplete draft over a restart', async () => {
  const app = await startDocumentApp();
  const content = buildContent({ lastName: '', birthDate: '3.4' });
  await app.documents.saveStatementDraft(REF, content);

  const { services } = await restartTestApp(app);

  expect((await services.documents.openStatement(REF))?.content).toEqual(content);
});

describe('signing', () => {
  it.each([
    [{ lastName: ' ' }, 'Bitte den Namen eingeben.'],
    [{ statementText: '\n' }, 'Bitte die Aussage eingeben.'],
    [{ birthDate: '31.02.1985' }, 'Bitte ein gültiges Datum wie 03.04.1985 eingeben.'],
  ])('refuses %j', async (fields, userMessage) => {
    const { documents } = await startDocumentApp();
    await documents.saveStatementDraft(REF, buildContent(fields));

    await expect(documents.signStatement(REF, SIGNATURES)).rejects.toMatchObject({ userMessage });
  });

  it('locks the text', async () => {
    const app = await startDocumentApp();
    await addSignedStatement(app);

    await expect(app.documents.saveStatementDraft(REF, buildContent({ statementText: 'Anders' }))).rejects.toThrow(
      'is signed',
    );
    expect((await app.documents.openStatement(REF))?.content.statementText).toBe('Er lief weg.');
  });

  it('accepts only the first of two simultaneous attempts', async () => {
    const { documents } = await startDocumentApp();
    await documents.saveStatementDraft(REF, buildContent());

    const results = await Promise.allSettled([
      documents.signStatement(REF, SIGNATURES),
      documents.signStatement(REF, SIGNATURES),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('withdraws the PDF of the unsigned draft', async () => {
    const { documents } = await startDocumentApp();
    await documents.saveStatementDraft(REF, buildContent());
    await documents.exportStatement(REF);

    await documents.signStatement(REF, SIGNATURES);

    expect((await documents.openStatement(REF))?.pdfPath).toBeNull();
  });

  it('leaves a draft when storage is full', async () => {
    const { documents, fakes } = await startDocumentApp();
    await documents.saveStatementDraft(REF, buildContent());
    fakes.conditions.setState({ isStorageFull: true });

    await expect(documents.signStatement(REF, SIGNATURES)).rejects.toThrow('exceeds freeBytes');
    expect((await documents.openStatement(REF))?.signing).toBeNull();
  });

  it('stores paths that are relative to the document directory', async () => {
    const app = await startDocumentApp();

    await addSignedStatement(app);

    expect((await app.documents.openStatement(REF))?.signing).toMatchObject({
      witnessSignaturePath: 'operations/operation-1/documents/document-1/witness.png',
      officerSignaturePath: 'operations/operation-1/documents/document-1/officer.png',
    });
  });
});

describe('the PDF', () => {
  it('has one signature after a refusal', async () => {
    const app = await startDocumentApp();
    await app.documents.saveStatementDraft(REF, buildContent());
    await app.documents.signStatement(REF, { ...SIGNATURES, witness: null });

    await app.documents.exportStatement(REF);

    expect(getSharedHtml(app).match(/<image /g)).toHaveLength(1);
  });

  it('names the officer as of the signing', async () => {
    const app = await startDocumentApp();
    await addSignedStatement(app);
    await app.documents.saveProfile({ ...SAMPLE_PROFILE, rank: 'PHK’in' });

    await app.documents.exportStatement(REF);

    expect(getSharedHtml(app)).not.toContain('PHK’in');
  });

  it('has the header of a profile that was first entered after the signing', async () => {
    const app = await startDocumentApp();
    await app.documents.saveProfile(EMPTY_PROFILE);
    await addSignedStatement(app);
    await app.documents.saveProfile(SAMPLE_PROFILE);

    await app.documents.exportStatement(REF);

    expect(getSharedHtml(app)).toContain('Dienstnummer PP012345');
  });

  it('carries a file reference that was entered after the signing', async () => {
    const app = await startDocumentApp();
    await addSignedStatement(app);
    await app.services.operations.updateNotes(REF.operationId, { fileRef: '023/9K/0001' });

    await app.documents.exportStatement(REF);

    expect(getSharedHtml(app)).toContain('Az. 023/9K/0001');
  });

  it('includes an addendum', async () => {
    const app = await startDocumentApp();
    await addSignedStatement(app);
    await app.documents.addStatementAddendum(REF, ' Die Jacke war blau. ');

    await app.documents.exportStatement(REF);

    expect(getSharedHtml(app)).toContain('>Die Jacke war blau.<');
  });

  it('can be shared again as it was', async () => {
    const app = await startDocumentApp();
    await addSignedStatement(app);
    await app.documents.exportStatement(REF);
    await app.documents.addStatementAddendum(REF, 'Später');

    await app.documents.sharePdf((await app.documents.openStatement(REF))!.pdfPath!);

    const [first, second] = app.fakes.sharing.sharedFiles;
    expect(Buffer.compare(first.bytes, second.bytes)).toBe(0);
  });
});

it('removes the files of a deleted statement', async () => {
  const app = await startDocumentApp();
  await addSignedStatement(app);

  await app.documents.deleteStatement(REF);

  expect(await listFilePaths(app)).toEqual([]);
});

it('leaves no signature or PDF of a deleted operation', async () => {
  const app = await startDocumentApp();
  await addSignedStatement(app);
  await app.documents.exportStatement(REF);

  await app.services.operations.deleteOperation(REF.operationId);

  expect(await listFilePaths(app)).toEqual([]);
});
