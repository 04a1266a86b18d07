import { useEffect } from 'react';

import { useAdapters } from '@/services/device';
import { useProfile } from '@/services/queries/profileQueries';
import { connectRealtime } from '@/services/realtime/connectRealtime';
import { useSessionStore } from '@/store/sessionStore';

/** Holds the signed-in user's socket open. Mount it once. */
export function useRealtimeConnection(): void {
  const adapters = useAdapters();
  const token = useSessionStore((state) => state.token);
  const userId = useProfile().id;

  useEffect(() => {
    if (token === null) return;
    return connectRealtime(adapters, { token, userId });
  }, [adapters, token, userId]);
}
