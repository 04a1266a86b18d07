import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import type { OwnListing, ProfilePublic } from '@/services/apis/schema.generated';
import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import { buildOwnListing, buildOwnListingPage } from '@test/fixtures/listings';
import { buildProfile, buildReview, buildUserSummary, PROFILE_ID } from '@test/fixtures/users';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { MyProfileScreen } from './MyProfileScreen';

function mockListings(listings: OwnListing[]): void {
  apiMock.onGet('/profile/listings').reply(({ params }) => {
    const matchingListings = listings.filter(
      ({ status }) => !params.status || status === params.status,
    );
    return [200, buildOwnListingPage(matchingListings)];
  });
}

async function renderProfile(profile: ProfilePublic = buildProfile()): Promise<void> {
  apiMock.onGet('/profile').reply(200, profile);
  await renderWithProviders(<MyProfileScreen />, { profile });
}

beforeEach(() => mockListings([]));

test('shows the rating, the swaps and the reused items', async () => {
  await renderProfile();

  for (const text of ['4.8', '12 reviews', '14', '19']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows no average before the first review', async () => {
  await renderProfile(buildProfile({ ratingAvg: null, ratingCount: 0 }));

  expect(screen.getByText('no reviews')).toBeOnTheScreen();
});

test('shows a rating that arrived since the profile was cached', async () => {
  apiMock.onGet('/profile').reply(200, buildProfile({ ratingCount: 13 }));

  await renderWithProviders(<MyProfileScreen />);

  expect(await screen.findByText('13 reviews')).toBeOnTheScreen();
});

test('shows a skeleton while the listings load', async () => {
  apiMock.onGet('/profile/listings').reply(replyNever);

  await renderProfile();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('loads the listings on Retry after an error', async () => {
  apiMock.onGet('/profile/listings').reply(500, buildErrorResponse('INTERNAL_ERROR'));
  await renderProfile();
  await screen.findByText("We couldn't load this");
  mockListings([buildOwnListing()]);

  await pressButton('Retry');

  expect(await screen.findByText('Blue reading chair')).toBeOnTheScreen();
});

test('shows the cached profile offline', async () => {
  onlineManager.setOnline(false);

  await renderProfile();

  expect(screen.getByText('Deniz Ö.')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('invites the first listing', async () => {
  await renderProfile();

  await pressButton('List an item');

  expect(getCurrentRoute().name).toBe('CreateListing');
});

test('filters the listings by status', async () => {
  mockListings([
    buildOwnListing(),
    buildOwnListing({ id: 'tent', title: 'Tent', status: 'reserved' }),
  ]);
  await renderProfile();

  await selectRadio('Reserved 1');

  expect(await screen.findByText('Tent')).toBeOnTheScreen();
  expect(screen.queryByText('Blue reading chair')).not.toBeOnTheScreen();
});

test('gives the reason of a rejected listing', async () => {
  mockListings([buildOwnListing({ status: 'rejected', moderationReason: 'phone_number' })]);

  await renderProfile();

  expect(await screen.findByText(/phone number/)).toBeOnTheScreen();
});

test('counts the pending offers on a donation as requests', async () => {
  mockListings([buildOwnListing({ mode: 'donation', pendingOfferCount: 3 })]);

  await renderProfile();

  expect(await screen.findByText('3 requests')).toBeOnTheScreen();
});

test('opens a listing', async () => {
  mockListings([buildOwnListing({ id: 'chair' })]);
  await renderProfile();

  await pressButton(/Blue reading chair/);

  expect(getCurrentRoute()).toEqual({ name: 'ListingDetail', params: { listingId: 'chair' } });
});

test('shows the review of a deleted account without its name', async () => {
  const review = buildReview({ author: buildUserSummary({ displayName: null, isDeleted: true }) });
  apiMock.onGet(`/users/${PROFILE_ID}/reviews`).reply(200, buildPage([review]));
  await renderProfile();

  await selectRadio('Reviews');

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test('invites a new name after a moderator removed it', async () => {
  await renderProfile(buildProfile({ displayName: null }));

  await pressButton(/Choose a new one/);

  expect(getCurrentRoute().name).toBe('EditProfile');
});

test('gives a moderator the Admin queue', async () => {
  await renderProfile(buildProfile({ role: 'moderator' }));

  await pressButton(/Admin queue/);

  expect(getCurrentRoute().name).toBe('AdminQueue');
});

test('hides the Admin queue from other users', async () => {
  await renderProfile();

  expect(screen.queryByText('Admin queue')).not.toBeOnTheScreen();
});

test.each([
  ['Edit profile', 'EditProfile'],
  ['Settings', 'Settings'],
  ['Favorites', 'Favorites'],
  ['Saved searches', 'SavedSearches'],
])('opens %s', async (label, routeName) => {
  await renderProfile();

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(routeName);
});
