import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { AccountDeletionRow } from '@/components/profile/AccountDeletionRow';
import { ContactRow } from '@/components/profile/ContactRow';
import { DataExportRow } from '@/components/profile/DataExportRow';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { useTranslation } from '@/i18n/useTranslation';
import { useSessionStore } from '@/store/sessionStore';

export function BannedScreen(): ReactElement {
  const { t } = useTranslation();
  const { token, ban, endSession } = useSessionStore();

  return (
    <Screen isScrollable navigationIcon="none">
      <EmptyState
        icon={ShieldAlert}
        title={t('settings.banned.title')}
        message={t('settings.banned.message')}
      />
      {ban?.reason && (
        <Notice
          tone="danger"
          title={t('settings.banned.reason')}
          message={t(`admin.reasons.${ban.reason}`)}
        />
      )}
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
