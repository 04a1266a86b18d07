import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildProfile } from '@test/fixtures/users';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { EditProfileScreen } from './EditProfileScreen';

function changeName(displayName: string): Promise<void> {
  return fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
}

async function saveAndClose(): Promise<void> {
  await pressButton('Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
}

beforeEach(async () => {
  apiMock.onPatch('/profile').reply(200, buildProfile({ displayName: 'Ada K.' }));
  const profile = buildProfile({ avatarUrl: '/media/avatar.jpg' });
  await renderScreen('EditProfile', EditProfileScreen, { profile });
});

test('starts from the saved name', () => {
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Deniz Ö.');
});

test('starts from the saved area', () => {
  expect(screen.getByRole('radio', { name: 'Kadıköy' })).toBeChecked();
});

test('puts the saved profile in the cache', async () => {
  await changeName('Ada K.');

  await saveAndClose();

  expect(queryClient.getQueryData(queryKeys.profile)).toMatchObject({ displayName: 'Ada K.' });
});

test('leaves an unchanged avatar out of the update', async () => {
  await saveAndClose();

  expect(getRequestBodies('patch', '/profile')[0]).not.toHaveProperty('avatarUrl');
});

test('removes the avatar', async () => {
  await pressButton('Change profile photo');
  await pressButton('Remove photo');

  await saveAndClose();

  expect(getRequestBodies('patch', '/profile')).toMatchObject([{ avatarUrl: null }]);
});

test('moves home to a typed city', async () => {
  await pressButton('Choose another area');
  await fireEvent.changeText(screen.getByLabelText('City or district'), 'izmir');
  await selectRadio('İzmir');

  await saveAndClose();

  expect(getRequestBodies('patch', '/profile')).toMatchObject([{ areaName: 'İzmir' }]);
});

test('keeps the input when saving fails offline', async () => {
  await changeName('Ada K.');
  await act(() => onlineManager.setOnline(false));

  await pressButton('Save');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ada K.');
});

test('asks before discarding changes', async () => {
  await changeName('Ada K.');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
