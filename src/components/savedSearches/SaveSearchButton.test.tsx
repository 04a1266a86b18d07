import { screen, waitFor } from '@testing-library/react-native';

import type { SavedSearchPublic } from '@/services/apis/schema.generated';
import type { Adapters } from '@/services/device';
import { DEFAULT_FILTERS } from '@/store/discoverStore';
import { apiMock, buildErrorResponse, buildPage, getRequestBodies } from '@test/apiMock';
import { buildSavedSearch } from '@test/fixtures/matching';
import { buildProfile } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { SaveSearchButton } from './SaveSearchButton';

const PATH = '/saved-searches';
const SEARCH = buildSavedSearch();
const ORIGIN = { lat: SEARCH.lat, lng: SEARCH.lng, areaName: SEARCH.areaName };
const FILTERS = { ...DEFAULT_FILTERS, radiusKm: 5, searchText: 'tent ' };

type RenderOptions = { searches?: SavedSearchPublic[]; pushAlerts?: boolean };

async function renderButton({
  searches = [],
  pushAlerts = true,
}: RenderOptions = {}): Promise<Adapters> {
  apiMock.onGet(PATH).reply(200, buildPage(searches));
  apiMock.onPost(PATH).reply(201, SEARCH);
  const { adapters } = await renderWithProviders(
    <SaveSearchButton filters={FILTERS} origin={ORIGIN} />,
    { profile: buildProfile({ pushAlerts }) },
  );
  return adapters;
}

test("saves Discover's filters and area", async () => {
  await renderButton();

  await pressButton('Save this search');

  await screen.findByText(/^Saved\./);
  expect(getRequestBodies('post', PATH)).toEqual([
    { ...ORIGIN, radius: 5, category: [], mode: null, q: 'tent' },
  ]);
});

test('asks for the notification permission', async () => {
  const { push } = await renderButton();
  jest.mocked(push.getPermissionStatus).mockResolvedValue('undetermined');

  await pressButton('Save this search');

  await waitFor(() => expect(push.requestPermission).toHaveBeenCalled());
});

test('says that alerts are off when the permission is denied', async () => {
  const { push } = await renderButton();
  jest.mocked(push.getPermissionStatus).mockResolvedValue('denied');

  await pressButton('Save this search');

  expect(await screen.findByText('Saved, but alerts are off')).toBeOnTheScreen();
});

test('opens the system settings for a denied permission', async () => {
  const { push, system } = await renderButton();
  jest.mocked(push.getPermissionStatus).mockResolvedValue('denied');
  await pressButton('Save this search');

  await pressButton('Open Settings');

  await waitFor(() => expect(system.openSettings).toHaveBeenCalled());
});

test("opens the app's Settings when the alerts toggle is off", async () => {
  await renderButton({ pushAlerts: false });
  await pressButton('Save this search');

  await pressButton('Open Settings');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Settings'));
});

test('leads to the saved searches when the limit is reached', async () => {
  await renderButton();
  apiMock.onPost(PATH).reply(409, buildErrorResponse('SAVED_SEARCH_LIMIT_REACHED'));
  await pressButton('Save this search');

  await pressButton('See saved searches');

  await waitFor(() => expect(getCurrentRoute().name).toBe('SavedSearches'));
});

test('reports a failed save', async () => {
  await renderButton();
  apiMock.onPost(PATH).networkError();

  await pressButton('Save this search');

  expect(await screen.findByText(/couldn't reach Komshu/)).toBeOnTheScreen();
});

test('leads to the saved searches when this one is among them', async () => {
  await renderButton({ searches: [SEARCH] });

  await pressButton('Search saved');

  expect(getCurrentRoute().name).toBe('SavedSearches');
});
