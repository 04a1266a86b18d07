import { usePendingPhotoRecovery } from '@/services/drafts/usePendingPhotoRecovery';
import { usePushNotifications } from '@/services/push/usePushNotifications';

/** Runs the hooks that must be mounted exactly once while a user is signed in. */
export function SignedInEffects(): null {
  usePushNotifications();
  usePendingPhotoRecovery();
  return null;
}
