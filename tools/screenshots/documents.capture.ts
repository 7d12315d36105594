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
import { drawSignature, openOperationLog } from '../../e2e/support/documents';
import { captureScreen } from './capture';

test('statement', async ({ page }) => {
  await openOperationLog(page);
  await pressButton(page, 'Neue Zeugenvernehmung');
  await pressButton(page, 'Zur Unterschrift vorlegen');
  await captureScreen(page, 'documents/statement-invalid');

  await fillField(page, 'Aussage', 'Ich stand an der Haltestelle und sah zwei Männer aus dem Kiosk laufen.');
  await findText(page, 'Belehrung erteilt').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'documents/statement-caution');

  await page.getByRole('checkbox', { name: 'Belehrung erteilt' }).click();
  await fillField(page, 'Geburtsdatum', '3.4.85');
  await fillField(page, 'Vornamen', 'Ayşe');
  await fillField(page, 'Name', 'Yılmaz');
  await captureScreen(page, 'documents/statement-editor', { isMainScreen: true });

  await pressButton(page, 'Zur Unterschrift vorlegen');
  await captureScreen(page, 'documents/statement-review');

  await pressButton(page, 'Unterschreiben');
  await pressButton(page, 'Übernehmen');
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

test('photo folder', async ({ page }) => {
  await openOperationLog(page, { hasProfile: false });
  await pressButton(page, 'Neue Lichtbildmappe');
  await captureScreen(page, 'documents/photo-folder-empty');

  await setConditions(page, { cameraPermission: 'denied' });
  await pressButton(page, 'Lichtbild aufnehmen');
  await expect(findText(page, 'Kein Kamerazugriff')).toBeVisible();
  await pressButton(page, /^Az\./);
  await captureScreen(page, 'documents/photo-folder-camera-denied');
});

test('filled photo folder and profile', async ({ page }) => {
  await openApp(page, '/operations', { hasDemoData: true });
  await openRoute(page, '/operations/demo-operation-0/log');
  await pressButton(page, /3 Lichtbilder/);
  await captureScreen(page, 'documents/photo-folder', { isMainScreen: true });

  await pressButton(page, 'Lichtbild 1 vergrößern');
  await captureScreen(page, 'documents/photo-enlarged');
  await pressButton(page, 'Schließen');

  await openRoute(page, '/settings/profile');
  await captureScreen(page, 'documents/profile', { isMainScreen: true });
});
