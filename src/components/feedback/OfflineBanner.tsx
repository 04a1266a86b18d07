import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n/useTranslation';

import { Notice } from './Notice';

type OfflineBannerProps = { message?: string; className?: string };

export function OfflineBanner({ message, className }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;

  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={message ?? t('common.offlineBanner')}
      className={className}
    />
  );
}
