import { screen, waitFor } from '@testing-library/react-native';

import type { OfferPublic } from '@/services/apis/schema.generated';
import { apiMock, buildErrorResponse, getRequestBodies } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { buildMeetup } from '@test/fixtures/matching';
import {
  buildOffer,
  buildRequest,
  buildSentOffer,
  NEIGHBOR_SKATEBOARD,
  OWN_BONSAI,
  REMOVED_LISTING,
} from '@test/fixtures/offers';
import { NEIGHBOR_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { OfferBanner } from './OfferBanner';

const OFFER_URL = '/offers/offer-1';

function mockOffer(offer: OfferPublic): void {
  apiMock.onGet(OFFER_URL).reply(200, offer);
}

async function renderBanner(offer: OfferPublic, adapters = createTestAdapters()): Promise<void> {
  mockOffer(offer);
  await renderWithProviders(<OfferBanner offerId={offer.id} />, { adapters });
  await screen.findByHintText('Shows the items and more actions');
}

function getActionLabels(): string[] {
  return screen.getAllByRole('button').flatMap((button) => button.props.accessibilityLabel ?? []);
}

test('offers Retry when the offer fails to load', async () => {
  apiMock.onGet(OFFER_URL).reply(500, buildErrorResponse('INTERNAL_ERROR'));

  await renderWithProviders(<OfferBanner offerId="offer-1" />);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe.each<[string, OfferPublic, string, string[]]>([
  [
    'a received offer',
    buildOffer(),
    '12 days left',
    ['Decline', 'Accept', 'Ask for something else'],
  ],
  ['a received request', buildRequest(), '12 days left', ['Decline', 'Accept']],
  ['a sent offer', buildSentOffer(), '12 days left', ['Withdraw']],
  [
    'an accepted swap',
    buildOffer({ status: 'accepted' }),
    'Both items are reserved',
    ['Mark swap complete'],
  ],
  [
    'an accepted request',
    buildRequest({ status: 'accepted' }),
    'The item is reserved',
    ['Mark as handed over'],
  ],
  [
    'a swap that the viewer confirmed',
    buildOffer({ status: 'accepted', completedByTo: true }),
    'Waiting for Elif to confirm',
    ['Cancel swap', 'Report'],
  ],
  [
    'a swap that the counterpart confirmed',
    buildOffer({ status: 'accepted', completedByFrom: true }),
    'Elif confirmed. Your turn!',
    ['Mark swap complete', 'Cancel swap', 'Report'],
  ],
  [
    'a swap still open after 3 days',
    buildOffer({ status: 'accepted', isHandoverOverdue: true }),
    'Still on? Set a time or cancel',
    ['Mark swap complete', 'Cancel swap', 'Report'],
  ],
  [
    'a completed swap',
    buildOffer({ status: 'completed', canReview: true }),
    '2 more things stay in use',
    ['Leave a review'],
  ],
  [
    'a countered offer',
    buildSentOffer({
      status: 'declined',
      closeReason: 'countered',
      counterOfferConversationId: 'conversation-2',
    }),
    'Replaced by a counter-offer.',
    ['View the counter-offer'],
  ],
  [
    'an automatically declined offer',
    buildSentOffer({ status: 'declined', closeReason: 'listing_reserved' }),
    'The item was reserved for someone else.',
    [],
  ],
])('%s', (_name, offer, expectedProgress, expectedActions) => {
  test('shows its progress', async () => {
    await renderBanner(offer);

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  test('shows its actions', async () => {
    await renderBanner(offer);

    expect(getActionLabels()).toEqual(expectedActions);
  });
});

test('an accepted offer names its confirmed meetup', async () => {
  apiMock.onGet(`${OFFER_URL}/meetup`).reply(200, buildMeetup({ status: 'confirmed' }));

  await renderBanner(buildOffer({ status: 'accepted' }));

  expect(await screen.findByText(/^Meetup: .*11:30$/)).toBeOnTheScreen();
});

test('a swap names what the viewer gets', async () => {
  await renderBanner(buildOffer());

  expect(screen.getByText('Skateboard')).toBeOnTheScreen();
});

test('a request names its item', async () => {
  await renderBanner(buildRequest());

  expect(screen.getByText('Wooden stool')).toBeOnTheScreen();
});

test('a request for a listing that a moderator removed says so', async () => {
  await renderBanner(buildRequest({ listing: { ...REMOVED_LISTING, mode: 'donation' } }));

  expect(screen.getByText('Removed listing')).toBeOnTheScreen();
});

test('the sheet names an item that a moderator removed', async () => {
  await renderBanner(buildOffer({ status: 'completed', offeredListings: [REMOVED_LISTING] }));

  await pressButton(/Completed/);

  expect(await screen.findByText('Removed listing')).toBeOnTheScreen();
});

describe('Accept', () => {
  const editedOffer = buildOffer({
    offeredListings: [{ ...NEIGHBOR_SKATEBOARD, title: 'Cracked skateboard', version: 2 }],
  });

  test('confirms the items as they are now', async () => {
    await renderBanner(buildOffer());
    mockOffer(editedOffer);

    await pressButton('Accept');

    expect(await screen.findByLabelText('Swap with Elif?')).toHaveTextContent(
      /You getCracked skateboardYou giveBonsai/,
    );
  });

  test.each([
    [0, /Any other offers involving these items will close\.$/],
    [2, /Any other offers involving these items will close, including 2 you received\.$/],
  ])(
    'warns that other offers close, with competingOfferCount=%i',
    async (competingOfferCount, expectedText) => {
      await renderBanner(buildOffer({ competingOfferCount }));

      await pressButton('Accept');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('mentions no other requests for the only request', async () => {
    await renderBanner(buildRequest());

    await pressButton('Accept');

    expect(
      await screen.findByText('Wooden stool will be reserved until you meet.'),
    ).toBeOnTheScreen();
  });

  test('sends the versions that the user confirmed', async () => {
    apiMock.onPost(`${OFFER_URL}/accept`).reply(200, editedOffer);
    await renderBanner(editedOffer);

    await pressButton('Accept');
    await pressButton('Accept offer');

    expect(getRequestBodies('post', `${OFFER_URL}/accept`)).toEqual([
      { listingVersions: { 'listing-bonsai': 1, 'listing-skateboard': 2 } },
    ]);
  });

  test('leads to the notification prompt', async () => {
    const adapters = createTestAdapters();
    jest.mocked(adapters.push.getPermissionStatus).mockResolvedValue('undetermined');
    apiMock.onPost(`${OFFER_URL}/accept`).reply(200, buildOffer({ status: 'accepted' }));
    await renderBanner(buildOffer(), adapters);

    await pressButton('Accept');
    await pressButton('Accept offer');

    await waitFor(() => expect(adapters.push.requestPermission).toHaveBeenCalled());
  });

  test('explains that a paused item prevents it', async () => {
    await renderBanner(
      buildOffer({ offeredListings: [{ ...NEIGHBOR_SKATEBOARD, status: 'paused' }] }),
    );

    await pressButton('Accept');

    expect(
      await screen.findByText("An item in this offer isn't available right now."),
    ).toBeOnTheScreen();
  });

  test('shows a refusal', async () => {
    apiMock.onPost(`${OFFER_URL}/accept`).reply(409, buildErrorResponse('OFFER_ITEMS_CHANGED'));
    await renderBanner(buildOffer());

    await pressButton('Accept');
    await pressButton('Accept offer');

    expect(await screen.findByText(/An item in this offer has changed/)).toBeOnTheScreen();
  });
});

test.each([
  ['Decline', 'Decline', 'decline', buildOffer()],
  ['Withdraw', 'Withdraw', 'withdraw', buildSentOffer()],
  ['Mark swap complete', "Yes, it's done", 'complete', buildOffer({ status: 'accepted' })],
])('%s is sent after a confirmation', async (label, confirmLabel, actionName, offer) => {
  apiMock.onPost().reply(200, offer);
  await renderBanner(offer);

  await pressButton(label);
  await pressButton(confirmLabel);

  expect(apiMock.history.post.map(({ url }) => url)).toEqual([`${OFFER_URL}/${actionName}`]);
});

test('a dismissed confirmation sends nothing', async () => {
  await renderBanner(buildOffer());

  await pressButton('Decline');
  await pressButton('Not now');

  expect(apiMock.history.post).toEqual([]);
});

test('an item in the sheet opens its listing', async () => {
  await renderBanner(buildOffer());

  await pressButton(/12 days left/);
  await pressButton(/Skateboard/);

  expect(getCurrentRoute()).toEqual({
    name: 'ListingDetail',
    params: { listingId: 'listing-skateboard' },
  });
});

test('Report opens the report of the counterpart', async () => {
  await renderBanner(buildOffer({ status: 'accepted', completedByTo: true }));

  await pressButton('Report');

  expect(getCurrentRoute()).toEqual({
    name: 'Report',
    params: { targetType: 'user', targetId: NEIGHBOR_ID },
  });
});

describe('Cancel', () => {
  async function openReasons(offer: OfferPublic): Promise<void> {
    apiMock.onPost(`${OFFER_URL}/cancel`).reply(200, offer);
    await renderBanner(offer);
    await pressButton('Cancel swap');
  }

  test('sends the chosen reason', async () => {
    await openReasons(buildOffer({ status: 'accepted', isHandoverOverdue: true }));

    await pressButton("They didn't show up");
    await pressButton('Cancel swap');

    expect(getRequestBodies('post', `${OFFER_URL}/cancel`)).toEqual([{ reason: 'no_show' }]);
  });

  test('warns that an unavailable item will be paused', async () => {
    await openReasons(buildOffer({ status: 'accepted', isHandoverOverdue: true }));

    await pressButton('The item is unavailable');

    expect(await screen.findByText(/pause what you were giving/)).toBeOnTheScreen();
  });

  test('omits "never confirmed" once the counterpart has confirmed', async () => {
    await openReasons(buildOffer({ status: 'accepted', completedByFrom: true }));

    await screen.findByText('I changed my mind');
    expect(screen.queryByText(/never confirmed/)).not.toBeOnTheScreen();
  });
});

describe('Ask again', () => {
  const ITEM_IS_BACK = {
    status: 'declined',
    closeReason: 'listing_reserved',
    canAskAgain: true,
  } as const;

  test('sends the same items in one tap', async () => {
    apiMock.onPost('/offers').reply(201, buildSentOffer({ id: 'offer-2' }));
    await renderBanner(buildSentOffer(ITEM_IS_BACK));

    await pressButton('Ask again');

    await waitFor(() =>
      expect(getRequestBodies('post', '/offers')).toMatchObject([
        { listingId: 'listing-skateboard', offeredListingIds: ['listing-bonsai'] },
      ]),
    );
  });

  test('opens Make offer when an offered item is gone', async () => {
    await renderBanner(
      buildSentOffer({
        ...ITEM_IS_BACK,
        offeredListings: [{ ...OWN_BONSAI, status: 'completed' }],
      }),
    );

    await pressButton('Ask again');

    expect(getCurrentRoute().name).toBe('MakeOffer');
  });
});
