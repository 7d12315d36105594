import { readFileSync } from 'node:fs';

import { startTestApp, stopTestApps } from '../dev/testing/test-app';
import { expect, fillField, findText, openApp, openRoute, pressButton, restartApp, test } from './support/app';
import { endOperation, startOperation } from './support/operations';
import { pickBackupFile } from './support/settings';

const PASSWORD = 'Grüße vom Elbufer';

async function deleteAllData(page) {
  await fillField(page, 'Zur Bestätigung LÖSCHEN eingeben', 'löschen');
  await Promise.all([page.waitForEvent('load'), pressButton(page, 'Endgültig löschen')]);
  await pressButton(page, 'Überspringen');
}

test('the first run leads to the map and is shown once', async ({ page }) => {
  await openApp(page, '/', { showsFirstRun: true, conditions: { locationPermission: 'undetermined' } });

  await pressButton(page, 'Weiter');
  await pressButton(page, /Standort erlauben/);
  await expect(findText(page, 'Erlaubt')).toBeVisible();
  await pressButton(page, 'Los geht’s');
  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Einsatz starten' })).toBeVisible();
});

test('a backup brings an operation back after all data was deleted', async ({ page }) => {
  await openApp(page);
  await startOperation(page);
  await endOperation(page);
  await openRoute(page, '/settings/backup');
  await fillField(page, 'Passwort', PASSWORD);
  await fillField(page, 'Passwort wiederholen', PASSWORD);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Sicherung erstellen')]);

  await openRoute(page, '/settings/storage');
  await pressButton(page, 'Alle Daten löschen');
  await deleteAllData(page);
  await page.getByRole('tab', { name: 'Einsätze' }).click();
  await expect(findText(page, 'Noch keine Einsätze')).toBeVisible();

  await openRoute(page, '/settings/restore');
  await pickBackupFile(page, readFileSync(await download.path()));
  await fillField(page, 'Passwort', 'ein falsches Passwort');
  await pressButton(page, 'Weiter');
  await expect(findText(page, 'Das Passwort ist falsch')).toBeVisible();
  await fillField(page, 'Passwort', PASSWORD);
  await pressButton(page, 'Weiter');
  await pressButton(page, 'Daten ersetzen');
  await Promise.all([page.waitForEvent('load'), pressButton(page, 'App neu starten')]);

  await page.getByRole('tab', { name: 'Einsätze' }).click();
  await expect(findText(page, 'Hauptstraße 12')).toBeVisible();
});

test("the phone's cryptography adapter opens a backup written with Node's", async ({ page }) => {
  const { fakes, services } = await startTestApp();
  await services.backup.shareBackup('calendar', PASSWORD, () => undefined);
  stopTestApps();
  await openApp(page, '/settings/restore');

  await pickBackupFile(page, Buffer.from(fakes.sharing.sharedFiles[0].bytes));
  await fillField(page, 'Passwort', PASSWORD);
  await pressButton(page, 'Weiter');

  await expect(findText(page, 'Stand vom 10.01.2027, 10:00 Uhr wiederherstellen?')).toBeVisible();
});

test('a lost key leads to the recovery screen, and from there to a fresh start', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.preview.fakes.keyStore.deleteKey());

  await restartApp(page);
  await expect(findText(page, 'Der Schlüssel zu den Daten fehlt')).toBeVisible();
  await pressButton(page, 'Löschen und neu beginnen');
  await deleteAllData(page);

  await expect(page.getByRole('button', { name: 'Einsatz starten' })).toBeVisible();
});
