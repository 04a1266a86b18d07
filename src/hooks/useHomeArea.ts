import { useProfile } from '@/services/queries/profileQueries';
import type { Area } from '@/utils/localities';

/** The signed-in user's home. Only screens that follow Profile setup may call it. */
export function useHomeArea(): Area {
  const { homeLat, homeLng, areaName } = useProfile();
  if (homeLat === null || homeLng === null || areaName === null) {
    throw new Error('useHomeArea requires a profile with homeLat, homeLng and areaName');
  }
  return { lat: homeLat, lng: homeLng, areaName };
}
