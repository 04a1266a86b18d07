import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import type { OfferPublic } from '@/services/apis/schema.generated';
import { useOfferStore } from '@/store/offerStore';
import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import {
  buildOffer,
  buildRequest,
  buildSentOffer,
  NEIGHBOR_SKATEBOARD,
  REMOVED_LISTING,
} from '@test/fixtures/offers';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { OffersScreen } from './OffersScreen';

async function renderOffers(offers: OfferPublic[]): Promise<void> {
  apiMock
    .onGet('/offers')
    .reply(({ params }) => [
      200,
      buildPage(offers.filter(({ direction }) => direction === params.direction)),
    ]);
  await renderWithProviders(<OffersScreen />);
}

function saveSkateboardDraft(): void {
  useOfferStore.getState().saveDraft({
    clientId: 'client-1',
    listing: NEIGHBOR_SKATEBOARD,
    values: { offeredListingIds: [], message: 'Hello' },
  });
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/offers').reply(replyNever);

  await renderWithProviders(<OffersScreen />);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the offers after an error', async () => {
  apiMock.onGet('/offers').replyOnce(500, buildErrorResponse('INTERNAL_ERROR'));
  await renderOffers([buildOffer()]);

  await pressButton('Retry');

  expect(await screen.findByText('Skateboard')).toBeOnTheScreen();
});

test('says so when offline without cached offers', async () => {
  onlineManager.setOnline(false);

  await renderOffers([]);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('the empty Received tab leads to a new listing', async () => {
  await renderOffers([]);

  await pressButton('List an item');

  expect(getCurrentRoute().name).toBe('CreateListing');
});

test('a received offer shows its items, counterpart, status and remaining time', async () => {
  await renderOffers([buildOffer()]);

  expect(await screen.findByRole('button', { name: /Elif A\./ })).toHaveTextContent(
    /Pending.*Skateboard.*for your Bonsai.*12 days left/,
  );
});

test.each([
  ['the offered item', buildOffer({ offeredListings: [REMOVED_LISTING] }), 'Removed listing'],
  ['the own item', buildOffer({ listing: REMOVED_LISTING }), 'for a removed listing'],
  [
    'one of two offered items',
    buildOffer({ offeredListings: [REMOVED_LISTING, NEIGHBOR_SKATEBOARD] }),
    'Skateboard + 1 more',
  ],
  [
    'a free item',
    buildRequest({ listing: { ...REMOVED_LISTING, mode: 'donation' } }),
    'Removed listing',
  ],
])('describes an offer after a moderator removed %s', async (_name, offer, expectedText) => {
  await renderOffers([offer]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the Received tab counts the pending offers', async () => {
  apiMock
    .onGet('/profile/unread-counts')
    .reply(200, { unreadMessageCount: 0, pendingOfferCount: 2 });

  await renderOffers([]);

  expect(await screen.findByRole('radio', { name: 'Received 2' })).toBeOnTheScreen();
});

test('a tap on an offer opens its chat', async () => {
  await renderOffers([buildOffer()]);

  await pressButton(/Skateboard/);

  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { conversationId: 'conversation-1' } });
});

test('accepting an offer opens its chat', async () => {
  apiMock.onGet('/offers/offer-1').reply(200, buildOffer());
  apiMock.onPost('/offers/offer-1/accept').reply(200, buildOffer({ status: 'accepted' }));
  await renderOffers([buildOffer()]);

  await pressButton('Accept');
  await pressButton('Accept offer');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Chat'));
});

test('several requests for one listing are one row that opens them', async () => {
  await renderOffers([buildRequest({ competingOfferCount: 11 })]);

  await pressButton(/12 requests/);

  expect(getCurrentRoute()).toEqual({
    name: 'ListingOffers',
    params: { listingId: 'listing-stool' },
  });
});

test('a sent pending offer can be withdrawn', async () => {
  await renderOffers([buildSentOffer()]);

  await selectRadio('Sent');

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
});

test('a draft under Sent reopens Make offer', async () => {
  saveSkateboardDraft();
  await renderOffers([]);
  await selectRadio('Sent');

  await pressButton('Continue');

  expect(getCurrentRoute()).toEqual({
    name: 'MakeOffer',
    params: { listingId: 'listing-skateboard' },
  });
});

test('a draft replaces the empty state of Sent', async () => {
  saveSkateboardDraft();
  await renderOffers([]);

  await selectRadio('Sent');

  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  expect(screen.queryByText('Nothing sent yet')).not.toBeOnTheScreen();
});

test('a draft is discarded after a confirmation', async () => {
  saveSkateboardDraft();
  await renderOffers([]);
  await selectRadio('Sent');

  await pressButton('Discard');
  await pressButton('Discard');

  expect(useOfferStore.getState().drafts).toEqual([]);
});
