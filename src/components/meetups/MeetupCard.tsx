import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { hasAnyoneConfirmed } from '@/components/offers/offerDetails';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useMeetupQuery } from '@/services/queries/meetupQueries';
import { useOfferQuery } from '@/services/queries/offerQueries';

import { MeetupDetailsCard } from './MeetupDetailsCard';
import { MeetupSummary } from './MeetupSummary';

/**
 * An accepted offer's meetup, or the invitation to plan one until either side reports the handover.
 * A completed offer keeps its confirmed meetup.
 */
export function MeetupCard({ offerId }: { offerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offer = useOfferQuery(offerId).data;
  const { data: meetup, isError, refetch } = useMeetupQuery(offerId);

  function openProposalForm(): void {
    navigation.navigate('ProposeMeetup', { offerId });
  }

  const hasTakenPlace = offer?.status === 'completed' && meetup?.status === 'confirmed';
  if (offer?.status !== 'accepted' && !hasTakenPlace) return null;

  if (meetup) {
    return <MeetupDetailsCard meetup={meetup} offer={offer} onPropose={openProposalForm} />;
  }
  if (hasAnyoneConfirmed(offer)) return null;
  if (meetup === null) {
    return (
      <Card className="gap-3 p-3">
        <MeetupSummary
          icon={CalendarPlus}
          title={t('meetups.invitation.title')}
          subtitle={t('meetups.invitation.message')}
        />
        <Button
          label={t('meetups.propose')}
          variant="tonal"
          size="medium"
          onPress={openProposalForm}
        />
      </Card>
    );
  }
  return isError ? (
    <Notice
      tone="danger"
      message={t('meetups.loadError')}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  ) : null;
}
