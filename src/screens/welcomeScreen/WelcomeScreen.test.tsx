import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Adapters, GoogleSignInResult } from '@/services/device';
import { useSessionStore } from '@/store/sessionStore';
import { apiMock, buildErrorResponse, getRequestBodies, replyNever } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { getCurrentRoute, renderScreen } from '@test/render';

import { WelcomeScreen } from './WelcomeScreen';

function renderWelcome(adapters?: Adapters): Promise<{ adapters: Adapters }> {
  return renderScreen('Welcome', WelcomeScreen, { adapters, profile: null });
}

function createAdaptersWithGoogleResult(result: GoogleSignInResult): Adapters {
  const adapters = createTestAdapters();
  jest.mocked(adapters.googleSignIn.signIn).mockResolvedValue(result);
  return adapters;
}

function pressSignIn(): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
}

beforeEach(() => {
  apiMock.onPost('/auth/google').reply(200, { token: 'session-token', isNew: true });
});

test('starts the session that the server returns', async () => {
  await renderWelcome();

  await pressSignIn();

  await waitFor(() => expect(useSessionStore.getState().token).toBe('session-token'));
});

test("sends Google's ID token to the server", async () => {
  await renderWelcome();

  await pressSignIn();

  await waitFor(() =>
    expect(getRequestBodies('post', '/auth/google')).toEqual([{ idToken: 'google-id-token' }]),
  );
});

test('keeps the session token in the secure store', async () => {
  const { adapters } = await renderWelcome();

  await pressSignIn();

  await waitFor(() => expect(adapters.tokenStorage.setToken).toHaveBeenCalledWith('session-token'));
});

test('sends nothing when the Google dialog is canceled', async () => {
  await renderWelcome(createAdaptersWithGoogleResult({ status: 'cancelled' }));

  await pressSignIn();

  expect(apiMock.history.post).toEqual([]);
});

test('explains missing Play services', async () => {
  await renderWelcome(
    createAdaptersWithGoogleResult({ status: 'failed', reason: 'play_services_missing' }),
  );

  await pressSignIn();

  expect(await screen.findByText(/needs Google Play services/)).toBeOnTheScreen();
});

test('asks for a retry when the request times out', async () => {
  apiMock.onPost('/auth/google').timeout();
  await renderWelcome();

  await pressSignIn();

  expect(await screen.findByText(/taking too long.*try again/)).toBeOnTheScreen();
});

test('asks for a retry when the server is unreachable', async () => {
  apiMock.onPost('/auth/google').networkError();
  await renderWelcome();

  await pressSignIn();

  expect(await screen.findByText(/couldn't reach Komshu.*try again/)).toBeOnTheScreen();
});

test('ignores a second tap while signing in', async () => {
  apiMock.onPost('/auth/google').reply(replyNever);
  const { adapters } = await renderWelcome();

  await pressSignIn();
  await pressSignIn();

  expect(adapters.googleSignIn.signIn).toHaveBeenCalledTimes(1);
});

test('records the ban when the sign-in is refused for one', async () => {
  apiMock
    .onPost('/auth/google')
    .reply(403, { ...buildErrorResponse('USER_BANNED'), banReason: 'scam' });
  await renderWelcome();

  await pressSignIn();

  await waitFor(() => expect(useSessionStore.getState().ban).toEqual({ reason: 'scam' }));
});

test('switches to Turkish at once', async () => {
  await renderWelcome();

  await userEvent.press(screen.getByRole('radio', { name: 'Türkçe' }));

  expect(screen.getByRole('button', { name: 'Google ile devam et' })).toBeOnTheScreen();
});

test('states the minimum age', async () => {
  await renderWelcome();

  expect(screen.getByText(/18 or older/)).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Terms'],
  ['Privacy Policy', 'Privacy'],
])('links to %s', async (label, routeName) => {
  await renderWelcome();

  await userEvent.press(screen.getByRole('button', { name: label }));

  expect(getCurrentRoute().name).toBe(routeName);
});

test('asks to reconnect while offline', async () => {
  onlineManager.setOnline(false);
  await renderWelcome();

  await pressSignIn();

  expect(await screen.findByText("You're offline. Reconnect to sign in.")).toBeOnTheScreen();
});
