import { expect, findText, openApp, openTab, pressButton, test } from '../support/app';
import { startOperation, tapMap } from '../support/operations';

test('a cordon is refused with two points and saved with three', async ({ page }) => {
  await openApp(page);
  const operationId = await startOperation(page);
  const getShapes = () =>
    page.evaluate(async (id) => (await window.preview.services.operations.getOperationRecord(id)).shapes, operationId);
  await openTab(page, 'Lagekarte');
  await pressButton(page, 'Absperrung');

  await tapMap(page, 120, 70);
  await tapMap(page, 260, 80);
  await expect(findText(page, '2 Punkte gesetzt')).toBeVisible();
  await pressButton(page, 'Fläche schließen');
  await expect(findText(page, 'Eine Fläche braucht mindestens 3 Punkte.')).toBeVisible();
  expect(await getShapes()).toEqual([]);

  await tapMap(page, 190, 180);
  await expect(findText(page, '3 Punkte gesetzt')).toBeVisible();
  await pressButton(page, 'Fläche schließen');
  await expect(page.getByRole('button', { name: 'Absperrung entfernen' })).toBeVisible();
  expect(await getShapes()).toMatchObject([{ kind: 'cordon', points: [{}, {}, {}] }]);
});
