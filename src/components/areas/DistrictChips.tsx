import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/inputs/Chip';
import { SectionLabel } from '@/components/text/SectionLabel';
import { useTranslation } from '@/i18n/useTranslation';
import type { Area } from '@/utils/localities';
import { findNearestAreaNames } from '@/utils/nearestArea';

type DistrictChipsProps = { value: Area; onChange: (area: Area) => void };

const SUGGESTION_COUNT = 4;

/** Renames a point after another nearby district: near a border, the nearest is often wrong. */
export function DistrictChips({ value, onChange }: DistrictChipsProps): ReactElement {
  const { t } = useTranslation();
  const { lat, lng, areaName } = value;
  const nearestNames = useMemo(
    () => findNearestAreaNames({ lat, lng }, SUGGESTION_COUNT),
    [lat, lng],
  );
  const names = nearestNames.includes(areaName) ? nearestNames : [areaName, ...nearestNames];

  return (
    <View className="gap-2">
      <SectionLabel label={t('areas.chooseDistrict')} />
      <View
        role="radiogroup"
        accessibilityLabel={t('areas.chooseDistrict')}
        className="flex-row flex-wrap gap-2"
      >
        {names.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === areaName}
            onPress={() => onChange({ lat, lng, areaName: name })}
          />
        ))}
      </View>
    </View>
  );
}
