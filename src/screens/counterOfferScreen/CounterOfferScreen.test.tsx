import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  apiMock,
  buildErrorResponse,
  buildPage,
  getRequestBodies,
  replyNever,
} from '@test/apiMock';
import { buildOffer, buildOfferCandidate, buildSentOffer } from '@test/fixtures/offers';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { CounterOfferScreen } from './CounterOfferScreen';

const CANDIDATES_URL = '/offers/offer-1/counter-offer-candidates';
const COUNTER_OFFER_URL = '/offers/offer-1/counter-offer';

function renderCounterOffer(): Promise<unknown> {
  return renderScreen('CounterOffer', CounterOfferScreen, { params: { offerId: 'offer-1' } });
}

async function sendCounterOfferForTent(): Promise<void> {
  await renderCounterOffer();
  await selectRadio('Tent');
  await pressButton('Send counter-offer');
}

beforeEach(() => {
  apiMock.onGet('/offers/offer-1').reply(200, buildOffer());
  apiMock
    .onGet(CANDIDATES_URL)
    .reply(200, buildPage([buildOfferCandidate({ id: 'listing-tent', title: 'Tent' })]));
  apiMock
    .onPost(COUNTER_OFFER_URL)
    .reply(201, buildSentOffer({ id: 'offer-2', conversationId: 'conversation-2' }));
});

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/offers/offer-1').reply(replyNever);

  await renderCounterOffer();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry when the items fail to load', async () => {
  apiMock.onGet(CANDIDATES_URL).reply(500, buildErrorResponse('INTERNAL_ERROR'));

  await renderCounterOffer();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when the sender has nothing else', async () => {
  apiMock.onGet(CANDIDATES_URL).reply(200, buildPage([]));

  await renderCounterOffer();

  expect(await screen.findByText('Elif has no other items to swap right now.')).toBeOnTheScreen();
});

test('sending without a choice shows an error', async () => {
  await renderCounterOffer();

  await pressButton('Send counter-offer');

  expect(await screen.findByText('Choose one item.')).toBeOnTheScreen();
});

test('sends the chosen item', async () => {
  await sendCounterOfferForTent();

  await waitFor(() =>
    expect(getRequestBodies('post', COUNTER_OFFER_URL)).toMatchObject([
      { listingId: 'listing-tent' },
    ]),
  );
});

test('opens the chat of the counter-offer', async () => {
  await sendCounterOfferForTent();

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Chat',
      params: { conversationId: 'conversation-2' },
    }),
  );
});

test('warns while offline that the form cannot be sent', async () => {
  await renderCounterOffer();
  await selectRadio('Tent');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText("You're offline. Reconnect to send this.")).toBeOnTheScreen();
});

test('shows a refusal', async () => {
  apiMock.onPost(COUNTER_OFFER_URL).reply(409, buildErrorResponse('OFFER_EXISTS'));

  await sendCounterOfferForTent();

  expect(
    await screen.findByText('You already have a pending offer on this item.'),
  ).toBeOnTheScreen();
});

test('a failure keeps the choice', async () => {
  apiMock.onPost(COUNTER_OFFER_URL).networkError();

  await sendCounterOfferForTent();

  await screen.findByText(/We couldn't reach Komshu/);
  expect(screen.getByRole('radio', { name: 'Tent' })).toBeChecked();
});
