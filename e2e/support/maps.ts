import type { Page } from '@playwright/test';

import type { AddressRef } from '@/models/addresses/address-ref';
import type { Coordinates } from '@/models/maps/coordinates';

import type { MapToken } from '../../dev/fakes/maps';
import { expect } from './app';

export function getLocationPath(address: AddressRef) {
  return `/location?address=${encodeURIComponent(JSON.stringify(address))}`;
}

/** Returns the topmost map: screens lower in the stack stay in the page. */
export function getVisibleMap(page: Page) {
  return page.getByTestId('map').filter({ visible: true }).last();
}

export async function waitForMap(page: Page) {
  await expect(getVisibleMap(page)).toHaveAttribute('data-idle', 'true');
}

/** Moves the simulated phone, and waits until the map has followed. */
export async function moveTo(page: Page, point: Coordinates) {
  await page.evaluate((fix) => window.preview.fakes.locationProvider.emitFix(fix), point);
  await waitForMap(page);
}

export async function setMapToken(page: Page, token: MapToken) {
  await page.evaluate((state) => window.preview.fakes.mapConditions.setState(state), { token });
}
