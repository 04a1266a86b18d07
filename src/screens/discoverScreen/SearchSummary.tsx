import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFilterLabels } from '@/components/savedSearches/savedSearchFilters';
import { SaveSearchButton } from '@/components/savedSearches/SaveSearchButton';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';

import type { DiscoverSearch } from './useDiscoverSearch';

/** Names the active filters, whose chips may be scrolled out of view, and offers to save them. */
export function SearchSummary({ search }: { search: DiscoverSearch }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3">
      <AppText variant="captionStrong" numberOfLines={2} className="flex-1">
        {getFilterLabels(search.filters, t).join(' · ')}
      </AppText>
      <SaveSearchButton filters={search.filters} origin={search.origin} />
    </View>
  );
}
