import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/overlays/useToast';
import { addFavorite, removeFavorite } from '@/services/apis/favoritesApi';
import { setCachedFavorite, type FavoriteChange } from '@/services/queries/favoriteCache';
import { invalidateQueries, queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

const MUTATION_KEY = ['favorite'];

/** Changes the cache at once. A failure rolls it back, with a toast even if the card is gone. */
export function useFavoriteMutation(): UseMutationResult<void, Error, FavoriteChange> {
  const { showApiError } = useToast();

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Requests of one scope are sent one after the other, so the last tap wins.
    scope: { id: 'favorites' },
    mutationFn: ({ listingId, isFavorite }) =>
      isFavorite ? addFavorite(listingId) : removeFavorite(listingId),
    onMutate: setCachedFavorite,
    onSuccess: (_, change) => {
      // A newer tap is already in the cache, and its mutation follows this one.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      // A refetch that was in flight may have overwritten the optimistic value.
      setCachedFavorite(change);
      void invalidateQueries(queryKeys.listings.favorites, queryKeys.matches.all);
    },
    onError: (error, { listingId, isFavorite }) => {
      setCachedFavorite({ listingId, isFavorite: !isFavorite });
      void invalidateQueries(queryKeys.listings.all);
      showApiError(error);
    },
  });
}
