import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DocumentSection } from '@/components/documents/DocumentSection';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { Logo } from '@/components/media/Logo';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters } from '@/services/device';

const SECTION_IDS = ['mission', 'dataCredits', 'designCredits'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().config;

  return (
    <Screen isScrollable title={t('legal.about.title')}>
      <View className="items-center py-2">
        <Logo size={80} />
        <AppText variant="title" className="mt-3">
          {t('welcome.appName')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('legal.about.version', { version: appVersion })}
        </AppText>
      </View>
      <ListGroup>
        {SECTION_IDS.map((id) => (
          <DocumentSection
            key={id}
            title={t(`legal.about.${id}.title`)}
            body={t(`legal.about.${id}.body`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
