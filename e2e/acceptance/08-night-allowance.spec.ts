import { expect, fillField, findText, openApp, pressButton, test } from '../support/app';
import { chooseState, createPattern, findDay, findFigure } from '../support/shifts';

test('a shift from 20:00 to 06:00 at 1.50 per night hour earns 15.00', async ({ page }) => {
  await openApp(page, '/shifts', { frozenTime: '2027-01-10T09:00:00Z' });
  await createPattern(page, '2027-01-12', ['Nachtdienst', 'Frei']);
  await findDay(page, '12.01.2027').click();
  await expect(findText(page, 'keine Zulagensätze bestätigt')).toBeVisible();
  await expect(findText(page, '€')).toHaveCount(0);

  await pressButton(page, 'Zulagen einrichten');
  await chooseState(page, 'Hamburg');
  await fillField(page, 'Nacht (20–6 Uhr)', '1,50');
  await pressButton(page, 'Sätze bestätigen');

  await expect(findFigure(page, 'Nacht, 10:00 Std. × 1,50 €, 15,00 €')).toBeVisible();
  await expect(findFigure(page, 'Summe, 15,00 €')).toBeVisible();
});
