import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type FavoritesState = {
  /** Whether the user has read that an owner may see a favorite as a swap suggestion. */
  hasSeenExplanation: boolean;
  markExplanationSeen: () => void;
};

export const useFavoritesStore = create<FavoritesState>()(
  persist(
    (set) => ({
      hasSeenExplanation: false,
      markExplanationSeen: () => set({ hasSeenExplanation: true }),
    }),
    { name: 'komshu.favorites', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
