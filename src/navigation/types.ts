import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { ListingMode, ReportTargetType } from '@/services/apis/schema.generated';

export type TabParamList = {
  Discover: undefined;
  Offers: undefined;
  Chats: undefined;
  MyProfile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Banned: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ListingDetail: { listingId: string };
  PhotoViewer: { photoUrls: string[]; initialIndex: number; isPrivate?: boolean };
  CreateListing: { draftId?: string; mode?: ListingMode; isForOffer?: boolean } | undefined;
  EditListing: { listingId: string };
  MakeOffer: { listingId: string; offeredListingIds?: string[] };
  ListingOffers: { listingId: string };
  CounterOffer: { offerId: string };
  Chat: { conversationId: string };
  Review: { offerId: string };
  ProposeMeetup: { offerId: string };
  NeighborProfile: { userId: string };
  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  Help: undefined;
  Terms: undefined;
  Privacy: undefined;
  About: undefined;
  AccountDeletion: undefined;
  Favorites: undefined;
  Matches: undefined;
  SavedSearches: undefined;
  Report: { targetType: ReportTargetType; targetId: string };
  AdminQueue: undefined;
  ModerationHistory: undefined;
};

export type RouteName = keyof RootStackParamList;

export type RootRoute = {
  [Name in RouteName]: { name: Name; params: RootStackParamList[Name] };
}[RouteName];

export type RootNavigation = StackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends RouteName> = {
  route: RouteProp<RootStackParamList, Name>;
};
