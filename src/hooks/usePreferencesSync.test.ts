import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queries/queryClient';
import { usePreferencesStore } from '@/store/preferencesStore';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { renderHookWithProviders } from '@test/render';

import { usePreferencesSync } from './usePreferencesSync';

function waitForMutations(): Promise<void> {
  return waitFor(() => expect(queryClient.isMutating()).toBe(0));
}

beforeEach(() => {
  apiMock.onPatch('/profile').reply(200);
});

test('saves a changed language to the profile', async () => {
  await renderHookWithProviders(usePreferencesSync);

  await act(() => usePreferencesStore.setState({ locale: 'tr' }));

  await waitForMutations();
  expect(getRequestBodies('patch', '/profile')).toEqual([{ locale: 'tr', theme: 'light' }]);
});

test('sends nothing when the profile already matches', async () => {
  await renderHookWithProviders(usePreferencesSync);

  await waitForMutations();
  expect(apiMock.history.patch).toEqual([]);
});

test('saves an offline change when the connection returns', async () => {
  onlineManager.setOnline(false);
  usePreferencesStore.setState({ theme: 'dark' });
  await renderHookWithProviders(usePreferencesSync);

  await act(() => onlineManager.setOnline(true));

  await waitForMutations();
  expect(getRequestBodies('patch', '/profile')).toEqual([{ locale: 'en', theme: 'dark' }]);
});
