import { useChatStore } from '@/store/chatStore';
import { useDiscoverStore } from '@/store/discoverStore';
import { useFavoritesStore } from '@/store/favoritesStore';
import { useListingDraftStore } from '@/store/listingDraftStore';
import { useOfferStore } from '@/store/offerStore';
import { useUserDataStore } from '@/store/userDataStore';

/** Resets every store that holds a user's data. */
export function clearUserData(): void {
  useUserDataStore.setState(useUserDataStore.getInitialState());
  useChatStore.setState(useChatStore.getInitialState());
  useListingDraftStore.setState(useListingDraftStore.getInitialState());
  useOfferStore.setState(useOfferStore.getInitialState());
  useDiscoverStore.setState(useDiscoverStore.getInitialState());
  useFavoritesStore.setState(useFavoritesStore.getInitialState());
}
