import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { DEMO_ADDRESSES } from '../../dev/demo-region/locations';
import { drawCameraScene } from '../../dev/fakes/documents/camera-scenes';
import { buildSignature, SAMPLE_PROFILE } from '../../dev/testing/document-builders';
import { expect, fillField, findText, openApp, openRoute, pressButton } from './app';

export const FILE_REF = '023/1K/0412';

/** Opens the log of a closed operation that has a file reference. */
export async function openOperationLog(page: Page, { hasProfile = true } = {}) {
  await openApp(page, '/operations', { frozenTime: '2027-01-10T00:30:00Z' });
  const operationId = await page.evaluate(
    async ({ address, fileRef, profile }) => {
      const { operations, documents } = window.preview.services;
      if (profile) await documents.saveProfile(profile);
      const { id } = await operations.startOperation({ address });
      await operations.updateOffence(id, { reason: 'Raub' });
      await operations.endOperation(id);
      await operations.updateNotes(id, { fileRef });
      return id;
    },
    { address: DEMO_ADDRESSES.hauptstrasse12, fileRef: FILE_REF, profile: hasProfile ? SAMPLE_PROFILE : null },
  );
  await openRoute(page, `/operations/${operationId}/log`);
  return operationId;
}

export function findSignaturePad(page: Page) {
  return page.getByRole('img', { name: 'Unterschriftenfeld' });
}

export async function drawStroke(page: Page, points: readonly { x: number; y: number }[]) {
  await findSignaturePad(page).hover({ position: points[0] });
  const box = (await findSignaturePad(page).boundingBox())!;
  await page.mouse.down();
  for (const { x, y } of points.slice(1)) await page.mouse.move(box.x + x, box.y + y);
  await page.mouse.up();
}

export function drawSignature(page: Page, seed = 1) {
  return drawStroke(
    page,
    buildSignature(seed)[0].filter((_, index) => index % 3 === 0),
  );
}

/** Starts a statement from the log and leaves the witness's review on the screen. */
export async function presentStatement(page: Page, name: string, text: string) {
  await pressButton(page, 'Neue Zeugenvernehmung');
  await fillField(page, 'Name', name);
  await page.getByRole('checkbox', { name: 'Belehrung erteilt' }).click();
  await fillField(page, 'Aussage', text);
  await pressButton(page, 'Zur Unterschrift vorlegen');
}

export async function signStatement(page: Page) {
  await pressButton(page, 'Unterschreiben');
  await drawSignature(page, 1);
  await pressButton(page, 'Übernehmen');
  await drawSignature(page, 3);
  await pressButton(page, 'Abschließen');
  await expect(findText(page, 'Der Text ist gesperrt.')).toBeVisible();
}

export function createPhotos(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      sharp(Buffer.from(drawCameraScene(index)))
        .jpeg()
        .toBuffer(),
    ),
  );
}

/** Picks files, given as contents or as paths, in the photo folder builder. */
export async function choosePhotos(page: Page, photos: Buffer[] | string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Bilder auswählen')]);
  const toFile = (buffer: Buffer, index: number) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer });
  await chooser.setFiles(typeof photos[0] === 'string' ? (photos as string[]) : (photos as Buffer[]).map(toFile));
}
