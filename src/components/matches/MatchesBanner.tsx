import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useMatchesQuery } from '@/services/queries/matchQueries';
import { queryKeys } from '@/services/queries/queryKeys';

/** The way to Matches. Without a count it says what a match is, so that it is always reachable. */
export function MatchesBanner({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const matchCount = useMatchesQuery().data?.pages[0]?.totalCount;
  useRefetchOnFocus([queryKeys.matches.all]);

  return (
    <Notice
      icon={Sparkles}
      message={matchCount ? t('matches.banner', { count: matchCount }) : t('matches.bannerEmpty')}
      onPress={() => navigation.navigate('Matches')}
      className={className}
    />
  );
}
