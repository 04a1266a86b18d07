export interface SystemService {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Sets the color scheme of system views (keyboard, pickers) and of React Native's `useColorScheme`. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
}
