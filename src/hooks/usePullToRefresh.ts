import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useTheme } from '@/theme/useTheme';

/** Returns the props of a RefreshControl that spins for a pull, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showInfo } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    // An offline refetch is paused, so its promise would keep the spinner visible.
    if (!onlineManager.isOnline()) {
      showInfo(t('common.offline'));
      return;
    }
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: refreshData,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
