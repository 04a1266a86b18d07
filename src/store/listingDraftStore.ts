import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ListingMode } from '@/services/apis/schema.generated';
import { EMPTY_LISTING_VALUES, type ListingFormValues } from '@/utils/listingFormValues';

import type { ListingPhoto } from './listingPhotoStore';

/** `unused`: the AI draft failed, was skipped or found no empty field. */
export type AiDraftStatus = 'pending' | 'applied' | 'unused';

export type ListingDraft = {
  /** Also the `clientId` of the listing, so that publishing twice creates it once. */
  id: string;
  values: ListingFormValues;
  photos: ListingPhoto[];
  aiDraftStatus: AiDraftStatus;
};

type ListingDraftState = {
  /** The most recently changed draft is first. */
  drafts: ListingDraft[];
  /** The draft on screen. It is still set after a start when the system destroyed the app. */
  openDraftId: string | null;
  hasPublishedListing: boolean;
  saveDraft: (draft: ListingDraft) => void;
  deleteDraft: (draftId: string) => void;
};

export function createListingDraft(id: string, mode: ListingMode = 'swap'): ListingDraft {
  return { id, values: { ...EMPTY_LISTING_VALUES, mode }, photos: [], aiDraftStatus: 'pending' };
}

export const useListingDraftStore = create<ListingDraftState>()(
  persist(
    (set) => ({
      drafts: [],
      openDraftId: null,
      hasPublishedListing: false,
      saveDraft: (draft) =>
        set(({ drafts }) => ({ drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)] })),
      deleteDraft: (draftId) =>
        set(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) })),
    }),
    { name: 'komshu.listingDrafts', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function findListingDraft(draftId: string | undefined): ListingDraft | undefined {
  return useListingDraftStore.getState().drafts.find(({ id }) => id === draftId);
}
