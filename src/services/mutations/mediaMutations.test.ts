import { act } from '@testing-library/react-native';

import type { Adapters } from '@/services/device';
import { apiMock } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { renderHookWithProviders } from '@test/render';

import { usePhotoUploadMutation } from './mediaMutations';

/** Resolves to the media path, or to the error. */
async function uploadPhoto(adapters: Adapters): Promise<unknown> {
  const { result } = await renderHookWithProviders(() => usePhotoUploadMutation('avatar'), {
    adapters,
  });
  return act(() => result.current.mutateAsync({ uri: 'a.heic' }).catch((error: unknown) => error));
}

test('resolves to the media path', async () => {
  apiMock.onPost('/media').reply(201, { url: '/media/1.jpg' });

  expect(await uploadPhoto(createTestAdapters())).toBe('/media/1.jpg');
});

test('deletes the converted file after a failed upload', async () => {
  apiMock.onPost('/media').networkError();
  const adapters = createTestAdapters();

  await uploadPhoto(adapters);

  expect(adapters.photos.deletePhoto).toHaveBeenCalledWith('photo-1.jpg');
});

test('reports a photo that cannot be converted as INVALID_IMAGE', async () => {
  const adapters = createTestAdapters();
  jest.mocked(adapters.photos.storePhoto).mockRejectedValue(new Error('Corrupt image'));

  expect(await uploadPhoto(adapters)).toMatchObject({ code: 'INVALID_IMAGE' });
});
