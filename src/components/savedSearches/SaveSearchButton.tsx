import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSavedSearchesQuery } from '@/services/queries/savedSearchQueries';
import type { DiscoverFilters } from '@/store/discoverStore';
import type { Area } from '@/utils/localities';

import { buildSavedSearchBody, hasFilters, hasOrigin } from './savedSearchFilters';
import { useSaveSearch } from './useSaveSearch';

type SaveSearchButtonProps = { filters: DiscoverFilters; origin: Area; className?: string };

/** Saves the search, or leads to the saved searches once it is one of them. */
export function SaveSearchButton({
  filters,
  origin,
  className,
}: SaveSearchButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { saveSearch, isSaving } = useSaveSearch();
  const searches = useSavedSearchesQuery().data?.pages[0]?.items ?? [];
  const isSaved = searches.some(
    (search) => hasOrigin(search, origin) && hasFilters(search, filters),
  );

  if (isSaved) {
    return (
      <Button
        label={t('savedSearches.saved')}
        icon={BookmarkCheck}
        variant="secondary"
        size="medium"
        onPress={() => navigation.navigate('SavedSearches')}
        className={className}
      />
    );
  }
  return (
    <Button
      label={t('savedSearches.save')}
      icon={BookmarkPlus}
      variant="tonal"
      size="medium"
      isLoading={isSaving}
      onPress={() => void saveSearch(buildSavedSearchBody(filters, origin))}
      className={className}
    />
  );
}
