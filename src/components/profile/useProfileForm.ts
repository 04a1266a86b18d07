import { useFormik, type FormikContextType, type FormikHelpers } from 'formik';
import * as yup from 'yup';

import { useToast } from '@/components/overlays/useToast';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { getErrorTranslationKey, hasErrorCode } from '@/services/apis/apiError';
import type { ProfilePublic, ProfileUpdate } from '@/services/apis/schema.generated';
import { usePhotoUploadMutation } from '@/services/mutations/mediaMutations';
import { useProfileEditMutation } from '@/services/mutations/profileMutations';
import { useProfile } from '@/services/queries/profileQueries';
import type { Area } from '@/utils/localities';

export type ProfileFormValues = {
  displayName: string;
  /** The saved avatar's media path, or the local URI of a newly picked photo. */
  avatarUri: string | null;
  area: Area | null;
};

const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 40;

function getInitialValues(profile: ProfilePublic): ProfileFormValues {
  const { displayName, avatarUrl, homeLat, homeLng, areaName } = profile;
  const hasHome = homeLat !== null && homeLng !== null && areaName !== null;
  return {
    displayName: displayName ?? '',
    avatarUri: avatarUrl,
    area: hasHome ? { lat: homeLat, lng: homeLng, areaName } : null,
  };
}

function buildValidationSchema(t: Translate): yup.AnyObjectSchema {
  const nameMessage = t('profileSetup.nameLength', { min: MIN_NAME_LENGTH, max: MAX_NAME_LENGTH });
  return yup.object({
    displayName: yup
      .string()
      .trim()
      .required(nameMessage)
      .min(MIN_NAME_LENGTH, nameMessage)
      .max(MAX_NAME_LENGTH, nameMessage),
    area: yup.mixed().required(t('profileSetup.areaRequired')),
  });
}

/** The form of Profile setup and Edit profile. `onSaved` runs after the server accepted it. */
export function useProfileForm(onSaved?: () => void): FormikContextType<ProfileFormValues> {
  const { t } = useTranslation();
  const { showApiError } = useToast();
  const profile = useProfile();
  const uploadMutation = usePhotoUploadMutation('avatar');
  const updateMutation = useProfileEditMutation();

  async function buildUpdate(values: ProfileFormValues): Promise<ProfileUpdate> {
    const { displayName, avatarUri, area } = values;
    const update: ProfileUpdate = {
      displayName: displayName.trim(),
      homeLat: area?.lat,
      homeLng: area?.lng,
      areaName: area?.areaName,
    };
    if (avatarUri !== profile.avatarUrl) {
      update.avatarUrl = avatarUri && (await uploadMutation.mutateAsync({ uri: avatarUri }));
    }
    return update;
  }

  async function saveProfile(
    values: ProfileFormValues,
    { setFieldError }: FormikHelpers<ProfileFormValues>,
  ): Promise<void> {
    try {
      await updateMutation.mutateAsync(await buildUpdate(values));
      onSaved?.();
    } catch (error) {
      if (hasErrorCode(error, 'CONTACT_DETAILS_NOT_ALLOWED')) {
        setFieldError('displayName', t(getErrorTranslationKey(error)));
      } else {
        showApiError(error);
      }
    }
  }

  return useFormik({
    initialValues: getInitialValues(profile),
    validationSchema: buildValidationSchema(t),
    onSubmit: saveProfile,
  });
}
