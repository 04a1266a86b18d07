import { DEFAULT_RADIUS_KM, RADIUS_OPTIONS_KM } from '@/constants/discover';
import type { SearchParams } from '@/services/apis/discoveryApi';
import type { Coordinates } from '@/services/device';
import type { DiscoverFilters } from '@/store/discoverStore';

/** Counts the choices in the filters sheet that differ from their defaults. */
export function countActiveFilters({ radiusKm, mode, categories }: DiscoverFilters): number {
  return Number(radiusKm !== DEFAULT_RADIUS_KM) + Number(mode !== null) + categories.length;
}

/** Whether the filters exclude any listing within the radius. */
export function hasNarrowingFilters({ mode, categories, searchText }: DiscoverFilters): boolean {
  return mode !== null || categories.length > 0 || searchText.trim() !== '';
}

/** Returns undefined at the largest radius. */
export function getNextRadiusKm(radiusKm: number): number | undefined {
  return RADIUS_OPTIONS_KM.find((option) => option > radiusKm);
}

/** Equivalent filters give equal parameters, so that they share a cache entry. */
export function buildSearchParams(filters: DiscoverFilters, origin: Coordinates): SearchParams {
  return {
    lat: origin.lat,
    lng: origin.lng,
    radius: filters.radiusKm,
    category: [...filters.categories].sort(),
    mode: filters.mode ?? undefined,
    q: filters.searchText.trim() || undefined,
  };
}
