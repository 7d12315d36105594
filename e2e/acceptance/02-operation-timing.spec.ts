import { expect, fillField, freezeTime, openApp, pressButton, test } from '../support/app';
import { endOperation } from '../support/operations';

test('the log shows the travel duration from the start to the tap on "Eingetroffen"', async ({ page }) => {
  await openApp(page, '/', { frozenTime: '2027-01-10T10:00:00+01:00' });
  await pressButton(page, 'Einsatz starten');
  await fillField(page, 'Adresssuche', 'haupt 12 alt');
  await page
    .getByRole('button', { name: /^Hauptstraße 12/ })
    .first()
    .click();
  await expect(page.getByRole('tab', { name: 'Kräfte' })).toBeVisible();

  await freezeTime(page, '2027-01-10T10:07:30+01:00');
  await pressButton(page, 'Eingetroffen');
  await endOperation(page);

  await expect(page.getByRole('group', { name: 'Anfahrtsdauer: 7 Min. 30 Sek.' })).toBeVisible();
});
