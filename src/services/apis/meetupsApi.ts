import { apiClient } from './apiClient';
import type { MeetupProposal, MeetupPublic } from './schema.generated';

export async function fetchMeetup(offerId: string): Promise<MeetupPublic | null> {
  const { data } = await apiClient.get<MeetupPublic | null>(`/offers/${offerId}/meetup`);
  return data;
}

export async function proposeMeetup(
  offerId: string,
  proposal: MeetupProposal,
): Promise<MeetupPublic> {
  const { data } = await apiClient.put<MeetupPublic>(`/offers/${offerId}/meetup`, proposal);
  return data;
}

export async function confirmMeetup({ offerId, version }: MeetupPublic): Promise<MeetupPublic> {
  const { data } = await apiClient.post<MeetupPublic>(`/offers/${offerId}/meetup/confirm`, {
    version,
  });
  return data;
}
