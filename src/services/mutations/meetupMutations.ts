import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { confirmMeetup, proposeMeetup } from '@/services/apis/meetupsApi';
import type { MeetupProposal, MeetupPublic } from '@/services/apis/schema.generated';
import { invalidateQueries, queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

function cacheMeetup(meetup: MeetupPublic): void {
  queryClient.setQueryData(queryKeys.offers.meetup(meetup.offerId), meetup);
}

/** A refusal usually means that the other side has changed the meetup or the offer. */
function invalidateOffers(): void {
  void invalidateQueries(queryKeys.offers.all);
}

export function useProposeMeetupMutation(
  offerId: string,
): UseMutationResult<MeetupPublic, Error, MeetupProposal> {
  return useMutation({
    mutationFn: (proposal) => proposeMeetup(offerId, proposal),
    onSuccess: cacheMeetup,
    onError: invalidateOffers,
  });
}

export function useConfirmMeetupMutation(): UseMutationResult<MeetupPublic, Error, MeetupPublic> {
  return useMutation({
    mutationFn: confirmMeetup,
    onSuccess: cacheMeetup,
    onError: invalidateOffers,
  });
}
