import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import type { SavedSearchPublic } from '@/services/apis/schema.generated';
import { useDiscoverStore } from '@/store/discoverStore';
import { apiMock, buildPage, replyNever } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { buildSavedSearch } from '@test/fixtures/matching';
import { buildProfile } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { SavedSearchesScreen } from './SavedSearchesScreen';

function mockSearches(searches: SavedSearchPublic[]): void {
  apiMock.onGet('/saved-searches').reply(200, buildPage(searches));
}

async function renderSearches(searches: SavedSearchPublic[]): Promise<void> {
  mockSearches(searches);
  await renderScreen('SavedSearches', SavedSearchesScreen);
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/saved-searches').reply(replyNever);

  await renderScreen('SavedSearches', SavedSearchesScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet('/saved-searches').timeout();

  await renderScreen('SavedSearches', SavedSearchesScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen('SavedSearches', SavedSearchesScreen);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('shows the categories, mode and area under the text', async () => {
  await renderSearches([buildSavedSearch({ mode: 'donation', category: ['sports', 'toys'] })]);

  expect(await screen.findByText('Sports, Toys · Free · Within 5 km of Üsküdar')).toBeOnTheScreen();
});

test('names a search without filters', async () => {
  await renderSearches([buildSavedSearch({ q: '' })]);

  expect(await screen.findByText('Everything nearby')).toBeOnTheScreen();
});

test('a search opens Discover', async () => {
  await renderSearches([buildSavedSearch({ category: ['sports'] })]);

  await pressButton(/^“tent”/);

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Discover' } });
});

test('a search applies its filters and area', async () => {
  await renderSearches([buildSavedSearch({ category: ['sports'] })]);

  await pressButton(/^“tent”/);

  expect(useDiscoverStore.getState()).toMatchObject({
    filters: { radiusKm: 5, categories: ['sports'], mode: null, searchText: 'tent' },
    areaOverride: { area: { areaName: 'Üsküdar' } },
  });
});

test('runs a search that was saved at home without an area override', async () => {
  const { lat, lng } = buildSavedSearch();
  mockSearches([buildSavedSearch()]);
  const profile = buildProfile({ homeLat: lat, homeLng: lng });
  await renderScreen('SavedSearches', SavedSearchesScreen, { profile });

  await pressButton(/^“tent”/);

  expect(useDiscoverStore.getState().areaOverride).toBeNull();
});

test('is empty after the only search is deleted', async () => {
  apiMock.onDelete('/saved-searches/search-1').reply(204);
  await renderSearches([buildSavedSearch()]);
  await pressButton('Delete search: “tent”');
  mockSearches([]);

  await pressButton('Delete');

  expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
});

test('reports a failed deletion', async () => {
  apiMock.onDelete('/saved-searches/search-1').networkError();
  await renderSearches([buildSavedSearch()]);
  await pressButton('Delete search: “tent”');

  await pressButton('Delete');

  expect(await screen.findByText(/couldn't reach Komshu/)).toBeOnTheScreen();
});

test('says that alerts are off without the notification permission', async () => {
  const adapters = createTestAdapters();
  jest.mocked(adapters.push.getPermissionStatus).mockResolvedValue('denied');
  mockSearches([buildSavedSearch()]);

  await renderScreen('SavedSearches', SavedSearchesScreen, { adapters });

  expect(await screen.findByText(/^Allow notifications/)).toBeOnTheScreen();
});

test('leads to Settings when the alerts toggle is off', async () => {
  mockSearches([buildSavedSearch()]);
  const profile = buildProfile({ pushAlerts: false });
  await renderScreen('SavedSearches', SavedSearchesScreen, { profile });

  await pressButton(/^Alerts are off/);

  expect(getCurrentRoute().name).toBe('Settings');
});
