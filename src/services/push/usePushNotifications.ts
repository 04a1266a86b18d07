import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, type PushService, type Unsubscribe } from '@/services/device';
import { useUnreadCountsQuery } from '@/services/queries/conversationQueries';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

import { isForOpenChat, openPushRoute } from './pushRoutes';
import { registerForPush } from './registerForPush';

/**
 * Registers now and, until that succeeds, on each reconnection and each return to the foreground,
 * where the user may have granted the permission in the system settings.
 */
function maintainRegistration(push: PushService): Unsubscribe {
  let isRegistered = false;

  async function registerIfNeeded(isAvailable: boolean): Promise<void> {
    if (isAvailable && !isRegistered) {
      isRegistered = await registerForPush(push);
    }
  }

  void registerIfNeeded(true);
  const unsubscribeFromNetwork = onlineManager.subscribe(registerIfNeeded);
  const unsubscribeFromFocus = focusManager.subscribe(registerIfNeeded);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}

/** The socket normally delivers the same change, but it may be reconnecting. */
function invalidateInbox(): void {
  void invalidateQueries(
    queryKeys.unreadCounts,
    queryKeys.conversations.list,
    queryKeys.offers.lists,
  );
}

function useIconBadge(push: PushService): void {
  const { data, dataUpdatedAt } = useUnreadCountsQuery();
  const count = data?.unreadMessageCount;

  // A notification sets the badge in the background, so even an unchanged count is written again.
  useEffect(() => {
    if (count !== undefined) void push.setBadgeCount(count);
  }, [push, count, dataUpdatedAt]);
}

/** Mount it once, after the signed-in navigator, because a launch tap navigates at once. */
export function usePushNotifications(): void {
  const { push } = useAdapters();

  useIconBadge(push);
  useEffect(() => maintainRegistration(push), [push]);
  useEffect(() => push.onReceive(invalidateInbox), [push]);
  useEffect(() => push.onTap(openPushRoute), [push]);
  useEffect(() => push.setForegroundFilter((notification) => !isForOpenChat(notification)), [push]);
}
