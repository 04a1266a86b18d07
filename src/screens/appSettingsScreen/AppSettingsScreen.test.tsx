import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Adapters, PushPermissionStatus } from '@/services/device';
import { useSessionStore } from '@/store/sessionStore';
import { apiMock, getRequestBodies, replyNever } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { AppSettingsScreen } from './AppSettingsScreen';

async function renderSettings(pushPermission: PushPermissionStatus = 'granted'): Promise<Adapters> {
  const adapters = createTestAdapters();
  jest.mocked(adapters.push.getPermissionStatus).mockResolvedValue(pushPermission);
  await renderScreen('Settings', AppSettingsScreen, { adapters });
  return adapters;
}

async function signOut(): Promise<void> {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

function waitForSessionEnd(): Promise<void> {
  return waitFor(() => expect(useSessionStore.getState().token).toBeNull());
}

test('applies the theme to system views at once', async () => {
  const adapters = await renderSettings();

  await selectRadio('Dark');

  expect(adapters.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('applies the language at once', async () => {
  await renderSettings();

  await selectRadio('Türkçe');

  expect(screen.getByText('Ayarlar')).toBeOnTheScreen();
});

describe('notifications', () => {
  test.each([
    ['Offers', 'pushOffers'],
    ['Messages', 'pushMessages'],
    ['Matches and saved searches', 'pushAlerts'],
  ])('the toggle %s saves %s', async (name, field) => {
    apiMock.onPatch('/profile').reply(200);
    await renderSettings();

    await userEvent.press(screen.getByRole('switch', { name }));

    expect(getRequestBodies('patch', '/profile')).toEqual([{ [field]: false }]);
  });

  test('a toggle changes before the server replies', async () => {
    apiMock.onPatch('/profile').reply(replyNever);
    await renderSettings();

    await userEvent.press(screen.getByRole('switch', { name: 'Offers' }));

    expect(await screen.findByRole('switch', { name: 'Offers', checked: false })).toBeOnTheScreen();
  });

  test('a toggle reverts when the request fails', async () => {
    apiMock.onPatch('/profile').networkError();
    await renderSettings();

    await userEvent.press(screen.getByRole('switch', { name: 'Offers' }));

    await screen.findByText(/couldn't reach Komshu/);
    expect(await screen.findByRole('switch', { name: 'Offers', checked: true })).toBeOnTheScreen();
  });

  test('a denied permission links to the system settings', async () => {
    const adapters = await renderSettings('denied');

    await pressButton('Open Settings');

    expect(adapters.system.openSettings).toHaveBeenCalled();
  });

  test('an undetermined permission can be requested', async () => {
    const adapters = await renderSettings('undetermined');

    await pressButton('Turn on');

    expect(adapters.push.requestPermission).toHaveBeenCalled();
  });
});

describe('data download', () => {
  test('shares the export as one JSON file', async () => {
    apiMock.onGet('/profile/export').reply(200, { listings: [] });
    const adapters = await renderSettings();

    await pressButton('Download my data');

    expect(adapters.share.shareJsonFile).toHaveBeenCalledWith({
      fileName: 'komshu-data.json',
      content: '{\n  "listings": []\n}',
    });
  });

  test('reports a failure', async () => {
    apiMock.onGet('/profile/export').timeout();
    await renderSettings();

    await pressButton('Download my data');

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  beforeEach(() => {
    apiMock.onPost('/auth/sign-out').reply(204);
  });

  test('revokes the push token', async () => {
    const adapters = await renderSettings();

    await signOut();
    await waitForSessionEnd();

    expect(adapters.push.unregister).toHaveBeenCalled();
  });

  test('revokes the session', async () => {
    await renderSettings();

    await signOut();
    await waitForSessionEnd();

    expect(apiMock.history.post).toMatchObject([{ url: '/auth/sign-out' }]);
  });

  test('ends the session offline too', async () => {
    onlineManager.setOnline(false);
    await renderSettings();

    await signOut();

    await waitForSessionEnd();
  });
});

test.each([
  ['Blocked people', 'BlockedUsers'],
  ['Help', 'Help'],
  ['Terms of Use', 'Terms'],
  ['Privacy Policy', 'Privacy'],
  ['About', 'About'],
  ['Delete account', 'AccountDeletion'],
])('opens %s', async (label, routeName) => {
  await renderSettings();

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(routeName);
});
