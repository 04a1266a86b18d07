import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchMeetup } from '@/services/apis/meetupsApi';
import type { MeetupPublic } from '@/services/apis/schema.generated';

import { queryKeys } from './queryKeys';

/** The data is null until one of the two has proposed a meetup. */
export function useMeetupQuery(offerId: string): UseQueryResult<MeetupPublic | null> {
  return useQuery({
    queryKey: queryKeys.offers.meetup(offerId),
    queryFn: () => fetchMeetup(offerId),
  });
}
