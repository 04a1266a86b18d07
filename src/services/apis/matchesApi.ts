import { apiClient } from './apiClient';
import type { MatchPage, MatchPublic } from './schema.generated';

export async function fetchMatches(page: number, signal: AbortSignal): Promise<MatchPage> {
  const { data } = await apiClient.get<MatchPage>('/matches', { params: { page }, signal });
  return data;
}

export async function dismissMatch({ ownListing, otherListing }: MatchPublic): Promise<void> {
  await apiClient.delete(`/matches/${ownListing.id}/${otherListing.id}`);
}
