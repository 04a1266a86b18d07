import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { Button } from '@/components/buttons/Button';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { Icon } from '@/components/media/Icon';
import { AccountDeletionRow } from '@/components/profile/AccountDeletionRow';
import { ContactRow } from '@/components/profile/ContactRow';
import { DataExportRow } from '@/components/profile/DataExportRow';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useSessionStore } from '@/store/sessionStore';

export function BannedScreen(): ReactElement {
  const { t } = useTranslation();
  const { token, ban, endSession } = useSessionStore();

  return (
    <Screen isScrollable navigationIcon="none">
      <View className="grow items-center justify-center gap-2 pt-4">
        <View className="mb-1 h-20 w-20 items-center justify-center rounded-full bg-danger-muted">
          <Icon icon={ShieldAlert} color="danger" size={36} />
        </View>
        <AppText variant="heading" weight="extrabold" className="text-center">
          {t('settings.banned.title')}
        </AppText>
        <AppText color="muted" className="text-center">
          {t('settings.banned.message')}
        </AppText>
        {ban?.reason && (
          <Badge
            tone="danger"
            label={t('settings.banned.reason', { reason: t(`admin.reasons.${ban.reason}`) })}
            className="mt-1"
          />
        )}
      </View>
      <ListGroup>
        <ContactRow />
        {token && <DataExportRow />}
        {token && <SignOutRow />}
        {token && <AccountDeletionRow />}
      </ListGroup>
      {!token && (
        <Button
          label={t('settings.banned.backToSignIn')}
          variant="secondary"
          onPress={endSession}
        />
      )}
    </Screen>
  );
}
