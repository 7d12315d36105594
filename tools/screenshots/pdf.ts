import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { pressButton } from '../../e2e/support/app';
import { capturePdf, expectA4Pages } from '../../e2e/support/pdf';

/** Presses `buttonName`, and saves screenshots/<name>.pdf with one picture a page. */
export async function savePdf(page: Page, name: string, buttonName = 'PDF erstellen'): Promise<void> {
  const pdf = await capturePdf(page, () => pressButton(page, buttonName));
  expectA4Pages(pdf);
  copyFileSync(pdf.filePath, `screenshots/${name}.pdf`);
  execFileSync('pdftoppm', ['-png', '-r', '80', pdf.filePath, `screenshots/${name}-pdf`]);
}
