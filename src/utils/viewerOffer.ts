import type { ListingPublic } from '@/services/apis/schema.generated';

/** An offer that gives the listing to the viewer does not keep them from making their own. */
export function canMakeOffer({ status, viewerOffer }: ListingPublic): boolean {
  return status === 'active' && (viewerOffer === null || viewerOffer.isOfferedToViewer);
}
