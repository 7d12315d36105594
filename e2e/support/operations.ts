import type { Page } from '@playwright/test';

import { DEMO_ADDRESSES } from '../../dev/demo-region/locations';
import type { AddressRef } from '../../src/models/addresses/address-ref';
import type { Coordinates } from '../../src/models/maps/coordinates';
import { expect, fillField, openRoute, openTab, pressButton } from './app';
import { getVisibleMap, waitForMap } from './maps';

/** Starts an operation without the search, opens its screen and returns its id. */
export async function startOperation(page: Page, address: AddressRef = DEMO_ADDRESSES.hauptstrasse12) {
  const { id } = await page.evaluate(
    (scene) => window.preview.services.operations.startOperation({ address: scene }),
    address,
  );
  await openRoute(page, '/operations/active');
  await expect(page.getByRole('tab', { name: 'Kräfte' })).toBeVisible();
  return id;
}

/** Starts an operation at Hauptstraße 12 from the map, as a user does. */
export async function startOperationBySearch(page: Page) {
  await pressButton(page, 'Einsatz starten');
  await fillField(page, 'Adresssuche', 'haupt 12 alt');
  await page
    .getByRole('button', { name: /^Hauptstraße 12/ })
    .first()
    .click();
  await expect(page.getByRole('tab', { name: 'Kräfte' })).toBeVisible();
}

/** Ends the operation on its screen, which leads to its log. */
export async function endOperation(page: Page) {
  await pressButton(page, 'Einsatz beenden');
  await page.getByRole('dialog').getByRole('button', { name: 'Einsatz beenden' }).click();
  await page.waitForURL(/\/log$/);
}

/** Drives along `path` at once. Each fix advances the clock by a second. */
export async function driveAlong(page: Page, path: Coordinates[], speedKmh = 50) {
  await page.evaluate(([points, speed]) => window.preview.fakes.locationProvider.drive(points, speed), [
    path,
    speedKmh,
  ] as const);
}

export async function addVehicle(page: Page, callSign: string) {
  await pressButton(page, 'Fahrzeug hinzufügen');
  await fillField(page, 'Funkrufname', callSign);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: new RegExp(`${callSign} Noch kein Auftrag`) })).toBeVisible();
}

export async function saveDescription(page: Page, text: string) {
  await openTab(page, 'Täter');
  await fillField(page, 'Beschreibung', text);
  await pressButton(page, 'Beschreibung speichern');
  await expect(page.getByRole('button', { name: 'Beschreibung speichern' })).toBeDisabled();
}

/** Taps the visible map once its camera stands still. */
export async function tapMap(page: Page, x: number, y: number) {
  await waitForMap(page);
  await getVisibleMap(page).click({ position: { x, y } });
}

export function findLogEntries(page: Page, text: string) {
  return page.getByRole('listitem').filter({ hasText: text, visible: true });
}

export async function setRecentCallSigns(page: Page, recentCallSigns: string[]) {
  await page.evaluate((state) => window.preview.services.operations.preferences.setState(state), { recentCallSigns });
}

export async function selectChip(page: Page, name: string) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}
