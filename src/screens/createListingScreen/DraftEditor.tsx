import { FormikProvider, useFormik } from 'formik';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { ListingDetailFields } from '@/components/listingForm/ListingDetailFields';
import { ListingOptionFields } from '@/components/listingForm/ListingOptionFields';
import { ListingPhotoGrid } from '@/components/listingForm/ListingPhotoGrid';
import { ListingSubmitButton } from '@/components/listingForm/ListingSubmitButton';
import { useListingPhotoStore } from '@/components/listingForm/useListingPhotoStore';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { Hint } from '@/components/text/Hint';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useCreateListingMutation } from '@/services/mutations/listingMutations';
import { useListingDraftStore, type ListingDraft } from '@/store/listingDraftStore';
import {
  buildListingSchema,
  hasListingText,
  toListingFields,
  type ListingFormValues,
} from '@/utils/listingFormValues';

import { DetailFieldsSkeleton } from './DetailFieldsSkeleton';
import { FirstPhotoStep } from './FirstPhotoStep';
import { useAiDraft } from './useAiDraft';
import { useDraftAutosave } from './useDraftAutosave';

type DraftEditorProps = {
  initialDraft: ListingDraft;
  opensCamera: boolean;
  isForOffer: boolean;
  onPublish: (listing: ListingPublic) => void;
};

export function DraftEditor({
  initialDraft,
  opensCamera,
  isForOffer,
  onPublish,
}: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showApiError } = useToast();
  const createMutation = useCreateListingMutation();
  const photoStore = useListingPhotoStore(initialDraft.photos);
  const photos = useStore(photoStore, (state) => state.photos);
  const isConverting = useStore(photoStore, (state) => state.convertingCount > 0);
  const form = useFormik({
    initialValues: initialDraft.values,
    validationSchema: buildListingSchema(t),
    onSubmit: publishDraft,
  });
  const aiDraft = useAiDraft({ form, photoStore, initialStatus: initialDraft.aiDraftStatus });
  const { deleteDraft } = useDraftAutosave({
    id: initialDraft.id,
    values: form.values,
    photos,
    aiDraftStatus: aiDraft.status,
  });

  // The form stays on screen after its last photo is removed.
  const [isFormVisible, setIsFormVisible] = useState(hasListingText(initialDraft.values));
  if (!isFormVisible && (photos.length > 0 || isConverting)) {
    setIsFormVisible(true);
  }

  async function publishDraft(values: ListingFormValues): Promise<void> {
    try {
      const listing = await photoStore.getState().submitPhotos((photoUrls) =>
        createMutation.mutateAsync({
          ...toListingFields(values),
          clientId: initialDraft.id,
          photoUrls,
          aiFilled: aiDraft.status === 'applied',
        }),
      );
      deleteDraft();
      useListingDraftStore.setState({ hasPublishedListing: true });
      onPublish(listing);
    } catch (error) {
      showApiError(error);
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('listingForm.drafts.discard.title'),
      message: t('listingForm.drafts.discard.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft();
      navigation.goBack();
    }
  }

  if (!isFormVisible) {
    return <FirstPhotoStep photoStore={photoStore} opensCamera={opensCamera} />;
  }

  const isWaitingForAi = aiDraft.isFilling && !hasListingText(form.values);

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('listingForm.create.title')}
        navigationIcon="close"
        isScrollable
        headerActions={
          <RoundButton
            icon={Trash}
            accessibilityLabel={t('listingForm.drafts.discard.label')}
            isDisabled={form.isSubmitting}
            onPress={confirmDiscard}
          />
        }
        footer={
          <ListingSubmitButton
            label={t('listingForm.create.publish')}
            photoStore={photoStore}
            isDisabled={isWaitingForAi}
          />
        }
      >
        <OfflineBanner message={t('listingForm.create.offline')} />
        <ListingPhotoGrid store={photoStore} />
        {aiDraft.isFilling && (
          <Notice
            icon={Sparkles}
            message={t('listingForm.ai.filling')}
            action={{ label: t('listingForm.ai.skip'), onPress: aiDraft.skip }}
          />
        )}
        {isWaitingForAi ? (
          <DetailFieldsSkeleton />
        ) : (
          <ListingDetailFields isAiFilled={aiDraft.status === 'applied'} />
        )}
        <ListingOptionFields
          fixedModeMessage={isForOffer ? t('listingForm.create.swapOnly') : undefined}
        />
        <Hint icon={ShieldCheck} text={t('areas.home.privacy')} />
      </Screen>
    </FormikProvider>
  );
}
