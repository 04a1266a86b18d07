import { StackActions } from '@react-navigation/native';

import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/types';
import type { PushData } from '@/services/apis/schema.generated';
import type { PushNotification } from '@/services/device';

type PushRouteName = 'Chat' | 'ListingDetail' | 'Matches';

type PushRoute = {
  [Name in PushRouteName]: { name: Name; params: RootStackParamList[Name] };
}[PushRouteName];

/** Returns `null` for a payload that this build does not know, which then only opens the app. */
function getPushRoute(notification: PushNotification): PushRoute | null {
  const data = notification.data as PushData;
  switch (data.screen) {
    case 'chat':
      return { name: 'Chat', params: { conversationId: data.conversationId } };
    case 'listing':
      return { name: 'ListingDetail', params: { listingId: data.listingId } };
    case 'matches':
      return { name: 'Matches', params: undefined };
    default:
      return null;
  }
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
