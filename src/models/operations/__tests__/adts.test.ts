import fc from 'fast-check';

import { measureAdtsDurationMs } from '../adts';

/** An AAC-LC stereo frame of 371 bytes with 1,024 samples at 44,100 Hz. */
const FRAME = [0xff, 0xf1, 0x50, 0x80, 0x2e, 0x7f, 0xfc, ...new Array(364).fill(0)];

const buildStream = (frameCount) => Uint8Array.from(new Array(frameCount).fill(FRAME).flat());

it('adds up the frames', () => {
  expect(measureAdtsDurationMs(buildStream(441))).toBe(10_240);
});

it.each([1, 368])('ignores a last frame that lacks %i bytes', (missingByteCount) => {
  expect(measureAdtsDurationMs(buildStream(442).slice(0, -missingByteCount))).toBe(10_240);
});

it.each([
  ['an empty file', []],
  ['an MPEG-4 file', [0, 0, 0, 28, ...new TextEncoder().encode('ftypM4A ')]],
  ['a frame length of 0', [0xff, 0xf1, 0x50, 0x80, 0, 0x1f, 0xfc]],
])('returns 0 for %s', (_name, bytes) => {
  expect(measureAdtsDurationMs(Uint8Array.from(bytes))).toBe(0);
});

it('keeps the complete frames whatever follows them', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (tail) => measureAdtsDurationMs(Uint8Array.from([...FRAME, ...tail])) >= 23),
    { seed: 1 },
  );
});
