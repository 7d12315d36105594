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

async function zoomOut(page: Page, stepCount: number) {
  for (let step = 0; step < stepCount; step += 1) {
    await getVisibleMap(page).locator('canvas').press('-');
    await page.waitForTimeout(600);
  }
  await getVisibleMap(page).locator('canvas').blur();
}

test('home', async ({ page }) => {
  await openApp(page, '/', { hasDemoData: true });
  await expect(findText(page, /^Osterstraße/)).toBeVisible();
  await captureScreen(page, 'maps/home', { isMainScreen: true });
  await pressButton(page, 'Kartenebenen');
  await captureScreen(page, 'maps/layers');
  await page.getByRole('radio', { name: 'Luftbild' }).click();
  await pressButton(page, 'Schließen');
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
  await captureScreen(page, 'maps/home-stale-refused-token');
  await setMapToken(page, 'valid');
  await setConditions(page, { locationPermission: 'denied' });
  await captureScreen(page, 'maps/home-denied');
  await removeAllPacks(page);
  await setMapToken(page, 'missing');
  await setConditions(page, { locationPermission: 'undetermined' });
  await captureScreen(page, 'maps/home-no-region-no-token');
});

test('location preview', async ({ page }) => {
  await openApp(page, getLocationPath(DEMO_ADDRESSES.osterstrasse40), { hasDemoData: true });
  await expect(findText(page, 'Kaufhaus Osterstraße')).toBeVisible();
  await captureScreen(page, 'maps/location-template', { isMainScreen: true });
  await openRoute(page, getLocationPath(DEMO_ADDRESSES.hauptstrasse12));
  await captureScreen(page, 'maps/location');
  await setConditions(page, { network: 'offline' });
  await page.getByRole('checkbox', { name: 'Tankstellen' }).click();
  await page.getByRole('button', { name: /^Autohof/ }).click();
  await captureScreen(page, 'maps/location-offline-poi');
  await removeAllPacks(page);
  await captureScreen(page, 'maps/location-no-region');
});

test('markers', async ({ page }) => {
  await openApp(page, '/markers');
  await captureScreen(page, 'maps/markers-empty');
  await page.evaluate(() => window.preview.loadDemoData());
  await captureScreen(page, 'maps/markers');
  await pressButton(page, 'Zufahrt Hinterhof bearbeiten');
  await captureScreen(page, 'maps/marker-edit');
});

test('new template', async ({ page }) => {
  await openApp(page, '/templates');
  await captureScreen(page, 'templates/empty');
  await pressButton(page, 'Neue Objektvorlage');
  await fillField(page, 'Hinweise', 'Zugang über den Hof');
  await pressButton(page, 'Speichern');
  await captureScreen(page, 'templates/new-invalid');
});

test('template editor', async ({ page }) => {
  await openApp(page, '/templates', { hasDemoData: true });
  await captureScreen(page, 'templates/list');
  await pressButton(page, /^Kaufhaus/);
  await captureScreen(page, 'templates/edit');
  await page.getByRole('button', { name: 'Bereitstellung setzen' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'templates/edit-staging');
  await pressButton(page, 'Bereitstellung setzen');
  await captureScreen(page, 'templates/staging-map');
});

for (const [database, name] of [
  ['hanging', 'loading'],
  ['failing', 'error'],
] as const) {
  test(`templates: ${name}`, async ({ page }) => {
    await openApp(page, '/more');
    await setConditions(page, { database });
    await openRoute(page, '/templates');
    await captureScreen(page, `templates/${name}`);
  });
}
