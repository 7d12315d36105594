import { expect, freezeTime, openApp, test } from '../support/app';
import { endOperation, findLogEntries, saveDescription, startOperation } from '../support/operations';

test('two edits of a description give three versions with their seconds', async ({ page }) => {
  await openApp(page, '/', { frozenTime: '2027-01-10T10:00:00+01:00' });
  await startOperation(page);

  for (const [time, text] of [
    ['10:01:07', 'männlich, schwarze Jacke'],
    ['10:02:14', 'männlich, rote Jacke'],
    ['10:02:15', 'männlich, rote Jacke, Rucksack'],
  ]) {
    await freezeTime(page, `2027-01-10T${time}+01:00`);
    await saveDescription(page, text);
  }
  await endOperation(page);

  await expect(findLogEntries(page, 'Täter 1')).toHaveText([
    /10:01:07.*Stand 1.*schwarze Jacke/,
    /10:02:14.*Stand 2.*rote Jacke/,
    /10:02:15.*Stand 3.*Rucksack/,
  ]);
});
