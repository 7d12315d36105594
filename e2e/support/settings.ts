import type { Page } from '@playwright/test';

import { pressButton } from './app';

export async function pickBackupFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Datei auswählen')]);
  await chooser.setFiles({ name: 'Sicherung-2027-01-10.streifenbuch', mimeType: 'application/octet-stream', buffer });
}
