import type { Translate } from '@/i18n/translate';
import type { UserSummary } from '@/services/apis/schema.generated';

/** A user has no name after deleting the account, or after a moderator removed the name. */
export function getDisplayName(
  user: Pick<UserSummary, 'displayName' | 'isDeleted'>,
  t: Translate,
): string {
  return user.displayName ?? t(user.isDeleted ? 'common.deletedUser' : 'common.unnamedUser');
}

/** For a name inside a sentence, where a full name is long or ends in a period. */
export function getFirstName(user: UserSummary, t: Translate): string {
  return user.displayName?.split(' ')[0] ?? getDisplayName(user, t);
}
