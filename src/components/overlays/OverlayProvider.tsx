import type { PropsWithChildren, ReactElement } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { PortalHost } from './PortalHost';

/** Hosts sheets and confirm dialogs. Render it inside the navigation container. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <PortalHost>
      <ConfirmProvider>{children}</ConfirmProvider>
    </PortalHost>
  );
}
