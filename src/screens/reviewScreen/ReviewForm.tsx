import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { number, object } from 'yup';

import { Button } from '@/components/buttons/Button';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FieldError } from '@/components/inputs/FieldError';
import { StarInput } from '@/components/inputs/StarInput';
import { TextField } from '@/components/inputs/TextField';
import { Screen } from '@/components/layout/Screen';
import { useToast } from '@/components/overlays/useToast';
import { AppText } from '@/components/text/AppText';
import { MAX_REVIEW_COMMENT_LENGTH } from '@/constants/offers';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorTranslationKey, hasErrorCode } from '@/services/apis/apiError';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useCreateReviewMutation } from '@/services/mutations/reviewMutations';
import { getFirstName } from '@/utils/users';

import { CompletionSummary } from './CompletionSummary';

/** Indexed by the number of stars. */
const STAR_LABEL_KEYS = ['none', 'bad', 'poor', 'okay', 'good', 'great'] as const;

export function ReviewForm({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess, showApiError } = useToast();
  const isShortWindow = useIsShortWindow();
  const mutation = useCreateReviewMutation();

  const form = useFormik({
    initialValues: { stars: 0, comment: '' },
    validationSchema: object({ stars: number().min(1, t('reviews.starsRequired')) }),
    onSubmit: (values) =>
      mutation.mutateAsync({ offerId: offer.id, ...values }).then(closeScreen, showFailure),
  });
  const { stars, comment } = form.values;
  const starsError = form.submitCount > 0 ? form.errors.stars : undefined;
  const { allowNavigation } = useUnsavedChangesGuard(comment !== '');

  function closeScreen(): void {
    showSuccess(t('reviews.success'));
    allowNavigation();
    navigation.goBack();
  }

  function showFailure(error: unknown): void {
    const isCommentError = hasErrorCode(error, 'CONTACT_DETAILS_NOT_ALLOWED');
    if (isCommentError) form.setFieldError('comment', t(getErrorTranslationKey(error)));
    // In a short window, the footer hides the error under the field.
    if (!isCommentError || isShortWindow) showApiError(error);
  }

  return (
    <Screen
      navigationIcon="close"
      isScrollable
      footer={
        <>
          <OfflineBanner message={t('offers.offlineForm')} />
          <Button
            label={t('reviews.send')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <CompletionSummary offer={offer} />
      <View className="mt-2 items-center gap-1">
        <AppText variant="heading" className="text-center">
          {t('reviews.question', { name: getFirstName(offer.counterpart, t) })}
        </AppText>
        <StarInput value={stars} onChange={(value) => form.setFieldValue('stars', value)} />
        {starsError ? (
          <FieldError message={starsError} />
        ) : (
          <AppText variant="label" color="muted">
            {t(`reviews.starLabels.${STAR_LABEL_KEYS[stars] ?? 'none'}`)}
          </AppText>
        )}
      </View>
      <TextField
        label={t('reviews.commentLabel')}
        placeholder={t('reviews.commentPlaceholder')}
        hint={t('reviews.commentHint')}
        value={comment}
        error={form.errors.comment}
        onChangeText={form.handleChange('comment')}
        maxLength={MAX_REVIEW_COMMENT_LENGTH}
        multiline
        showsCounter
      />
    </Screen>
  );
}
