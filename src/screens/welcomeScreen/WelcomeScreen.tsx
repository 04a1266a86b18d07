import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Logo } from '@/components/media/Logo';
import { LanguagePicker } from '@/components/profile/LanguagePicker';
import { AppText } from '@/components/text/AppText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { TranslationKey } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorTranslationKey, hasErrorCode } from '@/services/apis/apiError';
import { useSignInMutation } from '@/services/mutations/sessionMutations';

import { GoogleLogo } from './GoogleLogo';
import { WelcomeCollage } from './WelcomeCollage';

function getFailureKey({
  data,
  error,
}: ReturnType<typeof useSignInMutation>): TranslationKey | null {
  if (hasErrorCode(error, 'OFFLINE')) return 'welcome.offline';
  if (error) return getErrorTranslationKey(error);
  return data?.status === 'failed' ? `welcome.googleErrors.${data.reason}` : null;
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signInMutation = useSignInMutation();
  const failureKey = getFailureKey(signInMutation);
  const headlineVariant = useIsShortWindow() ? 'title' : 'display';

  return (
    <Screen
      isScrollable
      navigationIcon="none"
      headerContent={
        <View className="flex-row items-center gap-2.5">
          <Logo size={36} />
          <AppText variant="heading" weight="extrabold">
            {t('welcome.appName')}
          </AppText>
        </View>
      }
      headerActions={<LanguagePicker isCompact />}
    >
      <WelcomeCollage />
      <View className="gap-2 px-2">
        <AppText variant={headlineVariant}>
          {t('welcome.headline')}
          {'\n'}
          <AppText variant={headlineVariant} color="primary" role="none">
            {t('welcome.headlineAccent')}
          </AppText>
        </AppText>
        <AppText color="muted">{t('welcome.subtitle')}</AppText>
      </View>
      <View className="-mb-4 gap-3 px-2">
        {failureKey && <Notice tone="danger" icon={CircleAlert} message={t(failureKey)} />}
        <Button
          label={t('welcome.continueWithGoogle')}
          variant="secondary"
          leading={<GoogleLogo />}
          isLoading={signInMutation.isPending}
          onPress={signInMutation.mutate}
        />
        <View>
          <AppText variant="caption" color="muted" className="text-center">
            {t('welcome.consent')}
          </AppText>
          <View className="flex-row flex-wrap justify-center">
            <Button
              label={t('legal.terms.shortTitle')}
              variant="ghost"
              size="medium"
              onPress={() => navigation.navigate('Terms')}
            />
            <Button
              label={t('legal.privacy.title')}
              variant="ghost"
              size="medium"
              onPress={() => navigation.navigate('Privacy')}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}
