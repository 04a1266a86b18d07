import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { getErrorTranslationKey } from '@/services/apis/apiError';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = t(getErrorTranslationKey(error));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <EmptyState
      icon={CloudAlert}
      isCompact={isCompact}
      title={t('common.loadErrorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
