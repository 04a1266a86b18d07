import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorTranslationKey, hasErrorCode } from '@/services/apis/apiError';
import type { SavedSearchCreate } from '@/services/apis/schema.generated';
import { useAdapters } from '@/services/device';
import { useCreateSavedSearchMutation } from '@/services/mutations/savedSearchMutations';
import { usePushPermissionPrompt } from '@/services/push/usePushPermissionPrompt';
import { useProfile } from '@/services/queries/profileQueries';

type SaveSearch = { saveSearch: (body: SavedSearchCreate) => Promise<void>; isSaving: boolean };

/** Saves a search, asks for the notification permission, and says whether alerts will arrive. */
export function useSaveSearch(): SaveSearch {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showSuccess, showApiError } = useToast();
  const { system } = useAdapters();
  const { pushAlerts } = useProfile();
  const promptForPushPermission = usePushPermissionPrompt();
  const createMutation = useCreateSavedSearchMutation();

  function confirmOpeningSettings(message: string): Promise<boolean> {
    return confirm({
      icon: BellOff,
      title: t('savedSearches.alertsOff.title'),
      message,
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
  }

  async function reportAlertStatus(): Promise<void> {
    if (!(await promptForPushPermission())) {
      if (await confirmOpeningSettings(t('savedSearches.alertsOff.permission'))) {
        void system.openSettings();
      }
    } else if (!pushAlerts) {
      if (await confirmOpeningSettings(t('savedSearches.alertsOff.toggle'))) {
        navigation.navigate('Settings');
      }
    } else {
      showSuccess(t('savedSearches.savedToast'));
    }
  }

  async function reportError(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'SAVED_SEARCH_LIMIT_REACHED')) return showApiError(error);
    const shouldOpenList = await confirm({
      icon: Bell,
      title: t('savedSearches.limit.title'),
      message: t(getErrorTranslationKey(error)),
      confirmLabel: t('savedSearches.limit.manage'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpenList) navigation.navigate('SavedSearches');
  }

  function saveSearch(body: SavedSearchCreate): Promise<void> {
    return createMutation.mutateAsync(body).then(reportAlertStatus, reportError);
  }

  return { saveSearch, isSaving: createMutation.isPending };
}
