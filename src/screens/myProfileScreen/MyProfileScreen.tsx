import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';

import { AdminQueueRow } from '@/components/admin/AdminQueueRow';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ProfileCard } from '@/components/profile/ProfileCard';
import {
  ProfileSectionPicker,
  type ProfileSection,
} from '@/components/profile/ProfileSectionPicker';
import { ReviewList } from '@/components/profile/ReviewList';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useProfile } from '@/services/queries/profileQueries';
import { queryKeys } from '@/services/queries/queryKeys';

import { OwnListingList } from './OwnListingList';

export function MyProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const profile = useProfile();
  const [section, setSection] = useState<ProfileSection>('listings');

  // No event announces a received review, and this tab stays mounted.
  useRefetchOnFocus([
    queryKeys.profile,
    queryKeys.users.reviews(profile.id),
    queryKeys.listings.own(),
  ]);

  const header = (
    <>
      <ProfileCard user={profile} onEdit={() => navigate('EditProfile')} />
      {profile.displayName === null && (
        <Notice
          tone="warning"
          message={t('profile.own.nameRemoved')}
          onPress={() => navigate('EditProfile')}
        />
      )}
      {profile.role === 'moderator' && (
        <ListGroup>
          <AdminQueueRow />
        </ListGroup>
      )}
      <ProfileSectionPicker value={section} onChange={setSection} />
    </>
  );

  return (
    <Screen
      title={t('profile.title')}
      navigationIcon="none"
      headerActions={
        <>
          <RoundButton
            icon={Bookmark}
            accessibilityLabel={t('savedSearches.title')}
            onPress={() => navigate('SavedSearches')}
          />
          <RoundButton
            icon={Heart}
            accessibilityLabel={t('favorites.title')}
            onPress={() => navigate('Favorites')}
          />
          <RoundButton
            icon={Settings}
            accessibilityLabel={t('settings.title')}
            onPress={() => navigate('Settings')}
          />
        </>
      }
    >
      {section === 'listings' ? (
        <OwnListingList header={header} />
      ) : (
        <ReviewList
          userId={profile.id}
          header={header}
          emptyMessage={t('profile.own.noReviewsMessage')}
        />
      )}
    </Screen>
  );
}
