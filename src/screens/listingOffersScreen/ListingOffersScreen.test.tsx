import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import { buildOffer, buildRequest } from '@test/fixtures/offers';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ListingOffersScreen } from './ListingOffersScreen';

const request = buildRequest({ competingOfferCount: 11, message: 'I can collect it today.' });

function renderListingOffers(): Promise<unknown> {
  return renderScreen('ListingOffers', ListingOffersScreen, {
    params: { listingId: 'listing-stool' },
  });
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/offers').reply(replyNever);

  await renderListingOffers();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet('/offers').reply(500, buildErrorResponse('INTERNAL_ERROR'));

  await renderListingOffers();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when nobody is waiting', async () => {
  apiMock.onGet('/offers').reply(200, buildPage([]));

  await renderListingOffers();

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('the title counts the requests of every page', async () => {
  apiMock.onGet('/offers').reply(200, buildPage([request]));

  await renderListingOffers();

  expect(await screen.findByRole('heading', { name: '12 requests' })).toBeOnTheScreen();
});

test('a request shows the rating, the age and the message', async () => {
  apiMock.onGet('/offers').reply(200, buildPage([request]));

  await renderListingOffers();

  expect(await screen.findByRole('button', { name: /Elif A\./ })).toHaveTextContent(
    /4\.9.*2 d ago.*I can collect it today\./,
  );
});

test('a swap offer shows what is offered', async () => {
  apiMock.onGet('/offers').reply(200, buildPage([buildOffer()]));

  await renderListingOffers();

  expect(await screen.findByText('Skateboard')).toBeOnTheScreen();
});

test('Accept says how many other requests will be declined', async () => {
  apiMock.onGet('/offers').reply(200, buildPage([request]));
  apiMock.onGet('/offers/offer-1').reply(200, request);
  await renderListingOffers();

  await pressButton('Accept');

  expect(await screen.findByText(/11 other requests will be declined\./)).toBeOnTheScreen();
});
