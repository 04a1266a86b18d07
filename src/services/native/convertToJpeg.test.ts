import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { MAX_PHOTO_BYTES } from '@/constants/photos';

import { convertToJpeg } from './convertToJpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks an image whose successive encodings have the sizes in `byteCounts`, then exceed the limit. */
function mockImage(...byteCounts: number[]) {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async ({ compress }: { compress: number }) => {
      const file = new File(Paths.cache, `${compress}.jpg`);
      await file.write(new Uint8Array(byteCounts.shift() ?? MAX_PHOTO_BYTES + 1));
      return { uri: file.uri };
    }),
  };
  const context = { renderAsync: async () => image, release: jest.fn() };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return image;
}

test('limits both edges to 1600 px', async () => {
  mockImage(100);

  await convertToJpeg('photo.heic');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('photo.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('re-encodes a HEIC photo as JPEG', async () => {
  const image = mockImage(100);

  await convertToJpeg('photo.heic');

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('lowers the quality until the file is within the size limit', async () => {
  mockImage(MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES);

  const file = await convertToJpeg('photo.jpg');

  expect(file.size).toBe(MAX_PHOTO_BYTES);
});

test('rejects a photo that exceeds the size limit at every quality', async () => {
  mockImage();

  await expect(convertToJpeg('photo.jpg')).rejects.toThrow('at the lowest JPEG quality');
});

test('releases the bitmap when encoding fails', async () => {
  const image = mockImage();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(convertToJpeg('photo.jpg')).rejects.toThrow('No space left');
  expect(image.release).toHaveBeenCalled();
});
