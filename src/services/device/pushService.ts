export type PushPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushNotification {
  id: string;
  /** The payload that the server attached: a `PushData`, unless the server is newer than the app. */
  data: Record<string, unknown>;
}

export type PushHandler = (notification: PushNotification) => void;

export type Unsubscribe = () => void;

export interface PushService {
  getPermissionStatus(): Promise<PushPermissionStatus>;
  /** Shows the system's prompt when the system still allows one. */
  requestPermission(): Promise<PushPermissionStatus>;
  /** Resolves to `null` when the build has no push project or the push service is unreachable. */
  getToken(): Promise<string | null>;
  /** Assigns the push `token` to the signed-in user on the server. */
  register(token: string): Promise<void>;
  /** Removes the registered token from the server. Call it before the session ends. Never rejects. */
  unregister(): Promise<void>;
  /** Calls `handler` for each notification that arrives while the app is in the foreground. */
  onReceive(handler: PushHandler): Unsubscribe;
  /** Calls `handler` once for each tapped notification, including the one that launched the app. */
  onTap(handler: PushHandler): Unsubscribe;
  /** In the foreground, a notification is displayed only when `shouldDisplay` returns true for it. */
  setForegroundFilter(shouldDisplay: (notification: PushNotification) => boolean): void;
  /** Sets the number on the app icon. Never rejects. */
  setBadgeCount(count: number): Promise<void>;
}
