import type { ModerationReason, ReportPublic } from '@/services/apis/schema.generated';

import type { TestApi, TestUser } from './api';

export async function banUser(
  api: TestApi,
  user: TestUser,
  reason: ModerationReason = 'scam',
): Promise<void> {
  const moderator = await api.signIn('moderator');
  const report = await moderator.request<ReportPublic>('POST', '/reports', {
    targetType: 'user',
    targetId: user.id,
    reason: 'other',
  });
  await moderator.request('POST', `/admin/reports/${report.id}/decision`, {
    action: 'ban',
    reason,
  });
}
