import { FormikProvider, useFormik } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { ListingDetailFields } from '@/components/listingForm/ListingDetailFields';
import { ListingOptionFields } from '@/components/listingForm/ListingOptionFields';
import { ListingPhotoGrid } from '@/components/listingForm/ListingPhotoGrid';
import { ListingSubmitButton } from '@/components/listingForm/ListingSubmitButton';
import { useListingPhotoStore } from '@/components/listingForm/useListingPhotoStore';
import { getRejectionMessageKey } from '@/components/listings/moderationStage';
import { useToast } from '@/components/overlays/useToast';
import { Hint } from '@/components/text/Hint';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useAdapters } from '@/services/device';
import { useUpdateListingMutation } from '@/services/mutations/listingMutations';
import { deletePhotoFiles } from '@/store/listingPhotoStore';
import {
  buildListingSchema,
  toListingFields,
  type ListingFormValues,
} from '@/utils/listingFormValues';

function getFormValues(listing: ListingPublic): ListingFormValues {
  const { title, description, category, condition, mode, desiredCategories } = listing;
  return { title, description, category, condition, mode, desiredCategories };
}

export function EditListingForm({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photos: photoService } = useAdapters();
  const { showSuccess, showApiError } = useToast();
  const updateMutation = useUpdateListingMutation(listing.id);
  // `listing` follows the server, and the form compares against the version that it opened.
  const [initialListing] = useState(listing);
  const photoStore = useListingPhotoStore(
    initialListing.photoUrls.map((url) => ({ id: url, fileName: null, url })),
  );
  const hasPhotoChanges = useStore(
    photoStore,
    ({ photos }) => photos.map(({ id }) => id).join() !== initialListing.photoUrls.join(),
  );
  const form = useFormik({
    initialValues: getFormValues(initialListing),
    validationSchema: buildListingSchema(t),
    onSubmit: saveListing,
  });
  const hasChanges = form.dirty || hasPhotoChanges;
  const { allowNavigation } = useUnsavedChangesGuard(hasChanges);

  useEffect(
    () => () => deletePhotoFiles(photoService, photoStore.getState().photos),
    [photoService, photoStore],
  );

  async function saveListing(values: ListingFormValues): Promise<void> {
    try {
      const { status } = await photoStore
        .getState()
        .submitPhotos((photoUrls) =>
          updateMutation.mutateAsync({ ...toListingFields(values), photoUrls }),
        );
      showSuccess(t(`listingForm.edit.${status === 'pending_review' ? 'submitted' : 'saved'}`));
      allowNavigation();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showApiError(error);
    }
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('listingForm.edit.title')}
        isScrollable
        footer={
          <ListingSubmitButton
            label={t('common.save')}
            photoStore={photoStore}
            isDisabled={!hasChanges}
          />
        }
      >
        <OfflineBanner message={t('common.offlineForm')} />
        {listing.status === 'rejected' && (
          <Notice tone="danger" icon={CircleAlert} message={t(getRejectionMessageKey(listing))} />
        )}
        <ListingPhotoGrid store={photoStore} />
        <ListingDetailFields />
        <ListingOptionFields
          fixedModeMessage={
            listing.pendingOfferCount > 0 ? t('listingForm.edit.fixedMode') : undefined
          }
        />
        <Hint icon={Info} text={t('listingForm.edit.reviewHint')} />
      </Screen>
    </FormikProvider>
  );
}
