import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useSystemMessageText, type SystemMessageContext } from '@/hooks/useSystemMessageText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { MessagePublic, OfferCloseReason } from '@/services/apis/schema.generated';

type SystemMessageRowProps = SystemMessageContext & { message: MessagePublic };

/** The message's own text already says as much as these reasons do. */
const IMPLIED_CLOSE_REASONS: OfferCloseReason[] = ['declined', 'countered', 'withdrawn', 'expired'];

export const SystemMessageRow = memo(function SystemMessageRow({
  message,
  ...context
}: SystemMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const text = useSystemMessageText(message, context);
  const isClosing = message.systemCode !== 'item_available_again';
  const closeReason = isClosing ? message.systemParameters?.closeReason : null;
  // A proposal names the time of the meetup, and a second time would be mistaken for it.
  const showsSentTime = message.systemCode !== 'meetup_proposed';

  return (
    <View className="px-2 py-1.5">
      <AppText variant="caption" color="muted" className="text-center">
        {showsSentTime ? `${text} · ${formatClockTime(message.sentAt)}` : text}
      </AppText>
      {closeReason && !IMPLIED_CLOSE_REASONS.includes(closeReason) && (
        <AppText variant="captionStrong" color="muted" className="text-center">
          {t(`offers.closeReasons.${closeReason}`)}
        </AppText>
      )}
    </View>
  );
});
