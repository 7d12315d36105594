import { readFileSync } from 'node:fs';

import {
  expect,
  fillField,
  findText,
  openApp,
  openRoute,
  pressButton,
  restartApp,
  setConditions,
  test,
} from '../../e2e/support/app';
import { startOperation } from '../../e2e/support/operations';
import { pickBackupFile } from '../../e2e/support/settings';
import { captureScreen } from './capture';

const PASSWORD = 'Grüße vom Elbufer';

test('first run', async ({ page }) => {
  await openApp(page, '/', { showsFirstRun: true, conditions: { locationPermission: 'undetermined' } });
  await captureScreen(page, 'settings/first-run-welcome', { isMainScreen: true });
  await pressButton(page, 'Weiter');
  await captureScreen(page, 'settings/first-run-setup');
});

test('settings', async ({ page }) => {
  await openApp(page, '/more', {
    hasDemoData: true,
    conditions: { microphonePermission: 'denied', cameraPermission: 'undetermined' },
  });
  await captureScreen(page, 'settings/more', { isMainScreen: true });
  for (const name of ['navigation', 'permissions', 'about', 'licences', 'purchases', 'privacy', 'storage']) {
    await openRoute(page, `/settings/${name}`);
    await captureScreen(page, `settings/${name}`);
  }
  await pressButton(page, 'Alle Daten löschen');
  await captureScreen(page, 'settings/delete-all');
  await pressButton(page, 'Abbrechen');
  await page.evaluate(() => {
    window.preview.fakes.clock.advanceTime(90 * 86_400_000);
    window.preview.services.settings.personalData.preferences.setState({ retentionMonths: 1 });
  });
  await captureScreen(page, 'settings/retention-prompt');
});

test('purchases', async ({ page }) => {
  await openApp(page, '/settings/purchases', { conditions: { billing: 'refuses', network: 'offline' } });
  await captureScreen(page, 'settings/purchases-offline');
  await setConditions(page, { network: 'online' });
  await pressButton(page, 'Erneut versuchen');
  for (const billing of ['refuses', 'pending'] as const) {
    await setConditions(page, { billing });
    await pressButton(page, /kaufen$/);
    await captureScreen(page, `settings/purchases-${billing}`);
  }
  await setConditions(page, { billing: 'grants' });
  await pressButton(page, 'Käufe wiederherstellen');
  await captureScreen(page, 'settings/purchases-active');
});

test('backup', async ({ page }) => {
  await openApp(page, '/settings/backup');
  await captureScreen(page, 'settings/backup');
  await fillField(page, 'Passwort', PASSWORD);
  await pressButton(page, 'Sicherung erstellen');
  await captureScreen(page, 'settings/backup-invalid');
  await fillField(page, 'Passwort wiederholen', PASSWORD);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Sicherung erstellen')]);

  await pressButton(page, 'Sicherung wiederherstellen');
  await captureScreen(page, 'settings/restore');
  await pickBackupFile(page, readFileSync(await download.path()));
  await fillField(page, 'Passwort', 'ein falsches Passwort');
  await pressButton(page, 'Weiter');
  await expect(findText(page, 'Das Passwort ist falsch')).toBeVisible();
  await captureScreen(page, 'settings/restore-wrong-password');
  await fillField(page, 'Passwort', PASSWORD);
  await pressButton(page, 'Weiter');
  await expect(findText(page, 'Daten ersetzen')).toBeVisible();
  await captureScreen(page, 'settings/restore-confirmation');
  await pressButton(page, 'Daten ersetzen');
  await expect(findText(page, 'App neu starten')).toBeVisible();
  await captureScreen(page, 'settings/restore-done');
});

test('loading and errors', async ({ page }) => {
  await openApp(page, '/more');
  await setConditions(page, { database: 'failing' });
  await openRoute(page, '/settings/storage');
  await expect(findText(page, 'Das hat nicht geklappt')).toBeVisible();
  await captureScreen(page, 'settings/storage-error');
  await setConditions(page, { database: 'hanging' });
  await pressButton(page, 'Erneut versuchen');
  await captureScreen(page, 'settings/storage-loading');
  await openRoute(page, '/settings/backup');
  await fillField(page, 'Passwort', PASSWORD);
  await fillField(page, 'Passwort wiederholen', PASSWORD);
  await pressButton(page, 'Sicherung erstellen');
  await captureScreen(page, 'settings/backup-running');
});

test('lock and recovery', async ({ page }) => {
  await openApp(page, '/no-such-screen');
  await captureScreen(page, 'settings/not-found');
  await setConditions(page, { deviceAuthentication: 'fails' });
  await restartApp(page);
  await captureScreen(page, 'settings/lock');
  await setConditions(page, { deviceAuthentication: 'succeeds' });
  await pressButton(page, 'Entsperren');
  await startOperation(page);
  await setConditions(page, { deviceAuthentication: 'fails' });
  await restartApp(page);
  await expect(findText(page, 'Der Einsatz läuft weiter')).toBeVisible();
  await captureScreen(page, 'settings/lock-en-route');
  await page.evaluate(() => window.preview.fakes.keyStore.deleteKey());
  await restartApp(page);
  await captureScreen(page, 'settings/recovery');
});
