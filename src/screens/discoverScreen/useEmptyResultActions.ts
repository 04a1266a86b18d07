import type { EmptyStateAction } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDiscoverStore, type DiscoverFilters } from '@/store/discoverStore';

import { getNextRadiusKm, hasNarrowingFilters } from './filters';

/** Returns what the user can do about an empty result, most useful first. Never empty. */
export function useEmptyResultActions(filters: DiscoverFilters): EmptyStateAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateFilters = useDiscoverStore((state) => state.updateFilters);
  const clearFilters = useDiscoverStore((state) => state.clearFilters);
  const nextRadiusKm = getNextRadiusKm(filters.radiusKm);
  const actions: EmptyStateAction[] = [];

  if (hasNarrowingFilters(filters)) {
    actions.push({ label: t('discover.filters.clear'), onPress: clearFilters });
  }
  if (nextRadiusKm) {
    actions.push({
      label: t('discover.widen', { radius: nextRadiusKm }),
      onPress: () => updateFilters({ radiusKm: nextRadiusKm }),
    });
  }
  actions.push({
    label: t('discover.empty.listItem'),
    onPress: () => navigation.navigate('CreateListing'),
  });
  return actions;
}
