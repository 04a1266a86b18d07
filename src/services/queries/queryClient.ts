import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError } from '@/services/apis/apiError';

/** How long unused data stays available offline. `setTimeout` overflows above 24 days. */
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const STALE_TIME_MS = 30_000;

/** Retries once after a dropped connection or a 5xx. A timeout has already made the user wait. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !(error instanceof ApiError)) return false;
  return error.code === 'SERVER_UNREACHABLE' || (error.status ?? 0) >= 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetryQuery },
    // An offline write fails at once with `OFFLINE` instead of being sent later without the user.
    mutations: { networkMode: 'always' },
  },
});

/** Marks the queries under each key as stale. Resolves when the active ones have refetched. */
export async function invalidateQueries(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
