import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickResult, PhotoService, PickedPhoto } from '@/services/device';

import { convertToJpeg } from './convertToJpeg';

const PERMISSION_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

/** Lies in the document directory, because the system may empty the cache directory at any time. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function getPickedPhotos(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map(({ uri }) => ({ uri }));
}

function toPickResult(result: ImagePicker.ImagePickerResult, maxCount: number): PhotoPickResult {
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  // Android's fallback document picker ignores selectionLimit.
  return { status: 'success', photos: getPickedPhotos(result).slice(0, maxCount) };
}

async function captureCameraPhoto(): Promise<PhotoPickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
}

/** The system's photo picker needs no permission, so none is requested. */
async function selectGalleryPhotos(maxCount: number): Promise<PhotoPickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return toPickResult(result, maxCount);
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && PERMISSION_ERROR_CODES.includes(String(error.code))
  );
}

export const nativePhotoService: PhotoService = {
  async pickPhotos(source, maxCount) {
    try {
      return await (source === 'camera' ? captureCameraPhoto() : selectGalleryPhotos(maxCount));
    } catch (error) {
      return { status: isPermissionError(error) ? 'denied' : 'unavailable' };
    }
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync().catch(() => null);
    return result && 'assets' in result ? getPickedPhotos(result) : [];
  },

  async storePhoto(photo) {
    const jpegFile = await convertToJpeg(photo.uri);
    const fileName = `${randomUUID()}.jpg`;
    getPhotoDirectory().create({ idempotent: true });
    await jpegFile.move(getPhotoFile(fileName));
    return fileName;
  },

  getPhotoUri(fileName) {
    return getPhotoFile(fileName).uri;
  },

  async getFormPart(fileName) {
    return { uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' };
  },

  deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },

  deleteAllPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
