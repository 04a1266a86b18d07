import { useIsFocused } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { queryClient } from '@/services/queries/queryClient';

/** Refreshes the queries under `queryKeys` each time the user comes to the screen. */
export function useRefetchOnFocus(queryKeys: QueryKey[]): void {
  const isFocused = useIsFocused();

  const invalidateQueries = useEffectEvent(() => {
    for (const queryKey of queryKeys) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  });

  useEffect(() => {
    if (isFocused) invalidateQueries();
  }, [isFocused]);
}
