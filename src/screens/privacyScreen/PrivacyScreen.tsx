import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/documents/DocumentScreen';
import { useTranslation } from '@/i18n/useTranslation';

const SECTION_IDS = [
  'collected',
  'location',
  'visibility',
  'ai',
  'providers',
  'retention',
  'choices',
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = SECTION_IDS.map((id) => ({
    title: t(`legal.privacy.${id}.title`),
    body: t(`legal.privacy.${id}.body`),
  }));

  return (
    <DocumentScreen
      title={t('legal.privacy.title')}
      introduction={t('legal.privacy.introduction')}
      sections={sections}
    />
  );
}
