import { useEffect, type ReactElement } from 'react';

import { AccountDeletionScreen } from '@/screens/accountDeletionScreen/AccountDeletionScreen';
import { BannedScreen } from '@/screens/bannedScreen/BannedScreen';
import { PrivacyScreen } from '@/screens/privacyScreen/PrivacyScreen';
import { ProfileSetupScreen } from '@/screens/profileSetupScreen/ProfileSetupScreen';
import { TermsScreen } from '@/screens/termsScreen/TermsScreen';
import { WelcomeScreen } from '@/screens/welcomeScreen/WelcomeScreen';

import { navigationRef } from './navigationRef';
import { Stack } from './Stack';
import { useStackOptions } from './useStackOptions';

const ENTRY_SCREENS = {
  Welcome: WelcomeScreen,
  ProfileSetup: ProfileSetupScreen,
  Banned: BannedScreen,
};

type EntryNavigatorProps = { routeName: keyof typeof ENTRY_SCREENS };

/** The stack of a user who cannot use the app yet, or any more. */
export function EntryNavigator({ routeName }: EntryNavigatorProps): ReactElement {
  const stackOptions = useStackOptions();

  // React Navigation carries over the open routes that the previous navigator shares with this one.
  useEffect(() => {
    if (navigationRef.getRootState()?.routes[0]?.name !== routeName) {
      navigationRef.resetRoot({ routes: [{ name: routeName }] });
    }
  }, [routeName]);

  return (
    <Stack.Navigator key={routeName} screenOptions={stackOptions}>
      <Stack.Screen name={routeName} component={ENTRY_SCREENS[routeName]} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    </Stack.Navigator>
  );
}
