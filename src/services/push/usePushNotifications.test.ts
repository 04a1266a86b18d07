import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import type { Adapters, PushNotification, PushService } from '@/services/device';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { apiMock } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { getCurrentRoute, renderHookWithProviders } from '@test/render';

import { usePushNotifications } from './usePushNotifications';

let adapters: Adapters;
let push: jest.MockedObject<PushService>;

async function mountHook(): Promise<void> {
  await renderHookWithProviders(usePushNotifications, { adapters });
}

async function tapNotification(data: PushNotification['data']): Promise<void> {
  await act(() => push.onTap.mock.lastCall?.[0]({ id: 'notification-1', data }));
}

async function returnToForeground(): Promise<void> {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

beforeEach(() => {
  adapters = createTestAdapters();
  push = jest.mocked(adapters.push);
});

describe('registration', () => {
  test('happens on each start', async () => {
    await mountHook();

    await waitFor(() => expect(push.register).toHaveBeenCalledWith('ExponentPushToken[test]'));
  });

  test('neither happens nor prompts before the permission is granted', async () => {
    push.getPermissionStatus.mockResolvedValue('undetermined');

    await mountHook();

    expect(push.register).not.toHaveBeenCalled();
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  test('is retried in the foreground after a failure', async () => {
    push.register.mockRejectedValueOnce(new Error('Network Error'));
    await mountHook();

    await returnToForeground();

    expect(push.register).toHaveBeenCalledTimes(2);
  });

  test('is not repeated in the foreground after a success', async () => {
    await mountHook();

    await returnToForeground();

    expect(push.register).toHaveBeenCalledTimes(1);
  });
});

describe('a tap', () => {
  test.each([
    [{ screen: 'chat', conversationId: 'c1' }, 'Chat', { conversationId: 'c1' }],
    [{ screen: 'listing', listingId: 'l1' }, 'ListingDetail', { listingId: 'l1' }],
    [{ screen: 'matches' }, 'Matches', undefined],
    [{ screen: 'help' }, 'Help', undefined],
  ])('on %j opens %s', async (data, name, params) => {
    await mountHook();

    await tapNotification(data);

    expect(getCurrentRoute()).toEqual({ name, params });
  });

  test.each([{}, { screen: 'unknown' }])('on %j opens nothing', async (data) => {
    await mountHook();
    const initialRoute = getCurrentRoute();

    await tapNotification(data);

    expect(getCurrentRoute()).toEqual(initialRoute);
  });

  test('does not open the current screen a second time', async () => {
    await mountHook();
    await tapNotification({ screen: 'matches' });
    const routeKey = navigationRef.getCurrentRoute()?.key;

    await tapNotification({ screen: 'matches' });

    expect(navigationRef.getCurrentRoute()?.key).toBe(routeKey);
  });
});

test.each([
  { conversationId: 'open', isDisplayed: false },
  { conversationId: 'other', isDisplayed: true },
])('the banner for the $conversationId chat has isDisplayed=$isDisplayed', async (row) => {
  await mountHook();
  await act(() => navigationRef.navigate('Chat', { conversationId: 'open' }));

  const shouldDisplay = push.setForegroundFilter.mock.lastCall?.[0];

  const data = { screen: 'chat', conversationId: row.conversationId };
  expect(shouldDisplay?.({ id: 'notification-1', data })).toBe(row.isDisplayed);
});

describe('the icon badge', () => {
  function mockUnreadMessageCount(unreadMessageCount: number): void {
    apiMock.onGet('/profile/unread-counts').reply(200, { unreadMessageCount });
  }

  test('shows the number of unread messages', async () => {
    mockUnreadMessageCount(2);

    await mountHook();

    await waitFor(() => expect(push.setBadgeCount).toHaveBeenLastCalledWith(2));
  });

  test('drops to 0 once the messages are read', async () => {
    mockUnreadMessageCount(2);
    await mountHook();
    mockUnreadMessageCount(0);

    await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.unreadCounts }));

    await waitFor(() => expect(push.setBadgeCount).toHaveBeenLastCalledWith(0));
  });

  test('is refreshed by a received notification', async () => {
    await mountHook();
    mockUnreadMessageCount(1);

    await act(() => push.onReceive.mock.lastCall?.[0]({ id: 'notification-1', data: {} }));

    await waitFor(() => expect(push.setBadgeCount).toHaveBeenLastCalledWith(1));
  });
});
