import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RowsSkeleton } from '@/components/feedback/RowsSkeleton';
import { PagedList } from '@/components/lists/PagedList';
import { Avatar } from '@/components/media/Avatar';
import { Stars } from '@/components/ratings/Stars';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { ReviewPublic } from '@/services/apis/schema.generated';
import { useReceivedReviewsQuery } from '@/services/queries/userQueries';
import { getDisplayName } from '@/utils/users';

type ReviewListProps = { userId: string; header: ReactNode; emptyMessage: string };

function ReviewRow({ review }: { review: ReviewPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const authorName = getDisplayName(review.author, t);

  return (
    <View className="flex-row gap-3 p-3.5">
      <Avatar name={authorName} url={review.author.avatarUrl} />
      <View className="flex-1 gap-1">
        <AppText variant="label" numberOfLines={1}>
          {authorName}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Stars value={review.stars} />
          <AppText variant="caption" color="muted">
            {formatRelativeTime(review.createdAt)}
          </AppText>
        </View>
        {review.comment ? <AppText>{review.comment}</AppText> : null}
      </View>
    </View>
  );
}

/** The reviews that a user has received. */
export function ReviewList({ userId, header, emptyMessage }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const reviewsQuery = useReceivedReviewsQuery(userId);

  return (
    <PagedList
      isGrouped
      query={reviewsQuery}
      header={header}
      getItemKey={(review) => review.id}
      renderItem={(review) => <ReviewRow review={review} />}
      skeleton={<RowsSkeleton rowCount={3} />}
      emptyState={
        <EmptyState
          isCompact
          icon={Star}
          title={t('profile.noReviewsTitle')}
          message={emptyMessage}
        />
      }
    />
  );
}
