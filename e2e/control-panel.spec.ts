import { expect, findText, openApp, openTab, pressButton, test } from './support/app';
import { getGuidancePanel } from './support/navigation';
import { startOperation } from './support/operations';

test.use({ viewport: { width: 1280, height: 900 } });

test('the control panel drives to the scene', async ({ page }) => {
  await openApp(page);
  await startOperation(page);
  await expect(getGuidancePanel(page).getByLabel(/^Ankunft/)).toBeVisible();

  await pressButton(page, 'Drive there at once');
  // The button is disabled during the drive, for which the map is drawn in software at every fix.
  await expect(page.getByRole('button', { name: 'Drive there at once' })).toBeEnabled({ timeout: 200_000 });

  await expect(getGuidancePanel(page).getByRole('heading', { name: 'Am Einsatzort' })).toBeVisible();
});

test('the control panel loads demo data into the empty archive', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Einsätze');
  await expect(findText(page, 'Noch keine Einsätze')).toBeVisible();

  await pressButton(page, 'Load demo data');

  await expect(findText(page, 'Lindenallee 20').first()).toBeVisible();
});

test('the control panel removes the demo pack', async ({ page }) => {
  await openApp(page, '/settings/regions');

  await pressButton(page, 'Remove the demo pack');

  await expect.poll(() => page.evaluate(() => window.preview.services.regions.listInstalledPacks())).toEqual([]);
});
