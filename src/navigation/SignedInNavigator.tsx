import type { ReactElement } from 'react';

import { AboutScreen } from '@/screens/aboutScreen/AboutScreen';
import { AccountDeletionScreen } from '@/screens/accountDeletionScreen/AccountDeletionScreen';
import { AdminQueueScreen } from '@/screens/adminQueueScreen/AdminQueueScreen';
import { AppSettingsScreen } from '@/screens/appSettingsScreen/AppSettingsScreen';
import { BlockedUsersScreen } from '@/screens/blockedUsersScreen/BlockedUsersScreen';
import { ChatScreen } from '@/screens/chatScreen/ChatScreen';
import { CounterOfferScreen } from '@/screens/counterOfferScreen/CounterOfferScreen';
import { CreateListingScreen } from '@/screens/createListingScreen/CreateListingScreen';
import { EditListingScreen } from '@/screens/editListingScreen/EditListingScreen';
import { EditProfileScreen } from '@/screens/editProfileScreen/EditProfileScreen';
import { FavoritesScreen } from '@/screens/favoritesScreen/FavoritesScreen';
import { HelpScreen } from '@/screens/helpScreen/HelpScreen';
import { ListingDetailScreen } from '@/screens/listingDetailScreen/ListingDetailScreen';
import { ListingOffersScreen } from '@/screens/listingOffersScreen/ListingOffersScreen';
import { MakeOfferScreen } from '@/screens/makeOfferScreen/MakeOfferScreen';
import { MatchesScreen } from '@/screens/matchesScreen/MatchesScreen';
import { ModerationHistoryScreen } from '@/screens/moderationHistoryScreen/ModerationHistoryScreen';
import { NeighborProfileScreen } from '@/screens/neighborProfileScreen/NeighborProfileScreen';
import { PhotoViewerScreen } from '@/screens/photoViewerScreen/PhotoViewerScreen';
import { PrivacyScreen } from '@/screens/privacyScreen/PrivacyScreen';
import { ProposeMeetupScreen } from '@/screens/proposeMeetupScreen/ProposeMeetupScreen';
import { ReportScreen } from '@/screens/reportScreen/ReportScreen';
import { ReviewScreen } from '@/screens/reviewScreen/ReviewScreen';
import { SavedSearchesScreen } from '@/screens/savedSearchesScreen/SavedSearchesScreen';
import { TermsScreen } from '@/screens/termsScreen/TermsScreen';

import { SignedInEffects } from './SignedInEffects';
import { SignedInTabs } from './SignedInTabs';
import { Stack } from './Stack';
import { useStackOptions } from './useStackOptions';

export function SignedInNavigator(): ReactElement {
  const stackOptions = useStackOptions();

  return (
    <>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={SignedInTabs} />
        <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
        <Stack.Screen name="ListingOffers" component={ListingOffersScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="NeighborProfile" component={NeighborProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="EditListing" component={EditListingScreen} />
        <Stack.Screen name="Settings" component={AppSettingsScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Matches" component={MatchesScreen} />
        <Stack.Screen name="SavedSearches" component={SavedSearchesScreen} />
        <Stack.Screen name="AdminQueue" component={AdminQueueScreen} />
        <Stack.Screen name="ModerationHistory" component={ModerationHistoryScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="CreateListing" component={CreateListingScreen} />
          <Stack.Screen name="MakeOffer" component={MakeOfferScreen} />
          <Stack.Screen name="CounterOffer" component={CounterOfferScreen} />
          <Stack.Screen name="ProposeMeetup" component={ProposeMeetupScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
        </Stack.Group>
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
      </Stack.Navigator>
      <SignedInEffects />
    </>
  );
}
