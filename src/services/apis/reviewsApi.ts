import { apiClient } from './apiClient';
import type { ReviewCreate, ReviewPublic } from './schema.generated';

export async function createReview(body: ReviewCreate): Promise<ReviewPublic> {
  const { data } = await apiClient.post<ReviewPublic>('/reviews', body);
  return data;
}
