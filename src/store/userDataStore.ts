import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type UserDataState = {
  /** The user whose drafts and filters are on the device. They outlive an expired session. */
  ownerId: string | null;
};

export const useUserDataStore = create<UserDataState>()(
  persist((): UserDataState => ({ ownerId: null }), {
    name: 'komshu.userData',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
