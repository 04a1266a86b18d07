"""The tabs of flagged and of automatically rejected listings."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, paginate
from komshu.core.statements import ANY_OF_IDS
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.users import User
from komshu.moderation.queue.details import get_queue_users, group_photos
from komshu.moderation.schemas import (
    QueueContent,
    QueueListing,
)

IS_FLAGGED = Listing.flag_cause.is_not(None)
IS_AUTOMATICALLY_REJECTED = and_(
    Listing.status == ListingStatus.REJECTED, ~IS_FLAGGED, ~Listing.is_rejected_by_moderator
)
SELECT_PHOTOS = (
    select(ListingPhoto.listing_id, ListingPhoto.media_id)
    .where(ListingPhoto.listing_id == ANY_OF_IDS)
    .order_by(ListingPhoto.position)
)


def select_queued_listings(condition: ColumnElement[bool], *, moderator_id: UUID) -> Select[Listing]:
    # A banned owner's listings are hidden anyway. They return to the queue if the ban is lifted.
    return (
        select(Listing)
        .join(User)
        .where(condition, User.status == UserStatus.ACTIVE, Listing.owner_id != moderator_id)
    )


async def list_flagged_listings(
    db_session: AsyncSession, *, moderator_id: UUID, page: int
) -> Page[QueueListing]:
    listings = select_queued_listings(IS_FLAGGED, moderator_id=moderator_id)
    oldest_first = listings.order_by(Listing.flagged_at, Listing.id)
    return await load_listing_page(db_session, paginate(oldest_first, page))


async def list_rejected_listings(
    db_session: AsyncSession, *, moderator_id: UUID, page: int
) -> Page[QueueListing]:
    listings = select_queued_listings(IS_AUTOMATICALLY_REJECTED, moderator_id=moderator_id)
    newest_first = listings.order_by(Listing.updated_at.desc(), Listing.id)
    return await load_listing_page(db_session, paginate(newest_first, page))


async def load_listing_page(db_session: AsyncSession, statement: Select[Listing]) -> Page[QueueListing]:
    listings = (await db_session.scalars(statement)).all()
    owners = await get_queue_users(db_session, [listing.owner_id for listing in listings])
    photos = await group_photos(db_session, SELECT_PHOTOS, parent_ids=[listing.id for listing in listings])
    return Page[QueueListing].from_items(
        [
            QueueListing(
                id=listing.id,
                version=listing.version,
                content=QueueContent(
                    title=listing.title, text=listing.description, photos=photos[listing.id]
                ),
                owner=owners[listing.owner_id],
                flag_cause=listing.flag_cause,
                moderation_reason=listing.moderation_reason,
                queued_at=listing.flagged_at or listing.updated_at,
            )
            for listing in listings
        ]
    )
