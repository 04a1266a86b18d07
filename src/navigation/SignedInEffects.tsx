import { usePendingPhotoRecovery } from '@/hooks/usePendingPhotoRecovery';
import { usePreferencesSync } from '@/hooks/usePreferencesSync';
import { useRealtimeConnection } from '@/hooks/useRealtimeConnection';
import { useReviewPrompt } from '@/hooks/useReviewPrompt';
import { usePushNotifications } from '@/services/push/usePushNotifications';

/** Runs the hooks that must be mounted exactly once while a user is signed in. */
export function SignedInEffects(): null {
  useRealtimeConnection();
  usePreferencesSync();
  usePushNotifications();
  usePendingPhotoRecovery();
  useReviewPrompt();
  return null;
}
