import { FormikProvider } from 'formik';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FormTextField } from '@/components/inputs/FormTextField';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { OfferItemRow } from '@/components/offers/OfferItemRow';
import { Hint } from '@/components/text/Hint';
import { useTranslation } from '@/i18n/useTranslation';
import type { MeetupPublic, OfferPublic } from '@/services/apis/schema.generated';
import { getDisplayName } from '@/utils/users';

import { MeetupTimeFields } from './MeetupTimeFields';
import { MAX_PLACE_NAME_LENGTH, useMeetupForm } from './useMeetupForm';

type MeetupFormProps = { offer: OfferPublic; meetup: MeetupPublic | null };

export function MeetupForm({ offer, meetup }: MeetupFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useMeetupForm(offer.id, meetup);

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        title={t('meetups.propose')}
        navigationIcon="close"
        footer={
          <>
            <OfflineBanner message={t('offers.offlineForm')} />
            <Button
              label={t('meetups.form.submit')}
              isLoading={form.isSubmitting}
              onPress={() => void form.submitForm()}
            />
          </>
        }
      >
        <Card>
          <OfferItemRow
            listing={offer.listing}
            subtitle={t('meetups.form.counterpart', { name: getDisplayName(offer.counterpart, t) })}
          />
        </Card>
        {meetup?.status === 'confirmed' && (
          <Notice
            tone="warning"
            icon={CalendarClock}
            message={t('meetups.form.replacesConfirmed')}
          />
        )}
        <FormTextField
          name="placeName"
          label={t('meetups.form.place')}
          placeholder={t('meetups.form.placePlaceholder')}
          maxLength={MAX_PLACE_NAME_LENGTH}
          returnKeyType="done"
        />
        <MeetupTimeFields />
        <View className="gap-2">
          <Hint icon={ShieldCheck} text={t('meetups.form.safetyHint')} />
          <Hint icon={Bell} text={t('meetups.form.reminderHint')} />
        </View>
      </Screen>
    </FormikProvider>
  );
}
