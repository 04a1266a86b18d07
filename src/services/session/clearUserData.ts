import { queryClient } from '@/services/queries/queryClient';
import { persistOptions } from '@/services/queries/queryPersistence';
import { useListingDraftStore } from '@/store/listingDraftStore';
import { useDiscoverStore } from '@/store/discoverStore';

/** Removes from the device everything that belongs to the user whose session ended. */
export async function clearUserData(): Promise<void> {
  queryClient.clear();
  useListingDraftStore.setState(useListingDraftStore.getInitialState());
  useDiscoverStore.setState(useDiscoverStore.getInitialState());
  await persistOptions.persister.removeClient();
}
