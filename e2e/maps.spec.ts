import { DEMO_ADDRESSES } from '../dev/demo-region/locations';
import { expect, fillField, findText, openApp, openRoute, pressButton, restartApp, test } from './support/app';
import { getLocationPath, getVisibleMap, setMapToken, waitForMap } from './support/maps';

const MAP_POINT = { position: { x: 120, y: 260 } };

test('a marker set by a long press stays on the map after a restart', async ({ page }) => {
  await openApp(page);
  await expect(findText(page, /^Osterstraße Höhe/)).toBeVisible();
  await waitForMap(page);

  await getVisibleMap(page).click({ ...MAP_POINT, delay: 900 });
  await pressButton(page, 'Markierung setzen');
  await fillField(page, 'Bezeichnung', 'Tor 2');
  await pressButton(page, 'Speichern');
  await expect(page.getByRole('dialog')).toBeHidden();
  await restartApp(page);
  await expect(findText(page, /^Osterstraße Höhe/)).toBeVisible();
  await waitForMap(page);
  await getVisibleMap(page).click(MAP_POINT);

  await expect(page.getByRole('textbox', { name: 'Bezeichnung' })).toHaveValue('Tor 2');
});

test('dragging the map offers to recentre it', async ({ page }) => {
  await openApp(page);
  await waitForMap(page);
  const recenterButton = page.getByRole('button', { name: 'Karte zentrieren' });
  await expect(recenterButton).toBeHidden();

  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 4 });
  await page.mouse.up();
  await waitForMap(page);
  await recenterButton.click();

  await expect(recenterButton).toBeHidden();
});

test('an operation takes over the notes and staging positions of a new template', async ({ page }) => {
  await openApp(page, '/templates');
  await pressButton(page, 'Neue Objektvorlage');
  await fillField(page, 'Name', 'Stadtbank');
  await pressButton(page, 'Adresse wählen');
  await fillField(page, 'Adresssuche', 'haupt 12 alt');
  await page
    .getByRole('button', { name: /^Hauptstraße 12/ })
    .first()
    .click();
  await fillField(page, 'Hinweise', 'Tresor im Keller');
  await pressButton(page, 'Bereitstellung setzen');
  await waitForMap(page);
  await getVisibleMap(page).click(MAP_POINT);
  await pressButton(page, 'Fertig');
  await pressButton(page, 'Speichern');
  await expect(findText(page, '1 Bereitstellung')).toBeVisible();

  await openRoute(page, getLocationPath(DEMO_ADDRESSES.hauptstrasse12));
  await expect(findText(page, 'Objektvorlage · 1 Bereitstellung')).toBeVisible();
  await pressButton(page, 'Einsatz hier starten');

  await page.getByRole('tab', { name: 'Lagekarte' }).click();
  await expect(findText(page, 'Bereitstellung 1')).toBeVisible();
  await page.getByRole('tab', { name: 'Notizen' }).click();
  await expect(page.getByRole('textbox', { name: 'Notizen' })).toHaveValue(/Tresor im Keller/);
});

test('without a token, the map is blank with a notice and the search still opens', async ({ page }) => {
  await openApp(page);

  await setMapToken(page, 'missing');

  await expect(findText(page, /^Dieser App-Version fehlt der Kartenzugang/)).toBeVisible();
  await pressButton(page, 'Adresse suchen');
  await expect(page.getByRole('searchbox', { name: 'Adresssuche' })).toBeVisible();
});
