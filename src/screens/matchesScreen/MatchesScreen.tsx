import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { MatchPublic } from '@/services/apis/schema.generated';
import { useMatchesQuery } from '@/services/queries/matchQueries';
import { queryKeys } from '@/services/queries/queryKeys';

import { MatchCard } from './MatchCard';
import { MatchesSkeleton } from './MatchesSkeleton';

function getMatchKey({ ownListing, otherListing }: MatchPublic): string {
  return `${ownListing.id}:${otherListing.id}`;
}

function renderMatch(match: MatchPublic): ReactElement {
  return <MatchCard match={match} />;
}

export function MatchesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const matchesQuery = useMatchesQuery();
  useRefetchOnFocus([queryKeys.matches.all]);

  return (
    <Screen title={t('matches.title')}>
      <PagedList
        query={matchesQuery}
        getItemKey={getMatchKey}
        renderItem={renderMatch}
        skeleton={<MatchesSkeleton />}
        emptyState={
          <EmptyState
            icon={Sparkles}
            title={t('matches.empty.title')}
            message={t('matches.empty.message')}
            action={{
              label: t('matches.empty.explore'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
            secondaryAction={{
              label: t('matches.empty.list'),
              onPress: () => navigation.navigate('CreateListing'),
            }}
          />
        }
      />
    </Screen>
  );
}
