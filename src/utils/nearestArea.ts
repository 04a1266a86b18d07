import type { Coordinates } from '@/services/device';

import { getDistanceM } from './distance';
import { loadLocalities, type Area } from './localities';

type Candidate = { name: string; distanceM: number };

/** Returns the distinct names of the districts or cities nearest to `origin`, nearest first. */
export function findNearestAreaNames(origin: Coordinates, maxCount: number): string[] {
  // Provinces are left out, because their districts are more precise.
  const { districts, districtPoints, cities } = loadLocalities();
  let candidates: Candidate[] = [];

  for (const point of [...districts, ...districtPoints, ...cities]) {
    const distanceM = getDistanceM(origin, point);
    const replacedCandidate =
      candidates.find(({ name }) => name === point.name) ?? candidates[maxCount - 1];
    if (replacedCandidate && replacedCandidate.distanceM <= distanceM) continue;

    candidates = candidates
      .filter((candidate) => candidate !== replacedCandidate)
      .concat({ name: point.name, distanceM })
      .sort((first, second) => first.distanceM - second.distanceM);
  }
  return candidates.map(({ name }) => name);
}

/** Names `coordinates` after the nearest district. */
export function findNearestArea({ lat, lng }: Coordinates): Area {
  const [areaName = ''] = findNearestAreaNames({ lat, lng }, 1);
  return { lat, lng, areaName };
}
