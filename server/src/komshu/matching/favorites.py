from uuid import UUID

from sqlalchemy import delete, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.jobs import enqueue_job
from komshu.core.pagination import Page, paginate
from komshu.listings.cards import CARD_COLUMNS, build_cards
from komshu.listings.job_types import ListingPayload
from komshu.listings.queries import PUBLIC_STATUSES, get_visible_listing
from komshu.listings.schemas import ListingCard
from komshu.matching.matches import NOTIFY_NEW_MATCHES_JOB
from komshu.matching.schemas import FavoriteAvailability, FavoritePublic
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.listings import Listing
from komshu.models.matching import Favorite
from komshu.models.users import User
from komshu.users.blocks import is_not_blocked
from komshu.users.errors import CannotTargetSelfError
from komshu.users.service import lock_acting_user

# Neighbors cannot tell a paused listing from one that is under review or rejected.
AVAILABILITY_BY_STATUS = {
    ListingStatus.ACTIVE: FavoriteAvailability.AVAILABLE,
    ListingStatus.RESERVED: FavoriteAvailability.RESERVED,
    ListingStatus.PAUSED: FavoriteAvailability.HIDDEN,
    ListingStatus.PENDING_REVIEW: FavoriteAvailability.HIDDEN,
    ListingStatus.REJECTED: FavoriteAvailability.HIDDEN,
    ListingStatus.COMPLETED: FavoriteAvailability.GONE,
    ListingStatus.REMOVED: FavoriteAvailability.GONE,
}


async def add_favorite(db_session: AsyncSession, *, user_id: UUID, listing_id: UUID) -> None:
    await lock_acting_user(db_session, user_id=user_id)
    listing = await get_visible_listing(db_session, listing_id=listing_id, viewer_id=user_id)
    if listing.owner_id == user_id:
        raise CannotTargetSelfError(f"listing_id={listing_id} is the caller's own listing")
    await db_session.execute(
        insert(Favorite).values(user_id=user_id, listing_id=listing_id).on_conflict_do_nothing()
    )
    # A job runs after the commit, so of two concurrent favorites the later one's job sees both.
    enqueue_job(db_session, NOTIFY_NEW_MATCHES_JOB, ListingPayload(listing_id=listing_id))


async def remove_favorite(db_session: AsyncSession, *, user_id: UUID, listing_id: UUID) -> None:
    await db_session.execute(
        delete(Favorite).where(Favorite.user_id == user_id, Favorite.listing_id == listing_id)
    )


async def list_favorites(db_session: AsyncSession, *, user_id: UUID, page: int) -> Page[FavoritePublic]:
    user = await db_session.get_one(User, user_id)
    statement = (
        select(*CARD_COLUMNS, true())
        .join_from(Favorite, Listing)
        .join(User, User.id == Listing.owner_id)
        .where(Favorite.user_id == user_id)
        .where(User.status != UserStatus.BANNED, is_not_blocked(Listing.owner_id, viewer_id=user_id))
        .order_by(Favorite.created_at.desc(), Favorite.listing_id)
    )
    rows = await db_session.execute(paginate(statement, page))
    cards = build_cards(rows.all(), origin=user.home)
    return Page[FavoritePublic].from_items([build_favorite(card) for card in cards])


def build_favorite(card: ListingCard) -> FavoritePublic:
    return FavoritePublic(
        id=card.id,
        availability=AVAILABILITY_BY_STATUS[card.status],
        category=card.category,
        listing=card if card.status in PUBLIC_STATUSES else None,
    )
