export type PhotoSource = 'camera' | 'gallery';

/** An image file as the camera or the gallery returned it: any format and size, in temporary storage. */
export interface PickedPhoto {
  uri: string;
}

export type PhotoPickResult =
  | { status: 'success'; photos: PickedPhoto[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The source could not be opened, as on a device without a camera. */
  | { status: 'unavailable' };

/** A value for `FormData.append`. React Native streams a file from its URI. */
export type PhotoFormPart = Blob | { uri: string; name: string; type: string };

/**
 * Stored photos are addressed by `fileName`, never by URI, because iOS moves the app's
 * directories on every update.
 */
export interface PhotoService {
  /** Returns at most `maxCount` photos. Never rejects. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos of a `pickPhotos` call during which Android destroyed the app. Never rejects. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  /**
   * Converts `photo` to a JPEG within the upload limits, writes it to storage that survives a
   * restart, and returns its `fileName`. Rejects when `photo` cannot be decoded or written.
   */
  storePhoto(photo: PickedPhoto): Promise<string>;
  getPhotoUri(fileName: string): string;
  getFormPart(fileName: string): Promise<PhotoFormPart>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): void;
  deleteAllPhotos(): void;
}
