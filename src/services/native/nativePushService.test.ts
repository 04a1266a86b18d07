import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deleteDeviceToken, saveDeviceToken } from '@/services/apis/deviceTokensApi';
import type { PushService } from '@/services/device';

import { createNativePushService, PUSH_TOKEN_TIMEOUT_MS } from './nativePushService';

jest.mock('@/services/apis/deviceTokensApi');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  setBadgeCountAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const PUSH_NOTIFICATION = { id: 'notification-1', data: { screen: 'matches' } };
const notification = {
  request: { identifier: PUSH_NOTIFICATION.id, content: { data: PUSH_NOTIFICATION.data } },
} as unknown as Notifications.Notification;
const response = { notification } as Notifications.NotificationResponse;

let service: PushService;

function buildPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function emitTap(): void {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  service = createNativePushService('project-id');
});

describe('permission', () => {
  test.each([
    { granted: true, canAskAgain: true, expectedStatus: 'granted' },
    { granted: false, canAskAgain: true, expectedStatus: 'undetermined' },
    { granted: false, canAskAgain: false, expectedStatus: 'denied' },
  ])('is $expectedStatus for granted=$granted, canAskAgain=$canAskAgain', async (row) => {
    library.getPermissionsAsync.mockResolvedValue(buildPermission(row.granted, row.canAskAgain));

    expect(await service.getPermissionStatus()).toBe(row.expectedStatus);
  });

  test('is denied when the user dismisses the prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue(buildPermission(false, true));

    expect(await service.requestPermission()).toBe('denied');
  });

  test('request creates a notification channel on Android only', async () => {
    library.requestPermissionsAsync.mockResolvedValue(buildPermission(true, true));

    await service.requestPermission();

    const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('token', () => {
  test('is the Expo push token', async () => {
    library.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[a]' });

    expect(await service.getToken()).toBe('ExponentPushToken[a]');
  });

  test('is null in a build without a project ID', async () => {
    expect(await createNativePushService(undefined).getToken()).toBeNull();
  });

  test('is null when the push service fails', async () => {
    library.getExpoPushTokenAsync.mockRejectedValue(new Error('ERR_NOTIFICATIONS_NETWORK_ERROR'));

    expect(await service.getToken()).toBeNull();
  });

  test('is null when the push service does not answer before the timeout', async () => {
    library.getExpoPushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = service.getToken();
    await jest.advanceTimersByTimeAsync(PUSH_TOKEN_TIMEOUT_MS);

    expect(await token).toBeNull();
  });

  test('is registered with the platform of the device', async () => {
    await service.register('ExponentPushToken[a]');

    expect(saveDeviceToken).toHaveBeenCalledWith('ExponentPushToken[a]', Platform.OS);
  });

  test('removal resolves when the server is unreachable', async () => {
    jest.mocked(deleteDeviceToken).mockRejectedValue(new Error('Network Error'));

    await expect(service.unregister()).resolves.toBeUndefined();
  });
});

describe('notifications', () => {
  test('a foreground notification reaches the receive handler', () => {
    const handler = jest.fn();
    service.onReceive(handler);

    library.addNotificationReceivedListener.mock.lastCall?.[0](notification);

    expect(handler).toHaveBeenCalledWith(PUSH_NOTIFICATION);
  });

  test('a tap reaches the tap handler', () => {
    const handler = jest.fn();
    service.onTap(handler);

    emitTap();

    expect(handler).toHaveBeenCalledWith(PUSH_NOTIFICATION);
  });

  test('the tap that launched the app reaches the tap handler', () => {
    library.getLastNotificationResponse.mockReturnValue(response);
    const handler = jest.fn();

    service.onTap(handler);

    expect(handler).toHaveBeenCalledWith(PUSH_NOTIFICATION);
  });

  test('a launch tap that also arrives as an event is handled once', () => {
    library.getLastNotificationResponse.mockReturnValue(response);
    const handler = jest.fn();
    service.onTap(handler);

    emitTap();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test.each([true, false])('a foreground filter of %s decides the banner', async (isDisplayed) => {
    service.setForegroundFilter(() => isDisplayed);

    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(notification)).toMatchObject({
      shouldShowBanner: isDisplayed,
      shouldShowList: isDisplayed,
    });
  });

  test('setting the badge resolves when the launcher does not support it', async () => {
    library.setBadgeCountAsync.mockRejectedValue(new Error('Unsupported launcher'));

    await expect(service.setBadgeCount(2)).resolves.toBeUndefined();
  });
});
