import { useEffect, useEffectEvent } from 'react';

import { useUpdateSettingsMutation } from '@/services/mutations/profileMutations';
import { useProfile } from '@/services/queries/profileQueries';
import { usePreferencesStore, type Preferences } from '@/store/preferencesStore';

import { useIsOnline } from './useIsOnline';

/** Saves the device's language and theme to the profile. Pushes, mail and AI drafts use its locale. */
export function usePreferencesSync(): void {
  const profile = useProfile();
  const locale = usePreferencesStore((state) => state.locale);
  const theme = usePreferencesStore((state) => state.theme);
  const isOnline = useIsOnline();
  const settingsMutation = useUpdateSettingsMutation();

  // A change of the profile must not rerun the effect: a rollback would repeat the request forever.
  const savePreferences = useEffectEvent((preferences: Preferences) => {
    if (preferences.locale !== profile.locale || preferences.theme !== profile.theme) {
      settingsMutation.mutate(preferences);
    }
  });

  useEffect(() => {
    if (isOnline) savePreferences({ locale, theme });
  }, [isOnline, locale, theme]);
}
