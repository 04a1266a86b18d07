import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { navigationRef } from '@/navigation/navigationRef';
import type { Adapters } from '@/services/device';
import { useSessionStore } from '@/store/sessionStore';
import { TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '@/theme/layout';
import { apiMock, buildErrorResponse } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { buildNewProfile, buildProfile, PROFILE_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute } from '@test/render';
import { SAFE_AREA_METRICS } from '@test/TestProviders';

import { App } from './App';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove: () => {} }),
}));
jest.mock('@react-navigation/stack', () => ({
  createStackNavigator: () => jest.requireActual('@test/TestStack').TestStack,
}));

const LISTING_ID = '0b6f3c1e-52a4-4d0b-9a57-3f1c2e7d8a90';

async function startApp({ storedToken }: { storedToken: string | null }): Promise<Adapters> {
  const adapters = createTestAdapters();
  jest.mocked(adapters.tokenStorage.getToken).mockResolvedValue(storedToken);
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App adapters={adapters} />
    </SafeAreaProvider>,
  );
  return adapters;
}

function waitForRoute(name: string): Promise<void> {
  return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

beforeEach(() => {
  jest.mocked(getLinkingURL).mockReturnValue(null);
  apiMock.onGet('/profile').reply(200, buildProfile());
});

test('starts on Welcome without a stored token', async () => {
  await startApp({ storedToken: null });

  await waitForRoute('Welcome');
});

test('starts on Discover for a returning user', async () => {
  await startApp({ storedToken: 'token' });

  await waitForRoute('Discover');
});

test('resumes Profile setup when it was not saved', async () => {
  apiMock.onGet('/profile').reply(200, buildNewProfile());

  await startApp({ storedToken: 'token' });

  await waitForRoute('ProfileSetup');
});

test('returns to Welcome when the stored token has expired', async () => {
  apiMock.onGet('/profile').reply(401, buildErrorResponse('UNAUTHENTICATED'));

  await startApp({ storedToken: 'token' });

  await waitForRoute('Welcome');
});

test('shows Banned to a banned user', async () => {
  apiMock.onGet('/profile').reply(403, buildErrorResponse('USER_BANNED'));

  await startApp({ storedToken: 'token' });

  await waitForRoute('Banned');
});

test('never applies a theme other than the stored one', async () => {
  const storedPreferences = { state: { theme: 'dark', locale: 'tr' }, version: 0 };
  await AsyncStorage.setItem('komshu.preferences', JSON.stringify(storedPreferences));

  const adapters = await startApp({ storedToken: null });

  await screen.findByText('Google ile devam et');
  expect(jest.mocked(adapters.system.setColorScheme).mock.calls).toEqual([['dark']]);
});

test('deletes the data export of an earlier run', async () => {
  const adapters = await startApp({ storedToken: null });

  await waitForRoute('Welcome');
  expect(adapters.share.deleteSharedFiles).toHaveBeenCalled();
});

test('opens a deep link after the sign-in', async () => {
  jest.mocked(getLinkingURL).mockReturnValue(`komshu://listings/${LISTING_ID}`);
  apiMock.onPost('/auth/google').reply(200, { token: 'token', userId: PROFILE_ID, isNew: false });
  await startApp({ storedToken: null });

  await pressButton('Continue with Google');

  await waitForRoute('ListingDetail');
  expect(getCurrentRoute().params).toEqual({ listingId: LISTING_ID });
});

describe('the tab bar', () => {
  test.each(['Offers, 2 new', 'Chats, 5 new'])('has the badge "%s"', async (name) => {
    apiMock
      .onGet('/profile/unread-counts')
      .reply(200, { pendingOfferCount: 2, unreadMessageCount: 5 });

    await startApp({ storedToken: 'token' });

    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  });

  test('keeps toasts above its center button', async () => {
    await startApp({ storedToken: 'token' });

    await waitForRoute('Discover');

    expect(screen.getByTestId('toast-area')).toHaveStyle({
      bottom: SAFE_AREA_METRICS.insets.bottom + TAB_BAR_HEIGHT + TAB_BAR_OVERHANG,
    });
  });

  test('starts a listing from the center button', async () => {
    await startApp({ storedToken: 'token' });

    await pressButton('List an item');

    await waitForRoute('CreateListing');
  });
});

describe('the end of a session', () => {
  test('returns to Welcome from a screen that both navigators have', async () => {
    await startApp({ storedToken: 'token' });
    await waitForRoute('Discover');
    await act(() => navigationRef.navigate('AccountDeletion'));

    await act(() => useSessionStore.getState().endSession());

    await waitForRoute('Welcome');
  });

  test('closes an open dialog', async () => {
    await startApp({ storedToken: 'token' });
    await waitForRoute('Discover');
    await act(() => navigationRef.navigate('Settings'));
    await pressButton('Sign out');

    await act(() => useSessionStore.getState().endSession());

    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  });
});
