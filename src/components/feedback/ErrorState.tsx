import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { getErrorTranslationKey } from '@/services/apis/apiError';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = t(getErrorTranslationKey(error));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <EmptyState
      icon={CloudAlert}
      title={t('common.loadErrorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
