import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { AccountDeletionRow } from '@/components/profile/AccountDeletionRow';
import { DataExportRow } from '@/components/profile/DataExportRow';
import { LanguagePicker } from '@/components/profile/LanguagePicker';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { SectionLabel } from '@/components/text/SectionLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { NotificationSettings } from './NotificationSettings';
import { ThemePicker } from './ThemePicker';

export function AppSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();

  return (
    <Screen isScrollable title={t('settings.title')}>
      <View className="gap-2">
        <SectionLabel label={t('settings.theme')} />
        <ThemePicker />
      </View>
      <View className="gap-2">
        <SectionLabel label={t('settings.language')} />
        <LanguagePicker />
      </View>
      <NotificationSettings />
      <ListGroup title={t('settings.privacyAndSafety')}>
        <ListRow
          icon={Ban}
          title={t('settings.blocked.title')}
          onPress={() => navigate('BlockedUsers')}
        />
        <DataExportRow />
      </ListGroup>
      <ListGroup title={t('settings.support')}>
        <ListRow icon={LifeBuoy} title={t('legal.help.title')} onPress={() => navigate('Help')} />
        <ListRow icon={FileText} title={t('legal.terms.title')} onPress={() => navigate('Terms')} />
        <ListRow
          icon={ShieldCheck}
          title={t('legal.privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon={Info} title={t('legal.about.title')} onPress={() => navigate('About')} />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <AccountDeletionRow />
      </ListGroup>
    </Screen>
  );
}
