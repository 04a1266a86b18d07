import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useToast } from '@/components/overlays/useToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n/useTranslation';
import { fetchAiDraft } from '@/services/apis/listingsApi';
import type { AiDraftPublic } from '@/services/apis/schema.generated';
import type { AiDraftStatus } from '@/store/listingDraftStore';
import { getPhotoUrls, type ListingPhotoStore } from '@/store/listingPhotoStore';
import type { ListingFormValues } from '@/utils/listingFormValues';

type AiDraftOptions = {
  form: Pick<FormikProps<ListingFormValues>, 'values' | 'setValues'>;
  photoStore: ListingPhotoStore;
  initialStatus: AiDraftStatus;
};

type AiDraft = {
  status: AiDraftStatus;
  /** True from the first photo until the draft arrives, unless an upload cannot finish. */
  isFilling: boolean;
  skip: () => void;
};

/** Requests the AI draft once every photo is uploaded, and fills the fields that are still empty. */
export function useAiDraft({ form, photoStore, initialStatus }: AiDraftOptions): AiDraft {
  const { t } = useTranslation();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState(initialStatus);
  const photosStatus = useStore(photoStore, ({ photos, uploads, convertingCount }) => {
    if (photos.some(({ id }) => uploads[id]?.status === 'failed')) return 'failed';
    if (convertingCount > 0 || photos.some(({ url }) => url === null)) return 'uploading';
    return photos.length > 0 ? 'uploaded' : 'empty';
  });

  const canRequest = status === 'pending' && isOnline;
  const shouldRequest = canRequest && photosStatus === 'uploaded';

  const applyDraft = useEffectEvent((draft: AiDraftPublic) => {
    const { title, description, category } = form.values;
    void form.setValues({
      ...form.values,
      title: title || draft.title,
      description: description || draft.description,
      category: category ?? draft.category,
    });
    setStatus(title && description && category ? 'unused' : 'applied');
  });

  const reportFailure = useEffectEvent(() => {
    setStatus('unused');
    showError(t('errors.AI_UNAVAILABLE'));
  });

  useEffect(() => {
    if (!shouldRequest) return;
    const controller = new AbortController();
    fetchAiDraft(getPhotoUrls(photoStore.getState().photos), controller.signal).then(
      (draft) => applyDraft(draft),
      () => {
        if (!controller.signal.aborted) reportFailure();
      },
    );
    return () => controller.abort();
  }, [shouldRequest, photoStore]);

  return {
    status,
    isFilling: shouldRequest || (canRequest && photosStatus === 'uploading'),
    skip: () => setStatus('unused'),
  };
}
