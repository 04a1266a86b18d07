import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as shortWindow from '@/hooks/useIsShortWindow';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { apiMock, buildErrorResponse, getRequestBodies, replyNever } from '@test/apiMock';
import { buildOffer, buildRequest } from '@test/fixtures/offers';
import { buildProfile, buildReview } from '@test/fixtures/users';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ReviewScreen } from './ReviewScreen';

const COMPLETED = { status: 'completed', canReview: true } as const;

function renderReview(): Promise<unknown> {
  return renderScreen('Review', ReviewScreen, {
    params: { offerId: 'offer-1' },
    profile: buildProfile({ reusedItemCount: 19 }),
  });
}

function mockOffer(offer: OfferPublic): void {
  apiMock.onGet('/offers/offer-1').reply(200, offer);
}

async function fillReview(): Promise<void> {
  await renderReview();
  await selectRadio('4 stars');
  await fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Right on time.');
}

beforeEach(() => {
  mockOffer(buildOffer(COMPLETED));
  apiMock.onPost('/reviews').reply(201, buildReview());
});

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/offers/offer-1').reply(replyNever);

  await renderReview();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet('/offers/offer-1').reply(500, buildErrorResponse('INTERNAL_ERROR'));

  await renderReview();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('counts the items that this swap keeps in use', async () => {
  await renderReview();

  expect(await screen.findByText('2 more things stay in use')).toBeOnTheScreen();
});

test('counts all the items that the user has kept in use', async () => {
  await renderReview();

  expect(await screen.findByText("That makes 19 things you've kept in use.")).toBeOnTheScreen();
});

test('a donation is not called a swap', async () => {
  mockOffer(buildRequest(COMPLETED));

  await renderReview();

  expect(await screen.findByRole('heading', { name: 'Handed over!' })).toBeOnTheScreen();
});

test('sending without stars shows an error', async () => {
  await renderReview();

  await pressButton('Send review');

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
});

test('sends the stars and the comment', async () => {
  await fillReview();

  await pressButton('Send review');

  await waitFor(() =>
    expect(getRequestBodies('post', '/reviews')).toEqual([
      { offerId: 'offer-1', stars: 4, comment: 'Right on time.' },
    ]),
  );
});

test('closes after sending', async () => {
  await fillReview();

  await pressButton('Send review');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('warns while offline that the form cannot be sent', async () => {
  await fillReview();

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText("You're offline. Reconnect to send this.")).toBeOnTheScreen();
});

test('a failure keeps the comment', async () => {
  apiMock.onPost('/reviews').networkError();
  await fillReview();

  await pressButton('Send review');

  await screen.findByText(/We couldn't reach Komshu/);
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Right on time.');
});

test('shows a refusal of contact details under the comment', async () => {
  apiMock.onPost('/reviews').reply(422, buildErrorResponse('CONTACT_DETAILS_NOT_ALLOWED'));
  await fillReview();

  await pressButton('Send review');

  expect(await screen.findByText(/^Leave out phone numbers/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Your review is public/)).not.toBeOnTheScreen();
});

test('repeats a refusal of contact details in a toast in a short window', async () => {
  const useIsShortWindow = jest.spyOn(shortWindow, 'useIsShortWindow').mockReturnValue(true);
  apiMock.onPost('/reviews').reply(422, buildErrorResponse('CONTACT_DETAILS_NOT_ALLOWED'));
  await fillReview();

  await pressButton('Send review');

  await waitFor(() => expect(screen.getAllByText(/^Leave out phone numbers/)).toHaveLength(2));
  useIsShortWindow.mockRestore();
});

test('closing asks before discarding a comment', async () => {
  await fillReview();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an earlier review replaces the form', async () => {
  mockOffer(buildOffer({ status: 'completed', ownReviewStars: 4 }));

  await renderReview();

  expect(await screen.findByRole('img', { name: '4 stars' })).toBeOnTheScreen();
});

test('says so when the review period has ended', async () => {
  mockOffer(buildOffer({ status: 'completed' }));

  await renderReview();

  expect(await screen.findByText('You can no longer leave a review.')).toBeOnTheScreen();
});
