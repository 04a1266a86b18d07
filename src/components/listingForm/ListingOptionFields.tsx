import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/inputs/Chip';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { Hint } from '@/components/text/Hint';
import { SectionLabel } from '@/components/text/SectionLabel';
import { LISTING_CONDITIONS, MODE_ICONS } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingFormValues } from '@/utils/listingFormValues';

import { DesiredCategoriesField } from './DesiredCategoriesField';

const MODES = ['swap', 'donation'] as const;

type ListingOptionFieldsProps = {
  /** Explains why the mode cannot change, and is shown in place of its control. */
  fixedModeMessage?: string;
};

/** The fields that only the owner can decide: condition, mode and desired categories. */
export function ListingOptionFields({ fixedModeMessage }: ListingOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<ListingFormValues>();

  return (
    <>
      <View className="gap-2">
        <SectionLabel label={t('listingForm.fields.condition')} />
        <View
          role="radiogroup"
          accessibilityLabel={t('listingForm.fields.condition')}
          className="flex-row flex-wrap gap-2"
        >
          {LISTING_CONDITIONS.map((condition) => (
            <Chip
              key={condition}
              role="radio"
              label={t(`listing.conditions.${condition}`)}
              isSelected={condition === values.condition}
              onPress={() => void setFieldValue('condition', condition)}
            />
          ))}
        </View>
      </View>
      {fixedModeMessage ? (
        <Hint icon={MODE_ICONS[values.mode]} text={fixedModeMessage} />
      ) : (
        <SegmentedControl
          accessibilityLabel={t('listingForm.fields.mode')}
          options={MODES.map((mode) => ({
            value: mode,
            label: t(`listingForm.modes.${mode}`),
            icon: MODE_ICONS[mode],
          }))}
          value={values.mode}
          onChange={(mode) => void setFieldValue('mode', mode)}
        />
      )}
      {values.mode === 'swap' && (
        <DesiredCategoriesField
          value={values.desiredCategories}
          onChange={(categories) => void setFieldValue('desiredCategories', categories)}
        />
      )}
    </>
  );
}
