import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { SelectField } from '@/components/inputs/SelectField';
import { CategoryChips } from '@/components/listings/CategoryChips';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { Category } from '@/services/apis/schema.generated';

type DesiredCategoriesFieldProps = {
  value: Category[];
  onChange: (categories: Category[]) => void;
};

export function DesiredCategoriesField({
  value,
  onChange,
}: DesiredCategoriesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SelectField
        label={t('listingForm.desiredCategories.label')}
        placeholder={t('listingForm.desiredCategories.placeholder')}
        valueLabel={value.map((category) => t(`listing.categories.${category}`)).join(', ')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('listingForm.desiredCategories.title')}
        footer={<Button label={t('common.done')} onPress={() => setIsSheetVisible(false)} />}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText color="muted">{t('listingForm.desiredCategories.message')}</AppText>
        <View className="flex-row flex-wrap gap-2">
          <CategoryChips value={value} onChange={onChange} />
        </View>
      </BottomSheet>
    </>
  );
}
