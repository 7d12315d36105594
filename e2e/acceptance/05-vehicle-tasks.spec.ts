import { expect, fillField, freezeTime, openApp, pressButton, test } from '../support/app';
import { addVehicle, endOperation, findLogEntries, startOperation } from '../support/operations';

test('the log shows a vehicle and its task with exact times', async ({ page }) => {
  await openApp(page, '/', { frozenTime: '2027-01-10T10:00:00+01:00' });
  await startOperation(page);

  await freezeTime(page, '2027-01-10T10:01:21+01:00');
  await addVehicle(page, 'Peter 14/1');
  await freezeTime(page, '2027-01-10T10:01:40+01:00');
  await pressButton(page, /^Peter 14\/1/);
  await fillField(page, 'Auftrag', 'Hinterausgang sichern');
  await pressButton(page, 'Auftrag erteilen');
  await endOperation(page);

  await expect(findLogEntries(page, 'Peter 14/1')).toHaveText([/10:01:21/, /10:01:40.*Hinterausgang sichern/]);
});
