// Format: https://www.w3.org/TR/png-3/
import { zlibSync } from 'fflate';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BIT_DEPTH = 1;
const GRAYSCALE_COLOR_TYPE = 0;

function calculateCrc32(bytes: number[]): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? (crc >>> 1) ^ 0xedb88320 : crc >>> 1;
  }
  return ~crc;
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeChunk(type: string, data: number[]): number[] {
  const body = [...new TextEncoder().encode(type), ...data];
  return [...encodeUint32(data.length), ...body, ...encodeUint32(calculateCrc32(body))];
}

/** Encodes `bitmap`, which has one bit a pixel in row order; a set bit is white. `width` must be a multiple of 8. */
export function encodeMonochromePng(bitmap: Uint8Array, width: number, height: number): Uint8Array {
  const rowByteCount = width / 8;
  // Each scanline starts with a filter type, which stays 0 (none).
  const scanlines = new Uint8Array((rowByteCount + 1) * height);
  for (let y = 0; y < height; y += 1) {
    scanlines.set(bitmap.subarray(y * rowByteCount, (y + 1) * rowByteCount), y * (rowByteCount + 1) + 1);
  }
  return Uint8Array.from([
    ...PNG_SIGNATURE,
    ...encodeChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), BIT_DEPTH, GRAYSCALE_COLOR_TYPE, 0, 0, 0]),
    ...encodeChunk('IDAT', [...zlibSync(scanlines, { level: 1 })]),
    ...encodeChunk('IEND', []),
  ]);
}
