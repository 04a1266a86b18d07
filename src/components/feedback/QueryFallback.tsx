import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n/useTranslation';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

type QueryFallbackProps = {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  skeleton: ReactNode;
  isCompact?: boolean;
};

/** What a query without data shows: the offline state, the error with Retry, or `skeleton`. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        isCompact={isCompact}
        title={t('common.offline')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return skeleton;
}
