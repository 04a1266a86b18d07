import type { ReactElement } from 'react';

import { DocumentSection } from '@/components/documents/DocumentSection';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ContactRow } from '@/components/profile/ContactRow';
import { AppText } from '@/components/text/AppText';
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

  return (
    <Screen isScrollable title={t('legal.privacy.title')}>
      <AppText color="muted">{t('legal.privacy.introduction')}</AppText>
      <ListGroup>
        {SECTION_IDS.map((id) => (
          <DocumentSection
            key={id}
            title={t(`legal.privacy.${id}.title`)}
            body={t(`legal.privacy.${id}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ContactRow />
      </ListGroup>
    </Screen>
  );
}
