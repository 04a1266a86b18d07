import { act, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { useOfferStore } from '@/store/offerStore';
import { apiMock, buildPage } from '@test/apiMock';
import { buildOffer } from '@test/fixtures/offers';
import { getCurrentRoute, renderHookWithProviders } from '@test/render';

import { useReviewPrompt } from './useReviewPrompt';

function mockReviewableOffers(...offerIds: string[]): void {
  const offers = offerIds.map((id) => buildOffer({ id, status: 'completed', canReview: true }));
  apiMock.onGet('/profile/reviewable-offers').reply(200, buildPage(offers));
}

function waitForReviewOf(offerId: string): Promise<void> {
  return waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Review', params: { offerId } }));
}

test('opens Review for an offer that completed while the user was away', async () => {
  mockReviewableOffers('offer-1');

  await renderHookWithProviders(useReviewPrompt);

  await waitForReviewOf('offer-1');
});

test('skips an offer for which it has prompted before', async () => {
  useOfferStore.getState().markReviewPrompted('offer-1');
  mockReviewableOffers('offer-1', 'offer-2');

  await renderHookWithProviders(useReviewPrompt);

  await waitForReviewOf('offer-2');
});

test('prompts for a second offer after the first Review closes', async () => {
  mockReviewableOffers('offer-1', 'offer-2');
  await renderHookWithProviders(useReviewPrompt);
  await waitForReviewOf('offer-1');

  await act(() => navigationRef.goBack());

  await waitForReviewOf('offer-2');
});

test('does not interrupt a form', async () => {
  mockReviewableOffers();
  await renderHookWithProviders(useReviewPrompt);
  await act(() => navigationRef.navigate('CreateListing'));
  mockReviewableOffers('offer-1');

  await act(() => queryClient.refetchQueries({ queryKey: queryKeys.offers.awaitingReview }));

  expect(getCurrentRoute().name).toBe('CreateListing');
});
