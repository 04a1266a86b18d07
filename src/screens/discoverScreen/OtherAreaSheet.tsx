import { useState, type ReactElement } from 'react';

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

  function confirmArea(): void {
    if (area) setAreaOverride({ source: 'other', area });
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('discover.area.other')}
      onClose={onClose}
      footer={
        <Button label={t('discover.area.confirm')} isDisabled={!area} onPress={confirmArea} />
      }
    >
      <AreaPicker value={area} onChange={setArea} initialCenter={initialCenter} />
    </BottomSheet>
  );
}
