import { useFormikContext } from 'formik';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { FormTextField } from '@/components/inputs/FormTextField';
import { SelectField } from '@/components/inputs/SelectField';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { useToast } from '@/components/overlays/useToast';
import { CATEGORY_ICONS, LISTING_CATEGORIES } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  type ListingFormValues,
} from '@/utils/listingFormValues';

/** The fields that the AI draft can fill: title, description and category. */
export function ListingDetailFields({ isAiFilled }: { isAiFilled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { values, errors, touched, submitCount, setFieldValue, validateForm } =
    useFormikContext<ListingFormValues>();
  const [isCategorySheetVisible, setIsCategorySheetVisible] = useState(false);
  const titleRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { category } = values;

  // The invalid field may be scrolled out of view when the form is submitted.
  useEffect(() => {
    if (submitCount === 0) return;
    void validateForm().then((currentErrors) => {
      if (currentErrors.title) {
        // Focusing a field that has the focus would not scroll to it.
        if (titleRef.current?.isFocused()) showError(currentErrors.title);
        titleRef.current?.focus();
      } else if (currentErrors.category) {
        setIsCategorySheetVisible(true);
      }
    });
  }, [submitCount, validateForm, showError]);

  return (
    <>
      <FormTextField
        ref={titleRef}
        name="title"
        label={t('listingForm.fields.title')}
        placeholder={t('listingForm.fields.titlePlaceholder')}
        labelAccessory={
          isAiFilled && <Badge label={t('listingForm.ai.badge')} tone="primary" icon={Sparkles} />
        }
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <FormTextField
        name="description"
        label={t('listingForm.fields.description')}
        placeholder={t('listingForm.fields.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
        showsCounter
      />
      <SelectField
        label={t('listingForm.fields.category')}
        placeholder={t('listingForm.fields.categoryPlaceholder')}
        valueLabel={category ? t(`listing.categories.${category}`) : undefined}
        icon={category ? CATEGORY_ICONS[category] : undefined}
        error={touched.category ? errors.category : undefined}
        onPress={() => setIsCategorySheetVisible(true)}
      />
      <OptionSheet
        isVisible={isCategorySheetVisible}
        title={t('listingForm.fields.category')}
        options={LISTING_CATEGORIES.map((value) => ({
          value,
          label: t(`listing.categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category ?? undefined}
        onSelect={(value) => void setFieldValue('category', value)}
        onClose={() => setIsCategorySheetVisible(false)}
      />
    </>
  );
}
