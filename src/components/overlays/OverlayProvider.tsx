import type { PropsWithChildren, ReactElement } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { PortalHost } from './PortalHost';
import { ToastHost } from './ToastHost';

/** Hosts sheets, confirm dialogs and toasts. Render it inside the navigation container. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <PortalHost>
        <ConfirmProvider>{children}</ConfirmProvider>
      </PortalHost>
      <ToastHost />
    </>
  );
}
