import { addDays } from 'date-fns/addDays';
import { isBefore } from 'date-fns/isBefore';
import { isFuture } from 'date-fns/isFuture';
import { set } from 'date-fns/set';
import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import * as yup from 'yup';

import { useToast } from '@/components/overlays/useToast';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { MeetupPublic } from '@/services/apis/schema.generated';
import { useProposeMeetupMutation } from '@/services/mutations/meetupMutations';
import { playSuccessHaptic } from '@/utils/haptics';

type MeetupFormValues = { scheduledAt: Date; placeName: string };

export const MAX_PLACE_NAME_LENGTH = 100;
const MIN_PLACE_NAME_LENGTH = 2;
const MAX_LEAD_DAYS = 60;
const DEFAULT_TIME_OF_DAY = { hours: 12, minutes: 0, seconds: 0, milliseconds: 0 };

export function getLatestMeetupTime(): Date {
  return addDays(new Date(), MAX_LEAD_DAYS);
}

/** Starts from the current proposal, so that changing only its time or its place is quick. */
function getInitialValues(meetup: MeetupPublic | null): MeetupFormValues {
  const noonTomorrow = set(addDays(new Date(), 1), DEFAULT_TIME_OF_DAY);
  return {
    scheduledAt:
      meetup && isFuture(meetup.scheduledAt) ? new Date(meetup.scheduledAt) : noonTomorrow,
    placeName: meetup?.placeName ?? '',
  };
}

function buildValidationSchema(t: Translate): yup.AnyObjectSchema {
  return yup.object({
    scheduledAt: yup
      .date()
      .required()
      .test('isFuture', t('meetups.form.timePassed'), (time) => isFuture(time))
      .test('isInRange', t('meetups.form.timeInvalid', { dayCount: MAX_LEAD_DAYS }), (time) =>
        isBefore(time, getLatestMeetupTime()),
      ),
    placeName: yup
      .string()
      .trim()
      .required(t('meetups.form.placeRequired'))
      .min(MIN_PLACE_NAME_LENGTH, t('meetups.form.placeRequired')),
  });
}

/** Goes back to the chat once the proposal is sent, and asks before discarding changes. */
export function useMeetupForm(
  offerId: string,
  meetup: MeetupPublic | null,
): FormikContextType<MeetupFormValues> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showApiError } = useToast();
  const proposeMutation = useProposeMeetupMutation(offerId);
  const [initialValues] = useState(() => getInitialValues(meetup));

  const form = useFormik({
    initialValues,
    validationSchema: buildValidationSchema(t),
    onSubmit: sendProposal,
  });
  const { allowNavigation } = useUnsavedChangesGuard(form.dirty);

  async function sendProposal({ scheduledAt, placeName }: MeetupFormValues): Promise<void> {
    try {
      await proposeMutation.mutateAsync({
        scheduledAt: scheduledAt.toISOString(),
        placeName: placeName.trim(),
      });
      playSuccessHaptic();
      allowNavigation();
      navigation.goBack();
    } catch (error) {
      showApiError(error);
    }
  }

  return form;
}
