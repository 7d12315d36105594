import type { FakeContext } from '../fake-context';
import { type DocumentFakes, requestFakeCameraPermission } from './fakes';
import { readFontFile } from './node-fonts';

/** The "PDF" of these fakes holds the HTML, and their "JPEG" holds the source URI. End-to-end tests use real ones. */
export function createTestDocumentFakes(context: FakeContext): DocumentFakes {
  const createCacheFile = (text: string) => context.fileStore.createCacheFile(new TextEncoder().encode(text));
  return {
    pdfPrinter: {
      loadFont: async (weight) => readFontFile(weight),
      printHtml: async (html) => createCacheFile(html),
    },
    imageConverter: {
      convertToJpeg: async (sourceUri) => ({ uri: createCacheFile(sourceUri), widthPx: 1600, heightPx: 1200 }),
    },
    photoPicker: {
      pickPhotos: async () => [],
      getCameraPermission: async () => context.conditions.getState().cameraPermission,
      requestCameraPermission: () => requestFakeCameraPermission(context),
      capturePhoto: async () => [{ uri: 'cache:///camera.jpg', exif: {} }],
      getPendingPhotos: async () => [],
      discardPhoto: () => undefined,
    },
  };
}
