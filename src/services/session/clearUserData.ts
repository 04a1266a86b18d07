import { queryClient } from '@/services/queries/queryClient';
import { persistOptions } from '@/services/queries/queryPersistence';
import { useChatStore } from '@/store/chatStore';
import { useDiscoverStore } from '@/store/discoverStore';
import { useFavoritesStore } from '@/store/favoritesStore';
import { useListingDraftStore } from '@/store/listingDraftStore';
import { useOfferStore } from '@/store/offerStore';

/** Removes from the device everything that belongs to the user whose session ended. */
export async function clearUserData(): Promise<void> {
  queryClient.clear();
  useChatStore.setState(useChatStore.getInitialState());
  useListingDraftStore.setState(useListingDraftStore.getInitialState());
  useOfferStore.setState(useOfferStore.getInitialState());
  useDiscoverStore.setState(useDiscoverStore.getInitialState());
  useFavoritesStore.setState(useFavoritesStore.getInitialState());
  await persistOptions.persister.removeClient();
}
