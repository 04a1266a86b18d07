import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Refreshes the queries under `queryKeys` each time the user comes to the screen. */
export function useRefetchOnFocus(queryKeys: QueryKey[]): void {
  const queryClient = useQueryClient();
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
