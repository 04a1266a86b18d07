import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { connectQueryManagers } from './connectQueryManagers';

function changeAppState(appState: AppStateStatus): void {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  (listener as (appState: AppStateStatus) => void)(appState);
}

beforeEach(connectQueryManagers);

test.each([
  { isConnected: false, isOnline: false },
  { isConnected: null, isOnline: true },
])('isConnected=$isConnected sets isOnline=$isOnline', ({ isConnected, isOnline }) => {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(onlineManager.isOnline()).toBe(isOnline);
});

test('is not focused in the background', () => {
  changeAppState('background');

  expect(focusManager.isFocused()).toBe(false);
});

test('reads the network state again on returning to the foreground', () => {
  changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
