import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { CancelReasonSheet } from '@/components/offers/CancelReasonSheet';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { useUserBlocking } from '@/hooks/useUserBlocking';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ConversationPublic } from '@/services/apis/schema.generated';
import { useOfferQuery } from '@/services/queries/offerQueries';
import { getDisplayName } from '@/utils/users';

type ChatMenuProps = { conversation: ConversationPublic };

export function ChatMenu({ conversation }: ChatMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmBlock } = useUserBlocking();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isCancelSheetVisible, setIsCancelSheetVisible] = useState(false);
  const { counterpart, listing, offerId, readOnlyReason } = conversation;
  const offer = useOfferQuery(offerId).data;
  const isAccepted = offer?.status === 'accepted';

  if (counterpart.isDeleted) return null;

  async function blockCounterpart(): Promise<void> {
    if (await confirmBlock(counterpart)) navigation.goBack();
  }

  const meetupAction: SheetAction = {
    label: t('meetups.propose'),
    icon: CalendarPlus,
    onPress: () => navigation.navigate('ProposeMeetup', { offerId }),
  };
  const cancelAction: SheetAction = {
    label: t(`offers.actions.cancel.${listing.mode}`),
    icon: CircleX,
    onPress: () => setIsCancelSheetVisible(true),
  };
  const profileAction: SheetAction = {
    label: t('chat.menu.viewProfile'),
    icon: UserRound,
    onPress: () => navigation.navigate('NeighborProfile', { userId: counterpart.id }),
  };
  const reportAction: SheetAction = {
    label: t('chat.menu.reportUser'),
    icon: Flag,
    onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: counterpart.id }),
  };
  const blockAction: SheetAction = {
    label: t('chat.menu.block'),
    icon: Ban,
    isDestructive: true,
    onPress: () => void blockCounterpart(),
  };

  function listActions(): SheetAction[] {
    if (readOnlyReason === 'user_unavailable') return [reportAction];
    const userActions = [profileAction, reportAction, blockAction];
    return isAccepted ? [meetupAction, cancelAction, ...userActions] : userActions;
  }

  return (
    <>
      <RoundButton
        icon={Ellipsis}
        accessibilityLabel={t('common.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={getDisplayName(counterpart, t)}
        actions={listActions()}
      />
      {isAccepted && (
        <CancelReasonSheet
          offer={offer}
          isVisible={isCancelSheetVisible}
          onClose={() => setIsCancelSheetVisible(false)}
        />
      )}
    </>
  );
}
