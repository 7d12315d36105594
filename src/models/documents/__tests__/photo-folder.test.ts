import { appendSuggestion, limitImageSize, readCaptureTime } from '../photo-folder';

describe('readCaptureTime', () => {
  it('takes a time without an offset as Berlin time', () => {
    expect(readCaptureTime({ DateTimeOriginal: '2026:07:10 01:12:07' })).toBe('2026-07-09T23:12:07.000Z');
  });

  it('applies the recorded offset', () => {
    expect(readCaptureTime({ DateTimeOriginal: '2026:07:10 01:12:07', OffsetTimeOriginal: '+03:00' })).toBe(
      '2026-07-09T22:12:07.000Z',
    );
  });

  it.each([undefined, '', '0000:00:00 00:00:00', '    :  :     :  :  '])('returns null for %j', (value) => {
    expect(readCaptureTime({ DateTimeOriginal: value })).toBeNull();
  });
});

describe('limitImageSize', () => {
  it('limits the longer edge', () => {
    expect(limitImageSize({ widthPx: 3000, heightPx: 4000 }, 1600)).toEqual({ widthPx: 1200, heightPx: 1600 });
  });

  it('leaves a small image as it is', () => {
    expect(limitImageSize({ widthPx: 640, heightPx: 480 }, 1600)).toEqual({ widthPx: 640, heightPx: 480 });
  });
});

it.each([
  ['', 'Tatort'],
  ['Übersichtsaufnahme ', 'Übersichtsaufnahme, Tatort'],
  ['Blick nach Norden:', 'Blick nach Norden: Tatort'],
])('appends a suggestion to the caption %j', (caption, expected) => {
  expect(appendSuggestion(caption, 'Tatort')).toBe(expected);
});
