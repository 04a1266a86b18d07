import { createStore, type StoreApi } from 'zustand';

import { MAX_LISTING_PHOTO_COUNT } from '@/constants/photos';
import { hasErrorCode } from '@/services/apis/apiError';
import { uploadMedia } from '@/services/apis/mediaApi';
import type { PhotoService, PickedPhoto } from '@/services/device';

/** `url` is the media path. A photo of a published listing has no file on the device. */
export type ListingPhoto =
  | { id: string; fileName: string; url: string | null }
  | { id: string; fileName: null; url: string };

export type PhotoUpload = { status: 'uploading'; progress: number } | { status: 'failed' };

type ListingPhotoState = {
  /** The first photo is the cover. */
  photos: ListingPhoto[];
  /** The number of picked photos that are still being converted. */
  convertingCount: number;
  /** The unfinished uploads, by photo id. */
  uploads: Record<string, PhotoUpload | undefined>;
  /** Converts `pickedPhoto` and starts its upload. Rejects when it cannot be converted. */
  addPhoto: (pickedPhoto: PickedPhoto) => Promise<void>;
  removePhoto: (photo: ListingPhoto) => void;
  setCover: (photo: ListingPhoto) => void;
  /** Resolves at once for an uploaded photo, and joins an upload that is in progress. */
  uploadPhoto: (photo: ListingPhoto) => Promise<void>;
  /** Finishes the uploads, then calls `sendRequest` with the media paths in order. */
  submitPhotos: <Result>(sendRequest: (photoUrls: string[]) => Promise<Result>) => Promise<Result>;
};

export type ListingPhotoStore = StoreApi<ListingPhotoState>;

export function createNewPhoto(fileName: string): ListingPhoto {
  return { id: fileName, fileName, url: null };
}

export function getDisplayUrl(photoService: PhotoService, photo: ListingPhoto): string {
  return photo.fileName === null ? photo.url : photoService.getPhotoUri(photo.fileName);
}

export function getPhotoUrls(photos: ListingPhoto[]): string[] {
  return photos.flatMap(({ url }) => url ?? []);
}

export function deletePhotoFiles(photoService: PhotoService, photos: ListingPhoto[]): void {
  photos.forEach(({ fileName }) => fileName && photoService.deletePhoto(fileName));
}

/** Creates the photo list of one listing form, with the conversion and upload of each photo. */
export function createListingPhotoStore(
  photoService: PhotoService,
  initialPhotos: ListingPhoto[],
): ListingPhotoStore {
  const uploadPromises = new Map<string, Promise<void>>();
  // Converting one photo at a time keeps the order of selection and bounds the memory in use.
  let conversionQueue: Promise<unknown> = Promise.resolve();

  return createStore<ListingPhotoState>((set, get) => {
    function setUpload(photoId: string, upload: PhotoUpload | undefined): void {
      set({ uploads: { ...get().uploads, [photoId]: upload } });
    }

    function getOtherPhotos(photo: ListingPhoto): ListingPhoto[] {
      return get().photos.filter(({ id }) => id !== photo.id);
    }

    async function sendFile(photoId: string, fileName: string): Promise<void> {
      setUpload(photoId, { status: 'uploading', progress: 0 });
      try {
        const url = await uploadMedia({
          file: await photoService.getFormPart(fileName),
          purpose: 'listing',
          onProgress: (progress) => setUpload(photoId, { status: 'uploading', progress }),
        });
        set({
          photos: get().photos.map((photo) => (photo.id === photoId ? { ...photo, url } : photo)),
        });
        setUpload(photoId, undefined);
      } catch (error) {
        setUpload(photoId, { status: 'failed' });
        throw error;
      }
    }

    async function uploadPhoto({ id, fileName, url }: ListingPhoto): Promise<void> {
      if (url !== null || fileName === null) return;
      const promise =
        uploadPromises.get(id) ?? sendFile(id, fileName).finally(() => uploadPromises.delete(id));
      uploadPromises.set(id, promise);
      await promise;
    }

    async function uploadAllPhotos(): Promise<string[]> {
      await conversionQueue;
      await Promise.all(get().photos.map(uploadPhoto));
      return getPhotoUrls(get().photos);
    }

    async function convertPhoto(pickedPhoto: PickedPhoto): Promise<void> {
      try {
        const photo = createNewPhoto(await photoService.storePhoto(pickedPhoto));
        set({ photos: [...get().photos, photo] });
        // The photo's tile shows a failure, with a retry.
        uploadPhoto(photo).catch(() => undefined);
      } finally {
        set({ convertingCount: get().convertingCount - 1 });
      }
    }

    return {
      photos: initialPhotos,
      convertingCount: 0,
      uploads: {},
      uploadPhoto,

      async addPhoto(pickedPhoto) {
        const { photos, convertingCount } = get();
        if (photos.length + convertingCount >= MAX_LISTING_PHOTO_COUNT) return;
        set({ convertingCount: convertingCount + 1 });
        const conversion = conversionQueue.then(() => convertPhoto(pickedPhoto));
        conversionQueue = conversion.catch(() => undefined);
        await conversion;
      },

      removePhoto(photo) {
        set({ photos: getOtherPhotos(photo) });
        deletePhotoFiles(photoService, [photo]);
      },

      setCover(photo) {
        set({ photos: [photo, ...getOtherPhotos(photo)] });
      },

      async submitPhotos(sendRequest) {
        try {
          return await sendRequest(await uploadAllPhotos());
        } catch (error) {
          if (!hasErrorCode(error, 'MEDIA_NOT_FOUND')) throw error;
        }
        // The server deletes uploads that stay unused for a week, so an old draft uploads again.
        set({
          photos: get().photos.map((photo) =>
            photo.fileName ? createNewPhoto(photo.fileName) : photo,
          ),
        });
        return sendRequest(await uploadAllPhotos());
      },
    };
  });
}
