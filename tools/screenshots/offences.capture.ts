import { expect, fillField, findText, openApp, openRoute, pressButton, test } from '../../e2e/support/app';
import { captureScreen } from './capture';

const SEARCH_LABEL = 'Tatbestand suchen';

test('catalogue', async ({ page }) => {
  await openApp(page, '/offences');
  await captureScreen(page, 'offences/topics');

  await fillField(page, SEARCH_LABEL, 'parken');
  await fillField(page, 'Regelsatz von', '25');
  await fillField(page, 'Regelsatz bis', '100');
  await expect(findText(page, 'Filter zurücksetzen')).toBeVisible();
  await expect(findText(page, '141312')).toBeVisible();
  await captureScreen(page, 'offences/results', { isMainScreen: true });

  await fillField(page, 'Regelsatz von', '50');
  await page.getByRole('checkbox', { name: 'Fahrverbot' }).click();
  await expect(findText(page, 'Kein Treffer mit diesem Filter')).toBeVisible();
  await captureScreen(page, 'offences/filtered-out');

  await pressButton(page, 'Filter zurücksetzen');
  await fillField(page, SEARCH_LABEL, 'mit 83 in der 50er zone');
  await expect(findText(page, '103764')).toBeVisible();
  await captureScreen(page, 'offences/speed');

  await fillField(page, SEARCH_LABEL, 'xylophon');
  await expect(findText(page, 'Nichts gefunden')).toBeVisible();
  await captureScreen(page, 'offences/no-results');
});

test('criminal offences', async ({ page }) => {
  await openApp(page, '/offences');
  await fillField(page, SEARCH_LABEL, '1,4 promille');
  await expect(findText(page, 'Trunkenheit im Verkehr')).toBeVisible();
  await captureScreen(page, 'offences/criminal');

  await pressButton(page, 'Verwandte Ordnungswidrigkeiten');
  await captureScreen(page, 'offences/criminal-related');

  await fillField(page, SEARCH_LABEL, 'ohne führerschein');
  await expect(findText(page, 'Mögliche Straftat')).toBeVisible();
  await captureScreen(page, 'offences/criminal-possible');
});

test('detail', async ({ page }) => {
  await openApp(page, '/offences');
  await openRoute(page, '/offences/141722');
  await captureScreen(page, 'offences/detail-table', { isMainScreen: true });
  await pressButton(page, 'Zurück');

  await openRoute(page, '/offences/141313');
  await pressButton(page, 'Als Favorit merken');
  await captureScreen(page, 'offences/detail');
  await pressButton(page, 'Zurück');

  await expect(findText(page, 'Favoriten')).toBeVisible();
  await captureScreen(page, 'offences/favourites');

  await pressButton(page, 'Vorfahrt und Zebrastreifen');
  await captureScreen(page, 'offences/topic');

  await openRoute(page, '/offences/999999');
  await captureScreen(page, 'offences/unknown-code');
});

test('foreign insurers', async ({ page }) => {
  await openApp(page, '/offences/insurers');
  await captureScreen(page, 'offences/insurers', { isMainScreen: true });

  await fillField(page, 'Land suchen', 'Frankreich');
  await captureScreen(page, 'offences/insurers-no-country');
});
