import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '@/i18n/translate';

type ThemePreference = 'light' | 'dark' | 'system';

export type Preferences = { theme: ThemePreference; locale: Locale };

type PreferencesState = Preferences & {
  hasPromptedForPush: boolean;
  updatePreferences: (changes: Partial<Preferences>) => void;
};

function getDeviceLocale(): Locale {
  return getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en';
}

/** Settings of this device. They outlive a sign-out, so that Welcome keeps the chosen language. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      theme: 'system',
      locale: getDeviceLocale(),
      hasPromptedForPush: false,
      updatePreferences: (changes) => set(changes),
    }),
    {
      name: 'komshu.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      // `useAppStartup` awaits the rehydration behind the splash screen.
      skipHydration: true,
    },
  ),
);
