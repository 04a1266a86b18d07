import { waitFor } from '@testing-library/react-native';

import { useListingDraftStore } from '@/store/listingDraftStore';
import { createTestAdapters } from '@test/createTestAdapters';
import { buildListingDraft } from '@test/fixtures/listingDrafts';
import { getCurrentRoute, renderHookWithProviders } from '@test/render';

import { usePendingPhotoRecovery } from './usePendingPhotoRecovery';

const DRAFT = buildListingDraft();

async function startWithPendingPhoto(): Promise<void> {
  const adapters = createTestAdapters();
  jest.mocked(adapters.photos.getPendingPhotos).mockResolvedValue([{ uri: 'pending.jpg' }]);
  await renderHookWithProviders(usePendingPhotoRecovery, { adapters });
}

test('adds the pending photo to the draft that was open', async () => {
  useListingDraftStore.setState({ drafts: [DRAFT], openDraftId: DRAFT.id });

  await startWithPendingPhoto();

  await waitFor(() =>
    expect(useListingDraftStore.getState().drafts).toMatchObject([
      { photos: [{ fileName: 'lamp.jpg' }, { fileName: 'photo-1.jpg' }] },
    ]),
  );
});

test('opens a new draft for the first photo of a listing', async () => {
  useListingDraftStore.setState({ openDraftId: 'new-draft' });

  await startWithPendingPhoto();

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'CreateListing', params: { draftId: 'new-draft' } }),
  );
});

test('ignores a photo that was picked for something other than a draft', async () => {
  await startWithPendingPhoto();

  expect(useListingDraftStore.getState().drafts).toEqual([]);
});
