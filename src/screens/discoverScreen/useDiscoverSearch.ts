import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useHomeArea } from '@/hooks/useHomeArea';
import type { SearchParams } from '@/services/apis/discoveryApi';
import { useDiscoverStore, type DiscoverFilters } from '@/store/discoverStore';
import type { Area } from '@/utils/localities';

import { buildSearchParams } from './filters';

export type DiscoverSearch = { filters: DiscoverFilters; origin: Area; params: SearchParams };

const SEARCH_DEBOUNCE_MS = 300;

/** The search that the results answer. Its text follows the search field after a pause in typing. */
export function useDiscoverSearch(): DiscoverSearch {
  const homeArea = useHomeArea();
  const areaOverride = useDiscoverStore((state) => state.areaOverride);
  const storedFilters = useDiscoverStore((state) => state.filters);
  const debouncedText = useDebouncedValue(storedFilters.searchText, SEARCH_DEBOUNCE_MS);

  // A cleared field applies at once, together with any filters that were cleared with it.
  const filters = { ...storedFilters, searchText: storedFilters.searchText && debouncedText };
  const origin = areaOverride?.area ?? homeArea;

  return { filters, origin, params: buildSearchParams(filters, origin) };
}
