import type { Page } from '@playwright/test';

import { expect } from './app';
import { driveAlong } from './operations';

/** Every fix redraws the map, so a high speed keeps the tests short. */
const DRIVE_SPEED_KMH = 200;

export function getGuidancePanel(page: Page) {
  return page.getByTestId('guidance-panel');
}

/** Waits for guidance and returns its route. */
export async function getRoute(page: Page) {
  const readRoute = () =>
    page.evaluate(() => window.preview.services.navigation.guidanceStore.getState().guidance?.route);
  await expect.poll(readRoute).toBeDefined();
  return (await readRoute())!;
}

/** Drives along the current route from where the vehicle is to `endMeters` from the route's start. */
export async function driveRoute(page: Page, endMeters = Infinity, speedKmh = DRIVE_SPEED_KMH) {
  const { points } = await getRoute(page);
  const { offsetMeters, position } = await page.evaluate(() => ({
    offsetMeters: window.preview.services.navigation.guidanceStore.getState().guidance?.progress.offsetMeters ?? 0,
    position: window.preview.fakes.locationProvider.getPosition(),
  }));
  const pointsAhead = points.filter((point) => point.offsetMeters > offsetMeters && point.offsetMeters <= endMeters);
  await driveAlong(page, [position, ...pointsAhead], speedKmh);
}
