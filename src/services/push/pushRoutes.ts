import { isRouteOpen, openRoute } from '@/navigation/openRoute';
import type { RootRoute } from '@/navigation/types';
import type { PushData } from '@/services/apis/schema.generated';
import type { PushNotification } from '@/services/device';

/** Returns `null` for a payload that this build does not know, which then only opens the app. */
function getPushRoute(notification: PushNotification): RootRoute | null {
  const data = notification.data as PushData;
  switch (data.screen) {
    case 'chat':
      return { name: 'Chat', params: { conversationId: data.conversationId } };
    case 'listing':
      return { name: 'ListingDetail', params: { listingId: data.listingId } };
    case 'matches':
      return { name: 'Matches', params: undefined };
    case 'help':
      return { name: 'Help', params: undefined };
    default:
      return null;
  }
}

export function isForOpenChat(notification: PushNotification): boolean {
  const route = getPushRoute(notification);
  return route?.name === 'Chat' && isRouteOpen(route);
}

export function openPushRoute(notification: PushNotification): void {
  const route = getPushRoute(notification);
  if (route !== null) openRoute(route);
}
