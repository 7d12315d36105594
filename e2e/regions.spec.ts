import { readFileSync } from 'node:fs';

import { DEMO_ADDRESSES } from '../dev/demo-region/locations';
import { expect, findText, openApp, openRoute, pressButton, restartApp, setConditions, test } from './support/app';
import { getLocationPath } from './support/maps';

const MUNICH_PACK = 'dev/public/packs/demo-munich.sqlite';

async function importFile(page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Aus Datei importieren');
  await (await fileChooser).setFiles({ name: 'region.sqlite', mimeType: 'application/octet-stream', buffer });
}

test('a region is downloaded after a cancelled attempt, survives a restart, is verified and deleted', async ({
  page,
}) => {
  await openApp(page, '/settings/regions');
  await expect(findText(page, 'München (Demo)')).toBeVisible();
  await setConditions(page, { network: 'hanging' });
  await pressButton(page, 'München (Demo) herunterladen');
  await pressButton(page, 'Download von München (Demo) abbrechen');
  await setConditions(page, { network: 'online' });
  await pressButton(page, 'München (Demo) herunterladen');
  await expect(findText(page, 'München (Demo) ist offline verfügbar.')).toBeVisible();

  await restartApp(page);
  await openRoute(page, '/settings/regions');
  await pressButton(page, 'Details zu München (Demo)');
  await pressButton(page, 'Datei prüfen');
  await expect(findText(page, 'München (Demo) ist vollständig und unbeschädigt.')).toBeVisible();

  await pressButton(page, 'Details zu München (Demo)');
  await pressButton(page, 'Region löschen');
  await pressButton(page, 'Löschen');
  await expect(page.getByRole('button', { name: 'München (Demo) herunterladen' })).toBeVisible();
});

test('without a connection, a truncated file is refused and the complete one is imported', async ({ page }) => {
  await openApp(page, '/settings/regions', { conditions: { network: 'offline' } });

  await importFile(page, readFileSync(MUNICH_PACK).subarray(0, 50_000));
  await expect(findText(page, /Die Datei ist unvollständig/)).toBeVisible();

  await importFile(page, readFileSync(MUNICH_PACK));
  await expect(page.getByRole('button', { name: /^Details zu / })).toHaveCount(2);
});

test('departures open in one tap, and an escape ride leads to the location of its next stop', async ({ page }) => {
  await openApp(page, getLocationPath(DEMO_ADDRESSES.osterstrasse40), { frozenTime: '2027-01-10T17:12:00Z' });

  await pressButton(page, 'Abfahrten');
  await expect(
    page.getByRole('button', { name: 'U-Bahn U3 Richtung U Nordring, 18:14 Uhr, +2 Min., in 4 Min.' }),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Seit Tatzeit' }).click();
  await pressButton(page, /^Bus 181 Richtung Friedhof Nordfeld, 18:10 Uhr, Nächster Halt 18:12: Schmidtstraße/);
  await pressButton(page, 'Schmidtstraße, 18:12 Uhr');
  await expect(page.getByRole('heading', { name: 'Schmidtstraße' })).toBeVisible();
  await expect(findText(page, /PK \d/)).toBeVisible();
});
