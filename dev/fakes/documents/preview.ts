import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

import type { ImageConverter, PdfPrinter, PickedPhoto } from '@/api/documents/dependencies';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/models/documents/pdf/page';
import { limitImageSize } from '@/models/documents/photo-folder';

import type { FakeContext } from '../fake-context';
import { drawCameraScene } from './camera-scenes';
import { type DocumentFakes, requestFakeCameraPermission } from './fakes';

const EXIF_SEARCH_BYTE_COUNT = 65_536;

const pdfPrinter: PdfPrinter = {
  async loadFont(weight) {
    const response = await fetch(Asset.fromModule(weight === 'bold' ? Inter_600SemiBold : Inter_400Regular).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { bytes, base64: fromByteArray(bytes) };
  },
  async printHtml(html) {
    const response = await fetch('/print-pdf', {
      method: 'POST',
      body: JSON.stringify({ html, width: PAGE_WIDTH, height: PAGE_HEIGHT }),
    });
    if (!response.ok) throw new Error(`/print-pdf answered with status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },
};

const imageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, { maxEdgePx, quality }) {
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const size = limitImageSize({ widthPx: image.naturalWidth, heightPx: image.naturalHeight }, maxEdgePx);
    const canvas = new OffscreenCanvas(size.widthPx, size.heightPx);
    canvas.getContext('2d')?.drawImage(image, 0, 0, size.widthPx, size.heightPx);
    return { ...size, uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality })) };
  },
};

function chooseImageFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', multiple: true });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Browsers expose no EXIF tags, so the first timestamp in the file's header stands in for the capture time. */
async function toPickedPhoto(file: File): Promise<PickedPhoto> {
  const header = await file.slice(0, EXIF_SEARCH_BYTE_COUNT).text();
  return {
    uri: URL.createObjectURL(file),
    exif: { DateTimeOriginal: /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/.exec(header)?.[0] },
  };
}

export function createPreviewDocumentFakes(context: FakeContext): DocumentFakes {
  let shotCount = 0;
  return {
    pdfPrinter,
    imageConverter,
    photoPicker: {
      pickPhotos: async () => Promise.all((await chooseImageFiles()).map(toPickedPhoto)),
      getCameraPermission: async () => context.conditions.getState().cameraPermission,
      requestCameraPermission: () => requestFakeCameraPermission(context),
      async capturePhoto() {
        return [
          { uri: URL.createObjectURL(new Blob([drawCameraScene(shotCount++)], { type: 'image/svg+xml' })), exif: {} },
        ];
      },
      getPendingPhotos: async () => [],
      discardPhoto: ({ uri }) => URL.revokeObjectURL(uri),
    },
  };
}
