import { useEffect, useRef } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAdapters } from '@/services/device';
import {
  findListingDraft,
  useListingDraftStore,
  type ListingDraft,
} from '@/store/listingDraftStore';
import { deletePhotoFiles } from '@/store/listingPhotoStore';
import { hasListingText } from '@/utils/listingFormValues';

type DraftAutosave = {
  /** Deletes the draft with its photo files, and stops saving it. */
  deleteDraft: () => void;
};

/** Saves every change of a draft that has a photo or text, and says so when the screen closes. */
export function useDraftAutosave({
  id,
  values,
  photos,
  aiDraftStatus,
}: ListingDraft): DraftAutosave {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showInfo } = useToast();
  const { photos: photoService } = useAdapters();
  const isDeleted = useRef(false);

  useEffect(() => {
    const store = useListingDraftStore.getState();
    if (!isDeleted.current && (photos.length > 0 || hasListingText(values))) {
      store.saveDraft({ id, values, photos, aiDraftStatus });
    } else {
      store.deleteDraft(id);
    }
  }, [id, values, photos, aiDraftStatus]);

  useEffect(() => {
    useListingDraftStore.setState({ openDraftId: id });
    return () => void useListingDraftStore.setState({ openDraftId: null });
  }, [id]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (findListingDraft(id)) showInfo(t('listingForm.drafts.saved'));
      }),
    [navigation, id, showInfo, t],
  );

  function deleteDraft(): void {
    isDeleted.current = true;
    deletePhotoFiles(photoService, findListingDraft(id)?.photos ?? []);
    useListingDraftStore.getState().deleteDraft(id);
  }

  return { deleteDraft };
}
