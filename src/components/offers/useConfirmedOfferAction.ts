import { useConfirm, type ConfirmOptions } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import type { OfferAction } from '@/services/apis/offersApi';
import { useOfferActionMutation } from '@/services/mutations/offerMutations';

type ConfirmedOfferAction = {
  /** Asks, sends the action and shows a failure. Resolves to whether the action took effect. */
  confirmAndSend: (action: OfferAction, dialog: ConfirmOptions) => Promise<boolean>;
  isPending: boolean;
};

export function useConfirmedOfferAction(offerId: string): ConfirmedOfferAction {
  const confirm = useConfirm();
  const { showApiError } = useToast();
  const mutation = useOfferActionMutation(offerId);

  async function confirmAndSend(action: OfferAction, dialog: ConfirmOptions): Promise<boolean> {
    if (!(await confirm(dialog))) return false;
    try {
      await mutation.mutateAsync(action);
      return true;
    } catch (error) {
      showApiError(error);
      return false;
    }
  }

  return { confirmAndSend, isPending: mutation.isPending };
}
