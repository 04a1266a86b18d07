import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ListingSummary } from '@/services/apis/schema.generated';

export type OfferFormValues = { offeredListingIds: string[]; message: string };

export type OfferDraft = {
  /** Stays the same across attempts, so that sending twice creates one offer. */
  clientId: string;
  listing: Pick<ListingSummary, 'id' | 'title' | 'thumbnailUrl'>;
  values: OfferFormValues;
};

type OfferState = {
  /** At most one per listing. The most recently changed draft is first. */
  drafts: OfferDraft[];
  /** The completed offers for which the Review screen has opened by itself. */
  promptedOfferIds: string[];
  saveDraft: (draft: OfferDraft) => void;
  deleteDraft: (listingId: string) => void;
  markReviewPrompted: (offerId: string) => void;
};

function excludeDraft(drafts: OfferDraft[], listingId: string): OfferDraft[] {
  return drafts.filter((draft) => draft.listing.id !== listingId);
}

export const useOfferStore = create<OfferState>()(
  persist(
    (set) => ({
      drafts: [],
      promptedOfferIds: [],
      saveDraft: (draft) =>
        set(({ drafts }) => ({ drafts: [draft, ...excludeDraft(drafts, draft.listing.id)] })),
      deleteDraft: (listingId) =>
        set(({ drafts }) => ({ drafts: excludeDraft(drafts, listingId) })),
      markReviewPrompted: (offerId) =>
        set(({ promptedOfferIds }) => ({ promptedOfferIds: [...promptedOfferIds, offerId] })),
    }),
    { name: 'komshu.offers', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function findOfferDraft(listingId: string): OfferDraft | undefined {
  return useOfferStore.getState().drafts.find((draft) => draft.listing.id === listingId);
}
