import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useAdapters, type LocationService } from '@/services/device';
import { useDiscoverStore } from '@/store/discoverStore';
import { getDistanceM } from '@/utils/distance';
import { findNearestArea } from '@/utils/nearestArea';

/** A new origin reloads the list and scrolls it to the top, which GPS noise must not cause. */
const MIN_MOVEMENT_M = 250;

async function refreshCurrentArea(location: LocationService): Promise<void> {
  const result = await location.getCurrentLocation({ canPrompt: false });
  const { areaOverride, setAreaOverride } = useDiscoverStore.getState();
  // The user may have chosen another area while the position was pending.
  if (areaOverride?.source !== 'current') return;

  if (result.status === 'denied') {
    setAreaOverride(null);
  } else if (
    result.status === 'success' &&
    getDistanceM(areaOverride.area, result.coordinates) >= MIN_MOVEMENT_M
  ) {
    setAreaOverride({ source: 'current', area: findNearestArea(result.coordinates) });
  }
}

/** While "Current location" is chosen, updates it at start and on each return to the foreground. */
export function useCurrentAreaRefresh(): void {
  const { location } = useAdapters();
  const isOnline = useIsOnline();
  const isCurrentSource = useDiscoverStore((state) => state.areaOverride?.source === 'current');

  useEffect(() => {
    // Offline, only the previous origin has cached results.
    if (!isCurrentSource || !isOnline) return;

    void refreshCurrentArea(location);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void refreshCurrentArea(location);
    });
  }, [isCurrentSource, isOnline, location]);
}
