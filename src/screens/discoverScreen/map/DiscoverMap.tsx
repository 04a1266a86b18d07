import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters } from '@/services/device';

import { ResultsMap, type ResultsMapProps } from './ResultsMap';

/** The map, or a way back to the list in a build that has no map. */
export function DiscoverMap(mapProps: Omit<ResultsMapProps, 'MapView'>): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const bottomClearance = useBottomClearance();

  if (MapView) return <ResultsMap MapView={MapView} {...mapProps} />;

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomClearance }}>
      <EmptyState
        icon={MapIcon}
        title={t('discover.map.unavailableTitle')}
        message={t('discover.map.unavailableMessage')}
        action={{ label: t('discover.showViewMode.list'), onPress: mapProps.onShowList }}
      />
    </ScrollView>
  );
}
