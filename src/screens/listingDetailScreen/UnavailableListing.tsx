import EyeOff from 'lucide-react-native/icons/eye-off';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function UnavailableListing({ reason }: { reason: 'hidden' | 'gone' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon={reason === 'hidden' ? EyeOff : PackageOpen}
      title={t(`listing.detail.${reason}.title`)}
      message={t(`listing.detail.${reason}.message`)}
      action={{
        label: t('listing.detail.browseNearby'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
}
