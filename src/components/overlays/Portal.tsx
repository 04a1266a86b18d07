import { useContext, useId, useLayoutEffect, type ReactElement } from 'react';

import { PortalContext } from './PortalHost';

/** Renders `children` in PortalHost. They see the contexts above the host, not those above here. */
export function Portal({ children }: { children: ReactElement }): null {
  const layerId = useId();
  const setLayer = useContext(PortalContext);
  if (!setLayer) {
    throw new Error('Portal must be rendered inside OverlayProvider');
  }

  useLayoutEffect(() => setLayer(layerId, children), [setLayer, layerId, children]);
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);

  return null;
}
