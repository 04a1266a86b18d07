"""Banning a person, which applies to all their linked accounts, and lifting the ban."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.errors import NotFoundError
from komshu.core.events import EventType, publish_event
from komshu.core.locks import lock_rows
from komshu.listings.states import ListingTransition, apply_transition
from komshu.models.enums import ListingStatus, ModerationReason, UserStatus
from komshu.models.listings import Listing
from komshu.models.moderation import ModerationAction, ModerationActionKind, ReportTargetType
from komshu.models.users import User
from komshu.moderation.errors import AlreadyModeratedError
from komshu.notifications.kinds import ModerationNotificationKind
from komshu.notifications.service import notify_about_moderation
from komshu.offers.closing import close_offers_of_user
from komshu.workflows.account_groups import erase_unneeded_hashes, lock_accounts


async def ban_accounts(db_session: AsyncSession, *, accounts: list[User], reason: ModerationReason) -> None:
    for account in accounts:
        if account.ban_reason:
            raise AlreadyModeratedError(f"user_id={account.id} is already banned")
        account.ban_reason = reason
        if not account.is_deleted:
            await suspend_account(db_session, user=account, reason=reason)


async def suspend_account(db_session: AsyncSession, *, user: User, reason: ModerationReason) -> None:
    user.status = UserStatus.BANNED
    for listing in await close_offers_of_user(db_session, user_id=user.id):
        if listing.status is ListingStatus.ACTIVE:
            listing.is_paused_by_ban = True
            apply_transition(db_session, listing, ListingTransition.PAUSE)
    publish_event(db_session, EventType.USER_BANNED, resource_id=user.id, recipient_ids=[user.id])
    notify_about_moderation(
        db_session, ModerationNotificationKind.BANNED, recipient_id=user.id, reason=reason
    )


async def lift_ban(db_session: AsyncSession, *, action_id: UUID, moderator_id: UUID) -> None:
    ban = await db_session.get(ModerationAction, action_id)
    if ban is None or ban.kind is not ModerationActionKind.BAN:
        raise NotFoundError(f"action_id={action_id} is not a ban")
    accounts = await lock_accounts(db_session, moderator_id=moderator_id, user_id=ban.target_user_id)
    await db_session.refresh(ban)
    if ban.lifted_by_id == moderator_id:
        return
    if ban.lifted_by_id:
        raise AlreadyModeratedError(f"action_id={action_id} was lifted by another moderator")

    for account in accounts:
        account.ban_reason = None
        if account.status is UserStatus.BANNED:
            await restore_account(db_session, user=account)
    await erase_unneeded_hashes(db_session, accounts=accounts)
    ban.lifted_by_id = moderator_id
    db_session.add(
        ModerationAction(
            moderator_id=moderator_id,
            kind=ModerationActionKind.LIFT_BAN,
            target_type=ReportTargetType.USER,
            target_id=ban.target_user_id,
            target_user_id=ban.target_user_id,
        )
    )


async def restore_account(db_session: AsyncSession, *, user: User) -> None:
    user.status = UserStatus.ACTIVE
    listings = await lock_rows(
        db_session, Listing, Listing.owner_id == user.id, Listing.is_paused_by_ban.is_(True)
    )
    for listing in listings.values():
        listing.is_paused_by_ban = False
        if listing.status is ListingStatus.PAUSED:
            apply_transition(db_session, listing, ListingTransition.RESUME)
