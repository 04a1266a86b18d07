import { StackActions } from '@react-navigation/native';

import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/types';
import type { PushNotification } from '@/services/device';

type PushRouteName = 'Chat' | 'ListingDetail' | 'Matches';

type PushRoute = {
  [Name in PushRouteName]: { name: Name; params: RootStackParamList[Name] };
}[PushRouteName];

/** Returns `null` for a payload that this build does not know, which then only opens the app. */
function getPushRoute({ data }: PushNotification): PushRoute | null {
  const { screen, conversationId, listingId } = data;
  if (screen === 'chat' && typeof conversationId === 'string') {
    return { name: 'Chat', params: { conversationId } };
  }
  if (screen === 'listing' && typeof listingId === 'string') {
    return { name: 'ListingDetail', params: { listingId } };
  }
  return screen === 'matches' ? { name: 'Matches', params: undefined } : null;
}

function isRouteOpen({ name, params = {} }: { name: string; params?: object }): boolean {
  const currentRoute = navigationRef.getCurrentRoute();
  const currentParams: Record<string, unknown> = { ...currentRoute?.params };
  return (
    currentRoute?.name === name &&
    Object.entries(params).every(([key, value]) => currentParams[key] === value)
  );
}

export function isForOpenChat(notification: PushNotification): boolean {
  const route = getPushRoute(notification);
  return route?.name === 'Chat' && isRouteOpen(route);
}

/** Pushes the notification's screen, so that going back returns to whatever the user was doing. */
export function openPushRoute(notification: PushNotification): void {
  const route = getPushRoute(notification);
  if (route !== null && !isRouteOpen(route)) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
