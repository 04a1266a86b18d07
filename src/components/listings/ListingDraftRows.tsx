import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Photo } from '@/components/media/Photo';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAdapters } from '@/services/device';
import { useListingDraftStore } from '@/store/listingDraftStore';
import { getDisplayUrl } from '@/store/listingPhotoStore';

/** The listings that were started on this device and not published. */
export function ListingDraftRows(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photos: photoService } = useAdapters();
  const drafts = useListingDraftStore((state) => state.drafts);

  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('listingForm.drafts.title')}>
      {drafts.map(({ id, values, photos: [cover] }) => (
        <ListRow
          key={id}
          title={values.title.trim() || t('listingForm.drafts.untitled')}
          subtitle={t('listingForm.drafts.continue')}
          leading={
            <Photo
              url={cover && getDisplayUrl(photoService, cover)}
              className="h-11 w-11 rounded-xl"
            />
          }
          onPress={() => navigation.navigate('CreateListing', { draftId: id })}
        />
      ))}
    </ListGroup>
  );
}
