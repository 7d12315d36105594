import type { Page } from '@playwright/test';

import { DEMO_ADDRESSES, DEMO_LANDMARKS } from '../../dev/demo-region/locations';
import { expect, fillField, findText, openApp, pressButton, setConditions, test } from '../../e2e/support/app';
import { driveRoute, getGuidancePanel, getRoute } from '../../e2e/support/navigation';
import { startOperation } from '../../e2e/support/operations';
import { removeAllPacks } from '../../e2e/support/packs';
import { type AddressRef, createAddressRef } from '../../src/models/addresses/address-ref';
import type { ManoeuvreType } from '../../src/models/navigation/routing/route';
import { captureScreen } from './capture';
import { installReferencePack } from './reference-pack';

const NIGHT_TIME = '2027-01-10T00:12:00Z';

async function driveUpTo(page: Page, type: ManoeuvreType) {
  const { manoeuvres } = await getRoute(page);
  await driveRoute(page, manoeuvres.find((manoeuvre) => manoeuvre.type === type)!.offsetMeters - 20);
}

/** Opens the search panel of an operation with six vehicles, `minutesAgo` after the offence. */
async function openSearch(page: Page, address: AddressRef, minutesAgo: number) {
  const operationId = await startOperation(page, address);
  await page.evaluate(
    async ([id, minutes]) => {
      const { fakes, services } = window.preview;
      fakes.clock.advanceTime(25_000);
      await fakes.locationProvider.emitNextFix();
      await services.operations.recordArrival(id);
      fakes.clock.advanceTime(20_000);
      await fakes.locationProvider.emitNextFix();
      const offenceAt = new Date(fakes.clock.getNow().getTime() - minutes * 60_000).toISOString();
      await services.operations.updateOffence(id, { reason: 'Raub', offenceAt });
      for (const callSign of ['23/2', '23/3', '17/1', '24/2', '27/1', '27/4']) {
        await services.operations.addVehicle(id, `Peter ${callSign}`);
      }
      services.dataChanges.emit();
    },
    [operationId, minutesAgo] as const,
  );
  await pressButton(page, 'Fahndung öffnen');
  await expect(findText(page, 'Auf 6 Fahrzeuge aufteilen')).toBeVisible();
}

async function chooseMode(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await expect(findText(page, /^(Schätzung|Luftlinie): bis/)).toBeVisible();
}

test('guidance', async ({ page }) => {
  await openApp(page, '/', { frozenTime: NIGHT_TIME });
  await startOperation(page, DEMO_ADDRESSES.steindamm71);
  await getRoute(page);
  await captureScreen(page, 'navigation/turn', { isMainScreen: true });

  await page.evaluate(() => {
    window.preview.fakes.locationProvider.setHasSignal(false);
    window.preview.fakes.clock.advanceTime(45_000);
  });
  await expect(getGuidancePanel(page)).toContainText('Zielführung pausiert');
  await captureScreen(page, 'navigation/no-signal');

  await page.evaluate(() => window.preview.fakes.locationProvider.setHasSignal(true));
  await pressButton(page, 'Eingetroffen');
  await expect(getGuidancePanel(page)).toContainText('Am Einsatzort');
  await expect(findText(page, /^Kein GPS-Empfang/)).toBeHidden();
  await captureScreen(page, 'navigation/on-scene');
});

test('roundabout', async ({ page }) => {
  await openApp(page, '/', { frozenTime: NIGHT_TIME });
  await startOperation(page, createAddressRef({ kind: 'point', label: 'Uferstraße', lat: 53.6055, lng: 10.0675 }));
  await driveUpTo(page, 'roundabout');
  await captureScreen(page, 'navigation/roundabout', { isMainScreen: true });
});

test('motorway', async ({ page }) => {
  const position = DEMO_LANDMARKS.motorwayKilometre150;
  await openApp(page, '/', { frozenTime: NIGHT_TIME });
  await startOperation(
    page,
    createAddressRef({ kind: 'motorway', label: 'A7 km 150 Ri. Flensburg', headingDegrees: 0, ...position }),
  );
  await driveUpTo(page, 'rampLeft');
  await captureScreen(page, 'navigation/ramp');
});

