import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const FURTHER_VIEWPORTS = { narrow: { width: 320, height: 640 }, landscape: { width: 844, height: 390 } };
const ANIMATION_DURATION_MS = 500;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.locator('[data-idle="false"]').filter({ visible: true })).toHaveCount(0);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  // Screens lower in the stack are hidden by the phone's navigator, not by this app's code.
  const { violations } = await new AxeBuilder({ page }).include('#root').disableRules(['aria-hidden-focus']).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/** Saves screenshots/<name>-light.png and -dark.png, and checks both with axe. A main screen adds two sizes. */
export async function captureScreen(page: Page, name: string, { isMainScreen = false } = {}): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
  if (isMainScreen) {
    for (const [suffix, viewport] of Object.entries(FURTHER_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}-${suffix}`);
    }
    await page.setViewportSize(PHONE);
  }
}
