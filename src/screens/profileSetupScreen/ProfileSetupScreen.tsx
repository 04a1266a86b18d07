import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { CITY_RESULTS_HEIGHT } from '@/components/areas/CitySearch';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Screen } from '@/components/layout/Screen';
import { ProfileFormFields } from '@/components/profile/ProfileFormFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useSignOutMutation } from '@/services/mutations/sessionMutations';

/** A saved profile is no longer new, so `RootNavigator` replaces this screen with Discover. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm();
  const signOutMutation = useSignOutMutation();

  return (
    <Screen
      isScrollable
      navigationIcon="none"
      title={t('profileSetup.title')}
      focusedFieldMargin={CITY_RESULTS_HEIGHT}
      headerActions={
        <RoundButton
          icon={LogOut}
          accessibilityLabel={t('settings.signOut.action')}
          isLoading={signOutMutation.isPending}
          onPress={signOutMutation.mutate}
        />
      }
      footer={
        <Button
          label={t('profileSetup.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <AppText color="muted">{t('profileSetup.subtitle')}</AppText>
      <ProfileFormFields form={form} />
    </Screen>
  );
}
