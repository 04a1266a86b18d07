import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ListingPublic, OfferCandidate } from '@/services/apis/schema.generated';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { findOfferDraft, useOfferStore } from '@/store/offerStore';
import {
  apiMock,
  buildErrorResponse,
  buildPage,
  getRequestBodies,
  replyNever,
} from '@test/apiMock';
import { buildListing } from '@test/fixtures/listings';
import { buildOfferCandidate, buildSentOffer } from '@test/fixtures/offers';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { MakeOfferScreen } from './MakeOfferScreen';

type Scenario = {
  listing?: ListingPublic;
  candidates?: OfferCandidate[];
  offeredListingIds?: string[];
};

const LISTING_ID = 'listing-chair';

function renderMakeOffer({
  listing = buildListing(),
  candidates = [buildOfferCandidate()],
  offeredListingIds,
}: Scenario = {}): ReturnType<typeof renderScreen> {
  apiMock.onGet(`/listings/${LISTING_ID}`).reply(200, listing);
  apiMock.onGet(`/listings/${LISTING_ID}/offer-candidates`).reply(200, buildPage(candidates));
  return renderScreen('MakeOffer', MakeOfferScreen, {
    params: { listingId: LISTING_ID, offeredListingIds },
  });
}

async function toggleItem(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

async function enterMessage(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Message (optional)'), text);
}

function saveDraft(offeredListingIds: string[]): void {
  useOfferStore.getState().saveDraft({
    clientId: 'client-1',
    listing: buildListing(),
    values: { offeredListingIds, message: 'Saturday?' },
  });
}

beforeEach(() => {
  apiMock.onPost('/offers').reply(201, buildSentOffer());
});

test('shows a skeleton while the listing loads', async () => {
  apiMock.onGet(`/listings/${LISTING_ID}`).reply(replyNever);

  await renderScreen('MakeOffer', MakeOfferScreen, { params: { listingId: LISTING_ID } });

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the listing after an error', async () => {
  apiMock.onGet(`/listings/${LISTING_ID}`).replyOnce(500, buildErrorResponse('INTERNAL_ERROR'));
  await renderMakeOffer();

  await pressButton('Retry');

  expect(await screen.findByText('Blue reading chair')).toBeOnTheScreen();
});

test('sends the selected items and the message', async () => {
  await renderMakeOffer();
  await toggleItem('Bonsai');
  await enterMessage('Saturday?');

  await pressButton('Send offer');

  await waitFor(() =>
    expect(getRequestBodies('post', '/offers')).toMatchObject([
      { listingId: LISTING_ID, offeredListingIds: ['listing-bonsai'], message: 'Saturday?' },
    ]),
  );
});

test('a sent request opens its chat', async () => {
  await renderMakeOffer({ listing: buildListing({ mode: 'donation' }) });

  await pressButton('Send request');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Chat',
      params: { conversationId: 'conversation-1' },
    }),
  );
});

test('a sent offer leads to the notification prompt', async () => {
  const { adapters } = await renderMakeOffer({ listing: buildListing({ mode: 'donation' }) });
  jest.mocked(adapters.push.getPermissionStatus).mockResolvedValue('undetermined');

  await pressButton('Send request');

  await waitFor(() => expect(adapters.push.requestPermission).toHaveBeenCalled());
});

test('a swap without a selected item shows an error', async () => {
  await renderMakeOffer();

  await pressButton('Send offer');

  expect(await screen.findByText('Choose at least one of your items to offer.')).toBeOnTheScreen();
});

test('a sixth item cannot be selected', async () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  const candidates = ids.map((id) => buildOfferCandidate({ id, title: `Item ${id}` }));
  await renderMakeOffer({ candidates, offeredListingIds: ids.slice(0, 5) });

  await toggleItem('Item f');

  expect(screen.getByText('5 of 5 selected')).toBeOnTheScreen();
});

