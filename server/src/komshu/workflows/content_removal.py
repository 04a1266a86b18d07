"""A moderator's removal of a listing, a message, or a user's avatar and name."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.service import remove_message
from komshu.listings.queries import get_photo_ids
from komshu.media.service import hide_media
from komshu.models.enums import ModerationReason
from komshu.models.moderation import Report, ReportPhoto, ReportTargetType
from komshu.models.users import User
from komshu.moderation.reports import IS_OPEN, resolve_reports
from komshu.notifications.kinds import ListingNotificationKind, ModerationNotificationKind
from komshu.notifications.service import notify_about_listing, notify_about_moderation
from komshu.offers.closing import lock_listing_for_removal
from komshu.workflows.listing_changes import remove_listing

NOTIFICATION_KINDS = {
    ReportTargetType.LISTING: ModerationNotificationKind.LISTING_REMOVED,
    ReportTargetType.MESSAGE: ModerationNotificationKind.MESSAGE_REMOVED,
    ReportTargetType.USER: ModerationNotificationKind.PROFILE_REMOVED,
}
SELECT_REPORTED_PHOTO_IDS = (
    select(ReportPhoto.media_id).join(Report).where(IS_OPEN, Report.target_id == bindparam("target_id"))
)


async def remove_content(
    db_session: AsyncSession,
    *,
    target_type: ReportTargetType,
    target_id: UUID,
    author_id: UUID,
    reason: ModerationReason,
) -> None:
    """Remove a locked author's content, hide its current and reported photos, and resolve its reports."""
    photo_ids = await list_reported_photo_ids(db_session, target_id=target_id)
    match target_type:
        case ReportTargetType.LISTING:
            listing = await lock_listing_for_removal(db_session, listing_id=target_id)
            photo_ids += await get_photo_ids(db_session, listing_id=target_id)
            await remove_listing(db_session, listing=listing, actor_id=None)
            listing.approved_title = ""
            listing.moderation_reason = reason
            notify_about_listing(
                db_session, ListingNotificationKind.REMOVED, listing_id=target_id, recipient_id=author_id
            )
        case ReportTargetType.MESSAGE:
            await remove_message(db_session, message_id=target_id)
        case ReportTargetType.USER:
            user = await db_session.get_one(User, target_id)
            if user.avatar_media_id:
                photo_ids.append(user.avatar_media_id)
            user.display_name = user.avatar_media_id = None

    await hide_media(db_session, media_ids=photo_ids)
    await resolve_reports(db_session, Report.target_id == target_id)
    notify_about_moderation(
        db_session,
        NOTIFICATION_KINDS[target_type],
        recipient_id=author_id,
        reason=reason,
        listing_id=target_id if target_type is ReportTargetType.LISTING else None,
    )


async def list_reported_photo_ids(db_session: AsyncSession, *, target_id: UUID) -> list[UUID]:
    return list(await db_session.scalars(SELECT_REPORTED_PHOTO_IDS, {"target_id": target_id}))
