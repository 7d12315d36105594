import { expect, type Page, test as base } from '@playwright/test';

import type { Conditions } from '../../dev/fakes/conditions';

/** Fails a test during which the app throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

interface OpenAppOptions {
  conditions?: Partial<Conditions>;
  /** An ISO timestamp at which the clock stands still. */
  frozenTime?: string;
  hasDemoData?: boolean;
  showsFirstRun?: boolean;
}

async function waitForPreview(page: Page) {
  await page.waitForFunction(
    () => (window.preview?.services.startup.store.getState().status ?? 'opening') !== 'opening',
    undefined,
    { timeout: 90_000 },
  );
}

/** Opens a fresh install with the demo pack, at `path`. */
export async function openApp(page: Page, path = '/', options: OpenAppOptions = {}) {
  const frozenTimeMs = options.frozenTime ? Date.parse(options.frozenTime) : null;
  const initialItems = {
    'device/conditions': { frozenTimeMs, ...options.conditions },
    'settings/first-run': { isComplete: !options.showsFirstRun },
  };
  await page.addInitScript((items) => {
    if (location.protocol === 'http:' && localStorage.length === 0) {
      Object.entries(items).forEach(([key, state]) => localStorage.setItem(key, JSON.stringify({ state, version: 0 })));
    }
  }, initialItems);
  await page.goto(path, { waitUntil: 'commit' });
  await waitForPreview(page);
  if (options.hasDemoData) {
    await page.evaluate(() => window.preview.loadDemoData());
  }
}

/** Simulates process death and a launch from the home screen. */
export async function restartApp(page: Page) {
  await page.goto('/', { waitUntil: 'commit' });
  await waitForPreview(page);
}

export async function openRoute(page: Page, path: string) {
  await page.evaluate((route) => window.preview.openRoute(route), path);
}

export async function setConditions(page: Page, conditions: Partial<Conditions>) {
  await page.evaluate((state) => window.preview.fakes.conditions.setState(state), conditions);
}

export async function freezeTime(page: Page, timestamp: string) {
  await page.evaluate((instant) => window.preview.fakes.clock.freezeTime(instant), timestamp);
}

/** Finds visible text only: screens lower in the stack stay in the page. */
export function findText(page: Page, text: string | RegExp, options?: { exact?: boolean }) {
  return page.getByText(text, options).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .filter({ visible: true })
    .fill(text);
}

/** Sets a DateTimeField to "YYYY-MM-DD" or "HH:mm". */
export async function pickDateTime(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.locator('.date-time-picker').fill(value);
  await page.getByRole('dialog', { name: label }).last().getByRole('button', { name: 'Übernehmen' }).click();
}
