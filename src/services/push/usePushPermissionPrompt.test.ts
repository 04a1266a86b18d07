import { waitFor } from '@testing-library/react-native';

import type { PushPermissionStatus } from '@/services/device';
import { renderHookWithProviders } from '@test/render';

import { usePushPermissionPrompt } from './usePushPermissionPrompt';

async function renderPrompt(initialStatus: PushPermissionStatus, isRequestedByUser = false) {
  const { result, adapters } = await renderHookWithProviders(() =>
    usePushPermissionPrompt({ isRequestedByUser }),
  );
  const push = jest.mocked(adapters.push);
  push.getPermissionStatus.mockResolvedValueOnce(initialStatus);
  return { promptForPermission: result.current, push };
}

test('registers the device once the permission is granted', async () => {
  const { promptForPermission, push } = await renderPrompt('undetermined');

  expect(await promptForPermission()).toBe(true);
  await waitFor(() => expect(push.register).toHaveBeenCalled());
});

test('does not prompt again after a denial', async () => {
  const { promptForPermission, push } = await renderPrompt('denied');

  expect(await promptForPermission()).toBe(false);
  expect(push.requestPermission).not.toHaveBeenCalled();
});

test('resolves to false when the prompt fails', async () => {
  const { promptForPermission, push } = await renderPrompt('undetermined');
  push.requestPermission.mockRejectedValue(new Error('No activity'));

  expect(await promptForPermission()).toBe(false);
});

test.each([
  { isRequestedByUser: false, expectedCount: 1 },
  { isRequestedByUser: true, expectedCount: 2 },
])('repeats a refused prompt only on request: %j', async ({ isRequestedByUser, expectedCount }) => {
  const { promptForPermission, push } = await renderPrompt('undetermined', isRequestedByUser);
  push.getPermissionStatus.mockResolvedValue('undetermined');
  push.requestPermission.mockResolvedValue('undetermined');

  await promptForPermission();
  await promptForPermission();

  expect(push.requestPermission).toHaveBeenCalledTimes(expectedCount);
});
