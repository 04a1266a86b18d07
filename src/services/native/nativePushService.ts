import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushNotification, PushPermissionStatus, PushService } from '@/services/device';
import { createPushRegistration } from '@/services/push/createPushRegistration';
import { withTimeout } from '@/utils/withTimeout';

export const PUSH_TOKEN_TIMEOUT_MS = 15_000;
/** The channelId of the server's messages. Android drops a message for an unknown channel. */
const ANDROID_CHANNEL_ID = 'default';

/** Android 13 shows no permission prompt until a channel exists. Does nothing on iOS. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Komshu',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Android reports a permission that was never requested as denied, so canAskAgain decides. */
function toPermissionStatus(
  permission: Notifications.NotificationPermissionsStatus,
): PushPermissionStatus {
  if (permission.granted) {
    return 'granted';
  }
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

function toPushNotification({ request }: Notifications.Notification): PushNotification {
  return { id: request.identifier, data: request.content.data ?? {} };
}

export function createNativePushService(projectId: string | undefined): PushService {
  // The tap that launched the app can arrive both as the last response and as an event.
  const handledTapIds = new Set<string>();

  return {
    ...createPushRegistration(Platform.OS === 'ios' ? 'ios' : 'android'),

    async getPermissionStatus() {
      return toPermissionStatus(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createAndroidChannel();
      const permission = await Notifications.requestPermissionsAsync();
      return permission.granted ? 'granted' : 'denied';
    },

    async getToken() {
      if (!projectId) {
        return null;
      }
      try {
        await createAndroidChannel();
        const request = Notifications.getExpoPushTokenAsync({ projectId });
        return (await withTimeout(request, PUSH_TOKEN_TIMEOUT_MS)).data;
      } catch {
        return null;
      }
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(toPushNotification(notification)),
      );
      return () => subscription.remove();
    },

    onTap(handler) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        const notification = toPushNotification(response.notification);
        Notifications.clearLastNotificationResponse();
        if (!handledTapIds.has(notification.id)) {
          handledTapIds.add(notification.id);
          handler(notification);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },

    setForegroundFilter(shouldDisplay) {
      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const isDisplayed = shouldDisplay(toPushNotification(notification));
          return {
            shouldShowBanner: isDisplayed,
            shouldShowList: isDisplayed,
            shouldPlaySound: isDisplayed,
            // In the foreground the app sets the badge from its own unread counts.
            shouldSetBadge: false,
          };
        },
      });
    },

    async setBadgeCount(count) {
      // Some Android launchers have no icon badges.
      await Notifications.setBadgeCountAsync(count).catch(() => false);
    },
  };
}
