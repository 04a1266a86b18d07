import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useListingTransitionMutation } from '@/services/mutations/listingMutations';

type AppealButtonProps = { listingId: string; size?: 'medium' | 'large' };

export function AppealButton({ listingId, size }: AppealButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showApiError } = useToast();
  const transitionMutation = useListingTransitionMutation(listingId);

  return (
    <Button
      label={t('listingForm.moderation.appeal')}
      icon={UserSearch}
      variant="secondary"
      size={size}
      isLoading={transitionMutation.isPending}
      onPress={() => transitionMutation.mutate('appeal', { onError: showApiError })}
    />
  );
}
