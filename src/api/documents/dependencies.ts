import type { PermissionStatus } from '@/api/device';
import type { FontWeight } from '@/models/documents/pdf/page';
import type { ImageSize, JpegOptions } from '@/models/documents/photo-folder';

export interface FontFile {
  bytes: Uint8Array;
  base64: string;
}

export interface PdfPrinter {
  /** Reads the bundled TrueType font that documents embed. */
  loadFont(weight: FontWeight): Promise<FontFile>;
  /** Prints on A4 without margins, and resolves with a cache URI for `FileStore.importFile`. */
  printHtml(html: string): Promise<string>;
}

export interface PickedPhoto {
  /** A full-size cache copy in any format, until `discardPhoto`. */
  uri: string;
  exif: Record<string, unknown>;
}

/** A cancelled dialog resolves with an empty array. */
export interface PhotoPicker {
  /** Resolves with the photos in the order of selection. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Shows no dialog. */
  getCameraPermission(): Promise<PermissionStatus>;
  /** Asks for the camera permission if needed, and resolves with whether it is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Saves nothing to the gallery. */
  capturePhoto(): Promise<PickedPhoto[]>;
  /** Resolves with the result of a dialog during which Android destroyed the app. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  discardPhoto(photo: PickedPhoto): void;
}

export interface ImageConverter {
  /** Writes an upright JPEG without metadata to the cache, and frees the decoded image before it settles. */
  convertToJpeg(sourceUri: string, options: JpegOptions): Promise<ImageSize & { uri: string }>;
}

export interface DocumentDependencies {
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  imageConverter: ImageConverter;
}
