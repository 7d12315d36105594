const HEADER_BYTE_COUNT = 7;
const SAMPLES_PER_BLOCK = 1024;
/** In hertz, by the header's sampling frequency index. */
const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];

function parseFrameHeader(header: Uint8Array): { byteCount: number; durationMs: number } | null {
  const hasSyncWord = header.length === HEADER_BYTE_COUNT && header[0] === 0xff && (header[1] & 0xf6) === 0xf0;
  const sampleRate = SAMPLE_RATES.at((header[2] >> 2) & 0x0f);
  const byteCount = ((header[3] & 0x03) << 11) | (header[4] << 3) | (header[5] >> 5);
  const blockCount = (header[6] & 0x03) + 1;
  return hasSyncWord && sampleRate !== undefined && byteCount >= HEADER_BYTE_COUNT
    ? { byteCount, durationMs: (blockCount * SAMPLES_PER_BLOCK * 1000) / sampleRate }
    : null;
}

/** Returns the duration of the complete frames at the start of an ADTS AAC stream, or 0 if `bytes` is not one. */
export function measureAdtsDurationMs(bytes: Uint8Array): number {
  let durationMs = 0;
  let offset = 0;
  while (offset < bytes.length) {
    const frame = parseFrameHeader(bytes.subarray(offset, offset + HEADER_BYTE_COUNT));
    if (frame === null || offset + frame.byteCount > bytes.length) {
      break;
    }
    durationMs += frame.durationMs;
    offset += frame.byteCount;
  }
  return Math.round(durationMs);
}
