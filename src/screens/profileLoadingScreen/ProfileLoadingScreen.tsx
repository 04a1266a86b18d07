import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Screen } from '@/components/layout/Screen';
import { Logo } from '@/components/media/Logo';

/** Shown while a session exists but its profile is not in the cache. */
export function ProfileLoadingScreen({ query }: { query: UseQueryResult }): ReactElement {
  const skeleton = (
    <SkeletonGroup className="items-center">
      <Logo size={88} />
    </SkeletonGroup>
  );

  return (
    <Screen navigationIcon="none">
      <View className="flex-1 justify-center px-4">
        <QueryFallback query={query} skeleton={skeleton} />
      </View>
    </Screen>
  );
}
