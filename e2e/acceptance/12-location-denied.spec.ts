import { expect, findText, freezeTime, openApp, pressButton, test } from '../support/app';
import { endOperation, startOperationBySearch } from '../support/operations';

test('without the location permission, an operation shows the banner and saves its times', async ({ page }) => {
  await openApp(page, '/', { frozenTime: '2027-01-10T10:00:00+01:00', conditions: { locationPermission: 'denied' } });
  await startOperationBySearch(page);
  await expect(findText(page, 'Kein Standortzugriff – Zeiten werden weiter protokolliert.')).toBeVisible();

  await freezeTime(page, '2027-01-10T10:04:10+01:00');
  await pressButton(page, 'Eingetroffen');
  await expect(page.getByRole('button', { name: 'Eingetroffen' })).toBeHidden();
  await freezeTime(page, '2027-01-10T10:25:00+01:00');
  await endOperation(page);

  await expect(page.getByRole('group', { name: 'Anfahrtsdauer: 4 Min. 10 Sek.' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Einsatzdauer: 25 Min.' })).toBeVisible();
});
