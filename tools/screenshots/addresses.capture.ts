import { findResults, submitFirstOnlineSearch, typeQuery } from '../../e2e/support/addresses';
import { expect, openApp, openRoute, pressButton, setConditions, test } from '../../e2e/support/app';
import { removeAllPacks } from '../../e2e/support/packs';
import { captureScreen } from './capture';

test('results', async ({ page }) => {
  await openApp(page, '/search');
  await captureScreen(page, 'addresses/start');
  await page.evaluate(() => window.preview.loadDemoData());
  const queries = {
    address: 'osterstr 12',
    prefix: 'ost',
    intersection: 'osterstr ecke',
    motorway: 'A7 km 150,2',
    corrected: 'ostrestr 12f Hinterhaus 3. OG',
    empty: 'Zypressenhain 5',
  };
  for (const [name, text] of Object.entries(queries)) {
    await typeQuery(page, text);
    await captureScreen(page, `addresses/${name}`, { isMainScreen: name === 'address' });
  }
});

test('operation mode', async ({ page }) => {
  await openApp(page, '/search', { hasDemoData: true });
  await typeQuery(page, 'lindenallee 20');
  await findResults(page, 'Lindenallee 20').first().click();
  await openRoute(page, '/search?mode=operation');
  await captureScreen(page, 'addresses/operation-start', { isMainScreen: true });
  await pressButton(page, /^Punkt auf der Karte/);
  await page
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 230, y: 250 } });
  await captureScreen(page, 'addresses/map-point');
  await page.getByRole('dialog').getByRole('button', { name: 'Zurück' }).click();
  await typeQuery(page, 'haupt 12 alt');
  await captureScreen(page, 'addresses/operation-results', { isMainScreen: true });
});

test('location denied', async ({ page }) => {
  await openApp(page, '/search?mode=operation', { conditions: { locationPermission: 'denied' } });
  await captureScreen(page, 'addresses/location-denied');
});

test('online search', async ({ page }) => {
  await openApp(page, '/search', { conditions: { network: 'offline' } });
  await typeQuery(page, 'Hauptstr 5');
  await submitFirstOnlineSearch(page);
  await captureScreen(page, 'addresses/offline');
  await removeAllPacks(page);
  await typeQuery(page, 'Hauptstraße 5');
  await captureScreen(page, 'addresses/no-pack');
  await setConditions(page, { network: 'online' });
  await pressButton(page, 'Online suchen');
  await captureScreen(page, 'addresses/online-results');
  await setConditions(page, { network: 'hanging' });
  await typeQuery(page, 'Marienplatz 8');
  await pressButton(page, 'Online suchen');
  await captureScreen(page, 'addresses/online-loading');
});

test('online notice', async ({ page }) => {
  await openApp(page, '/search');
  await typeQuery(page, 'Hauptstr 5');
  await pressButton(page, 'Online suchen');
  await captureScreen(page, 'addresses/online-notice');
});

test('error', async ({ page }) => {
  await openApp(page, '/search');
  await page.evaluate(async () => {
    const [{ database }] = await window.preview.services.regions.getOpenPacks();
    database.runQuery = () => Promise.reject(new Error('disk I/O error'));
  });
  await typeQuery(page, 'osterstr');
  await expect(page.getByRole('button', { name: 'Erneut versuchen' })).toBeVisible();
  await captureScreen(page, 'addresses/error');
});

test('picker', async ({ page }) => {
  await openApp(page, '/templates/new');
  await pressButton(page, /Adresse/);
  await captureScreen(page, 'addresses/picker');
});
