import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from '../support/app';
import { createPattern, findDay } from '../support/shifts';

function listDayLabels(page: Page) {
  return findDay(page, '.01.2027').evaluateAll((days) => days.map((day) => day.getAttribute('aria-label')));
}

test('swapping a Tuesday changes that day only', async ({ page }) => {
  await openApp(page, '/shifts', { frozenTime: '2027-01-10T09:00:00Z' });
  await createPattern(page, '2027-01-04', ['Frei', 'Frühdienst', 'Spätdienst', 'Nachtdienst', 'Frei', 'Frei', 'Frei']);
  const expectedLabels = (await listDayLabels(page)).with(11, 'Di., 12.01.2027: Spätdienst, Getauscht');

  await findDay(page, '12.01.2027').click();
  await pressButton(page, 'Tauschen');
  await pressButton(page, 'Spätdienst, 14:00–22:00');
  await pressButton(page, 'Zurück');

  await expect.poll(() => listDayLabels(page)).toEqual(expectedLabels);
  await expect(findDay(page, '19.01.2027')).toHaveAccessibleName('Di., 19.01.2027: Frühdienst');
});
