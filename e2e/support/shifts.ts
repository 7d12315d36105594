import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, pickDateTime, pressButton } from './app';

/** Finds a day of the month grid by its date, "12.01.2027". Its name describes the day. */
export function findDay(page: Page, date: string) {
  return page.getByRole('button', { name: `${date}:` });
}

/** Drags across the month grid through each of `offsets`, in points to the right of where the finger lands. */
export async function swipeMonth(page: Page, ...offsets: number[]) {
  const day = page.getByRole('button', { name: /^Do\., .*\d{4}:/ }).nth(1);
  await day.hover();
  const { x, y, width, height } = (await day.boundingBox())!;
  await page.mouse.down();
  for (const offset of offsets) {
    await page.mouse.move(x + width / 2 + offset, y + height / 2, { steps: 8 });
  }
  await page.mouse.up();
}

export async function longPressDay(page: Page, date: string) {
  await findDay(page, date).click({ delay: 800 });
}

/** Finds a line of a calculation by its title, subtitle and value, separated by commas. */
export function findFigure(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function chooseState(page: Page, state: string) {
  await page.getByRole('button', { name: 'Bundesland: ' }).click();
  await page.getByRole('radio', { name: state, exact: true }).click();
}

/** From the empty calendar, follows the guided steps, with a night shift from 20:00 to 06:00. */
export async function createPattern(page: Page, cycleStart: string, dayNames: string[]) {
  await pressButton(page, 'Rhythmus anlegen');
  await pickDateTime(page, 'Beginn Nachtdienst', '20:00');
  await pressButton(page, 'Weiter');
  await pickDateTime(page, 'Erster Tag des Rhythmus', cycleStart);
  for (const name of dayNames) {
    await pressButton(page, name);
  }
  await pressButton(page, 'Rhythmus speichern');
  await expect(page.getByRole('button', { name: /^Stunden \d/ })).toBeVisible();
}

/** Runs `startExport` and reads the text file that reaches the share sheet, which in the preview is a download. */
export async function captureTextFile(page: Page, startExport: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startExport()]);
  return readFileSync(await download.path(), 'utf8');
}
