import type { ReactElement } from 'react';

import { TextField } from '@/components/inputs/TextField';
import { MAX_OFFER_MESSAGE_LENGTH } from '@/constants/offers';
import { useTranslation } from '@/i18n/useTranslation';

type OfferMessageFieldProps = {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
};

export function OfferMessageField(fieldProps: OfferMessageFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      {...fieldProps}
      label={t('offers.messageLabel')}
      maxLength={MAX_OFFER_MESSAGE_LENGTH}
      multiline
      showsCounter
    />
  );
}
