import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useAdapters } from '@/services/device';
import {
  createListingPhotoStore,
  type ListingPhoto,
  type ListingPhotoStore,
} from '@/store/listingPhotoStore';

/** Creates the form's photo store, and resumes its uploads on mount and on reconnection. */
export function useListingPhotoStore(initialPhotos: ListingPhoto[]): ListingPhotoStore {
  const { photos: photoService } = useAdapters();
  const isOnline = useIsOnline();
  const [store] = useState(() => createListingPhotoStore(photoService, initialPhotos));

  useEffect(() => {
    const { photos, uploadPhoto } = store.getState();
    // Offline, each upload fails at once, which gives its tile a retry.
    void Promise.allSettled(photos.map(uploadPhoto));
  }, [store, isOnline]);

  return store;
}