test('without guidance', async ({ page }) => {
  await openApp(page, '/', { frozenTime: NIGHT_TIME, conditions: { network: 'offline' } });
  await removeAllPacks(page);
  await page.evaluate(() => {
    window.preview.fakes.locationProvider.setHasSignal(false);
    window.preview.fakes.clock.advanceTime(45_000);
  });
  await startOperation(page, DEMO_ADDRESSES.steindamm71);
  await expect(getGuidancePanel(page)).toContainText('Standort wird ermittelt');
  await captureScreen(page, 'navigation/locating');

  await page.evaluate(() => window.preview.fakes.locationProvider.setHasSignal(true));
  await expect(getGuidancePanel(page)).toContainText('Keine Offline-Region');
  await captureScreen(page, 'navigation/no-pack', { isMainScreen: true });

  await setConditions(page, { locationPermission: 'denied' });
  await expect(getGuidancePanel(page)).toContainText('Kein genauer Standort');
  await captureScreen(page, 'navigation/denied');
});

test('search area', async ({ page }) => {
  await openApp(page, '/', { frozenTime: NIGHT_TIME });
  await openSearch(page, DEMO_ADDRESSES.osterstrasse40, 6);
  await captureScreen(page, 'search-area/off');
  await chooseMode(page, 'Zu Fuß');
  await captureScreen(page, 'search-area/radius', { isMainScreen: true });

  await pressButton(page, 'Auf 6 Fahrzeuge aufteilen');
  await expect(findText(page, 'Vorschlag: Peter 23/2')).toBeVisible();
  await captureScreen(page, 'search-area/sectors-open');
  await pressButton(page, 'Alle zuweisen');
  await page
    .getByRole('button', { name: /^Abschnitt .*Besetzt/ })
    .first()
    .click();
  await captureScreen(page, 'search-area/sector-sheet');
  await pressButton(page, 'Als abgesucht markieren');
  await expect(page.getByRole('button', { name: /^Abschnitt .*Abgesucht/ })).toBeVisible();
  await captureScreen(page, 'search-area/sectors-assigned', { isMainScreen: true });

  await pressButton(page, 'Sichtung erfassen');
  await fillField(page, 'Adresssuche', 'lindenallee 20');
  await page
    .getByRole('button', { name: /^Lindenallee 20/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'vor 2 Min.' }).click();
  await page.getByRole('radio', { name: 'Süd', exact: true }).click();
  await captureScreen(page, 'search-area/sighting-sheet', { isMainScreen: true });
  await pressButton(page, 'Sichtung speichern');
  await expect(findText(page, /Ab Sichtung/)).toBeVisible();
  await captureScreen(page, 'search-area/sighting');
});

test('search area without a pack', async ({ page }) => {
  await openApp(page, '/', { frozenTime: NIGHT_TIME });
  await removeAllPacks(page);
  await openSearch(page, DEMO_ADDRESSES.osterstrasse40, 6);
  await chooseMode(page, 'Fahrrad');
  await captureScreen(page, 'search-area/circle');
});

test('search area at the Neckar', async ({ page }) => {
  await openApp(page, '/', { frozenTime: NIGHT_TIME });
  await installReferencePack(page, 'Heidelberg', 'heidelberg-2020.osm.pbf');
  await openSearch(page, createAddressRef({ kind: 'point', label: 'Marstallstraße', lat: 49.4125, lng: 8.7035 }), 7);
  await chooseMode(page, 'Zu Fuß');
  await captureScreen(page, 'search-area/heidelberg-radius');
  await pressButton(page, 'Auf 6 Fahrzeuge aufteilen');
  await pressButton(page, 'Alle zuweisen');
  await expect(page.getByRole('button', { name: /^Abschnitt .*Besetzt/ })).toHaveCount(6);
  await captureScreen(page, 'search-area/heidelberg-sectors');
});
