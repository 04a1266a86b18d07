import { Platform } from 'react-native';

// AsyncStorage uses localStorage, which tabs share. Each tab stands for one phone, with its own
// cache, drafts and settings, so that two accounts can swap side by side.
if (Platform.OS === 'web') {
  Object.defineProperty(window, 'localStorage', { value: window.sessionStorage });
}
