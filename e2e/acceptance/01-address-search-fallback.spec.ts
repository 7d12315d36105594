import { findResults, submitFirstOnlineSearch, typeQuery } from '../support/addresses';
import { expect, findText, openApp, pressButton, setConditions, test } from '../support/app';
import { removeAllPacks } from '../support/packs';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await removeAllPacks(page);
  await pressButton(page, 'Adresse suchen');
  await typeQuery(page, 'Hauptstr 5');
});

test('without a region pack, an online search returns geocoded results', async ({ page }) => {
  await submitFirstOnlineSearch(page);

  await expect(findText(page, 'Online-Treffer')).toBeVisible();
  await expect(findResults(page, 'Hauptstraße 5')).toContainText(['25462 Rellingen', '25469 Halstenbek']);
});

test('without a region pack, a search in airplane mode shows the offline message', async ({ page }) => {
  await setConditions(page, { network: 'offline' });

  await submitFirstOnlineSearch(page);

  await expect(findText(page, 'Keine Verbindung – Offline-Ergebnisse werden angezeigt.')).toBeVisible();
  await expect(findResults(page, 'Hauptstraße 5')).toHaveCount(0);
});
