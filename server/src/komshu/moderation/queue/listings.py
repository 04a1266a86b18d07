"""The tabs of flagged and of automatically rejected listings."""

from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, get_page_offset, paginate_by_parameter
from komshu.core.statements import VIEWER_ID
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.users import User
from komshu.moderation.queue.details import REMOVAL_COUNT, build_queue_photos, build_queue_user
from komshu.moderation.schemas import QueueContent, QueueListing

IS_FLAGGED = Listing.flag_cause.is_not(None)
IS_AUTOMATICALLY_REJECTED = and_(
    Listing.status == ListingStatus.REJECTED, ~IS_FLAGGED, ~Listing.is_rejected_by_moderator
)
PHOTO_IDS = func.array(
    select(ListingPhoto.media_id)
    .where(ListingPhoto.listing_id == Listing.id)
    .order_by(ListingPhoto.position)
    .scalar_subquery()
)
# A banned owner's listings are hidden anyway. They return to the queue if the ban is lifted.
SELECT_REVIEWABLE = (
    select(Listing, User, REMOVAL_COUNT, PHOTO_IDS)
    .join_from(Listing, User)
    .where(User.status == UserStatus.ACTIVE, Listing.owner_id != VIEWER_ID)
)
SELECT_FLAGGED_PAGE = paginate_by_parameter(
    SELECT_REVIEWABLE.where(IS_FLAGGED).order_by(Listing.flagged_at, Listing.id)
)
SELECT_REJECTED_PAGE = paginate_by_parameter(
    SELECT_REVIEWABLE.where(IS_AUTOMATICALLY_REJECTED).order_by(Listing.updated_at.desc(), Listing.id)
)


async def list_flagged_listings(
    db_session: AsyncSession, *, moderator_id: UUID, page: int
) -> Page[QueueListing]:
    return await load_listing_page(db_session, SELECT_FLAGGED_PAGE, moderator_id=moderator_id, page=page)


async def list_rejected_listings(
    db_session: AsyncSession, *, moderator_id: UUID, page: int
) -> Page[QueueListing]:
    return await load_listing_page(db_session, SELECT_REJECTED_PAGE, moderator_id=moderator_id, page=page)


async def load_listing_page(
    db_session: AsyncSession,
    statement: Select[Listing, User, int, list[UUID]],
    *,
    moderator_id: UUID,
    page: int,
) -> Page[QueueListing]:
    rows = await db_session.execute(statement, {"viewer_id": moderator_id, "offset": get_page_offset(page)})
    return Page[QueueListing].from_items(
        [
            QueueListing(
                id=listing.id,
                version=listing.version,
                content=QueueContent(
                    title=listing.title, text=listing.description, photos=build_queue_photos(photo_ids)
                ),
                owner=build_queue_user(owner, removal_count=removal_count),
                flag_cause=listing.flag_cause,
                moderation_reason=listing.moderation_reason,
                queued_at=listing.flagged_at or listing.updated_at,
            )
            for listing, owner, removal_count, photo_ids in rows
        ]
    )
