import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Spinner } from '@/components/feedback/Spinner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n/useTranslation';
import { getErrorTranslationKey } from '@/services/apis/apiError';
import type { MapResults } from '@/services/apis/schema.generated';
import type { DiscoverFilters } from '@/store/discoverStore';

import { useEmptyResultActions } from '../useEmptyResultActions';

type MapNoticeProps = {
  query: UseQueryResult<MapResults>;
  filters: DiscoverFilters;
  /** Whether nothing matches in the whole radius, not only in the viewport. */
  isRadiusEmpty: boolean;
};

/** Separates a green notice from the green of the map. */
const OUTLINE_CLASS_NAME = 'overflow-hidden rounded-input border border-primary';

/** The map's offline, error, empty and loading states, shown over its top edge. */
export function MapNotice({ query, filters, isRadiusEmpty }: MapNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [emptyResultAction] = useEmptyResultActions(filters);

  if (!isOnline) {
    return <OfflineBanner message={t('discover.offlineBanner')} />;
  }
  if (query.isError) {
    return (
      <Notice
        tone="danger"
        message={t(getErrorTranslationKey(query.error))}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (isRadiusEmpty) {
    return (
      <Notice
        message={t('discover.empty.title', { radius: filters.radiusKm })}
        action={emptyResultAction}
        className={OUTLINE_CLASS_NAME}
      />
    );
  }
  if (query.isPending || query.isPlaceholderData) {
    return (
      <View className="self-center rounded-full border border-border bg-surface p-2">
        <Spinner />
      </View>
    );
  }
  if (query.data.pins.length + query.data.clusters.length === 0) {
    return <Notice message={t('discover.map.empty')} className={OUTLINE_CLASS_NAME} />;
  }
  return null;
}
