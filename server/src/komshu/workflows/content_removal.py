"""A moderator's removal of a listing, a message, or a user's avatar and name."""

from uuid import UUID

from sqlalchemy import CompoundSelect, Uuid, bindparam, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.service import remove_message
from komshu.media.service import build_hide_media_statement
from komshu.models.enums import ModerationReason
from komshu.models.listings import ListingPhoto
from komshu.models.media import Media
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
TARGET_ID = bindparam("target_id", type_=Uuid)
# A message's current photo is hidden by `remove_message`.
SELECT_PHOTO_IDS: CompoundSelect[UUID | None] = union_all(
    select(ReportPhoto.media_id).join(Report).where(IS_OPEN, Report.target_id == TARGET_ID),
    select(ListingPhoto.media_id).where(ListingPhoto.listing_id == TARGET_ID),
    select(User.avatar_media_id).where(User.id == TARGET_ID),
)
HIDE_PHOTOS = build_hide_media_statement(Media.id.in_(SELECT_PHOTO_IDS))


async def remove_content(
    db_session: AsyncSession,
    *,
    target_type: ReportTargetType,
    target_id: UUID,
    author_id: UUID,
    reason: ModerationReason,
) -> None:
    """Remove a locked author's content, hide its current and reported photos, and resolve its reports."""
    await db_session.execute(HIDE_PHOTOS, {"target_id": target_id})
    match target_type:
        case ReportTargetType.LISTING:
            listing = await lock_listing_for_removal(db_session, listing_id=target_id)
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
            user.display_name = user.avatar_media_id = None

    await resolve_reports(db_session, target_id=target_id)
    notify_about_moderation(
        db_session,
        NOTIFICATION_KINDS[target_type],
        recipient_id=author_id,
        reason=reason,
        listing_id=target_id if target_type is ReportTargetType.LISTING else None,
    )
