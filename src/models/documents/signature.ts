import type { Point } from './pdf/page';
import { encodeMonochromePng } from './png-encoding';

/** The points of one pen stroke in pad coordinates. A single point is a dot. */
export type SignatureStroke = readonly Point[];

/** Prints at more than 450 dpi, which needs no antialiasing. */
export const SIGNATURE_WIDTH_PX = 1320;
export const SIGNATURE_HEIGHT_PX = 360;
const ROW_BYTE_COUNT = SIGNATURE_WIDTH_PX / 8;
const PADDING_PX = 16;
/** A disc of 7 by 7 pixels, one byte a row. */
const PEN_BITMAP = [0b00111000, 0b01111100, 0b11111110, 0b11111110, 0b11111110, 0b01111100, 0b00111000];
/** Keeps a tiny mark from being enlarged to the size of a signature. */
const MAX_SCALE = 3;
/** A signature needs this much ink, in pad units, so that an accidental touch is refused. */
const MIN_INK_LENGTH = 30;

export function hasSignatureInk(strokes: readonly SignatureStroke[]): boolean {
  let inkLength = 0;
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length; index += 1) {
      inkLength += Math.hypot(stroke[index].x - stroke[index - 1].x, stroke[index].y - stroke[index - 1].y);
    }
  }
  return inkLength >= MIN_INK_LENGTH;
}

function getStrokeBounds(strokes: readonly SignatureStroke[]): {
  left: number;
  top: number;
  right: number;
  bottom: number;
} {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of strokes.flat()) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Returns the factor, at most 1, at which all of `strokes` lie on a pad of the given size. */
export function getScaleToFit(strokes: readonly SignatureStroke[], padWidth: number, padHeight: number): number {
  const { right, bottom } = getStrokeBounds(strokes);
  return Math.min(1, padWidth / Math.max(1, right), padHeight / Math.max(1, bottom));
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Cuts each corner (Chaikin), because touch events are too sparse for fast handwriting. Keeps both ends. */
export function smoothStroke(stroke: SignatureStroke): SignatureStroke {
  const innerPoints = stroke
    .slice(1)
    .flatMap((point, index) => [0.25, 0.75].map((fraction) => interpolatePoint(stroke[index], point, fraction)));
  return [stroke[0], ...innerPoints, stroke[stroke.length - 1]];
}

/** Scales `strokes` uniformly into the bottom left of the image. */
function fitStrokes(strokes: readonly SignatureStroke[]): SignatureStroke[] {
  const { left, top, right, bottom } = getStrokeBounds(strokes);
  const scale = Math.min(
    MAX_SCALE,
    (SIGNATURE_WIDTH_PX - 2 * PADDING_PX) / (right - left),
    (SIGNATURE_HEIGHT_PX - 2 * PADDING_PX) / (bottom - top),
  );
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: PADDING_PX + (x - left) * scale,
      y: SIGNATURE_HEIGHT_PX - PADDING_PX - (bottom - y) * scale,
    })),
  );
}

/** Clears the bits under `PEN_BITMAP`, whose rows straddle two bytes of `bitmap`. */
function drawDot(bitmap: Uint8Array, left: number, top: number): void {
  for (let rowIndex = 0; rowIndex < PEN_BITMAP.length; rowIndex += 1) {
    const byteIndex = (top + rowIndex) * ROW_BYTE_COUNT + (left >> 3);
    const mask = PEN_BITMAP[rowIndex] << (8 - (left % 8));
    bitmap[byteIndex] &= ~(mask >> 8);
    bitmap[byteIndex + 1] &= ~mask;
  }
}

function drawSegment(bitmap: Uint8Array, from: Point, to: Point): void {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y)));
  for (let step = 1; step <= stepCount; step += 1) {
    const { x, y } = interpolatePoint(from, to, step / stepCount);
    drawDot(bitmap, Math.round(x), Math.round(y));
  }
}

/** Returns a PNG of `strokes` in black on white. */
export function renderSignaturePng(strokes: readonly SignatureStroke[]): Uint8Array {
  if (!hasSignatureInk(strokes)) throw new Error(`strokes must be at least ${MIN_INK_LENGTH} units long in total`);
  const bitmap = new Uint8Array(ROW_BYTE_COUNT * SIGNATURE_HEIGHT_PX).fill(0xff);
  for (const stroke of fitStrokes(strokes.map(smoothStroke))) {
    stroke.forEach((point, index) => drawSegment(bitmap, stroke[index - 1] ?? point, point));
  }
  return encodeMonochromePng(bitmap, SIGNATURE_WIDTH_PX, SIGNATURE_HEIGHT_PX);
}
