import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { MatchPublic } from '@/services/apis/schema.generated';
import { useDismissMatchMutation } from '@/services/mutations/matchMutations';

export function DismissMatchButton({ match }: { match: MatchPublic }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showApiError } = useToast();
  const dismissMutation = useDismissMatchMutation();

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await confirm({
      icon: X,
      title: t('matches.dismiss.title'),
      message: t('matches.dismiss.message'),
      confirmLabel: t('matches.dismiss.confirm'),
    });
    if (isConfirmed) dismissMutation.mutate(match, { onError: showApiError });
  }

  return (
    <RoundButton
      icon={X}
      variant="plain"
      accessibilityLabel={t('matches.dismiss.label')}
      // The list recycles this button for other matches.
      isLoading={dismissMutation.isPending && dismissMutation.variables === match}
      onPress={() => void confirmDismissal()}
    />
  );
}
