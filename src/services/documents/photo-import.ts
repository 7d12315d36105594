import type { PickedPhoto } from '@/api/documents/dependencies';
import { StorageFullError, UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import {
  type ImageSize,
  JPEG_OPTION_STEPS,
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_COUNT,
  type PhotoFolder,
  readCaptureTime,
} from '@/models/documents/photo-folder';
import { appendPhotoRow } from '@/repositories/documents/photo-folder-repository';
import type { ServiceContext } from '@/services/service-context';

import { getDocumentDirectory } from './document-ref';

export interface ImportProgress {
  finishedCount: number;
  totalCount: number;
}

export interface PhotoImport {
  photoFolder: PhotoFolder;
  sources: PickedPhoto[];
  /** For sources without an EXIF capture time. */
  defaultCapturedAt: string | null;
  onProgress?(progress: ImportProgress): void;
}

export function createTooManyPhotosError(photoCount: number): UserError {
  const userMessage = t('documents.photoFolder.errors.tooMany', { max: MAX_PHOTO_COUNT });
  return new UserError(`photoCount ${photoCount} exceeds ${MAX_PHOTO_COUNT}`, userMessage);
}

/** Resolves with null when `sourceUri` is no readable image. */
async function storeJpeg(
  { fileStore, imageConverter }: ServiceContext,
  sourceUri: string,
  path: string,
): Promise<ImageSize | null> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < MAX_PHOTO_BYTE_COUNT) throw new StorageFullError(MAX_PHOTO_BYTE_COUNT, freeByteCount);

  let size: ImageSize | null = null;
  for (const options of JPEG_OPTION_STEPS) {
    const jpeg = await imageConverter.convertToJpeg(sourceUri, options).catch(() => null);
    if (!jpeg) break;
    await fileStore.importFile(jpeg.uri, path);
    size = { widthPx: jpeg.widthPx, heightPx: jpeg.heightPx };
    if (((await fileStore.getByteCount(path)) ?? 0) <= MAX_PHOTO_BYTE_COUNT) break;
  }
  return size;
}

/** Resolves with false when `source` is no readable image. */
async function importPhoto(
  context: ServiceContext,
  { photoFolder, defaultCapturedAt }: PhotoImport,
  source: PickedPhoto,
): Promise<boolean> {
  const id = context.random.createId();
  const path = `${getDocumentDirectory(photoFolder)}/${id}.jpg`;
  const size = await storeJpeg(context, source.uri, path);
  if (!size) return false;
  const capturedAt = readCaptureTime(source.exif) ?? defaultCapturedAt;
  await appendPhotoRow(context.database, photoFolder.id, { id, path, caption: '', capturedAt, ...size });
  return true;
}

/**
 * Downscales and appends the photos one at a time, so that only one is decoded at once and each finished photo
 * survives a later failure. Unreadable and surplus photos are skipped, and reported by rejecting at the end.
 */
export async function importPhotos(context: ServiceContext, photoImport: PhotoImport): Promise<void> {
  const { photoFolder, sources, onProgress } = photoImport;
  const acceptedSources = sources.slice(0, MAX_PHOTO_COUNT - photoFolder.photos.length);
  let unreadableCount = 0;
  try {
    for (const [index, source] of acceptedSources.entries()) {
      onProgress?.({ finishedCount: index, totalCount: acceptedSources.length });
      if (!(await importPhoto(context, photoImport, source))) unreadableCount += 1;
      context.notifyDataChanged();
    }
  } finally {
    sources.forEach((source) => context.photoPicker.discardPhoto(source));
  }
  if (acceptedSources.length < sources.length) {
    throw createTooManyPhotosError(photoFolder.photos.length + sources.length);
  }
  if (unreadableCount > 0) {
    const userMessage = t('documents.photoFolder.errors.unreadable', { count: unreadableCount });
    throw new UserError(`unreadableCount is ${unreadableCount} of ${sources.length} sources`, userMessage);
  }
}
