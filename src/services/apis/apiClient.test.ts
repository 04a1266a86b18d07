import { onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '@/store/sessionStore';
import { apiMock, buildErrorResponse } from '@test/apiMock';

import { apiClient } from './apiClient';
import { resolveMediaUrl } from './mediaUrl';

function getFailure(): Promise<unknown> {
  return apiClient.get('/profile').catch((error: unknown) => error);
}

beforeEach(() => useSessionStore.getState().startSession('first-token'));

test('sends the session token as a Bearer header', async () => {
  apiMock.onGet('/profile').reply(200);

  await apiClient.get('/profile');

  expect(apiMock.history.get[0]?.headers).toMatchObject({ Authorization: 'Bearer first-token' });
});

test('repeats a list parameter without brackets', () => {
  const uri = apiClient.getUri({ url: '/listings', params: { category: ['books', 'toys'] } });

  expect(uri).toBe('https://api.example.com/listings?category=books&category=toys');
});

test("rejects with the server's code", async () => {
  apiMock.onGet('/profile').reply(409, buildErrorResponse('OFFER_EXISTS'));

  expect(await getFailure()).toMatchObject({ code: 'OFFER_EXISTS', status: 409 });
});

test.each([
  ["a proxy's error page", '<html>Bad gateway</html>'],
  ['a code newer than the app', { code: 'ADDED_LATER', message: '' }],
  ['an empty body', undefined],
])('rejects with UNKNOWN for %s', async (_description, body) => {
  apiMock.onGet('/profile').reply(502, body);

  expect(await getFailure()).toMatchObject({ code: 'UNKNOWN', status: 502 });
});

test('rejects without sending while offline', async () => {
  onlineManager.setOnline(false);

  expect(await getFailure()).toMatchObject({ code: 'OFFLINE' });
  expect(apiMock.history.get).toEqual([]);
});

test('ends the session on a 401', async () => {
  apiMock.onGet('/profile').reply(401, buildErrorResponse('UNAUTHENTICATED'));

  await getFailure();

  expect(useSessionStore.getState().token).toBeNull();
});

test('keeps the session on a 401 for a previous token', async () => {
  apiMock.onGet('/profile').reply(() => {
    useSessionStore.getState().startSession('second-token');
    return [401, buildErrorResponse('UNAUTHENTICATED')];
  });

  await getFailure();

  expect(useSessionStore.getState().token).toBe('second-token');
});

test('records a ban and keeps the token', async () => {
  apiMock.onGet('/profile').reply(403, { ...buildErrorResponse('USER_BANNED'), banReason: 'spam' });

  await getFailure();

  expect(useSessionStore.getState()).toMatchObject({
    token: 'first-token',
    ban: { reason: 'spam' },
  });
});

test.each([
  ['/media/photo.jpg', 'https://api.example.com/media/photo.jpg'],
  ['file:///photos/photo.jpg', 'file:///photos/photo.jpg'],
])('resolveMediaUrl maps %s to %s', (pathOrUri, expectedUrl) => {
  expect(resolveMediaUrl(pathOrUri)).toBe(expectedUrl);
});
