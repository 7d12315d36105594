import type { Page } from '@playwright/test';

import { DEMO_ADDRESSES, DEMO_LANDMARKS, DEMO_START_POSITION } from '../dev/demo-region/locations';
import { createAddressRef } from '../src/models/addresses/address-ref';
import { expect, openApp, pressButton, restartApp, test } from './support/app';
import { driveRoute, getGuidancePanel } from './support/navigation';
import { driveAlong, endOperation, startOperation } from './support/operations';
import { removeAllPacks } from './support/packs';

/** From the start position: 80 m east, then right. */
const SCENE = createAddressRef({ kind: 'address', label: 'Heußweg 21', street: 'Heußweg', lat: 53.6118, lng: 10.0512 });

const getLiveContent = (page: Page) => page.evaluate(() => window.preview.fakes.liveDisplay.store.getState().content);
const getSpokenTexts = (page: Page) => page.evaluate(() => window.preview.fakes.speech.store.getState().spokenTexts);
const getOpenedUrls = (page: Page) => page.evaluate(() => window.preview.fakes.links.openedUrls);

test('guides through a wrong turn and a reroute to an automatic arrival', async ({ page }) => {
  const panel = getGuidancePanel(page);
  await openApp(page);
  await startOperation(page, SCENE);

  await test.step('the panel, the voice and the lock screen give the first turn', async () => {
    await expect(panel.getByLabel('80 m: Rechts abbiegen auf Heußweg')).toBeVisible();
    await expect(panel.getByLabel(/^Ankunft ca\. \d\d:\d\d Uhr, noch \d Min\. und \d+ m$/)).toBeVisible();
    expect(await getSpokenTexts(page)).toEqual(['In 80 Metern: Rechts abbiegen auf Heußweg']);
    await expect
      .poll(() => getLiveContent(page))
      .toMatchObject({
        title: '80 m · Rechts abbiegen',
        footer: expect.stringContaining('Heußweg 21'),
      });
  });

  await test.step('turning left instead of right leads to a new route', async () => {
    const junction = DEMO_LANDMARKS.osterstrasseAtHeussweg;
    await driveAlong(page, [DEMO_START_POSITION, junction, { lat: junction.lat + 0.0005, lng: junction.lng + 0.0002 }]);

    const routeStart = await page.evaluate(
      () => window.preview.services.navigation.guidanceStore.getState().guidance?.route.points[0],
    );
    expect(routeStart?.lat).toBeGreaterThan(junction.lat);
    await expect(panel.getByLabel(/Rechts abbiegen auf Heußweg/)).toBeHidden();
  });

  await test.step('the end of the route turns the panel into the scene header', async () => {
    await driveRoute(page);

    await expect(panel.getByRole('heading', { name: 'Am Einsatzort' })).toBeVisible();
    await expect.poll(() => getLiveContent(page)).toMatchObject({ title: 'Am Einsatzort', subtitle: 'Heußweg 21' });
    expect(
      await page.evaluate(() => window.preview.services.operations.activeStore.getState().operation?.arrivalMode),
    ).toBe('automatic');
  });

  await test.step('ending the operation clears the lock screen', async () => {
    await endOperation(page);

    await expect.poll(() => getLiveContent(page)).toBeNull();
  });
});

test('remembers the mute button after a restart', async ({ page }) => {
  await openApp(page);
  await startOperation(page, SCENE);

  await pressButton(page, 'Sprachansagen ausschalten');
  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Sprachansagen einschalten' })).toBeVisible();
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('opens the system maps without a pack and a connection', async ({ page }) => {
  await openApp(page, '/', { conditions: { network: 'offline' } });
  await removeAllPacks(page);

  await startOperation(page, DEMO_ADDRESSES.hauptstrasse12);

  await expect(getGuidancePanel(page)).toContainText('Keine Offline-Region für diese Strecke');
  expect(await getOpenedUrls(page)).toEqual(['https://maps.apple.com/?daddr=53.613230,10.038599&dirflg=d']);
  await pressButton(page, 'In Karten-App öffnen');
  expect(await getOpenedUrls(page)).toHaveLength(2);
});
