import type { DocumentDependencies } from '@/api/documents/dependencies';

import { imageConverter } from './image-converter';
import { pdfPrinter } from './pdf-printer';
import { photoPicker } from './photo-picker';

export function createDocumentAdapters(): DocumentDependencies {
  return { pdfPrinter, photoPicker, imageConverter };
}
