import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';

/** Replaces the fields when the user has an offer on the listing, it is inactive, or the user has no items. */
export function OfferUnavailableState({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { mode, status, viewerOffer } = listing;

  if (viewerOffer && !viewerOffer.isOfferedToViewer) {
    return (
      <EmptyState
        isCompact
        icon={MessageCircle}
        title={t(`offers.make.openOffer.title.${mode}`)}
        message={t('offers.make.openOffer.message')}
        action={{
          label: t('offers.make.openOffer.action'),
          onPress: () => navigation.replace('Chat', { conversationId: viewerOffer.conversationId }),
        }}
      />
    );
  }
  if (status !== 'active') {
    return (
      <EmptyState
        isCompact
        icon={PackageX}
        title={t('offers.make.unavailable.title')}
        message={t('offers.make.unavailable.message')}
        action={{
          label: t('offers.make.unavailable.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon={PackagePlus}
      title={t('offers.make.noItems.title')}
      message={t('offers.make.noItems.message')}
      action={{
        label: t('offers.make.listItem'),
        onPress: () => navigation.navigate('CreateListing', { isForOffer: true }),
      }}
    />
  );
}
