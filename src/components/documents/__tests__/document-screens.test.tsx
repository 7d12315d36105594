import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  addSignedStatement,
  buildContent,
  getSharedHtml,
  pickPhotos,
  REF,
  startDocumentApp,
} from '@/services/documents/__tests__/document-fixtures';

import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton, typeText } from '../../../../dev/testing/screen-actions';

const LOG_PATH = `/operations/${REF.operationId}/log`;
const STATEMENT_PATH = `/operations/${REF.operationId}/statements/${REF.id}`;
const PHOTO_FOLDER_PATH = `/operations/${REF.operationId}/photo-folders/${REF.id}`;

async function renderDraft(content = buildContent({ cautionedAt: '2027-01-10T09:00:00.000Z' })) {
  const app = await startDocumentApp();
  await app.documents.saveStatementDraft(REF, content);
  renderApp(app, LOG_PATH);
  await pressButton(/Entwurf/);
  return app;
}

describe('the statement editor', () => {
  it('shows a typed draft again after leaving', async () => {
    renderApp(await startDocumentApp(), LOG_PATH);
    await pressButton('Neue Zeugenvernehmung');
    await typeText('Name', 'Kowalczyk');
    await pressButton('Zurück');

    await pressButton(/Kowalczyk/);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Kowalczyk');
  });

  it('requires only the name and the text', async () => {
    renderApp(await startDocumentApp(), STATEMENT_PATH);

    await pressButton('Zur Unterschrift vorlegen');

    expect((await screen.findAllByText(/^Bitte .* eingeben\.$/)).map(({ props }) => props.children)).toEqual([
      'Bitte den Namen eingeben.',
      'Bitte die Aussage eingeben.',
    ]);
  });

  it('warns before signing without a caution', async () => {
    await renderDraft(buildContent());

    await pressButton('Zur Unterschrift vorlegen');

    expect(await screen.findByText('Belehrung nicht vermerkt')).toBeOnTheScreen();
  });

  it('saves the input on retry after a failed save', async () => {
    const { fakes, documents } = await renderDraft();
    await screen.findByLabelText('Name');
    fakes.conditions.setState({ database: 'failing' });
    await typeText('Name', 'Kowalczyk');
    await screen.findByRole('button', { name: 'Erneut versuchen' });
    fakes.conditions.setState({ database: 'working' });

    await pressButton('Erneut versuchen');

    await waitFor(async () => expect((await documents.openStatement(REF))?.content.lastName).toBe('Kowalczyk'));
  });
});

describe('the witness view', () => {
  it('refuses an empty pad', async () => {
    await renderDraft();
    await pressButton('Zur Unterschrift vorlegen');
    await pressButton('Unterschreiben');

    await pressButton('Übernehmen');

    expect(await screen.findByText('Bitte zuerst im Feld unterschreiben.')).toBeOnTheScreen();
  });

  it('does not lead back to the log', async () => {
    await renderDraft();
    await pressButton('Zur Unterschrift vorlegen');
    await screen.findByText('Ihre Aussage');

    act(() => router.back());

    expect(await screen.findByText('Bitte geben Sie das Gerät zurück')).toBeOnTheScreen();
  });
});

it('offers an addendum in place of the form once a statement is signed', async () => {
  const app = await startDocumentApp();
  await addSignedStatement(app);
  renderApp(app, STATEMENT_PATH);

  await pressButton('Nachtrag hinzufügen');
  await typeText('Text des Nachtrags', 'Die Jacke war blau.');
  await pressButton('Speichern');

  expect(await screen.findByText('Nachtrag vom 10.01.2027, 10:00 Uhr')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Aussage')).toBeNull();
});

describe('the photo folder builder', () => {
  async function renderPhotoFolder(uris: string[]) {
    const app = await startDocumentApp();
    await pickPhotos(app, uris);
    renderApp(app, PHOTO_FOLDER_PATH);
    return app;
  }

  it('prints a caption from a suggestion', async () => {
    const app = await renderPhotoFolder(['a']);

    await pressButton('Detailaufnahme');
    await pressButton('PDF erstellen');

    await waitFor(() => expect(getSharedHtml(app).includes('>Detailaufnahme<')).toBe(true));
  });

  it('explains a denied camera', async () => {
    const { fakes } = await renderPhotoFolder([]);
    fakes.conditions.setState({ cameraPermission: 'denied' });

    await pressButton('Lichtbild aufnehmen');

    expect(await screen.findByText(/Kein Kamerazugriff/)).toBeOnTheScreen();
  });

  it('moves a caption with its photo', async () => {
    await renderPhotoFolder(['a', 'b']);
    await typeText('Bildbeschreibung zu Lichtbild 2', 'Tür');

    await pressButton('Lichtbild 2 nach vorn');

    await waitFor(() => expect(screen.getByLabelText('Bildbeschreibung zu Lichtbild 1')).toHaveDisplayValue('Tür'));
  });

  it('restores a removed photo with its caption', async () => {
    await renderPhotoFolder(['a']);
    await typeText('Bildbeschreibung zu Lichtbild 1', 'Tür');
    await pressButton('Lichtbild 1 entfernen');
    await screen.findByText('Noch keine Lichtbilder');

    await pressButton('Rückgängig');

    expect(await screen.findByLabelText('Bildbeschreibung zu Lichtbild 1')).toHaveDisplayValue('Tür');
  });
});

it('explains an invalid e-mail address in the profile', async () => {
  renderApp(await startDocumentApp(), '/settings/profile');

  await typeText('E-Mail', 'anna.berg');
  await pressButton('Speichern');

  expect(await screen.findByText(/Bitte eine E-Mail-Adresse/)).toBeOnTheScreen();
});
