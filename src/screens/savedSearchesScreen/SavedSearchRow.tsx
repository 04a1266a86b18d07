import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { ListRow } from '@/components/lists/ListRow';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import {
  getDiscoverFilters,
  getFilterLabels,
  hasOrigin,
} from '@/components/savedSearches/savedSearchFilters';
import { useHomeArea } from '@/hooks/useHomeArea';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { SavedSearchPublic } from '@/services/apis/schema.generated';
import { useDeleteSavedSearchMutation } from '@/services/mutations/savedSearchMutations';
import { useDiscoverStore } from '@/store/discoverStore';

export function SavedSearchRow({ search }: { search: SavedSearchPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showApiError } = useToast();
  const homeArea = useHomeArea();
  const deleteMutation = useDeleteSavedSearchMutation();
  const filters = getDiscoverFilters(search);
  const [title = t('savedSearches.everything'), ...otherLabels] = getFilterLabels(filters, t);
  const areaLabel = t('savedSearches.area', { radius: search.radius, areaName: search.areaName });

  function openInDiscover(): void {
    const { updateFilters, setAreaOverride } = useDiscoverStore.getState();
    const area = { lat: search.lat, lng: search.lng, areaName: search.areaName };
    updateFilters(filters);
    setAreaOverride(hasOrigin(search, homeArea) ? null : { source: 'other', area });
    navigation.popTo('Tabs', { screen: 'Discover' });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('savedSearches.delete.title'),
      message: t('savedSearches.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(search.id, { onError: showApiError });
  }

  return (
    <View className="flex-row items-center pr-1.5">
      <View className="-mr-3 flex-1">
        <ListRow
          icon={Search}
          title={title}
          subtitle={[...otherLabels, areaLabel].join(' · ')}
          showsChevron={false}
          onPress={openInDiscover}
        />
      </View>
      <RoundButton
        icon={Trash}
        variant="plain"
        accessibilityLabel={t('savedSearches.delete.label', { title })}
        // The list recycles this row for other searches.
        isLoading={deleteMutation.isPending && deleteMutation.variables === search.id}
        onPress={() => void confirmDeletion()}
      />
    </View>
  );
}
