import { useEffect, useEffectEvent, useRef } from 'react';

import type { OfferCandidate } from '@/services/apis/schema.generated';

/**
 * Calls `onSelect` when an empty list gains one candidate: the user listed it for this offer.
 * `candidates` is undefined until it has loaded.
 */
export function useFirstItemSelection(
  candidates: OfferCandidate[] | undefined,
  onSelect: (listingId: string) => void,
): void {
  const count = candidates?.length;
  const firstId = candidates?.[0]?.id;
  const previousCount = useRef(count);
  const selectItem = useEffectEvent(onSelect);

  useEffect(() => {
    if (previousCount.current === 0 && count === 1 && firstId) selectItem(firstId);
    previousCount.current = count;
  }, [count, firstId]);
}
