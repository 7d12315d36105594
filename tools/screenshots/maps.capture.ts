import type { Page } from '@playwright/test';

import { DEMO_ADDRESSES, DEMO_LANDMARKS } from '../../dev/demo-region/locations';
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
import { getLocationPath, getVisibleMap, moveTo, setMapToken } from '../../e2e/support/maps';
import { removeAllPacks } from '../../e2e/support/packs';
import { captureScreen } from './capture';
import { installReferencePack } from './reference-pack';

/** Shortly before the night shift of the demo data. */
const BEFORE_SHIFT = '2027-01-10T21:50:00+01:00';

async function zoomOut(page: Page, stepCount: number) {
  for (let step = 0; step < stepCount; step += 1) {
    await getVisibleMap(page).locator('canvas').press('-');
    await page.waitForTimeout(600);
  }
  await getVisibleMap(page).locator('canvas').blur();
}

test('home', async ({ page }) => {
  await openApp(page, '/', { hasDemoData: true, frozenTime: BEFORE_SHIFT });
  await expect(findText(page, /^Osterstraße/)).toBeVisible();
  await expect(findText(page, 'Nachtdienst')).toBeVisible();
  await captureScreen(page, 'maps/home-shift-due');
  await pressButton(page, 'Dienst beginnen');
  await expect(findText(page, 'Nachtdienst · bis 06:00')).toBeVisible();
  await captureScreen(page, 'maps/home', { isMainScreen: true });
  await pressButton(page, 'Kartenebenen');
  await captureScreen(page, 'maps/layers');
  await page.getByRole('radio', { name: 'Luftbild' }).click();
  await pressButton(page, 'Schließen');
  await expect(findText(page, /^Luftbild nicht verfügbar/)).toBeVisible();
  await captureScreen(page, 'maps/home-satellite-unavailable');
});

test('zoom levels', async ({ page }) => {
  await openApp(page);
  await moveTo(page, DEMO_LANDMARKS.motorwayKilometre150);
  await zoomOut(page, 1);
  await captureScreen(page, 'maps/home-motorway');
  await moveTo(page, DEMO_LANDMARKS.heusswegBridge);
  await pressButton(page, 'Karte zentrieren');
  await page.waitForTimeout(1000);
  for (const name of ['district', 'city']) {
    await zoomOut(page, 2);
    await captureScreen(page, `maps/home-${name}`);
  }
});

test('home without position, token or region', async ({ page }) => {
  await openApp(page);
  await expect(findText(page, /^Osterstraße/)).toBeVisible();
  await page.evaluate(() => {
    window.preview.fakes.locationProvider.setHasSignal(false);
    window.preview.fakes.clock.advanceTime(60_000);
  });
  await expect(findText(page, /^Veraltet/)).toBeVisible();
  await setMapToken(page, 'refused');
  await expect(findText(page, /^Online-Karte nicht verfügbar/)).toBeVisible();
  await captureScreen(page, 'maps/home-stale-refused-token');
  await setMapToken(page, 'valid');
  await setConditions(page, { locationPermission: 'denied' });
  await expect(findText(page, 'Kein Standortzugriff')).toBeVisible();
  await captureScreen(page, 'maps/home-denied');
  await removeAllPacks(page);
  await setMapToken(page, 'refused');
  await setConditions(page, { locationPermission: 'undetermined' });
  await expect(findText(page, /^Karte nicht verfügbar:/)).toBeVisible();
  await captureScreen(page, 'maps/home-no-region');
  await setMapToken(page, 'missing');
  await expect(findText(page, /^Dieser App-Version/)).toBeVisible();
  await captureScreen(page, 'maps/home-no-token');
  await openRoute(page, getLocationPath(DEMO_ADDRESSES.hauptstrasse12));
  await expect(findText(page, /^Für diesen Ort ist keine/)).toBeVisible();
  await captureScreen(page, 'maps/location-no-token');
});

test('location preview', async ({ page }) => {
  await openApp(page, getLocationPath(DEMO_ADDRESSES.osterstrasse40), { hasDemoData: true });
  await expect(findText(page, 'Kaufhaus Osterstraße')).toBeVisible();
  await captureScreen(page, 'maps/location-template', { isMainScreen: true });
  await openRoute(page, getLocationPath(DEMO_ADDRESSES.hauptstrasse12));
  await expect(findText(page, 'Mühlendamm')).toBeVisible();
  await captureScreen(page, 'maps/location');
  await setConditions(page, { network: 'offline' });
  await page.getByRole('checkbox', { name: 'Tankstellen' }).click();
  await page.getByRole('button', { name: /^Autohof/ }).click();
  await captureScreen(page, 'maps/location-offline-poi');
  await removeAllPacks(page);
  await expect(findText(page, /^Für diesen Ort ist keine/)).toBeVisible();
  await captureScreen(page, 'maps/location-no-region');
});

test('location preview on real data', async ({ page }) => {
  await openApp(page);
  await installReferencePack(page, 'Eimsbüttel', 'hamburg-eimsbuettel-2023.osm.pbf');
  await moveTo(page, { lat: 53.5764, lng: 9.9516 });
  await pressButton(page, /Höhe/);
  await expect(findText(page, 'Umgebung')).toBeVisible();
  await captureScreen(page, 'maps/location-eimsbuettel');
});

test('markers', async ({ page }) => {
  await openApp(page, '/markers');
  await expect(findText(page, 'Noch keine Markierungen')).toBeVisible();
  await captureScreen(page, 'maps/markers-empty');
  await page.evaluate(() => window.preview.loadDemoData());
  await expect(findText(page, /^Heußweg/)).toBeVisible();
  await captureScreen(page, 'maps/markers');
  await pressButton(page, 'Zufahrt Hinterhof bearbeiten');
  await captureScreen(page, 'maps/marker-edit');
});

test('new template', async ({ page }) => {
  await openApp(page, '/templates');
  await expect(findText(page, 'Noch keine Objektvorlagen')).toBeVisible();
  await captureScreen(page, 'templates/empty');
  await pressButton(page, 'Neue Objektvorlage');
  await fillField(page, 'Hinweise', 'Zugang über den Hof');
  await pressButton(page, 'Speichern');
  await expect(findText(page, 'Bitte eine Adresse wählen.')).toBeVisible();
  await captureScreen(page, 'templates/new-invalid');
});

test('template editor', async ({ page }) => {
  await openApp(page, '/templates', { hasDemoData: true });
  await expect(findText(page, 'Juwelier Brandt')).toBeVisible();
  await captureScreen(page, 'templates/list');
  await pressButton(page, /^Kaufhaus/);
  await captureScreen(page, 'templates/edit', { isMainScreen: true });
  await page.getByRole('button', { name: 'Bereitstellung setzen' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'templates/edit-staging');
  await pressButton(page, 'Bereitstellung setzen');
  await captureScreen(page, 'templates/staging-map');
});

test('loading lists', async ({ page }) => {
  await openApp(page, '/more');
  await setConditions(page, { database: 'hanging' });
  await openRoute(page, '/templates');
  await captureScreen(page, 'templates/loading');
  await openRoute(page, '/markers');
  await captureScreen(page, 'maps/markers-loading');
});

test('failing lists', async ({ page }) => {
  await openApp(page, '/more');
  await setConditions(page, { database: 'failing' });
  for (const [path, name] of [
    ['/templates', 'templates/error'],
    ['/markers', 'maps/markers-error'],
  ]) {
    await openRoute(page, path);
    await expect(findText(page, 'Erneut versuchen', { exact: true })).toBeVisible();
    await captureScreen(page, name);
  }
});
