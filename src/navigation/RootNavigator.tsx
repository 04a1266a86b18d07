import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { ProfileLoadingScreen } from '@/screens/profileLoadingScreen/ProfileLoadingScreen';
import { useProfileQuery } from '@/services/queries/profileQueries';
import { useSessionStore } from '@/store/sessionStore';

import { EntryNavigator } from './EntryNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { useListingDeepLink } from './useListingDeepLink';

/** Selects the navigator from the session and the profile. */
export function RootNavigator(): ReactElement | null {
  const isRestoringCache = useIsRestoring();
  const hasToken = useSessionStore((state) => state.token !== null);
  const isBanned = useSessionStore((state) => state.ban !== null);
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;

  useListingDeepLink({ canOpen: hasToken && !isBanned && profile?.isNew === false });

  useEffect(() => {
    if (!isRestoringCache) SplashScreen.hide();
  }, [isRestoringCache]);

  if (isRestoringCache) return null;
  if (isBanned) return <EntryNavigator routeName="Banned" />;
  if (!hasToken) return <EntryNavigator routeName="Welcome" />;
  if (!profile) return <ProfileLoadingScreen query={profileQuery} />;
  if (profile.isNew) return <EntryNavigator routeName="ProfileSetup" />;
  return <SignedInNavigator />;
}
