import { findResults, typeQuery } from '../support/addresses';
import { expect, findText, openApp, test } from '../support/app';
import { installPackFile } from '../support/packs';

const PRECINCT_TEXT = /PK \d|Polizeikommissariat/;

test.beforeEach(async ({ page }) => {
  await openApp(page, '/search');
  await installPackFile(page, 'dev/public/packs/demo-munich.sqlite');
});

test('a Hamburg address shows its precinct in the results and in the preview', async ({ page }) => {
  await typeQuery(page, 'Lindenallee 20');
  const result = findResults(page, 'Lindenallee 20').first();
  await expect(result).toContainText('22305 Lindenau · PK 27');

  await result.click();

  await expect(page.getByRole('button', { name: 'Einsatz hier starten' })).toBeVisible();
  await expect(findText(page, 'PK 27').first()).toBeVisible();
});

test('a Munich address shows no precinct field', async ({ page }) => {
  await typeQuery(page, 'Schellingstr 4 München');
  const result = findResults(page, 'Schellingstraße 4').first();
  await expect(result).toContainText('80799 Maxvorstadt, München');
  await expect(findText(page, PRECINCT_TEXT)).toHaveCount(0);

  await result.click();

  await expect(page.getByRole('button', { name: 'Einsatz hier starten' })).toBeVisible();
  await expect(findText(page, PRECINCT_TEXT)).toHaveCount(0);
});
