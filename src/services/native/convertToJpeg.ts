import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@/constants/photos';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** Re-encodes the image at `uri` within the upload limits, into a file in the cache directory. */
export async function convertToJpeg(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
  });
  const image = await context.renderAsync().finally(() => context.release());

  try {
    for (const quality of JPEG_QUALITIES) {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(result.uri);
      if (file.size <= MAX_PHOTO_BYTES) {
        return file;
      }
      file.delete();
    }
    throw new Error(`uri=${uri} exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
  } finally {
    image.release();
  }
}
