import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const FURTHER_VIEWPORTS = { narrow: { width: 320, height: 640 }, landscape: { width: 844, height: 390 } };
const COLOR_SCHEMES = ['dark', 'light'] as const;
const ANIMATION_DURATION_MS = 500;
const MAX_ATTEMPT_COUNT = 3;

async function switchTheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // React follows the media query after the next frame.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Describes what the screen shows, without its toast and the digits of its running clocks. */
async function describeScreen(page: Page): Promise<string> {
  return (await page.locator('#root').ariaSnapshot()).replace(/\n- (alert|status)\b[^]*$/, '').replace(/\d/g, '');
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.locator('[data-idle="false"]').filter({ visible: true })).toHaveCount(0);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Starts again when the screen changes meanwhile, so that both images show the settled state. */
async function saveBothThemes(page: Page, name: string): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const initialDescription = await describeScreen(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await switchTheme(page, colorScheme);
      await saveScreenshot(page, `${name}-${colorScheme}`);
    }
    if ((await describeScreen(page)) === initialDescription) {
      return;
    }
  }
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
  await saveBothThemes(page, name);
  for (const colorScheme of COLOR_SCHEMES) {
    await switchTheme(page, colorScheme);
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
