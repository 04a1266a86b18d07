import { isFuture } from 'date-fns/isFuture';
import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useMeetupQuery } from '@/services/queries/meetupQueries';

import { hasAnyoneConfirmed } from './offerDetails';
import { describeProgress } from './offerTexts';

function HandoverProgress({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const meetup = useMeetupQuery(offer.id).data;
  const isMeetupUpcoming = meetup?.status === 'confirmed' && isFuture(meetup.scheduledAt);

  return (
    <AppText variant="caption" color="muted" className="shrink">
      {isMeetupUpcoming
        ? t('offers.progress.meetup', { time: formatDateTime(meetup.scheduledAt) })
        : describeProgress(offer, t)}
    </AppText>
  );
}

/** Where the offer stands. It names a confirmed meetup, whose card scrolls away with the chat. */
export function OfferProgress({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();

  if (offer.status === 'accepted' && !hasAnyoneConfirmed(offer)) {
    return <HandoverProgress offer={offer} />;
  }
  return (
    <AppText variant="caption" color="muted" className="shrink">
      {describeProgress(offer, t)}
    </AppText>
  );
}
