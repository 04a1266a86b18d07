import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Card } from '@/components/layout/Card';
import { hasAnyoneConfirmed } from '@/components/offers/offerDetails';
import { useToast } from '@/components/overlays/useToast';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { MeetupPublic, OfferPublic } from '@/services/apis/schema.generated';
import { useConfirmMeetupMutation } from '@/services/mutations/meetupMutations';
import { useProfile } from '@/services/queries/profileQueries';
import { playSuccessHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/users';

import { getMeetupStage } from './meetupStage';
import { MeetupSummary } from './MeetupSummary';

type MeetupDetailsCardProps = { meetup: MeetupPublic; offer: OfferPublic; onPropose: () => void };

export function MeetupDetailsCard({
  meetup,
  offer,
  onPropose,
}: MeetupDetailsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { showApiError } = useToast();
  const confirmMutation = useConfirmMeetupMutation();
  const stage = getMeetupStage(meetup, useProfile().id);
  const canChange =
    !hasAnyoneConfirmed(offer) &&
    offer.status === 'accepted' &&
    (stage === 'confirmed' || stage === 'awaitingCounterpart');

  function confirmMeetup(): void {
    confirmMutation.mutate(meetup, { onSuccess: playSuccessHaptic, onError: showApiError });
  }

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center">
        <MeetupSummary
          icon={stage === 'confirmed' ? CalendarCheck : CalendarClock}
          title={formatDateTime(meetup.scheduledAt)}
          subtitle={meetup.placeName}
          status={t(`meetups.stages.${stage}`, { name: getFirstName(offer.counterpart, t) })}
          statusColor={stage === 'expired' ? 'warning' : 'primary'}
          className="flex-1"
        />
        {canChange && (
          <RoundButton
            icon={Pencil}
            variant="plain"
            accessibilityLabel={t('meetups.change')}
            onPress={onPropose}
          />
        )}
      </View>
      {(stage === 'awaitingViewer' || stage === 'expired') && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('meetups.proposeAnother')}
            variant="secondary"
            size="medium"
            onPress={onPropose}
            className="grow"
          />
          {stage === 'awaitingViewer' && (
            <Button
              label={t('meetups.confirm')}
              size="medium"
              isLoading={confirmMutation.isPending}
              onPress={confirmMeetup}
              className="grow"
            />
          )}
        </View>
      )}
    </Card>
  );
}
