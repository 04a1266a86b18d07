import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Screen } from '@/components/layout/Screen';
import { Logo } from '@/components/media/Logo';
import { useSignOut } from '@/components/profile/useSignOut';
import { useTranslation } from '@/i18n/useTranslation';

/** Shown while a session exists but its profile is not in the cache. */
export function ProfileLoadingScreen({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const { confirmSignOut, isPending } = useSignOut();
  const skeleton = (
    <SkeletonGroup className="items-center">
      <Logo size={88} />
    </SkeletonGroup>
  );

  return (
    <Screen isScrollable navigationIcon="none">
      <View className="grow justify-center">
        <QueryFallback query={query} skeleton={skeleton} />
      </View>
      {query.isError && (
        <Button
          label={t('settings.signOut.action')}
          variant="ghost"
          size="medium"
          isLoading={isPending}
          onPress={confirmSignOut}
        />
      )}
    </Screen>
  );
}
