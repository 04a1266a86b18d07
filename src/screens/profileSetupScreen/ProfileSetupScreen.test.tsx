import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Adapters, LocationResult } from '@/services/device';
import { apiMock, buildErrorResponse, getRequestBodies } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { buildNewProfile, buildProfile } from '@test/fixtures/users';
import { pressButton, selectRadio } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ProfileSetupScreen } from './ProfileSetupScreen';

const KADIKOY = { lat: 40.99, lng: 29.03 };

async function renderSetup(
  locationResult: LocationResult | Promise<LocationResult> = {
    status: 'success',
    coordinates: KADIKOY,
  },
): Promise<Adapters> {
  const adapters = createTestAdapters({
    location: { getCurrentLocation: jest.fn(async () => locationResult) },
  });
  await renderScreen('ProfileSetup', ProfileSetupScreen, { adapters, profile: buildNewProfile() });
  return adapters;
}

async function submitAndGetUpdate(): Promise<unknown> {
  await pressButton('Start exploring');
  await waitFor(() => expect(apiMock.history.patch).toHaveLength(1));
  return getRequestBodies('patch', '/profile')[0];
}

beforeEach(() => {
  apiMock.onPatch('/profile').reply(200, buildProfile());
});

test('explains the location before the system prompt', async () => {
  const adapters = await renderSetup();

  expect(screen.getByText(/Approximate is enough/)).toBeOnTheScreen();
  expect(adapters.location.getCurrentLocation).not.toHaveBeenCalled();
});

test('saves the trimmed name with the located home and its district', async () => {
  await renderSetup();
  await fireEvent.changeText(screen.getByLabelText('Display name'), ' Ada K. ');
  await pressButton('Use my location');

  expect(await submitAndGetUpdate()).toEqual({
    displayName: 'Ada K.',
    homeLat: 40.99,
    homeLng: 29.03,
    areaName: 'Kadıköy',
  });
});

test('keeps the point when the suggested district is corrected', async () => {
  await renderSetup();
  await pressButton('Use my location');

  await selectRadio('Üsküdar');

  expect(await submitAndGetUpdate()).toMatchObject({ homeLat: 40.99, areaName: 'Üsküdar' });
});

test.each(['denied', 'unavailable'] as const)(
  'shows the city picker when location is %s',
  async (status) => {
    await renderSetup({ status });

    await pressButton('Use my location');

    expect(await screen.findByLabelText('City or district')).toBeOnTheScreen();
  },
);

test('offers the location again from the picker', async () => {
  await renderSetup();
  await pressButton('Choose my area instead');

  await pressButton('Use my location');

  expect(await submitAndGetUpdate()).toMatchObject({ areaName: 'Kadıköy' });
});

test('ignores a position that arrives after the user opened the picker', async () => {
  const { promise, resolve } = Promise.withResolvers<LocationResult>();
  await renderSetup(promise);
  await pressButton('Use my location');
  await pressButton('Choose my area instead');

  await act(async () => resolve({ status: 'success', coordinates: KADIKOY }));

  expect(screen.queryByText('Kadıköy')).not.toBeOnTheScreen();
});

test('uploads a picked avatar and saves its path', async () => {
  apiMock.onPost('/media').reply(201, { url: '/media/avatar.jpg' });
  await renderSetup();
  await pressButton('Use my location');
  await pressButton('Add a profile photo');
  await pressButton('Take a photo');

  expect(await submitAndGetUpdate()).toMatchObject({ avatarUrl: '/media/avatar.jpg' });
});

test.each(['', 'A', ' A ', 'A'.repeat(41)])('refuses the name "%s"', async (displayName) => {
  await renderSetup();
  await fireEvent.changeText(screen.getByLabelText('Display name'), displayName);

  await pressButton('Start exploring');

  expect(await screen.findByText('Use 2 to 40 characters.')).toBeOnTheScreen();
});

test('requires an area', async () => {
  await renderSetup();

  await pressButton('Start exploring');

  expect(await screen.findByText(/Choose your area so we can/)).toBeOnTheScreen();
});

test('explains a name that the server refuses for contact details', async () => {
  apiMock.onPatch('/profile').reply(422, buildErrorResponse('CONTACT_DETAILS_NOT_ALLOWED'));
  await renderSetup();
  await pressButton('Use my location');

  await pressButton('Start exploring');

  expect(await screen.findByText(/Leave out phone numbers/)).toBeOnTheScreen();
});
