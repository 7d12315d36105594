import { expect, fillField, openApp, openTab, restartApp, test } from './support/app';
import { addVehicle, startOperation } from './support/operations';

test('a launch after process death reopens the operation with its typed text', async ({ page }) => {
  await openApp(page);
  await startOperation(page);
  await addVehicle(page, 'Peter 14/1');
  await openTab(page, 'Täter');
  await fillField(page, 'Beschreibung', 'männlich, rote Ja');
  await page.evaluate(() => window.preview.services.operations.drafts.flushDrafts());

  await restartApp(page);

  await expect(page.getByRole('textbox', { name: 'Beschreibung' })).toHaveValue('männlich, rote Ja');
  await openTab(page, 'Kräfte');
  await expect(page.getByRole('button', { name: /^Peter 14\/1/ })).toBeVisible();
});
