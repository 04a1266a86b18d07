import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/documents/DocumentScreen';
import { useTranslation } from '@/i18n/useTranslation';

const SECTION_IDS = [
  'eligibility',
  'noMoney',
  'content',
  'conduct',
  'moderation',
  'responsibility',
  'ending',
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = SECTION_IDS.map((id) => ({
    title: t(`legal.terms.${id}.title`),
    body: t(`legal.terms.${id}.body`),
  }));

  return (
    <DocumentScreen
      title={t('legal.terms.title')}
      introduction={t('legal.terms.introduction')}
      sections={sections}
    />
  );
}
