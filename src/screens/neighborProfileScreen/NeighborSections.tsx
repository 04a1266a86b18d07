import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListingGrid } from '@/components/listings/ListingGrid';
import { ProfileCard } from '@/components/profile/ProfileCard';
import {
  ProfileSectionPicker,
  type ProfileSection,
} from '@/components/profile/ProfileSectionPicker';
import { ReviewList } from '@/components/profile/ReviewList';
import { useTranslation } from '@/i18n/useTranslation';
import type { UserPublic } from '@/services/apis/schema.generated';
import { useUserListingsQuery } from '@/services/queries/userQueries';

export function NeighborSections({ user }: { user: UserPublic }): ReactElement {
  const { t } = useTranslation();
  const listingsQuery = useUserListingsQuery(user.id);
  const [section, setSection] = useState<ProfileSection>('listings');

  const header = (
    <>
      <ProfileCard user={user} />
      <ProfileSectionPicker value={section} onChange={setSection} />
    </>
  );

  if (section === 'reviews') {
    return (
      <ReviewList
        userId={user.id}
        header={header}
        emptyMessage={t('profile.neighbor.noReviewsMessage')}
      />
    );
  }
  return (
    <ListingGrid
      query={listingsQuery}
      header={header}
      emptyState={
        <EmptyState
          isCompact
          title={t('profile.neighbor.noListingsTitle')}
          message={t('profile.neighbor.noListingsMessage')}
        />
      }
    />
  );
}
