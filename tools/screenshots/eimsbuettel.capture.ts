import { expect, findText, openApp, openTab, pressButton, test } from '../../e2e/support/app';
import { moveTo } from '../../e2e/support/maps';
import { driveRoute, getGuidancePanel } from '../../e2e/support/navigation';
import { addVehicle, endOperation, saveDescription } from '../../e2e/support/operations';
import { captureScreen } from './capture';
import { installReferencePack } from './reference-pack';

test('an operation on real addresses', async ({ page }) => {
  await openApp(page);
  await installReferencePack(page, 'Eimsbüttel', 'hamburg-eimsbuettel-2023.osm.pbf');
  await moveTo(page, { lat: 53.5764, lng: 9.9516 });
  await expect(findText(page, /Höhe/)).toBeVisible();
  await captureScreen(page, 'eimsbuettel/home');

  await pressButton(page, 'Einsatz starten');
  await page.getByRole('searchbox').fill('osterstr 12');
  await captureScreen(page, 'eimsbuettel/search');
  await page
    .getByRole('button', { name: /^Osterstraße 12/ })
    .first()
    .click();
  await expect(getGuidancePanel(page).getByLabel(/^Ankunft/)).toBeVisible();
  await addVehicle(page, 'Peter 23/2');
  await captureScreen(page, 'eimsbuettel/en-route');

  await driveRoute(page);
  await saveDescription(page, 'ca. 25, rote Jacke');
  await openTab(page, 'Orte');
  await pressButton(page, /suchen$/);
  await captureScreen(page, 'eimsbuettel/further-location');
  await page.keyboard.press('Escape');
  await endOperation(page);
  await captureScreen(page, 'eimsbuettel/log');
});
