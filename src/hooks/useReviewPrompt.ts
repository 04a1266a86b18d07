import { useEffect, useSyncExternalStore } from 'react';

import { navigationRef } from '@/navigation/navigationRef';
import { cacheOffer, useReviewableOffersQuery } from '@/services/queries/offerQueries';
import { useOfferStore } from '@/store/offerStore';

/** The prompt waits until the user has left these forms. */
const FORM_ROUTE_NAMES = [
  'CounterOffer',
  'CreateListing',
  'EditListing',
  'EditProfile',
  'MakeOffer',
  'ProposeMeetup',
  'Report',
  'Review',
];

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function canOpenReview(): boolean {
  const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
  return routeName !== undefined && !FORM_ROUTE_NAMES.includes(routeName);
}

/** Opens the Review screen once for each completed offer, also one that completed while away. */
export function useReviewPrompt(): void {
  const { data: offers } = useReviewableOffersQuery();
  const promptedOfferIds = useOfferStore((state) => state.promptedOfferIds);
  const isAllowed = useSyncExternalStore(subscribeToNavigation, canOpenReview);
  const offer = offers?.find(({ id }) => !promptedOfferIds.includes(id));

  useEffect(() => {
    if (!offer || !isAllowed) return;
    cacheOffer(offer);
    navigationRef.navigate('Review', { offerId: offer.id });
    useOfferStore.getState().markReviewPrompted(offer.id);
  }, [offer, isAllowed]);
}
