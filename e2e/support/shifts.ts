import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, pickDateTime, pressButton } from './app';

/** Finds a day of the month grid by its date, "12.01.2027". Its name describes the day. */
export function findDay(page: Page, date: string) {
  return page.getByRole('button', { name: `${date}:` });
}

const SWIPE_STEP_COUNT = 8;

/** Swipes a finger across the month grid, `offsetX` points to the right. A mouse drag would also click a day. */
export async function swipeMonth(page: Page, offsetX: number) {
  const day = page.getByRole('button', { name: /^Do\., .*\d{4}:/ }).nth(1);
  await day.hover();
  const { x, y, width, height } = (await day.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + (offsetX * step) / SWIPE_STEP_COUNT, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Holds a day down until its sheet opens. */
export async function longPressDay(page: Page, date: string) {
  await findDay(page, date).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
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
