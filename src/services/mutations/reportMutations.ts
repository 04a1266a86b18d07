import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createReport } from '@/services/apis/reportsApi';
import type { ReportCreate, ReportPublic } from '@/services/apis/schema.generated';

export function useReportMutation(): UseMutationResult<ReportPublic, Error, ReportCreate> {
  return useMutation({ mutationFn: createReport });
}
