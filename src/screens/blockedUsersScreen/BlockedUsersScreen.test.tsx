import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { apiMock, buildPage, replyNever } from '@test/apiMock';
import { buildUserSummary, NEIGHBOR_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { BlockedUsersScreen } from './BlockedUsersScreen';

const LIST_PATH = '/profile/blocked-users';

async function openUnblockDialog(): Promise<void> {
  apiMock.onGet(LIST_PATH).reply(200, buildPage([buildUserSummary()]));
  await renderScreen('BlockedUsers', BlockedUsersScreen);
  await pressButton('Unblock Elif A.');
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet(LIST_PATH).reply(replyNever);

  await renderScreen('BlockedUsers', BlockedUsersScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet(LIST_PATH).networkError();

  await renderScreen('BlockedUsers', BlockedUsersScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen('BlockedUsers', BlockedUsersScreen);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('is empty after the only person is unblocked', async () => {
  apiMock.onDelete(`/users/${NEIGHBOR_ID}/block`).reply(204);
  await openUnblockDialog();
  apiMock.onGet(LIST_PATH).reply(200, buildPage([]));

  await pressButton('Unblock');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('reports a failed unblock', async () => {
  apiMock.onDelete(`/users/${NEIGHBOR_ID}/block`).networkError();
  await openUnblockDialog();

  await pressButton('Unblock');

  expect(await screen.findByText(/couldn't reach Komshu/)).toBeOnTheScreen();
});
