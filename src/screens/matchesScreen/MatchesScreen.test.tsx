import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import type { MatchPublic } from '@/services/apis/schema.generated';
import { apiMock, replyNever } from '@test/apiMock';
import { buildMatch, buildMatchPage } from '@test/fixtures/matching';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { MatchesScreen } from './MatchesScreen';

const MATCH_PATH = '/matches/listing-tent/listing-chair';

async function renderMatches(matches: MatchPublic[]): Promise<void> {
  apiMock.onGet('/matches').reply(200, buildMatchPage(matches));
  await renderScreen('Matches', MatchesScreen);
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/matches').reply(replyNever);

  await renderScreen('Matches', MatchesScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet('/matches').timeout();

  await renderScreen('Matches', MatchesScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen('Matches', MatchesScreen);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('explains matches when there are none', async () => {
  await renderMatches([]);

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test.each([
  ['mutual_favorites', "You saved each other's items"],
  ['viewer_favorite', 'Elif would swap for Sports'],
  ['neighbor_favorite', 'Elif saved your item'],
] as const)('gives the reason for a match of kind %s', async (kind, expectedReason) => {
  await renderMatches([buildMatch({ kind })]);

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});

test('opens Make offer with both items', async () => {
  await renderMatches([buildMatch()]);

  await pressButton('Make offer');

  expect(getCurrentRoute()).toEqual({
    name: 'MakeOffer',
    params: { listingId: 'listing-chair', offeredListingIds: ['listing-tent'] },
  });
});

test("opens the neighbor's listing", async () => {
  await renderMatches([buildMatch()]);

  await pressButton(/Blue reading chair/);

  expect(getCurrentRoute()).toEqual({
    name: 'ListingDetail',
    params: { listingId: 'listing-chair' },
  });
});

test('drops a dismissed match', async () => {
  apiMock.onDelete(MATCH_PATH).reply(204);
  await renderMatches([buildMatch()]);
  await pressButton('Dismiss match');
  apiMock.onGet('/matches').reply(200, buildMatchPage([]));

  await pressButton('Dismiss');

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test('sends nothing when the dismissal is cancelled', async () => {
  await renderMatches([buildMatch()]);
  await pressButton('Dismiss match');

  await pressButton('Cancel');

  expect(apiMock.history.delete).toEqual([]);
});

test('reports a failed dismissal', async () => {
  apiMock.onDelete(MATCH_PATH).networkError();
  await renderMatches([buildMatch()]);
  await pressButton('Dismiss match');

  await pressButton('Dismiss');

  expect(await screen.findByText(/couldn't reach Komshu/)).toBeOnTheScreen();
});
