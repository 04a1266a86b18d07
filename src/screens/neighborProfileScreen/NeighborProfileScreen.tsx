import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { hasErrorCode } from '@/services/apis/apiError';
import { useProfile } from '@/services/queries/profileQueries';
import { useUserQuery } from '@/services/queries/userQueries';

import { BlockedNeighbor } from './BlockedNeighbor';
import { NeighborActionsButton } from './NeighborActionsButton';
import { NeighborProfileSkeleton } from './NeighborProfileSkeleton';
import { NeighborSections } from './NeighborSections';

export function NeighborProfileScreen({ route }: RootScreenProps<'NeighborProfile'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const viewerId = useProfile().id;
  const userQuery = useUserQuery(route.params.userId);
  const user = userQuery.data;

  if (user?.isDeleted || hasErrorCode(userQuery.error, 'USER_NOT_FOUND')) {
    return (
      <Screen isScrollable title={t('profile.title')}>
        <EmptyState
          icon={UserX}
          title={t('profile.neighbor.unavailableTitle')}
          message={t('profile.neighbor.unavailableMessage')}
          action={{ label: t('profile.neighbor.goBack'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!user) {
    return (
      <Screen isScrollable title={t('profile.title')}>
        <QueryFallback query={userQuery} skeleton={<NeighborProfileSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('profile.title')}
      isScrollable={user.isBlocked}
      headerActions={user.id !== viewerId && <NeighborActionsButton user={user} />}
    >
      {user.isBlocked ? <BlockedNeighbor user={user} /> : <NeighborSections user={user} />}
    </Screen>
  );
}
