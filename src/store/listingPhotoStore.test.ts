import { ApiError } from '@/services/apis/apiError';
import { uploadMedia } from '@/services/apis/mediaApi';
import { createTestAdapters } from '@test/createTestAdapters';

import { createListingPhotoStore, type ListingPhoto } from './listingPhotoStore';

jest.mock('@/services/apis/mediaApi');

const UPLOADED_PHOTO = { id: 'old.jpg', fileName: 'old.jpg', url: '/media/old.jpg' };

function createStore(initialPhotos: ListingPhoto[] = []) {
  const { photos: photoService } = createTestAdapters();
  jest.mocked(photoService.storePhoto).mockImplementation(async ({ uri }) => uri);
  return { photoService, getState: createListingPhotoStore(photoService, initialPhotos).getState };
}

async function returnPhotoUrls(photoUrls: string[]): Promise<string[]> {
  return photoUrls;
}

beforeEach(() => {
  jest
    .mocked(uploadMedia)
    .mockImplementation(async ({ file }) => `/media/new-${(file as { name: string }).name}`);
});

test('submits photos in the order of selection, after their conversion and upload', async () => {
  const { getState } = createStore();

  void getState().addPhoto({ uri: 'a.jpg' });
  void getState().addPhoto({ uri: 'b.jpg' });

  expect(await getState().submitPhotos(returnPhotoUrls)).toEqual([
    '/media/new-a.jpg',
    '/media/new-b.jpg',
  ]);
});

test('submitting joins an upload in progress instead of repeating it', async () => {
  const { getState } = createStore();
  await getState().addPhoto({ uri: 'a.jpg' });

  await getState().submitPhotos(returnPhotoUrls);

  expect(uploadMedia).toHaveBeenCalledTimes(1);
});

test('ignores photos beyond the sixth', async () => {
  const { getState } = createStore();

  await Promise.all([...'abcdefg'].map((uri) => getState().addPhoto({ uri })));

  expect(getState().photos.map(({ id }) => id)).toEqual([...'abcdef']);
});

test('a failed conversion does not block the next photo', async () => {
  const { photoService, getState } = createStore();
  jest.mocked(photoService.storePhoto).mockRejectedValueOnce(new Error('Corrupt image'));

  await Promise.allSettled(['a.jpg', 'b.jpg'].map((uri) => getState().addPhoto({ uri })));

  expect(getState()).toMatchObject({ photos: [{ id: 'b.jpg' }], convertingCount: 0 });
});

test('records the progress of an upload', async () => {
  jest.mocked(uploadMedia).mockImplementation(({ onProgress }) => {
    onProgress?.(0.4);
    return new Promise(() => {});
  });
  const { getState } = createStore();

  await getState().addPhoto({ uri: 'a.jpg' });

  expect(getState().uploads['a.jpg']).toEqual({ status: 'uploading', progress: 0.4 });
});

test('sends no request when an upload fails', async () => {
  jest.mocked(uploadMedia).mockRejectedValue(new ApiError('TIMEOUT', 'Stalled'));
  const { getState } = createStore([{ ...UPLOADED_PHOTO, url: null }]);
  const sendRequest = jest.fn();

  await expect(getState().submitPhotos(sendRequest)).rejects.toThrow('Stalled');
  expect(sendRequest).not.toHaveBeenCalled();
});

test('uploads again when the server has deleted the uploads', async () => {
  const { getState } = createStore([UPLOADED_PHOTO]);
  const sendRequest = jest
    .fn(returnPhotoUrls)
    .mockRejectedValueOnce(new ApiError('MEDIA_NOT_FOUND', 'Deleted'));

  expect(await getState().submitPhotos(sendRequest)).toEqual(['/media/new-old.jpg']);
});

test('removing a photo deletes its file', () => {
  const { photoService, getState } = createStore([UPLOADED_PHOTO]);

  getState().removePhoto(UPLOADED_PHOTO);

  expect(photoService.deletePhoto).toHaveBeenCalledWith('old.jpg');
});
