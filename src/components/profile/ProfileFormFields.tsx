import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HomeAreaField } from '@/components/areas/HomeAreaField';
import { FormTextField } from '@/components/inputs/FormTextField';
import { useTranslation } from '@/i18n/useTranslation';

import { AvatarField } from './AvatarField';
import { MAX_NAME_LENGTH, type ProfileFormValues } from './useProfileForm';

type ProfileFormFieldsProps = { form: FormikContextType<ProfileFormValues> };

export function ProfileFormFields({ form }: ProfileFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, submitCount, setFieldValue } = form;

  return (
    <FormikProvider value={form}>
      <View className="flex-row items-start gap-4">
        <AvatarField
          name={values.displayName}
          uri={values.avatarUri}
          onChange={(uri) => setFieldValue('avatarUri', uri)}
        />
        <View className="flex-1">
          <FormTextField
            name="displayName"
            label={t('profileSetup.displayName')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
          />
        </View>
      </View>
      <HomeAreaField
        value={values.area}
        onChange={(area) => setFieldValue('area', area)}
        error={submitCount > 0 ? errors.area : undefined}
      />
    </FormikProvider>
  );
}
