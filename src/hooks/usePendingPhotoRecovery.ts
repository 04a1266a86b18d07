import { useEffect } from 'react';

import { MAX_LISTING_PHOTO_COUNT } from '@/constants/photos';
import { navigationRef } from '@/navigation/navigationRef';
import { useAdapters, type PhotoService } from '@/services/device';
import {
  createListingDraft,
  findListingDraft,
  useListingDraftStore,
} from '@/store/listingDraftStore';
import { createNewPhoto } from '@/store/listingPhotoStore';

async function recoverPendingPhotos(photoService: PhotoService): Promise<void> {
  await useListingDraftStore.persist.rehydrate();
  const { openDraftId, saveDraft } = useListingDraftStore.getState();
  useListingDraftStore.setState({ openDraftId: null });
  const pendingPhotos = await photoService.getPendingPhotos();
  if (openDraftId === null || pendingPhotos.length === 0) return;

  const draft = findListingDraft(openDraftId) ?? createListingDraft(openDraftId);
  const photos = [...draft.photos];
  for (const pendingPhoto of pendingPhotos.slice(0, MAX_LISTING_PHOTO_COUNT - photos.length)) {
    const fileName = await photoService.storePhoto(pendingPhoto).catch(() => null);
    if (fileName !== null) photos.push(createNewPhoto(fileName));
  }
  saveDraft({ ...draft, photos });
  navigationRef.navigate('CreateListing', { draftId: draft.id });
}

/**
 * Android may destroy the app while the camera or the gallery is open. On the next start, this
 * adds the photos that were picked to the draft that was open, and opens it again.
 */
export function usePendingPhotoRecovery(): void {
  const { photos: photoService } = useAdapters();

  useEffect(() => {
    void recoverPendingPhotos(photoService);
  }, [photoService]);
}