test.each([
  ['Saved by Elif', { isFavoritedByOwner: true }],
  ['Wanted', { isInDesiredCategory: true }],
])('an item is marked "%s"', async (mark, overrides) => {
  await renderMakeOffer({ candidates: [buildOfferCandidate(overrides)] });

  expect(await screen.findByText(mark)).toBeOnTheScreen();
});

test('an item under review cannot be selected', async () => {
  await renderMakeOffer({ candidates: [buildOfferCandidate({ status: 'pending_review' })] });

  expect(await screen.findByRole('checkbox', { name: /Under review/ })).toBeDisabled();
});

test('a user without items can list one for this offer', async () => {
  await renderMakeOffer({ candidates: [] });
  await screen.findByText('Nothing to swap yet');

  await pressButton('List an item');

  expect(getCurrentRoute()).toEqual({ name: 'CreateListing', params: { isForOffer: true } });
});

test('the first item that the user lists is selected', async () => {
  await renderMakeOffer({ candidates: [] });
  await screen.findByText('Nothing to swap yet');

  apiMock
    .onGet(`/listings/${LISTING_ID}/offer-candidates`)
    .reply(200, buildPage([buildOfferCandidate()]));
  await act(() => invalidateQueries(queryKeys.listings.all));

  expect(await screen.findByRole('checkbox', { name: 'Bonsai', checked: true })).toBeOnTheScreen();
});

test('a user with items can list another for this offer', async () => {
  await renderMakeOffer();

  await pressButton('List an item');

  expect(getCurrentRoute()).toEqual({ name: 'CreateListing', params: { isForOffer: true } });
});

test('a reserved listing leads to Discover', async () => {
  await renderMakeOffer({ listing: buildListing({ status: 'reserved' }) });

  await pressButton("See what's nearby");

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Discover' } });
});

test('no offer can be sent on a reserved listing', async () => {
  await renderMakeOffer({ listing: buildListing({ status: 'reserved' }) });

  await screen.findByText('Not available right now');
  expect(screen.queryByRole('button', { name: 'Send offer' })).not.toBeOnTheScreen();
});

test('a listing that already has an offer from the user leads to its chat', async () => {
  const viewerOffer = { id: 'offer-1', conversationId: 'conversation-7', isOfferedToViewer: false };
  await renderMakeOffer({ listing: buildListing({ viewerOffer }) });

  await pressButton('Open the chat');

  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { conversationId: 'conversation-7' } });
});

test('a listing that is offered to the user can still get their own offer', async () => {
  const viewerOffer = { id: 'offer-1', conversationId: 'conversation-7', isOfferedToViewer: true };

  await renderMakeOffer({ listing: buildListing({ viewerOffer }) });

  expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
});

test('an offer sent while offline stays as a draft', async () => {
  await renderMakeOffer();
  await toggleItem('Bonsai');
  await act(() => onlineManager.setOnline(false));

  await pressButton('Send offer');

  await screen.findByText("You're offline");
  expect(findOfferDraft(LISTING_ID)?.values.offeredListingIds).toEqual(['listing-bonsai']);
});

test('a draft is restored and not sent', async () => {
  saveDraft(['listing-bonsai']);

  await renderMakeOffer();

  expect(await screen.findByRole('checkbox', { name: 'Bonsai' })).toBeChecked();
  expect(apiMock.history.post).toEqual([]);
});

test('a draft is sent with its clientId, and without items that are gone', async () => {
  saveDraft(['listing-bonsai', 'listing-removed']);
  await renderMakeOffer();
  await screen.findByText('1 of 5 selected');

  await pressButton('Send offer');

  await waitFor(() =>
    expect(getRequestBodies('post', '/offers')).toMatchObject([
      { clientId: 'client-1', offeredListingIds: ['listing-bonsai'], message: 'Saturday?' },
    ]),
  );
});

test('the draft is deleted once the offer is sent', async () => {
  saveDraft([]);
  await renderMakeOffer({ listing: buildListing({ mode: 'donation' }) });

  await pressButton('Send request');

  await waitFor(() => expect(findOfferDraft(LISTING_ID)).toBeUndefined());
});
