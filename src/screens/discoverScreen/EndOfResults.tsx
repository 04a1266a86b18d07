import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useDiscoverStore } from '@/store/discoverStore';

import { getNextRadiusKm } from './filters';

export function EndOfResults({ radiusKm }: { radiusKm: number }): ReactElement {
  const { t } = useTranslation();
  const updateFilters = useDiscoverStore((state) => state.updateFilters);
  const nextRadiusKm = getNextRadiusKm(radiusKm);

  return (
    <View className="items-center gap-3 pt-3">
      <AppText variant="caption" color="muted" className="text-center">
        {t('discover.endOfList', { radius: radiusKm })}
      </AppText>
      {nextRadiusKm && (
        <Button
          label={t('discover.widen', { radius: nextRadiusKm })}
          variant="tonal"
          size="medium"
          onPress={() => updateFilters({ radiusKm: nextRadiusKm })}
        />
      )}
    </View>
  );
}
