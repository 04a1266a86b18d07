import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { MatchPublic } from '@/services/apis/schema.generated';
import { getDisplayName, getFirstName } from '@/utils/users';

import { DismissMatchButton } from './DismissMatchButton';
import { MatchItem } from './MatchItem';

export function MatchCard({ match }: { match: MatchPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const { ownListing, otherListing } = match;
  const reason = t(`matches.kinds.${match.kind}`, {
    name: getFirstName(match.neighbor, t),
    category: t(`listing.categories.${ownListing.category}`),
  });

  function openPrefilledOffer(): void {
    navigation.navigate('MakeOffer', {
      listingId: otherListing.id,
      offeredListingIds: [ownListing.id],
    });
  }

  return (
    <Card className="px-3.5 pb-3.5 pt-1.5">
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1 flex-row py-2">
          <View className="shrink flex-row items-center gap-1.5 rounded-[14px] bg-primary-muted px-2.5 py-1">
            <Icon icon={Sparkles} color="primary" size={13} />
            <AppText variant="micro" color="primary" className="shrink">
              {reason}
            </AppText>
          </View>
        </View>
        <DismissMatchButton match={match} />
      </View>
      <View className="flex-row gap-7">
        <MatchItem listing={ownListing} caption={t('offers.youGive')} />
        <MatchItem listing={otherListing} caption={t('offers.youGet')} />
        {/* As tall as the two square photos, however many lines their titles take. */}
        <View
          pointerEvents="none"
          className="absolute aspect-[11/5] w-full items-center justify-center"
        >
          <Icon icon={ArrowLeftRight} color="primary" size={18} />
        </View>
      </View>
      <View className="mt-3 flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="captionStrong" numberOfLines={1}>
            {getDisplayName(match.neighbor, t)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatDistance(match.distanceM)}
          </AppText>
        </View>
        <Button
          label={t('matches.makeOffer')}
          size="medium"
          onPress={openPrefilledOffer}
          className="min-w-28"
        />
      </View>
    </Card>
  );
}
