import { fromBerlinTime } from '@/lib/berlin-time';

export const MAX_PHOTO_COUNT = 60;
export const MAX_CAPTION_LENGTH = 400;
export const MAX_PHOTO_FOLDER_FIELD_LENGTH = 120;

/** 40 photos of this size and the fonts stay below 20 MB. */
export const MAX_PHOTO_BYTE_COUNT = 470_000;

export interface JpegOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

/** Tried in order until the result fits `MAX_PHOTO_BYTE_COUNT`. The first prints at 240 dpi across the page. */
export const JPEG_OPTION_STEPS: readonly JpegOptions[] = [
  { maxEdgePx: 1600, quality: 0.75 },
  { maxEdgePx: 1400, quality: 0.55 },
  { maxEdgePx: 1000, quality: 0.5 },
];

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface Photo extends ImageSize {
  id: string;
  path: string;
  caption: string;
  /** Null when the source had no capture time. */
  capturedAt: string | null;
}

export interface PhotoFolderDetails {
  /** Null follows the operation's file reference. */
  fileRef: string | null;
  subject: string;
  photosPerPage: 1 | 2;
  printsCaptureTime: boolean;
}

/** What the builder's form holds. */
export interface PhotoFolderDraft extends PhotoFolderDetails {
  captionsById: Record<string, string>;
}

export interface PhotoFolder extends PhotoFolderDetails {
  id: string;
  operationId: string;
  createdAt: string;
  photos: Photo[];
  pdfPath: string | null;
}

/** Returns the largest size within `maxEdgePx` that keeps the aspect ratio. Never enlarges. */
export function limitImageSize({ widthPx, heightPx }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(widthPx, heightPx));
  return { widthPx: Math.max(1, Math.round(widthPx * scale)), heightPx: Math.max(1, Math.round(heightPx * scale)) };
}

/**
 * Reads `DateTimeOriginal` ("2027:01:10 01:12:07") from EXIF tags. Without `OffsetTimeOriginal`, which Android's
 * picker does not pass on, the time is taken as Berlin time.
 */
export function readCaptureTime(exif: Record<string, unknown>): string | null {
  const match = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/.exec(String(exif.DateTimeOriginal));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const date = `${year}-${month}-${day}`;
  const offset = /^[+-]\d{2}:\d{2}$/.exec(String(exif.OffsetTimeOriginal))?.[0];
  const epochMs = offset ? Date.parse(`${date}T${time}${offset}`) : fromBerlinTime(date, time);
  return Number.isNaN(epochMs) ? null : new Date(epochMs).toISOString();
}

/** Adds `suggestion` to `caption`, after a comma unless the caption is empty or ends in punctuation. */
export function appendSuggestion(caption: string, suggestion: string): string {
  const trimmedCaption = caption.trim();
  if (trimmedCaption === '') return suggestion;
  return `${trimmedCaption}${/[.,:;]$/.test(trimmedCaption) ? '' : ','} ${suggestion}`.slice(0, MAX_CAPTION_LENGTH);
}

export function toPhotoFolderDraft({
  fileRef,
  subject,
  photosPerPage,
  printsCaptureTime,
  photos,
}: PhotoFolder): PhotoFolderDraft {
  const captionsById = Object.fromEntries(photos.map(({ id, caption }) => [id, caption]));
  return { fileRef, subject, photosPerPage, printsCaptureTime, captionsById };
}
