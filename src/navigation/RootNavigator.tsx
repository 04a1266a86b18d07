import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { ProfileLoadingScreen } from '@/screens/profileLoadingScreen/ProfileLoadingScreen';
import { useOwnProfileQuery } from '@/services/queries/profileQueries';
import { useSessionStore } from '@/store/sessionStore';

import { EntryNavigator } from './EntryNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { useListingDeepLink } from './useListingDeepLink';

/** Selects the navigator from the session and the profile. */
export function RootNavigator(): ReactElement | null {
  const isRestoringCache = useIsRestoring();
  const hasToken = useSessionStore((state) => state.token !== null);
  const isBanned = useSessionStore((state) => state.ban !== null);
  const hasSession = hasToken && !isBanned;
  const profileQuery = useOwnProfileQuery();
  const profile = profileQuery.data;

  useListingDeepLink({ canOpen: hasSession && profile?.isNew === false });

  useEffect(() => {
    if (!isRestoringCache) SplashScreen.hide();
  }, [isRestoringCache]);

  function renderNavigator(): ReactElement {
    if (isBanned) return <EntryNavigator routeName="Banned" />;
    if (!hasToken) return <EntryNavigator routeName="Welcome" />;
    if (!profile) return <ProfileLoadingScreen query={profileQuery} />;
    if (profile.isNew) return <EntryNavigator routeName="ProfileSetup" />;
    return <SignedInNavigator />;
  }

  if (isRestoringCache) return null;

  // The key removes open sheets and dialogs in the same render as the session that they depend on.
  return <OverlayProvider key={String(hasSession)}>{renderNavigator()}</OverlayProvider>;
}
