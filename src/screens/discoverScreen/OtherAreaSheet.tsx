import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AreaPicker } from '@/components/areas/AreaPicker';
import { Button } from '@/components/buttons/Button';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { Coordinates } from '@/services/device';
import { useDiscoverStore } from '@/store/discoverStore';
import type { Area } from '@/utils/localities';

type OtherAreaSheetProps = { initialCenter: Coordinates; onClose: () => void };

export function OtherAreaSheet({ initialCenter, onClose }: OtherAreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const setAreaOverride = useDiscoverStore((state) => state.setAreaOverride);
  const [area, setArea] = useState<Area | null>(null);

  function applyArea(selectedArea: Area): void {
    setAreaOverride({ source: 'other', area: selectedArea });
    onClose();
  }

  // A sheet of fixed height keeps the search field still while the results change.
  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('discover.area.other')}
      onClose={onClose}
      footer={area && <Button label={t('discover.area.confirm')} onPress={() => applyArea(area)} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <AreaPicker
          autoFocus
          value={area}
          onChange={setArea}
          onCitySelect={applyArea}
          initialCenter={initialCenter}
        />
      </ScrollView>
    </BottomSheet>
  );
}
