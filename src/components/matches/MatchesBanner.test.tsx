import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildMatch, buildMatchPage } from '@test/fixtures/matching';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { MatchesBanner } from './MatchesBanner';

test('counts the matches on all pages', async () => {
  apiMock.onGet('/matches').reply(200, buildMatchPage([buildMatch()], 25));

  await renderWithProviders(<MatchesBanner />);

  expect(await screen.findByText(/^25 matches/)).toBeOnTheScreen();
});

test('leads to Matches even when there are none', async () => {
  apiMock.onGet('/matches').reply(200, buildMatchPage([]));
  await renderWithProviders(<MatchesBanner />);

  await pressButton(/^Matches/);

  expect(getCurrentRoute().name).toBe('Matches');
});
