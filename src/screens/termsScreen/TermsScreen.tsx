import type { ReactElement } from 'react';

import { DocumentSection } from '@/components/documents/DocumentSection';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ContactRow } from '@/components/profile/ContactRow';
import { AppText } from '@/components/text/AppText';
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

  return (
    <Screen isScrollable title={t('legal.terms.title')}>
      <AppText color="muted">{t('legal.terms.introduction')}</AppText>
      <ListGroup>
        {SECTION_IDS.map((id) => (
          <DocumentSection
            key={id}
            title={t(`legal.terms.${id}.title`)}
            body={t(`legal.terms.${id}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ContactRow />
      </ListGroup>
    </Screen>
  );
}
