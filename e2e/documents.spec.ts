import sharp from 'sharp';

import { expect, findText, pressButton, test } from './support/app';
import {
  choosePhotos,
  drawStroke,
  FILE_REF,
  findSignaturePad,
  openOperationLog,
  presentStatement,
  signStatement,
} from './support/documents';
import { capturePdf, expectA4Pages, extractImages } from './support/pdf';

/** The letter F: 1 is black, 0 is white. */
const UPRIGHT_LETTER = ['111', '100', '110', '100'];

/** How a camera stores the upright letter for each EXIF orientation from 1 to 8. */
const STORED_LETTERS = [
  UPRIGHT_LETTER,
  ['111', '001', '011', '001'],
  ['001', '011', '001', '111'],
  ['100', '110', '100', '111'],
  ['1111', '1010', '1000'],
  ['1000', '1010', '1111'],
  ['0001', '0101', '1111'],
  ['1111', '0101', '0001'],
];

function encodeLetter(rows: string[], orientation: number) {
  const pixels = Uint8Array.from(rows.join(''), (cell) => (cell === '1' ? 0 : 255));
  const raw = { width: rows[0].length, height: rows.length, channels: 1 } as const;
  return sharp(pixels, { raw })
    .resize(raw.width * 96, null, { kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

async function decodeLetter(path: string) {
  const { data, info } = await sharp(path)
    .resize(3, null, { kernel: 'nearest' })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [...data]
    .map((value) => (value < 128 ? '1' : '0'))
    .join('')
    .match(new RegExp(`.{${info.width}}`, 'g'));
}

/** This noise makes each downscaled photo nearly as large as the app allows. The photos differ, because a PDF stores equal images only once. */
async function writeNoisyPhotos(count: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 17 } as const;
  const raw = { width: 1000, height: 750 + count, channels: 3 } as const;
  const pixels = await sharp({ create: { ...raw, background: 'gray', noise } })
    .raw()
    .toBuffer();
  const paths = Array.from({ length: count }, (_, index) => test.info().outputPath(`photo-${index}.jpg`));
  for (const [top, path] of paths.entries()) {
    await sharp(pixels, { raw })
      .extract({ left: 0, top, width: 1000, height: 750 })
      .resize(4000, 3000, { kernel: 'nearest' })
      .jpeg({ optimiseCoding: false })
      .toFile(path);
  }
  return paths;
}

test('a ten-page statement prints every sentence, with the header on each page', async ({ page }) => {
  const sentences = Array.from(
    { length: 330 },
    (_, index) => `Beobachtung ${index + 1}: Der Mann lief über die Straße und sah sich dabei mehrmals um.`,
  );
  await openOperationLog(page);
  await presentStatement(
    page,
    'Kowalczyk',
    sentences.map((sentence, index) => sentence + (index % 6 === 5 ? '\n\n' : ' ')).join(''),
  );
  await signStatement(page);

  const pdf = await capturePdf(page, () => pressButton(page, 'PDF erstellen'));

  expect(pdf.pages).toHaveLength(10);
  expectA4Pages(pdf, [`Az. ${FILE_REF}`, 'Polizeikommissariat 23']);
  expect(pdf.text.match(/\d+(?=: Der|: Zeugenvernehmung)/g)?.map(Number)).toEqual(
    sentences.map((_, index) => index + 1),
  );
  expect(pdf.pages[9].imageCount).toBe(2);
});

test('the pad keeps a vertical stroke and a dot through a rotation', async ({ page }) => {
  await openOperationLog(page);
  await presentStatement(page, 'Kowalczyk', 'Ich sah nichts.');
  await pressButton(page, 'Unterschreiben');
  const pad = findSignaturePad(page);
  const boxBefore = await pad.boundingBox();

  await drawStroke(
    page,
    [20, 100, 200, 300].map((y) => ({ x: 40, y })),
  );
  await drawStroke(page, [{ x: 90, y: 60 }]);
  expect(await pad.boundingBox()).toEqual(boxBefore);
  await page.setViewportSize({ width: 844, height: 390 });
  await drawStroke(
    page,
    [200, 300, 400].map((x) => ({ x, y: 60 })),
  );

  await expect(pad.locator('path')).toHaveCount(3);
  const [padBox, strokeBox] = [(await pad.boundingBox())!, (await pad.locator('path').first().boundingBox())!];
  expect(strokeBox.y + strokeBox.height).toBeLessThanOrEqual(padBox.y + padBox.height + 5);
});

test('ten photos in all EXIF orientations reach the share sheet upright, in three taps', async ({ page }) => {
  const photos = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7, 8, 1, 6].map((orientation) => encodeLetter(STORED_LETTERS[orientation - 1], orientation)),
  );
  await openOperationLog(page);

  await pressButton(page, 'Neue Lichtbildmappe');
  await choosePhotos(page, photos);
  const pdf = await capturePdf(page, () => pressButton(page, 'PDF erstellen'));

  expect(await Promise.all(extractImages(pdf).map(decodeLetter))).toEqual(Array(10).fill(UPRIGHT_LETTER));
});

test('40 photos of 12 MP make a PDF under 20 MB', async ({ page }) => {
  await openOperationLog(page);
  await pressButton(page, 'Neue Lichtbildmappe');

  await choosePhotos(page, await writeNoisyPhotos(40));
  await expect(findText(page, /Bild \d+ von 40 wird verkleinert/)).toBeVisible();
  await expect(findText(page, '40 Lichtbilder')).toBeVisible({ timeout: 120_000 });
  const pdf = await capturePdf(page, () => pressButton(page, 'PDF erstellen'));

  expect(pdf.pages.reduce((sum, { imageCount }) => sum + imageCount, 0)).toBe(40);
  expect(pdf.byteCount).toBeLessThan(20_000_000);
});
