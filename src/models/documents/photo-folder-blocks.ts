import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import type { PdfBlock, PdfField, TableBlock } from './pdf/blocks';
import type { Photo, PhotoFolder } from './photo-folder';

function formatCaptureTime(photoFolder: PhotoFolder, { capturedAt }: Photo): string {
  return photoFolder.printsCaptureTime && capturedAt ? formatDateTime(capturedAt) : '';
}

function hasCaptureTimes(photoFolder: PhotoFolder): boolean {
  return photoFolder.photos.some((photo) => formatCaptureTime(photoFolder, photo) !== '');
}

function buildPhotoIndex(photoFolder: PhotoFolder): TableBlock {
  const columnCount = hasCaptureTimes(photoFolder) ? 3 : 2;
  const columns = [
    { title: t('documents.photoFolder.pdf.number'), weight: 1 },
    { title: t('documents.photoFolder.caption'), weight: 10 },
    { title: t('documents.photoFolder.pdf.captureTime'), weight: 3.8 },
  ];
  const rows = photoFolder.photos.map((photo, index) => [
    String(index + 1),
    photo.caption.trim() || '–',
    formatCaptureTime(photoFolder, photo),
  ]);
  return { kind: 'table', columns: columns.slice(0, columnCount), rows: rows.map((row) => row.slice(0, columnCount)) };
}

/** Returns a cover with `coverFields` and an index, then the photos. `dataUris` is in the order of `photoFolder.photos`. */
export function buildPhotoFolderBlocks(
  photoFolder: PhotoFolder,
  coverFields: PdfField[],
  dataUris: string[],
): PdfBlock[] {
  const figures = photoFolder.photos.map((photo, index): PdfBlock => {
    const time = formatCaptureTime(photoFolder, photo);
    return {
      kind: 'figure',
      image: { dataUri: dataUris[index], widthPx: photo.widthPx, heightPx: photo.heightPx },
      title: t('documents.photoFolder.photoNumber', { number: index + 1 }),
      note: time && t('documents.photoFolder.pdf.capturedAt', { time }),
      caption: photo.caption,
      figuresPerPage: photoFolder.photosPerPage,
    };
  });
  const captureTimeNote = hasCaptureTimes(photoFolder) ? t('documents.photoFolder.pdf.captureTimeSource') : '';
  return [
    { kind: 'fields', fields: coverFields },
    { kind: 'heading', text: t('documents.photoFolder.pdf.index') },
    buildPhotoIndex(photoFolder),
    { kind: 'note', text: `${t('documents.photoFolder.pdf.downscaled')} ${captureTimeNote}` },
    { kind: 'pageBreak' },
    ...figures,
  ];
}
