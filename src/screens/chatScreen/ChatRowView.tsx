import type { ReactElement } from 'react';

import { MeetupCard } from '@/components/meetups/MeetupCard';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { ConversationPublic, MessagePublic } from '@/services/apis/schema.generated';
import { getFirstName } from '@/utils/users';

import type { ChatRow } from './chatRows';
import { MessageRow } from './MessageRow';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { SystemMessageRow } from './SystemMessageRow';

type ChatRowViewProps = {
  row: ChatRow;
  conversation: ConversationPublic;
  onOpenMenu: (message: MessagePublic) => void;
};

/** Hands the memoized rows only values that stay equal when another message arrives. */
export function ChatRowView({ row, conversation, onOpenMenu }: ChatRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const counterpartName = getFirstName(conversation.counterpart, t);

  switch (row.kind) {
    case 'day':
      return (
        <AppText variant="caption" weight="semibold" color="muted" className="pt-2 text-center">
          {formatDay(row.date)}
        </AppText>
      );
    case 'meetup':
      return <MeetupCard offerId={conversation.offerId} />;
    case 'outgoing':
      return <OutgoingMessageRow message={row.message} canRetry={!conversation.readOnlyReason} />;
    case 'system':
      return (
        <SystemMessageRow
          message={row.message}
          counterpartId={conversation.counterpart.id}
          counterpartName={counterpartName}
          mode={conversation.listing.mode}
        />
      );
    case 'message':
      return (
        <MessageRow
          message={row.message}
          counterpartName={counterpartName}
          isOwn={row.isOwn}
          isRead={row.isRead}
          isRemoved={row.isRemoved}
          showsTime={row.showsTime}
          onOpenMenu={onOpenMenu}
        />
      );
  }
}
