import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { Portal } from './Portal';
import { ConfirmContext, type Confirm, type ConfirmOptions } from './useConfirm';

type ConfirmRequest = { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void };

/** Shows the requested dialogs one at a time, oldest first. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const visibleRequest = requests[0];

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => setRequests((current) => [...current, { options, resolve }])),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    setRequests((current) => current.filter((request) => request !== visibleRequest));
    visibleRequest?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {visibleRequest && (
        <Portal>
          <ConfirmDialog {...visibleRequest.options} onAnswer={answerRequest} />
        </Portal>
      )}
    </ConfirmContext>
  );
}
