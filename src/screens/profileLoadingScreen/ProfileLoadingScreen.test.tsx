import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { useOwnProfileQuery } from '@/services/queries/profileQueries';
import { useSessionStore } from '@/store/sessionStore';
import { apiMock, buildErrorResponse, replyNever } from '@test/apiMock';
import { renderWithProviders, TEST_SESSION_TOKEN } from '@test/render';

import { ProfileLoadingScreen } from './ProfileLoadingScreen';

function ConnectedScreen(): ReactElement {
  return <ProfileLoadingScreen query={useOwnProfileQuery()} />;
}

async function renderWithoutCachedProfile(): Promise<void> {
  useSessionStore.getState().startSession(TEST_SESSION_TOKEN);
  await renderWithProviders(<ConnectedScreen />, { profile: null });
}

test('shows a loading indicator while the profile is requested', async () => {
  apiMock.onGet('/profile').reply(replyNever);

  await renderWithoutCachedProfile();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('requests the profile again on Retry', async () => {
  apiMock.onGet('/profile').reply(500, buildErrorResponse('INTERNAL_ERROR'));
  await renderWithoutCachedProfile();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(apiMock.history.get).toHaveLength(2);
});

test('offers to sign out when the profile cannot be loaded', async () => {
  apiMock.onGet('/profile').reply(500, buildErrorResponse('INTERNAL_ERROR'));
  await renderWithoutCachedProfile();

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

test('says so when the device is offline', async () => {
  onlineManager.setOnline(false);

  await renderWithoutCachedProfile();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
