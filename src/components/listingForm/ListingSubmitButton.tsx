import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/Button';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingPhotoStore } from '@/store/listingPhotoStore';
import type { ListingFormValues } from '@/utils/listingFormValues';

type ListingSubmitButtonProps = {
  label: string;
  photoStore: ListingPhotoStore;
  isDisabled?: boolean;
};

export function ListingSubmitButton({
  label,
  photoStore,
  isDisabled,
}: ListingSubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { isSubmitting, submitForm } = useFormikContext<ListingFormValues>();
  const hasPhotos = useStore(photoStore, (state) => state.photos.length > 0);

  async function submitListing(): Promise<void> {
    if (hasPhotos) {
      await submitForm();
    } else {
      // The photo grid, which shows the same error, may be scrolled out of view.
      showError(t('listingForm.errors.photos'));
    }
  }

  return (
    <Button
      label={label}
      isLoading={isSubmitting}
      isDisabled={isDisabled}
      onPress={submitListing}
    />
  );
}
