import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageConverter } from '@/api/documents/dependencies';
import { limitImageSize } from '@/models/documents/photo-folder';

export const imageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Decoding applies the EXIF orientation, so only the decoded image knows the upright size.
      original = await context.renderAsync();
      const size = limitImageSize({ widthPx: original.width, heightPx: original.height }, maxEdgePx);
      resized = await context.resize({ width: size.widthPx, height: size.heightPx }).renderAsync();
      const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { uri, widthPx: width, heightPx: height };
    } finally {
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
