import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingDecision, ReportDecision } from '@/services/apis/adminApi';
import type { AdminMutation } from '@/services/mutations/adminMutations';

export type DecisionAction = (ListingDecision | ReportDecision)['action'];

type DecisionControls<Decision> = {
  /** Reports the outcome in a toast, and never rejects. */
  submitDecision: (decision: Decision) => Promise<void>;
  pendingAction?: DecisionAction;
};

export function useDecision<Decision extends ListingDecision | ReportDecision>(
  mutation: AdminMutation<Decision>,
): DecisionControls<Decision> {
  const { t } = useTranslation();
  const { showSuccess, showApiError } = useToast();

  async function submitDecision(decision: Decision): Promise<void> {
    const action: DecisionAction = decision.action;
    try {
      await mutation.mutateAsync(decision);
      showSuccess(t(`admin.results.${action}`));
    } catch (error) {
      showApiError(error);
    }
  }

  return {
    submitDecision,
    pendingAction: mutation.isPending ? mutation.variables.action : undefined,
  };
}
