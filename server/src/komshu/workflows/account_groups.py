"""What every moderator decision does with the linked accounts of the person it concerns."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.statements import USER_ID
from komshu.models.users import User
from komshu.moderation.linked_accounts import select_linked_account_ids
from komshu.moderation.reports import has_open_reports
from komshu.users.errors import CannotTargetSelfError
from komshu.users.service import lock_users, require_active

SELECT_ACCOUNT_IDS = select_linked_account_ids(USER_ID)


async def lock_accounts(db_session: AsyncSession, *, moderator_id: UUID, user_id: UUID) -> list[User]:
    """Lock the moderator and every account of the person behind `user_id`, and return those accounts.

    Every write to a user's listings or reports locks that user first, so these stay as they are read.
    """
    account_ids = set(await db_session.scalars(SELECT_ACCOUNT_IDS, {"user_id": user_id}))
    if moderator_id in account_ids:
        raise CannotTargetSelfError(f"user_id={user_id} belongs to the caller; expected another moderator")
    users = await lock_users(db_session, moderator_id, *account_ids)
    require_active(users[moderator_id])
    return [users[account_id] for account_id in account_ids]


async def erase_unneeded_hashes(db_session: AsyncSession, *, accounts: list[User]) -> None:
    """A deleted account keeps `auth_id_hash` only for as long as it is banned or has an open report."""
    for account in accounts:
        if not account.is_deleted or account.ban_reason:
            continue
        if not await has_open_reports(db_session, user_id=account.id):
            account.auth_id_hash = None
