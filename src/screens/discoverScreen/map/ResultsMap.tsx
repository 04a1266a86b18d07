import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useMemo, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingCard } from '@/services/apis/schema.generated';
import type { MapViewHandle, MapViewProps } from '@/services/device';
import { useMapResultsQuery } from '@/services/queries/listingQueries';
import type { PagedQueryResult } from '@/services/queries/usePagedQuery';
import { CARD_GAP, TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '@/theme/layout';
import { RADIUS_FILL_COLOR } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';
import { getUniqueItems } from '@/utils/pagination';

import type { DiscoverSearch } from '../useDiscoverSearch';
import { buildGroupMarker, buildOriginMarker } from './buildMarkers';
import { groupPins } from './clustering';
import { MapNotice } from './MapNotice';
import { MiniCards } from './MiniCards';
import { getBounds, getRegionForRadius, getZoom, zoomRegion } from './regions';

export type ResultsMapProps = {
  MapView: ComponentType<MapViewProps>;
  search: DiscoverSearch;
  /** Its cached listings are the pins while offline. */
  listQuery: PagedQueryResult<ListingCard>;
  onShowList: () => void;
};

/** Extra zoom levels after a tap on a cluster, so that its parts end up clearly apart. */
const ZOOM_MARGIN = 0.5;

export function ResultsMap({
  MapView,
  search,
  listQuery,
  onShowList,
}: ResultsMapProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const { width: mapWidth, onLayout } = useLayoutSize();
  const mapRef = useRef<MapViewHandle>(null);

  const { lat, lng } = search.origin;
  const { radiusKm } = search.filters;
  const radiusRegion = useMemo(
    () => getRegionForRadius({ lat, lng }, radiusKm),
    [lat, lng, radiusKm],
  );
  useEffect(() => mapRef.current?.animateToRegion(radiusRegion), [radiusRegion]);

  const [region, setRegion] = useState(radiusRegion);
  const zoom = getZoom(region, mapWidth);
  const mapQuery = useMapResultsQuery({ ...search.params, ...getBounds(region) });
  const groups = useMemo(() => {
    const cachedPins = getUniqueItems(listQuery.data, (listing) => listing.id);
    const results = isOnline ? mapQuery.data : { pins: cachedPins, clusters: [] };
    return results ? groupPins(results, zoom) : [];
  }, [isOnline, listQuery.data, mapQuery.data, zoom]);

  const [selectedGroupId, setSelectedGroupId] = useState<string | null>(null);
  const selectedGroup = groups.find((group) => group.id === selectedGroupId);

  function clearSelection(): void {
    // A map has no drag that dismisses the search field's keyboard, as the list has.
    Keyboard.dismiss();
    setSelectedGroupId(null);
  }

  function openGroup(groupId: string): void {
    const group = groups.find(({ id }) => id === groupId);
    if (!group) return;

    playSelectionHaptic();
    clearSelection();
    if (group.zoomLevelsToSplit !== null) {
      const levelCount = group.zoomLevelsToSplit + ZOOM_MARGIN;
      mapRef.current?.animateToRegion(zoomRegion(region, group.coordinates, levelCount));
    } else if (group.listings.length > 0) {
      setSelectedGroupId(group.id);
    } else {
      // More listings share this point than the server sends as pins.
      onShowList();
    }
  }

  return (
    <View
      className="flex-1 overflow-hidden rounded-t-card"
      onLayout={onLayout}
      // The map provider's logo and legal link, at the bottom edge, must stay visible.
      style={{ marginBottom: insets.bottom + TAB_BAR_HEIGHT }}
    >
      <MapView
        ref={mapRef}
        accessibilityLabel={t('discover.map.label')}
        colorScheme={colorScheme}
        initialRegion={radiusRegion}
        circle={{
          center: search.origin,
          radiusMeters: radiusKm * 1000,
          strokeColor: colors.brand,
          fillColor: RADIUS_FILL_COLOR,
        }}
        markers={[
          buildOriginMarker(search.origin),
          ...groups.map((group) => buildGroupMarker(group, group === selectedGroup, t)),
        ]}
        onMarkerPress={openGroup}
        onPress={clearSelection}
        onRegionChange={setRegion}
      />
      <View pointerEvents="box-none" className="absolute inset-x-4 top-3">
        <MapNotice
          query={mapQuery}
          filters={search.filters}
          isRadiusEmpty={listQuery.data?.pages[0]?.items.length === 0}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 gap-3"
        style={{ bottom: TAB_BAR_OVERHANG + CARD_GAP }}
      >
        <RoundButton
          icon={LocateFixed}
          accessibilityLabel={t('discover.map.recenter')}
          onPress={() => mapRef.current?.animateToRegion(radiusRegion)}
          className="mr-4 self-end"
        />
        {selectedGroup && (
          <MiniCards key={selectedGroup.id} listings={selectedGroup.listings} mapWidth={mapWidth} />
        )}
      </View>
    </View>
  );
}
