import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { Card } from '@/components/layout/Card';
import { Avatar } from '@/components/media/Avatar';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { QueueUser } from '@/services/apis/schema.generated';
import { getDisplayName } from '@/utils/users';

type QueueCardProps = {
  badges: ReactNode;
  /** What put the item in the queue, shown before its age. */
  source: string;
  queuedAt: string;
  author: QueueUser;
  actions: ReactNode;
  children: ReactNode;
};

function AuthorLine({ author }: { author: QueueUser }): ReactElement {
  const { t } = useTranslation();
  const name = getDisplayName(author, t);

  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={name} url={author.avatarUrl} size={36} />
      <View className="flex-1">
        <AppText variant="captionStrong">{name}</AppText>
        <AppText variant="caption" color="muted">
          {t('common.swapCount', { count: author.swapCount })} ·{' '}
          {author.removalCount > 0 ? (
            <AppText variant="captionStrong" color="danger">
              {t('admin.card.removalCount', { count: author.removalCount })}
            </AppText>
          ) : (
            t('admin.card.noRemovals')
          )}
        </AppText>
      </View>
      {author.isBanned && <Badge label={t('admin.card.banned')} tone="danger" />}
    </View>
  );
}

export function QueueCard({
  badges,
  source,
  queuedAt,
  author,
  actions,
  children,
}: QueueCardProps): ReactElement {
  const { formatShortRelativeTime } = useFormatters();

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <View className="max-w-full flex-row flex-wrap gap-1.5">{badges}</View>
        <AppText variant="caption" color="muted">
          {source} · {formatShortRelativeTime(queuedAt)}
        </AppText>
      </View>
      {children}
      <AuthorLine author={author} />
      {actions}
    </Card>
  );
}
