import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/inputs/FieldError';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { Hint } from '@/components/text/Hint';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters } from '@/services/device';
import type { Area } from '@/utils/localities';
import { findNearestArea } from '@/utils/nearestArea';

import { AreaPicker } from './AreaPicker';
import { DistrictChips } from './DistrictChips';

type HomeAreaFieldProps = { value: Area | null; onChange: (area: Area) => void; error?: string };

type Step = 'summary' | 'locating' | 'picker' | 'denied' | 'unavailable';

/** Explains the location prompt before showing it, and falls back to the area picker. */
export function HomeAreaField({ value, onChange, error }: HomeAreaFieldProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const [step, setStep] = useState<Step>('summary');
  const isAwaitingLocation = useRef(false);

  async function locateHome(): Promise<void> {
    setStep('locating');
    isAwaitingLocation.current = true;
    const result = await location.getCurrentLocation();
    if (!isAwaitingLocation.current) return;

    if (result.status === 'success') onChange(findNearestArea(result.coordinates));
    setStep(result.status === 'success' ? 'summary' : result.status);
  }

  function openPicker(): void {
    // A position that arrives late must not replace what the user picks.
    isAwaitingLocation.current = false;
    setStep('picker');
  }

  return (
    <View className="gap-3">
      {(step === 'denied' || step === 'unavailable') && (
        <Notice icon={MapPinOff} message={t(`areas.home.${step}`)} />
      )}
      {/* Under the card or the search results, the error could be scrolled out of view. */}
      <FieldError message={error} />
      {step === 'summary' || step === 'locating' ? (
        <Card className="gap-4 p-4">
          <View className="flex-row items-center gap-3">
            <View className="h-12 w-12 items-center justify-center rounded-full bg-primary-muted">
              <Icon icon={MapPinHouse} color="primary" size={24} />
            </View>
            <View className="flex-1 gap-0.5">
              <AppText variant="heading">{value?.areaName ?? t('areas.home.title')}</AppText>
              <AppText variant="caption" color="muted">
                {t(value ? 'areas.home.label' : 'areas.home.explanation')}
              </AppText>
            </View>
          </View>
          {value && <DistrictChips value={value} onChange={onChange} />}
          <View className="gap-1">
            <Button
              label={t('areas.home.useLocation')}
              icon={LocateFixed}
              variant="tonal"
              size="medium"
              isLoading={step === 'locating'}
              onPress={locateHome}
            />
            <Button
              label={t(value ? 'areas.home.chooseAnother' : 'areas.home.chooseManually')}
              variant="ghost"
              size="medium"
              onPress={openPicker}
            />
          </View>
        </Card>
      ) : (
        <>
          <AreaPicker value={value} onChange={onChange} />
          {step !== 'denied' && (
            <Button
              label={t('areas.home.useLocation')}
              icon={LocateFixed}
              variant="ghost"
              size="medium"
              onPress={locateHome}
            />
          )}
        </>
      )}
      <Hint icon={ShieldCheck} text={t('areas.home.privacy')} />
    </View>
  );
}
