import { apiClient } from './apiClient';
import type { ReportCreate, ReportPublic } from './schema.generated';

export async function createReport(body: ReportCreate): Promise<ReportPublic> {
  const { data } = await apiClient.post<ReportPublic>('/reports', body);
  return data;
}
