import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';
import { array, object, string } from 'yup';

import { useToast } from '@/components/overlays/useToast';
import { MAX_OFFERED_LISTING_COUNT } from '@/constants/offers';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useCreateOfferMutation } from '@/services/mutations/offerMutations';
import { usePushPermissionPrompt } from '@/services/push/usePushPermissionPrompt';
import { findOfferDraft, useOfferStore, type OfferFormValues } from '@/store/offerStore';

type OfferFormOptions = {
  listing: ListingPublic;
  /** The user's listings that can be offered at the moment. */
  selectableIds: string[];
  /** Replaces the draft's selection. */
  preselectedIds?: string[];
};

type OfferFormState = {
  selectedIds: string[];
  selectionError?: string;
  message: string;
  isSubmitting: boolean;
  toggleItem: (listingId: string) => void;
  /** An item under review shows as selected once it is approved. */
  selectOnly: (listingId: string) => void;
  setMessage: (message: string) => void;
  submit: () => void;
};

/** Every change is saved as a draft, which only a successful `submit` sends and deletes. */
export function useOfferForm({
  listing,
  selectableIds,
  preselectedIds,
}: OfferFormOptions): OfferFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess, showInfo, showApiError } = useToast();
  const promptForPushPermission = usePushPermissionPrompt();
  const mutation = useCreateOfferMutation();
  const { saveDraft, deleteDraft } = useOfferStore.getState();
  const [initialDraft] = useState(() => findOfferDraft(listing.id));
  const [clientId] = useState(() => initialDraft?.clientId ?? randomUUID());
  const isSwap = listing.mode === 'swap';

  // A draft can name items that have been reserved or removed since.
  function keepSelectable(listingIds: string[]): string[] {
    return isSwap ? listingIds.filter((listingId) => selectableIds.includes(listingId)) : [];
  }

  function storeDraft(values: OfferFormValues): void {
    const { id, title, thumbnailUrl } = listing;
    saveDraft({ clientId, listing: { id, title, thumbnailUrl }, values });
  }

  async function sendOffer(values: OfferFormValues): Promise<void> {
    storeDraft(values);
    try {
      const offer = await mutation.mutateAsync({
        clientId,
        listingId: listing.id,
        offeredListingIds: keepSelectable(values.offeredListingIds),
        message: values.message,
      });
      deleteDraft(listing.id);
      showSuccess(t(`offers.make.success.${listing.mode}`));
      navigation.replace('Chat', { conversationId: offer.conversationId });
      void promptForPushPermission();
    } catch (error) {
      showApiError(error);
    }
  }

  const form = useFormik<OfferFormValues>({
    initialValues: {
      offeredListingIds: preselectedIds ?? initialDraft?.values.offeredListingIds ?? [],
      message: initialDraft?.values.message ?? '',
    },
    validationSchema: object({
      offeredListingIds: array(string().required())
        .transform(keepSelectable)
        .min(isSwap ? 1 : 0, t('errors.OFFER_ITEMS_REQUIRED')),
    }),
    onSubmit: sendOffer,
  });
  const selectedIds = keepSelectable(form.values.offeredListingIds);

  function changeValues(changes: Partial<OfferFormValues>): void {
    const values = { ...form.values, ...changes };
    void form.setValues(values);
    if (values.message || values.offeredListingIds.length > 0) {
      storeDraft(values);
    } else {
      deleteDraft(listing.id);
    }
  }

  function toggleItem(listingId: string): void {
    if (selectedIds.includes(listingId)) {
      changeValues({ offeredListingIds: selectedIds.filter((id) => id !== listingId) });
    } else if (selectedIds.length < MAX_OFFERED_LISTING_COUNT) {
      changeValues({ offeredListingIds: [...selectedIds, listingId] });
    } else {
      showInfo(t('errors.TOO_MANY_OFFER_ITEMS'));
    }
  }

  return {
    selectedIds,
    selectionError: form.submitCount > 0 ? form.getFieldMeta('offeredListingIds').error : undefined,
    message: form.values.message,
    // The form is still visible while the chat slides in.
    isSubmitting: form.isSubmitting || mutation.isSuccess,
    toggleItem,
    selectOnly: (listingId) => changeValues({ offeredListingIds: [listingId] }),
    setMessage: (message) => changeValues({ message }),
    submit: form.submitForm,
  };
}
