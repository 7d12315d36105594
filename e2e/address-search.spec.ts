import { findResults, typeQuery } from './support/addresses';
import { expect, findText, openApp, pressButton, test } from './support/app';

const getActiveAddress = (page) =>
  page.evaluate(() => window.preview.services.operations.activeStore.getState().operation?.address);

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Einsatz starten');
});

test('two taps and typing start an operation from the map', async ({ page }) => {
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('haupt 12 alt 3. OG');
  await findResults(page, 'Hauptstraße 12').filter({ hasText: '3. OG' }).first().click();

  await expect(page.getByRole('tab', { name: 'Kräfte' })).toBeVisible();
  expect(await getActiveAddress(page)).toMatchObject({ label: 'Hauptstraße 12', detail: '3. OG', precinctId: '23' });
});

test('an operation starts at a point on the map', async ({ page }) => {
  await pressButton(page, /^Punkt auf der Karte/);
  await page.getByRole('dialog').getByTestId('map').click();
  await pressButton(page, 'Einsatz hier starten');

  await expect(page.getByRole('tab', { name: 'Kräfte' })).toBeVisible();
  expect(await getActiveAddress(page)).toMatchObject({ kind: 'point', street: 'Osterstraße' });
});

test('the preview button of a result starts nothing', async ({ page }) => {
  await typeQuery(page, 'A7 150,2 Ri Flensburg');
  await pressButton(page, 'Ortsdetails: A7 km 150,2 Ri. Flensburg');

  await expect(findText(page, 'Einsatz hier starten')).toBeVisible();
  expect(await getActiveAddress(page)).toBeUndefined();
});
