import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/store/sessionStore';
import { apiMock } from '@test/apiMock';
import { pressButton } from '@test/interactions';
import { renderScreen, TEST_SESSION_TOKEN } from '@test/render';

import { AccountDeletionScreen } from './AccountDeletionScreen';

beforeEach(async () => {
  await renderScreen('AccountDeletion', AccountDeletionScreen);
  await pressButton('Delete my account');
});

test('names the consequences in the confirmation', async () => {
  expect(await screen.findByText(/listings and photos will be erased/)).toBeOnTheScreen();
});

test('deletes nothing when the confirmation is canceled', async () => {
  await pressButton('Cancel');

  expect(apiMock.history.delete).toEqual([]);
});

test('ends the session once the account is deleted', async () => {
  apiMock.onDelete('/profile').reply(204);

  await pressButton('Delete permanently');

  await screen.findByText('Your account has been deleted');
  expect(useSessionStore.getState().token).toBeNull();
});

test('keeps the session when the deletion fails', async () => {
  apiMock.onDelete('/profile').networkError();

  await pressButton('Delete permanently');

  await screen.findByText(/couldn't reach Komshu/);
  expect(useSessionStore.getState().token).toBe(TEST_SESSION_TOKEN);
});
