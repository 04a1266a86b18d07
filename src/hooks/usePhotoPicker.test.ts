import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PhotoPickResult } from '@/services/device';
import { renderHookWithProviders } from '@test/render';

import { usePhotoPicker } from './usePhotoPicker';

/** The first source that is opened gives `firstResult`, and any later one gives a photo. */
async function renderPicker(firstResult: PhotoPickResult) {
  const { result, adapters } = await renderHookWithProviders(usePhotoPicker);
  jest.mocked(adapters.photos.pickPhotos).mockResolvedValueOnce(firstResult);
  return { pickPhotos: result.current, adapters };
}

test.each(['denied', 'unavailable'] as const)(
  'a camera that is %s falls back to the gallery',
  async (status) => {
    const { pickPhotos, adapters } = await renderPicker({ status });

    const photos = await act(() => pickPhotos('camera', 3));

    expect(adapters.photos.pickPhotos).toHaveBeenLastCalledWith('gallery', 3);
    expect(photos).toHaveLength(1);
  },
);

test('a cancelled camera gives no photos', async () => {
  const { pickPhotos } = await renderPicker({ status: 'cancelled' });

  expect(await pickPhotos('camera', 1)).toEqual([]);
});

test('a denied gallery links to the system settings', async () => {
  const { pickPhotos, adapters } = await renderPicker({ status: 'denied' });
  await act(async () => void pickPhotos('gallery', 1));

  await fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(adapters.system.openSettings).toHaveBeenCalled());
});

test('a gallery that fails to open is reported', async () => {
  const { pickPhotos } = await renderPicker({ status: 'unavailable' });

  await act(() => pickPhotos('gallery', 1));

  expect(await screen.findByText(/couldn't open your gallery/)).toBeOnTheScreen();
});
