import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RowsSkeleton } from '@/components/feedback/RowsSkeleton';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { Avatar } from '@/components/media/Avatar';
import { AppText } from '@/components/text/AppText';
import { useUserBlocking } from '@/hooks/useUserBlocking';
import { useTranslation } from '@/i18n/useTranslation';
import type { UserSummary } from '@/services/apis/schema.generated';
import { useBlockedUsersQuery } from '@/services/queries/userQueries';
import { getDisplayName } from '@/utils/users';

function BlockedUserRow({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { confirmUnblock, isPending } = useUserBlocking();
  const name = getDisplayName(user, t);

  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <Avatar name={name} url={user.avatarUrl} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" className="max-w-full">
          {name}
        </AppText>
        <Button
          label={t('profile.unblock.action')}
          accessibilityLabel={t('settings.blocked.unblockUser', { name })}
          variant="tonal"
          size="medium"
          isLoading={isPending}
          onPress={() => confirmUnblock(user)}
        />
      </View>
    </View>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedUsersQuery = useBlockedUsersQuery();

  return (
    <Screen title={t('settings.blocked.title')}>
      <PagedList
        isGrouped
        query={blockedUsersQuery}
        getItemKey={(user) => user.id}
        renderItem={(user) => <BlockedUserRow user={user} />}
        skeleton={<RowsSkeleton rowCount={3} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
