import type { Page } from '@playwright/test';

import { expect, fillField, findText, openApp, test } from '../support/app';

const MAX_SCROLL_COUNT = 40;

function findRows(page: Page) {
  return page.getByRole('button').filter({ hasText: /€.*\d{6}/ });
}

/** Returns the fines of the rows that are rendered now, in euros by TBNR. */
async function readRenderedFines(page: Page) {
  const texts = await findRows(page).allInnerTexts();
  return texts.map((text) => {
    const [, euros] = text.match(/^([\d.,]+)\s€$/m)!;
    return [text.match(/^\d{6}/m)![0], Number(euros.replace('.', '').replace(',', '.'))] as const;
  });
}

/** Scrolls until `rowCount` different rows were seen, since the list renders only those near the screen. */
async function readAllFines(page: Page, rowCount: number) {
  const finesByCode = new Map<string, number>();
  await page.mouse.move(200, 500);
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT && finesByCode.size < rowCount; scrollCount += 1) {
    (await readRenderedFines(page)).forEach(([code, euros]) => finesByCode.set(code, euros));
    await page.mouse.wheel(0, 400);
    await page.waitForTimeout(100);
  }
  return [...finesByCode.values()];
}

async function readResultCount(page: Page) {
  return parseInt((await findText(page, /^[\d.]+ Treffer$/).innerText()).replace('.', ''), 10);
}

async function setFineRange(page: Page, minEuros: string, maxEuros: string) {
  await fillField(page, 'Regelsatz von', minEuros);
  await fillField(page, 'Regelsatz bis', maxEuros);
}

test('the fine filter 50–100 lists exactly the offences of the catalogue in that range', async ({ page }) => {
  await openApp(page, '/offences');
  const expectedCount = await page.evaluate(
    () =>
      window.preview.services.offences
        .getCatalogue()
        .offences.filter(({ fineCents }) => fineCents >= 5000 && fineCents <= 10000).length,
  );

  await setFineRange(page, '50', '100');

  await expect(findText(page, `${expectedCount} Treffer`, { exact: true })).toBeVisible();
  const fines = await readAllFines(page, 20);
  expect(fines.length).toBeGreaterThanOrEqual(20);
  expect(fines.filter((euros) => euros < 50 || euros > 100)).toEqual([]);
});

test('the fine filter includes both limits and narrows a search', async ({ page }) => {
  await openApp(page, '/offences');
  await fillField(page, 'Tatbestand suchen', 'feuerwehrzufahrt');
  const unfilteredCount = await readResultCount(page);

  await setFineRange(page, '55', '100');

  await expect.poll(() => readResultCount(page)).toBeLessThan(unfilteredCount);
  const fines = await readAllFines(page, await readResultCount(page));
  expect([Math.min(...fines), Math.max(...fines)]).toEqual([55, 100]);
});

test('dragging the two thumbs sets the fine filter', async ({ page }) => {
  await openApp(page, '/offences');
  const getCenter = async (name: string) => {
    const { x, y, width, height } = (await page.getByRole('slider', { name }).boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  };
  await expect.poll(async () => (await getCenter('Obere Grenze')).x).toBeGreaterThan(300);
  const start = await getCenter('Untere Grenze');
  const end = await getCenter('Obere Grenze');
  const dragThumb = async (fromX: number, position: number) => {
    await page.mouse.move(fromX, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + (end.x - start.x) * position, start.y, { steps: 12 });
    await page.mouse.up();
  };

  await dragThumb(start.x, 8 / 23);
  await dragThumb(end.x, 13 / 23);

  await expect(page.getByRole('textbox', { name: 'Regelsatz von' })).toHaveValue('50');
  await expect(page.getByRole('textbox', { name: 'Regelsatz bis' })).toHaveValue('100');
});
