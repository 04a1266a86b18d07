import type { Translate } from '@/i18n/translate';
import type { SavedSearchCreate, SavedSearchPublic } from '@/services/apis/schema.generated';
import type { DiscoverFilters } from '@/store/discoverStore';
import type { Area } from '@/utils/localities';

export function buildSavedSearchBody(filters: DiscoverFilters, origin: Area): SavedSearchCreate {
  return {
    lat: origin.lat,
    lng: origin.lng,
    areaName: origin.areaName,
    radius: filters.radiusKm,
    category: filters.categories,
    mode: filters.mode,
    q: filters.searchText.trim(),
  };
}

export function getDiscoverFilters(search: SavedSearchPublic): DiscoverFilters {
  return {
    radiusKm: search.radius,
    categories: search.category,
    mode: search.mode,
    searchText: search.q,
  };
}

export function hasOrigin(search: SavedSearchPublic, origin: Area): boolean {
  return search.lat === origin.lat && search.lng === origin.lng;
}

export function hasFilters(search: SavedSearchPublic, filters: DiscoverFilters): boolean {
  return (
    search.radius === filters.radiusKm &&
    search.mode === filters.mode &&
    search.q === filters.searchText.trim() &&
    search.category.length === filters.categories.length &&
    search.category.every((category) => filters.categories.includes(category))
  );
}

/** Returns a label for each filter that is set, other than the radius, the most specific first. */
export function getFilterLabels(filters: DiscoverFilters, t: Translate): string[] {
  const { searchText, categories, mode } = filters;
  const query = searchText.trim();
  const labels = [
    query && t('savedSearches.quotedQuery', { query }),
    categories.map((category) => t(`listing.categories.${category}`)).join(', '),
    mode ? t(`listing.modes.${mode}`) : '',
  ];
  return labels.filter(Boolean);
}
