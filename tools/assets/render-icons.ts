import sharp, { type Sharp } from 'sharp';

import { lightColors } from '@/lib/theme/colors';

const CANVAS_SIZE = 1024;

/** Centres the emblem on a transparent canvas. `scale` is its share of the canvas. */
async function renderEmblem(scale: number): Promise<Sharp> {
  const input = await sharp('assets/emblem.svg')
    .resize(Math.round(CANVAS_SIZE * scale))
    .toBuffer();
  const canvas = sharp({ create: { width: CANVAS_SIZE, height: CANVAS_SIZE, channels: 4, background: '#0000' } });
  return sharp(await canvas.composite([{ input }]).png().toBuffer());
}

async function renderIcons(): Promise<void> {
  await (await renderEmblem(0.92)).flatten({ background: lightColors.panel }).toFile('assets/icon.png');
  // Android masks adaptive icons and splash images to the inner two thirds.
  await (await renderEmblem(0.62)).toFile('assets/adaptive-icon.png');
  await (await renderEmblem(1)).resize(256).toFile('assets/emblem.png');
}

void renderIcons();
