import { expect, freezeTime, openApp, pressButton, test } from '../support/app';
import { endOperation, startOperationBySearch } from '../support/operations';

test('the log shows the travel duration from the start to the tap on "Eingetroffen"', async ({ page }) => {
  await openApp(page, '/', { frozenTime: '2027-01-10T10:00:00+01:00' });
  await startOperationBySearch(page);

  await freezeTime(page, '2027-01-10T10:07:30+01:00');
  await pressButton(page, 'Eingetroffen');
  await endOperation(page);

  await expect(page.getByRole('group', { name: 'Anfahrtsdauer: 7 Min. 30 Sek.' })).toBeVisible();
});
