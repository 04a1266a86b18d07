import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n/useTranslation';

import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';

type StaleDataNoticeProps = {
  query: Pick<UseQueryResult, 'data' | 'isRefetchError' | 'refetch'>;
  offlineMessage?: string;
  className?: string;
};

/** Says why cached data may be out of date: the device is offline, or the refetch failed. */
export function StaleDataNotice({
  query,
  offlineMessage,
  className,
}: StaleDataNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineBanner message={offlineMessage} className={className} />;
  if (!query.isRefetchError) return null;

  return (
    <Notice
      tone="warning"
      message={t('common.refreshError')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
      className={className}
    />
  );
}
