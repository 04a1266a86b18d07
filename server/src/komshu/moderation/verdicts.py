"""What a verdict does to a locked listing, whether the model or a moderator gave it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.listings.service import lock_own_listing
from komshu.listings.states import ListingTransition, apply_transition, publish_listing_change
from komshu.models.enums import FlagCause, ModerationReason, UserStatus
from komshu.models.listings import Listing
from komshu.models.users import User
from komshu.moderation.errors import AppealNotAllowedError
from komshu.notifications.kinds import ListingNotificationKind
from komshu.notifications.service import notify_about_listing


async def approve_listing(db_session: AsyncSession, *, listing: Listing) -> None:
    """The caller has locked the owner too, so that a ban cannot miss the listing."""
    owner = await db_session.get_one(User, listing.owner_id)
    listing.flag_cause = listing.flagged_at = listing.moderation_reason = listing.approved_title = None
    listing.is_rejected_by_moderator = False
    if listing.is_paused_after_approval:
        apply_transition(db_session, listing, ListingTransition.APPROVE_AS_PAUSED)
    elif owner.status is UserStatus.BANNED:
        listing.is_paused_by_ban = True
        apply_transition(db_session, listing, ListingTransition.APPROVE_AS_PAUSED)
    else:
        apply_transition(db_session, listing, ListingTransition.APPROVE)


def reject_listing(
    db_session: AsyncSession, *, listing: Listing, reason: ModerationReason | None, is_by_moderator: bool
) -> None:
    listing.flag_cause = listing.flagged_at = None
    listing.moderation_reason = reason
    listing.is_rejected_by_moderator = is_by_moderator
    apply_transition(db_session, listing, ListingTransition.REJECT)
    notify_about_listing(
        db_session, ListingNotificationKind.REJECTED, listing_id=listing.id, recipient_id=listing.owner_id
    )


def flag_listing(db_session: AsyncSession, *, listing: Listing, cause: FlagCause) -> None:
    """Put the listing in the admin queue. One that is already there keeps its position."""
    listing.flag_cause = cause
    listing.flagged_at = listing.flagged_at or get_current_time()
    publish_listing_change(db_session, listing)


async def appeal_rejection(db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID) -> None:
    listing = await lock_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    if listing.flag_cause is FlagCause.APPEALED:
        return
    if not listing.can_appeal:
        raise AppealNotAllowedError(
            f"listing_id={listing_id} has status={listing.status} and "
            f"is_rejected_by_moderator={listing.is_rejected_by_moderator}; expected an automatic rejection"
        )
    flag_listing(db_session, listing=listing, cause=FlagCause.APPEALED)
