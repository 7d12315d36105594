import { DEMO_ADDRESSES, DEMO_LANDMARKS } from '../../dev/demo-region/locations';
import { expect, findText, openApp, openRoute, pressButton, setConditions, test } from '../../e2e/support/app';
import { breakPackQueries, publishUpdate, removeAllPacks } from '../../e2e/support/packs';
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
  await pressButton(page, 'Abbrechen');
  await page.evaluate(async () => {
    const { fakes, services } = window.preview;
    const [pack] = await services.regions.listInstalledPacks();
    await fakes.fileStore.appendBytes(pack.path, new Uint8Array(1));
    await services.regions.verifyPack(pack);
  });
  await expect(findText(page, 'Die Datei ist beschädigt')).toBeVisible();
  await captureScreen(page, 'regions/packs-corrupt');
});

test('downloads', async ({ page }) => {
  await openApp(page, '/settings/regions');
  await removeAllPacks(page);
  await expect(findText(page, 'Noch keine Region')).toBeVisible();
  await captureScreen(page, 'regions/packs-empty');
  await pressButton(page, 'Hamburg (Demo) herunterladen');
  await expect(findText(page, /^[3-9]\d %$/)).toBeVisible();
  await setConditions(page, { network: 'hanging' });
  await captureScreen(page, 'regions/packs-downloading');
  await pressButton(page, 'Download von Hamburg (Demo) abbrechen');
  await setConditions(page, { isStorageFull: true });
  await pressButton(page, 'Hamburg (Demo) herunterladen');
  await expect(findText(page, 'Nicht genug Speicherplatz')).toBeVisible();
  await captureScreen(page, 'regions/packs-storage-full');
});

test('packs without a connection', async ({ page }) => {
  await openApp(page, '/settings/regions', { conditions: { network: 'offline' } });
  await expect(findText(page, /Keine Verbindung/)).toBeVisible();
  await page.evaluate(() => window.preview.fakes.filePicker.setNextFile('notes.txt', new Uint8Array(200)));
  await pressButton(page, 'Aus Datei importieren');
  await expect(findText(page, 'keine Offline-Region')).toBeVisible();
  await captureScreen(page, 'regions/packs-offline');
});

test('packs while the list loads', async ({ page }) => {
  await openApp(page, '/more');
  // A hanging network would reach the timeout before both themes are captured.
  await page.evaluate(() => {
    window.preview.services.regions.fetchOffers = () => new Promise(() => undefined);
  });
  await openRoute(page, '/settings/regions');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'regions/packs-loading');
});

test('departures', async ({ page }) => {
  await openApp(page, DEPARTURES, { frozenTime });
  await expect(findText(page, /mit Echtzeit/)).toBeVisible();
  await captureScreen(page, 'regions/departures', { isMainScreen: true });
  await page.getByRole('radio', { name: 'Seit Tatzeit' }).click();
  await expect(findText(page, 'Schätzung laut Fahrplan')).toBeVisible();
  await captureScreen(page, 'regions/departures-escape', { isMainScreen: true });
  await page
    .getByRole('button', { name: /Nächster Halt/ })
    .first()
    .click();
  await captureScreen(page, 'regions/departures-trip');
});

test('departures offline, loading and failing', async ({ page }) => {
  await openApp(page, DEPARTURES, { frozenTime, conditions: { network: 'offline' } });
  await expect(findText(page, /Keine Verbindung/)).toBeVisible();
  await captureScreen(page, 'regions/departures-offline');

  await breakPackQueries(page, 'hanging');
  await page.getByRole('radio', { name: 'Seit Tatzeit' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'regions/departures-loading');

  await breakPackQueries(page, 'failing');
  await page.getByRole('radio', { name: 'Nächste' }).click();
  await expect(page.getByRole('button', { name: 'Erneut versuchen' })).toBeVisible();
  await captureScreen(page, 'regions/departures-error');
});

test('departures without results', async ({ page }) => {
  await openApp(page, DEPARTURES, { frozenTime: '2100-01-10T17:12:00Z' });
  await expect(findText(page, /abgelaufen/)).toBeVisible();
  await captureScreen(page, 'regions/departures-expired');
  const motorway = DEMO_LANDMARKS.motorwayKilometre150;
  await openRoute(page, `/departures?lat=${motorway.lat - 0.008}&lng=${motorway.lng - 0.003}`);
  await expect(findText(page, 'Keine Haltestelle in der Nähe')).toBeVisible();
  await captureScreen(page, 'regions/departures-no-stops');
  await removeAllPacks(page);
  await expect(findText(page, 'Kein Fahrplan für diesen Ort')).toBeVisible();
  await captureScreen(page, 'regions/departures-no-timetable');
});
