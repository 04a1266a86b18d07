import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FieldError } from '@/components/inputs/FieldError';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { CandidateGrid } from '@/components/offers/CandidateGrid';
import { OfferItemRow } from '@/components/offers/OfferItemRow';
import { OfferMessageField } from '@/components/offers/OfferMessageField';
import { useToast } from '@/components/overlays/useToast';
import { SectionLabel } from '@/components/text/SectionLabel';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferCandidate, OfferPublic } from '@/services/apis/schema.generated';
import { useCounterOfferMutation } from '@/services/mutations/offerMutations';
import type { PagedQueryResult } from '@/services/queries/usePagedQuery';
import { getFirstName } from '@/utils/users';

type CounterOfferFormProps = {
  offer: OfferPublic;
  candidatesQuery: PagedQueryResult<OfferCandidate>;
};

type CounterOfferValues = { listingId: string; message: string };

export function CounterOfferForm({ offer, candidatesQuery }: CounterOfferFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess, showApiError } = useToast();
  const mutation = useCounterOfferMutation(offer.id);
  const [clientId] = useState(randomUUID);

  const form = useFormik<CounterOfferValues>({
    initialValues: { listingId: '', message: '' },
    validationSchema: object({ listingId: string().required(t('offers.counter.chooseRequired')) }),
    onSubmit: (values) =>
      mutation.mutateAsync({ clientId, ...values }).then(openChat, showApiError),
  });
  const { allowNavigation } = useUnsavedChangesGuard(form.values.message !== '');

  function openChat({ conversationId }: OfferPublic): void {
    showSuccess(t('offers.counter.success'));
    allowNavigation();
    navigation.replace('Chat', { conversationId });
  }

  return (
    <Screen
      title={t('offers.actions.counter')}
      navigationIcon="close"
      isScrollable
      footer={
        <>
          <OfflineBanner message={t('offers.offlineForm')} />
          <FieldError message={form.submitCount > 0 ? form.errors.listingId : undefined} />
          <Button
            label={t('offers.counter.send')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Card>
        <OfferItemRow listing={offer.listing} overline={t('offers.youGive')} />
      </Card>
      <Notice
        icon={Info}
        message={t('offers.counter.hint', { name: getFirstName(offer.counterpart, t) })}
      />
      <View className="gap-2">
        <SectionLabel label={t('offers.counter.choose')} />
        <CandidateGrid
          query={candidatesQuery}
          role="radio"
          favoriteLabel={t('offers.candidates.savedByYou')}
          selectedIds={[form.values.listingId]}
          onSelect={(listingId) => form.setFieldValue('listingId', listingId)}
        />
      </View>
      <OfferMessageField
        value={form.values.message}
        placeholder={t('offers.counter.placeholder')}
        onChangeText={form.handleChange('message')}
      />
    </Screen>
  );
}
