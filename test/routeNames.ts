import type { RouteName } from '@/navigation/types';

// A record, so that the compiler reports a missing route.
const ROUTES: Record<RouteName, true> = {
  Welcome: true,
  ProfileSetup: true,
  Banned: true,
  Tabs: true,
  ListingDetail: true,
  PhotoViewer: true,
  CreateListing: true,
  EditListing: true,
  MakeOffer: true,
  ListingOffers: true,
  CounterOffer: true,
  Chat: true,
  Review: true,
  ProposeMeetup: true,
  NeighborProfile: true,
  EditProfile: true,
  Settings: true,
  BlockedUsers: true,
  Help: true,
  Terms: true,
  Privacy: true,
  About: true,
  AccountDeletion: true,
  Favorites: true,
  Matches: true,
  SavedSearches: true,
  Report: true,
  AdminQueue: true,
  ModerationHistory: true,
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
