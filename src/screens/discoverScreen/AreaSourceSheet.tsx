import { useMutation } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useHomeArea } from '@/hooks/useHomeArea';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters, type LocationResult } from '@/services/device';
import { useDiscoverStore, type AreaOverride } from '@/store/discoverStore';
import { findNearestArea } from '@/utils/nearestArea';

type AreaSourceSheetProps = { onClose: () => void; onChooseOther: () => void };

export function AreaSourceSheet({ onClose, onChooseOther }: AreaSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { location, system } = useAdapters();
  const homeAreaName = useHomeArea().areaName;
  const areaOverride = useDiscoverStore((state) => state.areaOverride);
  const setAreaOverride = useDiscoverStore((state) => state.setAreaOverride);
  const locationRequest = useMutation({ mutationFn: () => location.getCurrentLocation() });
  const locationStatus = locationRequest.data?.status;
  const source = areaOverride?.source ?? 'home';

  function selectArea(selectedOverride: AreaOverride | null): void {
    setAreaOverride(selectedOverride);
    onClose();
  }

  function selectLocation(result: LocationResult): void {
    if (result.status === 'success') {
      selectArea({ source: 'current', area: findNearestArea(result.coordinates) });
    }
  }

  return (
    <BottomSheet isVisible title={t('discover.area.title')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={House}
          title={t('discover.area.home')}
          subtitle={homeAreaName}
          isSelected={source === 'home'}
          onPress={() => selectArea(null)}
        />
        <ListRow
          icon={LocateFixed}
          title={t('discover.area.current')}
          subtitle={source === 'current' ? areaOverride?.area.areaName : undefined}
          isSelected={source === 'current'}
          isLoading={locationRequest.isPending}
          // A callback given to `mutate` is skipped if the sheet closes before the result arrives.
          onPress={() => locationRequest.mutate(undefined, { onSuccess: selectLocation })}
        />
        <ListRow
          icon={MapPin}
          title={t('discover.area.other')}
          subtitle={source === 'other' ? areaOverride?.area.areaName : undefined}
          isSelected={source === 'other'}
          onPress={onChooseOther}
        />
      </ListGroup>
      {locationStatus === 'denied' && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message={t('discover.area.denied')}
          action={{ label: t('common.openSettings'), onPress: () => system.openSettings() }}
        />
      )}
      {locationStatus === 'unavailable' && (
        <Notice tone="warning" icon={MapPinOff} message={t('discover.area.unavailable')} />
      )}
    </BottomSheet>
  );
}
