import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useAdapters } from '@/services/device';

/** Renders nothing unless the listing is active, since no other has a public page. */
export function ShareListingButton({ listing }: { listing: ListingPublic }): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { config, share } = useAdapters();

  async function shareListing(): Promise<void> {
    try {
      await share.shareLink({
        url: `${config.apiUrl}/share/${listing.id}`,
        message: t(`sharing.messages.${listing.mode}`, { title: listing.title }),
      });
    } catch {
      showError(t('sharing.error'));
    }
  }

  if (listing.status !== 'active') return null;

  return (
    <RoundButton
      icon={Share}
      accessibilityLabel={t('sharing.share')}
      onPress={() => void shareListing()}
    />
  );
}
