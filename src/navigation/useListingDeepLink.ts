import * as Linking from 'expo-linking';
import { useCallback, useEffect, useRef } from 'react';

import { openRoute } from './openRoute';

const LISTING_URL_PATTERN = /\/listings\/([0-9a-f-]{36})(?:[/?#]|$)/i;

/** Opens the listing of a `komshu://listings/<id>` link, and holds the link until `canOpen`. */
export function useListingDeepLink({ canOpen }: { canOpen: boolean }): void {
  const pendingUrlRef = useRef(Linking.getLinkingURL());

  const openPendingUrl = useCallback(() => {
    if (!canOpen) return;
    const listingId = pendingUrlRef.current?.match(LISTING_URL_PATTERN)?.[1];
    pendingUrlRef.current = null;
    if (listingId) openRoute({ name: 'ListingDetail', params: { listingId } });
  }, [canOpen]);

  useEffect(() => {
    openPendingUrl();
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingUrlRef.current = url;
      openPendingUrl();
    });
    return () => subscription.remove();
  }, [openPendingUrl]);
}
