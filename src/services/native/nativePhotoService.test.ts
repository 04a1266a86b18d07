import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { convertToJpeg } from './convertToJpeg';
import { nativePhotoService } from './nativePhotoService';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('./convertToJpeg');

const picker = jest.mocked(ImagePicker);

function buildPickerResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

function mockCameraPermission(granted: boolean): void {
  const permission = { granted } as ImagePicker.CameraPermissionResponse;
  picker.requestCameraPermissionsAsync.mockResolvedValue(permission);
}

async function storePhoto(): Promise<string> {
  const jpegFile = new File(Paths.cache, 'converted.jpg');
  jpegFile.create({ overwrite: true });
  jest.mocked(convertToJpeg).mockResolvedValue(jpegFile);
  return nativePhotoService.storePhoto({ uri: 'picked.heic' });
}

function isStored(fileName: string): boolean {
  return new File(nativePhotoService.getPhotoUri(fileName)).exists;
}

describe('camera', () => {
  beforeEach(() => mockCameraPermission(true));

  test('returns the captured photo', async () => {
    picker.launchCameraAsync.mockResolvedValue(buildPickerResult('a.jpg'));

    expect(await nativePhotoService.pickPhotos('camera', 6)).toEqual({
      status: 'success',
      photos: [{ uri: 'a.jpg' }],
    });
  });

  test('reports a denied permission', async () => {
    mockCameraPermission(false);

    expect(await nativePhotoService.pickPhotos('camera', 6)).toEqual({ status: 'denied' });
  });

  test('reports a cancellation', async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotoService.pickPhotos('camera', 6)).toEqual({ status: 'cancelled' });
  });

  test('is unavailable when it fails to launch', async () => {
    picker.launchCameraAsync.mockRejectedValue(new Error('Camera not available on simulator'));

    expect(await nativePhotoService.pickPhotos('camera', 6)).toEqual({ status: 'unavailable' });
  });
});

describe('gallery', () => {
  test('truncates the selection to maxCount', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult('a.jpg', 'b.jpg', 'c.jpg'));

    expect(await nativePhotoService.pickPhotos('gallery', 2)).toMatchObject({
      photos: [{ uri: 'a.jpg' }, { uri: 'b.jpg' }],
    });
  });

  test('reports a cancellation', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotoService.pickPhotos('gallery', 6)).toEqual({ status: 'cancelled' });
  });

  test('reports a permission error as denied', async () => {
    const error = Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    picker.launchImageLibraryAsync.mockRejectedValue(error);

    expect(await nativePhotoService.pickPhotos('gallery', 6)).toEqual({ status: 'denied' });
  });
});

describe('pending photos', () => {
  test('are the photos that were picked before Android destroyed the app', async () => {
    picker.getPendingResultAsync.mockResolvedValue(buildPickerResult('a.jpg'));

    expect(await nativePhotoService.getPendingPhotos()).toEqual([{ uri: 'a.jpg' }]);
  });

  test.each([null, { code: 'ERR_FAILED', message: 'Failed' }, { canceled: true, assets: null }])(
    'are empty for the result %j',
    async (result) => {
      picker.getPendingResultAsync.mockResolvedValue(result as ImagePicker.ImagePickerResult);

      expect(await nativePhotoService.getPendingPhotos()).toEqual([]);
    },
  );
});

describe('storage', () => {
  afterEach(() => nativePhotoService.deleteAllPhotos());

  test('moves the converted photo to the document directory', async () => {
    const fileName = await storePhoto();

    expect(new File(Paths.document, 'photos', fileName).exists).toBe(true);
  });

  test('rejects a photo that cannot be converted', async () => {
    jest.mocked(convertToJpeg).mockRejectedValue(new Error('Could not load the image'));

    await expect(nativePhotoService.storePhoto({ uri: 'a.txt' })).rejects.toThrow('Could not load');
  });

  test('returns the form part that React Native uploads from a URI', async () => {
    expect(await nativePhotoService.getFormPart('a.jpg')).toEqual({
      uri: nativePhotoService.getPhotoUri('a.jpg'),
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  test('deletes one photo', async () => {
    const fileName = await storePhoto();

    nativePhotoService.deletePhoto(fileName);

    expect(isStored(fileName)).toBe(false);
  });

  test('ignores the deletion of a missing photo', () => {
    expect(() => nativePhotoService.deletePhoto('missing.jpg')).not.toThrow();
  });

  test('deletes all photos', async () => {
    const fileName = await storePhoto();

    nativePhotoService.deleteAllPhotos();

    expect(isStored(fileName)).toBe(false);
  });
});
