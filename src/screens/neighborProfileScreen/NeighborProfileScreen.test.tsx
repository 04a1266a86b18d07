import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import { buildListingCard } from '@test/fixtures/listings';
import { buildReview, buildUser, NEIGHBOR_ID, PROFILE_ID } from '@test/fixtures/users';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { NeighborProfileScreen } from './NeighborProfileScreen';

const USER_PATH = `/users/${NEIGHBOR_ID}`;

async function renderNeighbor(): Promise<void> {
  await renderScreen('NeighborProfile', NeighborProfileScreen, { params: { userId: NEIGHBOR_ID } });
}

async function openBlockDialog(): Promise<void> {
  await renderNeighbor();
  await pressButton('More');
  await pressButton('Block');
}

beforeEach(() => {
  apiMock.onGet(USER_PATH).reply(200, buildUser());
  apiMock.onGet(`${USER_PATH}/listings`).reply(200, buildPage([buildListingCard()]));
});

test('shows the rating, the swap count and the month of joining', async () => {
  await renderNeighbor();

  for (const text of ['4.9', '23', 'Joined June 2025']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('shows the active listings', async () => {
  await renderNeighbor();

  expect(await screen.findByText('Blue reading chair')).toBeOnTheScreen();
});

test('says when nothing is listed', async () => {
  apiMock.onGet(`${USER_PATH}/listings`).reply(200, buildPage([]));

  await renderNeighbor();

  expect(await screen.findByText('Nothing listed right now')).toBeOnTheScreen();
});

test('shows the reviews', async () => {
  apiMock
    .onGet(`${USER_PATH}/reviews`)
    .reply(200, buildPage([buildReview({ comment: 'On time.' })]));
  await renderNeighbor();

  await selectRadio('Reviews');

  expect(await screen.findByText('On time.')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  apiMock.onGet(USER_PATH).reply(replyNever);

  await renderNeighbor();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet(USER_PATH).networkError();

  await renderNeighbor();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when offline', async () => {
  onlineManager.setOnline(false);

  await renderNeighbor();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('says when the account is gone', async () => {
  apiMock.onGet(USER_PATH).reply(404, buildErrorResponse('USER_NOT_FOUND'));

  await renderNeighbor();

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});

test('opens a report about the user', async () => {
  await renderNeighbor();
  await pressButton('More');

  await pressButton('Report');

  expect(getCurrentRoute()).toEqual({
    name: 'Report',
    params: { targetType: 'user', targetId: NEIGHBOR_ID },
  });
});

test('shows the blocked state after a confirmed block', async () => {
  apiMock.onPut(`${USER_PATH}/block`).reply(204);
  await openBlockDialog();
  apiMock.onGet(USER_PATH).reply(200, buildUser({ isBlocked: true }));

  await pressButton('Block');

  expect(await screen.findByText('You blocked this neighbor')).toBeOnTheScreen();
});

test('blocks nobody when the dialog is canceled', async () => {
  await openBlockDialog();

  await pressButton('Cancel');

  expect(apiMock.history.put).toEqual([]);
});

test("offers neither Report nor Block on the viewer's own profile", async () => {
  apiMock.onGet(USER_PATH).reply(200, buildUser({ id: PROFILE_ID }));

  await renderNeighbor();

  await screen.findByText('Elif A.');
  expect(screen.queryByRole('button', { name: 'More' })).not.toBeOnTheScreen();
});
