import { randomUUID } from 'expo-crypto';

import type {
  PushHandler,
  PushNotification,
  PushPermissionStatus,
  PushService,
  Unsubscribe,
} from '@/services/device';
import { createPushRegistration } from '@/services/push/createPushRegistration';

type PushData = PushNotification['data'];

type FakePushOptions = {
  permissionStatus?: PushPermissionStatus;
  /** Simulates a cold start: the payload of the notification whose tap launched the app. */
  launchData?: PushData;
};

function subscribe(handlers: Set<PushHandler>, handler: PushHandler): Unsubscribe {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/**
 * Registers a made-up token with the dev server, which logs what it would send to it. `receive`
 * and `tap` deliver a payload to the app.
 */
export class FakePushService implements PushService {
  badgeCount = 0;

  private permissionStatus: PushPermissionStatus;
  private launchData?: PushData;
  private readonly token = `ExponentPushToken[${randomUUID()}]`;
  private readonly registration = createPushRegistration('android');
  private readonly receiveHandlers = new Set<PushHandler>();
  private readonly tapHandlers = new Set<PushHandler>();
  private shouldDisplay: (notification: PushNotification) => boolean = () => true;

  constructor({ permissionStatus = 'undetermined', launchData }: FakePushOptions = {}) {
    this.permissionStatus = permissionStatus;
    this.launchData = launchData;
  }

  /** Returns whether a phone would show a banner for the notification. */
  receive(data: PushData): boolean {
    const notification = { id: randomUUID(), data };
    this.receiveHandlers.forEach((handler) => handler(notification));
    return this.shouldDisplay(notification);
  }

  tap(data: PushData): void {
    const notification = { id: randomUUID(), data };
    this.tapHandlers.forEach((handler) => handler(notification));
  }

  async getPermissionStatus(): Promise<PushPermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PushPermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = 'granted';
    }
    return this.permissionStatus;
  }

  async getToken(): Promise<string> {
    return this.token;
  }

  register(token: string): Promise<void> {
    return this.registration.register(token);
  }

  unregister(): Promise<void> {
    return this.registration.unregister();
  }

  onReceive(handler: PushHandler): Unsubscribe {
    return subscribe(this.receiveHandlers, handler);
  }

  onTap(handler: PushHandler): Unsubscribe {
    if (this.launchData) {
      handler({ id: randomUUID(), data: this.launchData });
      this.launchData = undefined;
    }
    return subscribe(this.tapHandlers, handler);
  }

  setForegroundFilter(shouldDisplay: (notification: PushNotification) => boolean): void {
    this.shouldDisplay = shouldDisplay;
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }
}
