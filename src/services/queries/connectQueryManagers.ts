import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells TanStack Query when the connection returns and when the app comes to the foreground. */
export function connectQueryManagers(): void {
  // NetInfo's reachability probe contacts a Google host, and only `isConnected` is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports no network change in the background, and a stale offline state blocks requests.
      if (appState === 'active') void NetInfo.refresh();
      setFocused(appState === 'active');
    });
    return () => subscription.remove();
  });
}
