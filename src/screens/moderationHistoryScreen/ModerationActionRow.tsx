import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type {
  ModerationActionKind,
  ModerationActionPublic,
} from '@/services/apis/schema.generated';
import type { ColorToken } from '@/theme/tokens';
import { cn } from '@/utils/cn';
import { getDisplayName } from '@/utils/users';

import { LiftBanButton } from './LiftBanButton';

type KindStyle = { icon: LucideIcon; color: ColorToken; className: string };

const KIND_STYLES: Record<ModerationActionKind, KindStyle> = {
  approve: { icon: Check, color: 'primary', className: 'bg-primary-muted' },
  lift_ban: { icon: UserCheck, color: 'primary', className: 'bg-primary-muted' },
  dismiss: { icon: FlagOff, color: 'muted', className: 'bg-surface-muted' },
  send_back: { icon: Undo2, color: 'warning', className: 'bg-warning-muted' },
  remove: { icon: Trash, color: 'danger', className: 'bg-danger-muted' },
  ban: { icon: Ban, color: 'danger', className: 'bg-danger-muted' },
};

export function ModerationActionRow({ action }: { action: ModerationActionPublic }): ReactElement {
  const { kind, reason, listingTitle } = action;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { icon, color, className } = KIND_STYLES[kind];
  const userName = getDisplayName(action.targetUser, t);

  return (
    <View className="flex-row gap-3 p-3.5">
      <View className={cn('h-10 w-10 items-center justify-center rounded-full', className)}>
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="label">
            {kind === 'remove'
              ? t(`admin.history.removals.${action.targetType}`)
              : t(`admin.history.kinds.${kind}`)}
          </AppText>
          {reason && <Badge label={t(`admin.reasons.${reason}`)} tone="neutral" />}
        </View>
        <View>
          <AppText variant="caption" weight="semibold">
            {userName}
          </AppText>
          {listingTitle ? <AppText variant="caption">{listingTitle}</AppText> : null}
        </View>
        <AppText variant="caption" color="muted">
          {t('admin.history.byline', {
            name: getDisplayName(action.moderator, t),
            time: formatDateTime(action.createdAt),
          })}
        </AppText>
        {action.canLiftBan && (
          <LiftBanButton key={action.id} actionId={action.id} userName={userName} />
        )}
      </View>
    </View>
  );
}
