import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters } from '@/services/device';

export function ContactRow(): ReactElement {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const { contactEmail } = useAdapters().config;

  function composeMail(): void {
    openURL(`mailto:${contactEmail}`).catch(() =>
      showInfo(t('legal.noMailApp', { email: contactEmail })),
    );
  }

  return (
    <ListRow icon={Mail} title={t('legal.contact')} subtitle={contactEmail} onPress={composeMail} />
  );
}
