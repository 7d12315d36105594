import {
  expect,
  fillField,
  findText,
  openApp,
  openRoute,
  pressButton,
  setConditions,
  test,
} from '../../e2e/support/app';
import {
  choosePhotos,
  createPhotos,
  drawSignature,
  openOperationLog,
  presentStatement,
} from '../../e2e/support/documents';
import { captureScreen } from './capture';
import { savePdf } from './pdf';

test('statement', async ({ page }) => {
  await openOperationLog(page);
  await pressButton(page, 'Neue Zeugenvernehmung');
  await pressButton(page, 'Zur Unterschrift vorlegen');
  await expect(findText(page, 'Bitte den Namen eingeben.')).toBeVisible();
  await captureScreen(page, 'documents/statement-invalid');

  await fillField(page, 'Aussage', 'Ich stand an der Haltestelle und sah zwei Männer aus dem Kiosk laufen.');
  await findText(page, 'Belehrung erteilt').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'documents/statement-caution');

  await page.getByRole('checkbox', { name: 'Belehrung erteilt' }).click();
  await fillField(page, 'Geburtsdatum', '3.4.85');
  await fillField(page, 'Vornamen', 'Ayşe');
  await fillField(page, 'Name', 'Yılmaz');
  await findText(page, 'Pflicht sind nur').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'documents/statement-editor', { isMainScreen: true });

  await pressButton(page, 'Zur Unterschrift vorlegen');
  await expect(findText(page, 'Bitte prüfen Sie alles')).toBeVisible();
  await captureScreen(page, 'documents/statement-review');

  await pressButton(page, 'Unterschreiben');
  await pressButton(page, 'Übernehmen');
  await expect(findText(page, 'Bitte zuerst im Feld')).toBeVisible();
  await captureScreen(page, 'documents/signature-empty');

  await drawSignature(page);
  await captureScreen(page, 'documents/signature', { isMainScreen: true });

  await pressButton(page, 'Übernehmen');
  await drawSignature(page, 3);
  await pressButton(page, 'Abschließen');
  await page.getByRole('button', { name: 'Nachtrag hinzufügen' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents/statement-signed');

  await setConditions(page, { isStorageFull: true });
  await pressButton(page, 'PDF erstellen');
  await expect(findText(page, 'Speicher voll')).toBeVisible();
  await captureScreen(page, 'documents/export-storage-full');
});

test('refused signature', async ({ page }) => {
  await openOperationLog(page);
  await presentStatement(page, 'Kowalczyk', 'Ich habe nur den Knall gehört.');
  await pressButton(page, 'Unterschrift abbrechen');
  await expect(findText(page, 'Bitte geben Sie das Gerät zurück')).toBeVisible();
  await captureScreen(page, 'documents/signing-exit');
  await pressButton(page, 'Zur Bearbeitung');
  await pressButton(page, 'Weitere Aktionen');
  await savePdf(page, 'documents/statement-unsigned', 'PDF zum Unterschreiben auf Papier');

  await pressButton(page, 'Zur Unterschrift vorlegen');
  await pressButton(page, 'Unterschrift verweigert');
  await drawSignature(page, 3);
  await pressButton(page, 'Abschließen');
  await pressButton(page, 'Nachtrag hinzufügen');
  await fillField(page, 'Text des Nachtrags', 'Die Zeugin teilt telefonisch mit, es seien zwei Knalle gewesen.');
  await pressButton(page, 'Speichern');
  await findText(page, /^Nachtrag vom/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents/statement-refused');
  await savePdf(page, 'documents/statement-refused');
});

test('photo folder', async ({ page }) => {
  await openOperationLog(page, { hasProfile: false });
  await pressButton(page, 'Neue Lichtbildmappe');
  await expect(findText(page, 'Noch keine Lichtbilder')).toBeVisible();
  await captureScreen(page, 'documents/photo-folder-empty');

  await setConditions(page, { cameraPermission: 'denied' });
  await pressButton(page, 'Lichtbild aufnehmen');
  await expect(findText(page, 'Kein Kamerazugriff')).toBeVisible();
  await pressButton(page, /^Az\./);
  await captureScreen(page, 'documents/photo-folder-camera-denied');

  await page.getByRole('radio', { name: '1 Bild pro Seite' }).click();
  await choosePhotos(page, [...(await createPhotos(2)), Buffer.from('no image')]);
  await expect(findText(page, 'Ein Bild ließ sich nicht lesen')).toBeVisible();
  await pressButton(page, /^Az\./);
  await fillField(page, 'Bildbeschreibung zu Lichtbild 1', 'Übersichtsaufnahme, Blick von der Haltestelle');
  await captureScreen(page, 'documents/photo-folder-unreadable');
  await savePdf(page, 'documents/one-photo-a-page');
});

test('filled photo folder and profile', async ({ page }) => {
  await openApp(page, '/operations', { hasDemoData: true });
  await openRoute(page, '/operations/demo-operation-0/log');
  await pressButton(page, /3 Lichtbilder/);
  await expect(findText(page, 'Lichtbild 3')).toBeVisible();
  await captureScreen(page, 'documents/photo-folder', { isMainScreen: true });

  await pressButton(page, 'Lichtbild 1 vergrößern');
  await captureScreen(page, 'documents/photo-enlarged');
  await pressButton(page, 'Schließen');

  await openRoute(page, '/settings/profile');
  await expect(findText(page, 'Vorschau des Briefkopfs')).toBeVisible();
  await captureScreen(page, 'documents/profile', { isMainScreen: true });
});

for (const database of ['failing', 'hanging'] as const) {
  test(`screens with a ${database} database`, async ({ page }) => {
    await openApp(page, '/offences');
    await setConditions(page, { database });
    const paths = {
      statement: '/operations/1/statements/1',
      'photo-folder': '/operations/1/photo-folders/1',
      report: '/operations/1/report',
      profile: '/settings/profile',
    };
    for (const [name, path] of Object.entries(paths)) {
      await openRoute(page, path);
      await captureScreen(page, `documents/${name}-${database === 'failing' ? 'error' : 'loading'}`);
    }
  });
}

test('invalid profile', async ({ page }) => {
  await openApp(page, '/settings/profile');
  await fillField(page, 'E-Mail', 'anna.berg');
  await pressButton(page, 'Speichern');
  await findText(page, 'Bitte eine E-Mail-Adresse').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents/profile-invalid');
});
