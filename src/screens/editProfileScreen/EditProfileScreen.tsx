import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';

import { CITY_RESULTS_HEIGHT } from '@/components/areas/CitySearch';
import { Button } from '@/components/buttons/Button';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { useToast } from '@/components/overlays/useToast';
import { ProfileFormFields } from '@/components/profile/ProfileFormFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Hint } from '@/components/text/Hint';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const form = useProfileForm(closeAfterSave);
  const { allowNavigation } = useUnsavedChangesGuard(form.dirty);

  function closeAfterSave(): void {
    showSuccess(t('profile.saved'));
    allowNavigation();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      isScrollable
      title={t('profile.edit')}
      focusedFieldMargin={CITY_RESULTS_HEIGHT}
      footer={
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <OfflineBanner message={t('common.offlineForm')} />
      <ProfileFormFields form={form} />
      <Hint icon={Truck} text={t('profile.listingsMove')} />
    </Screen>
  );
}
