import type { Page } from '@playwright/test';

import { fillField, pressButton } from './app';

export async function typeQuery(page: Page, text: string) {
  await fillField(page, 'Adresssuche', text);
}

/** Finds the rows whose title begins with `label`. */
export function findResults(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

/** Submits the typed text for the first time, which needs the notice to be accepted. */
export async function submitFirstOnlineSearch(page: Page) {
  await page.getByRole('searchbox').press('Enter');
  await pressButton(page, 'Senden und suchen');
}
