import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SearchField } from '@/components/inputs/SearchField';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { isInTurkiye, type Area, type Locality } from '@/utils/localities';
import { searchLocalities } from '@/utils/localitySearch';

type CitySearchProps = { value: Area | null; onChange: (area: Area) => void; autoFocus?: boolean };

const MAX_RESULT_COUNT = 5;

/** A screen's `focusedFieldMargin` that keeps two results visible above the keyboard. */
export const CITY_RESULTS_HEIGHT = 144;

/** Hermes has no `Intl.DisplayNames`, so a country appears as its ISO code. */
function getRegionLabel(locality: Locality): string | undefined {
  const parts = [
    locality.region !== locality.name && locality.region,
    !isInTurkiye(locality) && locality.countryCode,
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}

export function CitySearch({ value, onChange, autoFocus }: CitySearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const localities = searchLocalities(query, MAX_RESULT_COUNT);

  function isSelected({ lat, lng, name }: Locality): boolean {
    return value?.lat === lat && value.lng === lng && value.areaName === name;
  }

  function selectLocality({ lat, lng, name }: Locality): void {
    Keyboard.dismiss();
    onChange({ lat, lng, areaName: name });
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('areas.searchCity')}
        autoFocus={autoFocus}
      />
      {localities.length > 0 && (
        <ListGroup>
          {localities.map((locality) => (
            <ListRow
              key={`${locality.name},${locality.lat},${locality.lng}`}
              icon={MapPin}
              title={locality.name}
              subtitle={getRegionLabel(locality)}
              isSelected={isSelected(locality)}
              onPress={() => selectLocality(locality)}
            />
          ))}
        </ListGroup>
      )}
      {localities.length === 0 && query.trim() !== '' && (
        <AppText color="muted" aria-live="polite" className="py-2 text-center">
          {t('areas.noResults')}
        </AppText>
      )}
      {value && !localities.some(isSelected) && (
        <ListGroup>
          <ListRow icon={MapPin} title={value.areaName} subtitle={t('areas.selected')} isSelected />
        </ListGroup>
      )}
    </>
  );
}
