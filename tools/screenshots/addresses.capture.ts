import { findResults, submitFirstOnlineSearch, typeQuery } from '../../e2e/support/addresses';
import { expect, findText, openApp, openRoute, pressButton, setConditions, test } from '../../e2e/support/app';
import { breakPackQueries, removeAllPacks } from '../../e2e/support/packs';
import { captureScreen } from './capture';

test('results', async ({ page }) => {
  await openApp(page, '/search');
  await expect(findText(page, 'So lässt sich suchen')).toBeVisible();
  await captureScreen(page, 'addresses/start');
  await page.evaluate(() => window.preview.loadDemoData());
  const searches = [
    ['address', 'osterstr 12', 'Osterstraße 12'],
    ['prefix', 'ost', 'Haltestelle'],
    ['intersection', 'osterstr ecke', 'Kreuzung ·'],
    ['motorway', 'A7 km 150,2 Standstreifen', 'Ri. Flensburg'],
    ['corrected', 'ostrestr 12f Hinterhaus 3. OG', 'Korrigiert aus'],
    ['empty', 'Zypressenhain 5', 'Kein Treffer'],
  ];
  for (const [name, text, expectedText] of searches) {
    await typeQuery(page, text);
    await expect(findText(page, expectedText).first()).toBeVisible();
    await captureScreen(page, `addresses/${name}`, { isMainScreen: name === 'address' });
  }
});

test('operation mode', async ({ page }) => {
  await openApp(page, '/search', { hasDemoData: true });
  await typeQuery(page, 'lindenallee 20');
  await findResults(page, 'Lindenallee 20').first().click();
  await openRoute(page, '/search?mode=operation');
  await expect(findText(page, 'Zuletzt verwendet')).toBeVisible();
  await expect(findText(page, /Osterstraße Höhe/)).toBeVisible();
  await captureScreen(page, 'addresses/operation-start', { isMainScreen: true });
  await pressButton(page, /^Punkt auf der Karte/);
  await page
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 230, y: 250 } });
  await captureScreen(page, 'addresses/map-point');
  await page.getByRole('dialog').getByRole('button', { name: 'Zurück' }).click();
  await typeQuery(page, 'haupt 12 alt');
  await expect(findResults(page, 'Hauptstraße 12').first()).toBeVisible();
  await captureScreen(page, 'addresses/operation-results', { isMainScreen: true });
});

test('location denied', async ({ page }) => {
  await openApp(page, '/search?mode=operation', { conditions: { locationPermission: 'denied' } });
  await expect(findText(page, 'Kein Standortzugriff')).toBeVisible();
  await captureScreen(page, 'addresses/location-denied');
});

test('online search', async ({ page }) => {
  await openApp(page, '/search', { conditions: { network: 'offline' } });
  await typeQuery(page, 'Hauptstr 5');
  await submitFirstOnlineSearch(page);
  await expect(findText(page, 'Keine Verbindung')).toBeVisible();
  await captureScreen(page, 'addresses/offline');
  await removeAllPacks(page);
  await typeQuery(page, 'Hauptstraße 5');
  await expect(findText(page, 'Ohne Offline-Region')).toBeVisible();
  await captureScreen(page, 'addresses/no-pack');
  await setConditions(page, { network: 'online' });
  await pressButton(page, 'Online suchen');
  await expect(findText(page, 'Online-Treffer')).toBeVisible();
  await captureScreen(page, 'addresses/online-results');
  // A hanging network would reach the timeout before both themes are captured.
  await page.evaluate(() => {
    window.preview.services.addresses.searchOnline = () => new Promise(() => undefined);
  });
  await typeQuery(page, 'Marienplatz 8');
  await pressButton(page, 'Online suchen');
  await expect(findText(page, 'Online-Suche läuft')).toBeVisible();
  await captureScreen(page, 'addresses/online-loading');
});

test('dialog, loading and error', async ({ page }) => {
  await openApp(page, '/search');
  await typeQuery(page, 'Hauptstr 5');
  await pressButton(page, 'Online suchen');
  await captureScreen(page, 'addresses/online-notice');
  await pressButton(page, 'Abbrechen');
  await typeQuery(page, '');
  await expect(findText(page, 'So lässt sich suchen')).toBeVisible();

  await breakPackQueries(page, 'hanging');
  await typeQuery(page, 'oster');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'addresses/loading');

  await breakPackQueries(page, 'failing');
  await typeQuery(page, 'osterstr');
  await expect(page.getByRole('button', { name: 'Erneut versuchen' })).toBeVisible();
  await captureScreen(page, 'addresses/error');
});

test('picker', async ({ page }) => {
  await openApp(page, '/templates/new');
  await pressButton(page, /Adresse/);
  await captureScreen(page, 'addresses/picker');
});
