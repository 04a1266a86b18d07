import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The dev server runs on the machine that serves the bundle. */
export function getApiUrl(): string {
  if (Platform.OS === 'web') {
    // Each Playwright worker stores the address of its own server.
    return sessionStorage.getItem('komshu.dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  }
  const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${metroHostname}:${API_PORT}`;
}
