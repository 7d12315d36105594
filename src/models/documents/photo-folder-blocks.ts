import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import type { PdfBlock, PdfField, TableBlock } from './pdf/blocks';
import type { Photo, PhotoFolder } from './photo-folder';

function formatCaptureTime(folder: PhotoFolder, { capturedAt }: Photo): string {
  return folder.printsCaptureTime && capturedAt ? formatDateTime(capturedAt) : '';
}

function buildPhotoIndex(folder: PhotoFolder): TableBlock {
  const columnCount = folder.photos.some((photo) => formatCaptureTime(folder, photo) !== '') ? 3 : 2;
  const columns = [
    { title: t('documents.photoFolder.pdf.number'), weight: 1 },
    { title: t('documents.photoFolder.caption'), weight: 10 },
    { title: t('documents.photoFolder.pdf.captureTime'), weight: 3.8 },
  ];
  const rows = folder.photos.map((photo, index) => [
    String(index + 1),
    photo.caption.trim() || '–',
    formatCaptureTime(folder, photo),
  ]);
  return { kind: 'table', columns: columns.slice(0, columnCount), rows: rows.map((row) => row.slice(0, columnCount)) };
}

/** Returns a cover with `coverFields` and an index, then the photos. `dataUris` is in the order of `folder.photos`. */
export function buildPhotoFolderBlocks(folder: PhotoFolder, coverFields: PdfField[], dataUris: string[]): PdfBlock[] {
  const figures = folder.photos.map((photo, index): PdfBlock => {
    const time = formatCaptureTime(folder, photo);
    return {
      kind: 'figure',
      image: { dataUri: dataUris[index], widthPx: photo.widthPx, heightPx: photo.heightPx },
      title: t('documents.photoFolder.photoNumber', { number: index + 1 }),
      note: time && t('documents.photoFolder.pdf.capturedAt', { time }),
      caption: photo.caption,
      figuresPerPage: folder.photosPerPage,
    };
  });
  return [
    { kind: 'fields', fields: coverFields },
    { kind: 'heading', text: t('documents.photoFolder.pdf.index') },
    buildPhotoIndex(folder),
    { kind: 'note', text: t('documents.photoFolder.pdf.downscaled') },
    { kind: 'pageBreak' },
    ...figures,
  ];
}
