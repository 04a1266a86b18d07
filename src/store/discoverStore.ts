import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_RADIUS_KM } from '@/constants/discover';
import type { Category, ListingMode } from '@/services/apis/schema.generated';
import type { Area } from '@/utils/localities';

export type DiscoverFilters = {
  radiusKm: number;
  categories: Category[];
  /** Null includes both modes. */
  mode: ListingMode | null;
  searchText: string;
};

export type AreaOverride = { source: 'current' | 'other'; area: Area };

type DiscoverState = {
  filters: DiscoverFilters;
  /** Null searches around the home in the profile. */
  areaOverride: AreaOverride | null;
  updateFilters: (changes: Partial<DiscoverFilters>) => void;
  /** Resets every filter except the radius. */
  clearFilters: () => void;
  setAreaOverride: (areaOverride: AreaOverride | null) => void;
};

export const DEFAULT_FILTERS: DiscoverFilters = {
  radiusKm: DEFAULT_RADIUS_KM,
  categories: [],
  mode: null,
  searchText: '',
};

export const useDiscoverStore = create<DiscoverState>()(
  persist(
    (set) => ({
      filters: DEFAULT_FILTERS,
      areaOverride: null,
      updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
      clearFilters: () =>
        set(({ filters }) => ({ filters: { ...DEFAULT_FILTERS, radiusKm: filters.radiusKm } })),
      setAreaOverride: (areaOverride) => set({ areaOverride }),
    }),
    { name: 'komshu.discover', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
