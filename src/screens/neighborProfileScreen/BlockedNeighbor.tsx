import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { useUserBlocking } from '@/hooks/useUserBlocking';
import { useTranslation } from '@/i18n/useTranslation';
import type { UserPublic } from '@/services/apis/schema.generated';

export function BlockedNeighbor({ user }: { user: UserPublic }): ReactElement {
  const { t } = useTranslation();
  const { confirmUnblock, isPending } = useUserBlocking();

  return (
    <>
      <ProfileCard user={user} />
      <EmptyState
        isCompact
        icon={Ban}
        title={t('profile.neighbor.blockedTitle')}
        message={t('profile.neighbor.blockedMessage')}
        action={{
          label: t('profile.unblock.action'),
          isLoading: isPending,
          onPress: () => confirmUnblock(user),
        }}
      />
    </>
  );
}
