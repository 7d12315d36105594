import sharp from 'sharp';

import {
  hasSignatureInk,
  renderSignaturePng,
  SIGNATURE_HEIGHT_PX,
  SIGNATURE_WIDTH_PX,
  type SignatureStroke,
} from '../signature';

const buildVerticalStroke = (x: number): SignatureStroke => [
  { x, y: 0 },
  { x, y: 100 },
];

/** Counts the separate marks from left to right. */
async function countMarks(png: Uint8Array) {
  const pixels = await sharp(png).extractChannel(0).raw().toBuffer();
  const inkColumns = new Set<number>();
  pixels.forEach((value, index) => value < 128 && inkColumns.add(index % SIGNATURE_WIDTH_PX));
  return [...inkColumns].filter((x) => !inkColumns.has(x - 1)).length;
}

it('writes a PNG that another decoder reads', async () => {
  const metadata = await sharp(renderSignaturePng([buildVerticalStroke(0)])).metadata();

  expect(metadata).toMatchObject({ format: 'png', width: SIGNATURE_WIDTH_PX, height: SIGNATURE_HEIGHT_PX });
});

it('keeps a vertical stroke, a dot and a stroke from a wider pad', async () => {
  const png = renderSignaturePng([buildVerticalStroke(10), [{ x: 60, y: 50 }], buildVerticalStroke(1200)]);

  expect(await countMarks(png)).toBe(3);
});

it('finds no ink on an empty pad', () => {
  expect(hasSignatureInk([])).toBe(false);
});

it('finds no ink in an accidental touch', () => {
  expect(
    hasSignatureInk([
      [
        { x: 5, y: 5 },
        { x: 7, y: 6 },
      ],
    ]),
  ).toBe(false);
});

it('refuses to render an empty pad', () => {
  expect(() => renderSignaturePng([])).toThrow('strokes must be at least');
});
