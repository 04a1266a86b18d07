import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Card } from '@/components/layout/Card';
import { Avatar } from '@/components/media/Avatar';
import { StarIcon } from '@/components/ratings/StarIcon';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { ProfilePublic, UserPublic } from '@/services/apis/schema.generated';
import { cn } from '@/utils/cn';
import { getDisplayName } from '@/utils/users';

type StatisticProps = { value: string | number; label: string; leading?: ReactNode };

type ProfileCardProps = { user: ProfilePublic | UserPublic; onEdit?: () => void };

function Statistic({ value, label, leading }: StatisticProps): ReactElement {
  return (
    <View accessible className="flex-auto items-center">
      <View className="flex-row items-center gap-1">
        {leading}
        <AppText variant="heading" role="none">
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

export function ProfileCard({ user, onEdit }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthYear, formatRating } = useFormatters();
  const name = getDisplayName(user, t);

  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} url={user.avatarUrl} size={64} />
        <View className="flex-1">
          <View className={cn(onEdit && 'pr-8')}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" weight="semibold">
              {user.areaName}
            </AppText>
          </View>
          <AppText variant="caption" color="muted">
            {t('profile.joined', { date: formatMonthYear(user.createdAt) })}
          </AppText>
        </View>
      </View>
      {onEdit && (
        <RoundButton
          icon={Pencil}
          size="small"
          accessibilityLabel={t('profile.edit')}
          onPress={onEdit}
          className="absolute right-1.5 top-1.5"
        />
      )}
      <View className="flex-row gap-2 rounded-input bg-surface-muted px-2.5 py-2">
        {user.ratingAvg === null ? (
          <Statistic value={t('profile.stats.noRating')} label={t('profile.stats.noReviews')} />
        ) : (
          <Statistic
            leading={<StarIcon size={16} isFilled />}
            value={formatRating(user.ratingAvg)}
            label={t('profile.stats.reviews', { count: user.ratingCount })}
          />
        )}
        <Statistic
          value={user.swapCount}
          label={t('profile.stats.swaps', { count: user.swapCount })}
        />
        <Statistic
          value={user.reusedItemCount}
          label={t('profile.stats.reusedItems', { count: user.reusedItemCount })}
        />
      </View>
    </Card>
  );
}
