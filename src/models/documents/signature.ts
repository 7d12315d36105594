import type { Point } from './pdf/page';
import { encodeGrayscalePng } from './png-encoding';

/** The points of one pen stroke in pad coordinates. A single point is a dot. */
export type SignatureStroke = readonly Point[];

export const SIGNATURE_WIDTH_PX = 880;
export const SIGNATURE_HEIGHT_PX = 240;
const PADDING_PX = 8;
const PEN_RADIUS_PX = 2.2;
/** Keeps a tiny mark from being enlarged to the size of a signature. */
const MAX_SCALE = 2;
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

/** Cuts each corner (Chaikin), because touch events are too sparse for fast handwriting. Keeps both ends. */
export function smoothStroke(stroke: SignatureStroke): SignatureStroke {
  const blend = (near: Point, far: Point) => ({ x: 0.75 * near.x + 0.25 * far.x, y: 0.75 * near.y + 0.25 * far.y });
  const innerPoints = stroke
    .slice(1)
    .flatMap((point, index) => [blend(stroke[index], point), blend(point, stroke[index])]);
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

/** Darkens an antialiased disc of the pen's radius. */
function drawDot(pixels: Uint8Array, centerX: number, centerY: number): void {
  const reach = PEN_RADIUS_PX + 0.5;
  for (let y = Math.ceil(centerY - reach); y <= centerY + reach; y += 1) {
    for (let x = Math.ceil(centerX - reach); x <= centerX + reach; x += 1) {
      const coverage = Math.min(1, reach - Math.hypot(x - centerX, y - centerY));
      const index = y * SIGNATURE_WIDTH_PX + x;
      pixels[index] = Math.min(pixels[index], 255 * (1 - coverage));
    }
  }
}

function drawSegment(pixels: Uint8Array, from: Point, to: Point): void {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y)));
  for (let step = 1; step <= stepCount; step += 1) {
    drawDot(pixels, from.x + ((to.x - from.x) * step) / stepCount, from.y + ((to.y - from.y) * step) / stepCount);
  }
}

/** Returns a PNG of `strokes` in black on white. */
export function renderSignaturePng(strokes: readonly SignatureStroke[]): Uint8Array {
  if (!hasSignatureInk(strokes)) throw new Error(`strokes must be at least ${MIN_INK_LENGTH} units long in total`);
  const pixels = new Uint8Array(SIGNATURE_WIDTH_PX * SIGNATURE_HEIGHT_PX).fill(255);
  for (const stroke of fitStrokes(strokes.map(smoothStroke))) {
    stroke.forEach((point, index) => drawSegment(pixels, stroke[index - 1] ?? point, point));
  }
  return encodeGrayscalePng(pixels, SIGNATURE_WIDTH_PX, SIGNATURE_HEIGHT_PX);
}
