import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters, type PushPermissionStatus } from '@/services/device';

import { queryKeys } from './queryKeys';

/** Read again whenever the app returns to the foreground, as it does from the system settings. */
export function usePushPermissionQuery(): UseQueryResult<PushPermissionStatus> {
  const { push } = useAdapters();

  return useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => push.getPermissionStatus(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  });
}
