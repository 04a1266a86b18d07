import { randomUUID } from 'expo-crypto';

import { MAX_PHOTO_EDGE_PX } from '@/constants/photos';
import type { PhotoPickResult, PhotoService, PhotoSource, PickedPhoto } from '@/services/device';

import { showChooser, type ChooserOption } from './chooser';

const STORAGE_KEY_PREFIX = 'komshu.dev.photo.';
const JPEG_QUALITY = 0.75;

type PhotoChoice = PhotoPickResult | 'file';

function chooseFiles(maxCount: number): Promise<PhotoPickResult> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      const photos = files.map((file) => ({ uri: URL.createObjectURL(file) }));
      resolve({ status: 'success', photos });
    });
    input.click();
  });
}

async function fetchBlob(uri: string): Promise<Blob> {
  // The cached response to an <img> request has no CORS headers.
  const response = await fetch(uri, { cache: 'no-store' });
  return response.blob();
}

async function convertToJpegDataUrl(uri: string): Promise<string> {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** Offers the dev server's demo photos or a file, and stores photos in localStorage. */
export class FakePhotoService implements PhotoService {
  constructor(private readonly apiUrl: string) {}

  async pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
    const choice = await showChooser<PhotoChoice>(source === 'camera' ? 'Camera' : 'Gallery', [
      { label: 'Choose a file', value: 'file' },
      { label: 'Deny permission', value: { status: 'denied' } },
      ...(await this.fetchDemoPhotoOptions().catch(() => [])),
    ]);
    return choice === 'file' ? chooseFiles(maxCount) : (choice ?? { status: 'cancelled' });
  }

  async getPendingPhotos(): Promise<PickedPhoto[]> {
    return [];
  }

  async storePhoto(photo: PickedPhoto): Promise<string> {
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(STORAGE_KEY_PREFIX + fileName, await convertToJpegDataUrl(photo.uri));
    return fileName;
  }

  getPhotoUri(fileName: string): string {
    return localStorage.getItem(STORAGE_KEY_PREFIX + fileName) ?? '';
  }

  getFormPart(fileName: string): Promise<Blob> {
    return fetchBlob(this.getPhotoUri(fileName));
  }

  deletePhoto(fileName: string): void {
    localStorage.removeItem(STORAGE_KEY_PREFIX + fileName);
  }

  deleteAllPhotos(): void {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key));
  }

  private async fetchDemoPhotoOptions(): Promise<ChooserOption<PhotoChoice>[]> {
    const response = await fetch(`${this.apiUrl}/dev/photos`);
    const demoPhotos: { name: string; url: string }[] = await response.json();
    return demoPhotos.map(({ name, url }) => {
      const uri = new URL(url, this.apiUrl).href;
      return { label: name, imageUrl: uri, value: { status: 'success', photos: [{ uri }] } };
    });
  }
}
