import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { usePushPermissionPrompt } from '@/services/push/usePushPermissionPrompt';
import { createListingDraft, findListingDraft, type ListingDraft } from '@/store/listingDraftStore';

import { DraftEditor } from './DraftEditor';
import { PublishedListing } from './PublishedListing';

type Step =
  | { name: 'editing'; draft: ListingDraft; opensCamera: boolean }
  | { name: 'published'; listing: ListingPublic };

export function CreateListingScreen({ route }: RootScreenProps<'CreateListing'>): ReactElement {
  const { draftId, mode, isForOffer = false } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const promptForPushPermission = usePushPermissionPrompt();
  const [step, setStep] = useState<Step>(() => ({
    name: 'editing',
    draft: findListingDraft(draftId) ?? createListingDraft(randomUUID(), mode),
    opensCamera: false,
  }));

  function handlePublish(listing: ListingPublic): void {
    void promptForPushPermission();
    if (!isForOffer) {
      setStep({ name: 'published', listing });
    } else if (navigation.isFocused()) {
      showSuccess(t('listingForm.create.publishedForOffer'));
      navigation.goBack();
    }
  }

  if (step.name === 'published') {
    return (
      <PublishedListing
        initialListing={step.listing}
        onListAnother={() =>
          setStep({
            name: 'editing',
            draft: createListingDraft(randomUUID(), step.listing.mode),
            opensCamera: true,
          })
        }
      />
    );
  }
  return (
    <DraftEditor
      initialDraft={step.draft}
      opensCamera={step.opensCamera}
      isForOffer={isForOffer}
      onPublish={handlePublish}
    />
  );
}
