import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SaveSearchButton } from '@/components/savedSearches/SaveSearchButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { TranslationKey } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import type { DiscoverFilters } from '@/store/discoverStore';

import { getNextRadiusKm, hasNarrowingFilters } from './filters';
import type { DiscoverSearch } from './useDiscoverSearch';
import { useEmptyResultActions } from './useEmptyResultActions';

/** In a shorter window, the large illustration pushes the third button under the tab bar. */
const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 830;

function getMessageKey(filters: DiscoverFilters): TranslationKey {
  if (hasNarrowingFilters(filters)) return 'discover.empty.filteredMessage';
  if (getNextRadiusKm(filters.radiusKm)) return 'discover.empty.message';
  return 'discover.empty.widestMessage';
}

export function DiscoverEmptyState({ search }: { search: DiscoverSearch }): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow(MIN_HEIGHT_FOR_LARGE_ILLUSTRATION);
  const [action, secondaryAction] = useEmptyResultActions(search.filters);

  return (
    <EmptyState
      isCompact={isShortWindow}
      title={t('discover.empty.title', { radius: search.filters.radiusKm })}
      message={t(getMessageKey(search.filters))}
      action={action}
      secondaryAction={secondaryAction}
    >
      <SaveSearchButton
        filters={search.filters}
        origin={search.origin}
        className="mt-1 self-center"
      />
    </EmptyState>
  );
}
