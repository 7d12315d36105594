import { DEMO_ADDRESSES, DEMO_LANDMARKS } from '../../dev/demo-region/locations';
import { expect, findText, openApp, openRoute, pressButton, setConditions, test } from '../../e2e/support/app';
import { publishUpdate, removeAllPacks } from '../../e2e/support/packs';
import { captureScreen } from './capture';

const frozenTime = '2027-01-10T17:12:00Z';
const { lat, lng, label } = DEMO_ADDRESSES.osterstrasse40;
const DEPARTURES = `/departures?lat=${lat}&lng=${lng}&label=${encodeURIComponent(label)}`;

test('installed packs', async ({ page }) => {
  await openApp(page, '/more');
  await publishUpdate(page, 'demo-hamburg');
  await openRoute(page, '/settings/regions');
  await expect(findText(page, 'München (Demo)')).toBeVisible();
  await captureScreen(page, 'regions/packs', { isMainScreen: true });
  await pressButton(page, 'Details zu Hamburg (Demo)');
  await captureScreen(page, 'regions/packs-details');
  await pressButton(page, 'Region löschen');
  await captureScreen(page, 'regions/packs-delete');
});

test('downloads', async ({ page }) => {
  await openApp(page, '/settings/regions');
  await removeAllPacks(page);
  await captureScreen(page, 'regions/packs-empty');
  await pressButton(page, 'Hamburg (Demo) herunterladen');
  await expect(findText(page, /^[3-9]\d %$/)).toBeVisible();
  await setConditions(page, { network: 'hanging' });
  await captureScreen(page, 'regions/packs-downloading');
  await pressButton(page, 'Download von Hamburg (Demo) abbrechen');
  await setConditions(page, { isStorageFull: true });
  await pressButton(page, 'Hamburg (Demo) herunterladen');
  await captureScreen(page, 'regions/packs-storage-full');
});

test('packs without a connection', async ({ page }) => {
  await openApp(page, '/settings/regions', { conditions: { network: 'hanging' } });
  await captureScreen(page, 'regions/packs-loading');
  await expect(findText(page, /Keine Verbindung/)).toBeVisible({ timeout: 15_000 });
  await page.evaluate(() => window.preview.fakes.filePicker.setNextFile('notes.txt', new Uint8Array(200)));
  await pressButton(page, 'Aus Datei importieren');
  await captureScreen(page, 'regions/packs-offline');
});

test('departures', async ({ page }) => {
  await openApp(page, DEPARTURES, { frozenTime });
  await expect(findText(page, /mit Echtzeit/)).toBeVisible();
  await captureScreen(page, 'regions/departures', { isMainScreen: true });
  await page.getByRole('radio', { name: 'Seit Tatzeit' }).click();
  await captureScreen(page, 'regions/departures-escape', { isMainScreen: true });
  await page
    .getByRole('button', { name: /Nächster Halt/ })
    .first()
    .click();
  await captureScreen(page, 'regions/departures-trip');
});

test('departures without a connection', async ({ page }) => {
  await openApp(page, DEPARTURES, { frozenTime, conditions: { network: 'offline' } });
  await expect(findText(page, /Keine Verbindung/)).toBeVisible();
  await captureScreen(page, 'regions/departures-offline');
});

test('departures without results', async ({ page }) => {
  await openApp(page, DEPARTURES, { frozenTime: '2100-01-10T17:12:00Z' });
  await expect(findText(page, /abgelaufen/)).toBeVisible();
  await captureScreen(page, 'regions/departures-expired');
  const motorway = DEMO_LANDMARKS.motorwayKilometre150;
  await openRoute(page, `/departures?lat=${motorway.lat - 0.008}&lng=${motorway.lng - 0.003}`);
  await captureScreen(page, 'regions/departures-no-stops');
  await removeAllPacks(page);
  await captureScreen(page, 'regions/departures-no-timetable');
});
