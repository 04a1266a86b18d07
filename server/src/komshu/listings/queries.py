"""Reads listings as a given viewer may see them."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Row, Select, SQLColumnExpression, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, paginate
from komshu.core.statements import ANY_OF_IDS, LISTING_ID, VIEWER_ID
from komshu.listings.cards import CARD_COLUMNS, build_cards, is_favorite
from komshu.listings.errors import ListingHiddenError, ListingNotFoundError
from komshu.listings.schemas import (
    ListingCard,
    ListingSummary,
    OwnListing,
    OwnListingPage,
)
from komshu.models.enums import ListingStatus, ModerationReason, UserStatus
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.offers import Offer, OfferItem, OfferStatus
from komshu.models.users import User
from komshu.users.blocks import is_not_blocked
from komshu.users.service import get_visible_user

PUBLIC_STATUSES = {ListingStatus.ACTIVE, ListingStatus.RESERVED, ListingStatus.COMPLETED}

PENDING_OFFER_COUNT = (
    select(func.count())
    .where(Offer.listing_id == Listing.id, Offer.status == OfferStatus.PENDING)
    .scalar_subquery()
)
SELECT_LISTINGS = select(Listing).where(Listing.id == ANY_OF_IDS)
SELECT_PHOTO_IDS = (
    select(ListingPhoto.media_id).where(ListingPhoto.listing_id == LISTING_ID).order_by(ListingPhoto.position)
)
SELECT_VISIBLE_LISTING = (
    select(Listing)
    .join(User, User.id == Listing.owner_id)
    .where(Listing.id == LISTING_ID, Listing.status != ListingStatus.REMOVED)
    .where(User.status == UserStatus.ACTIVE, is_not_blocked(Listing.owner_id, viewer_id=VIEWER_ID))
)


async def get_visible_listing(db_session: AsyncSession, *, listing_id: UUID, viewer_id: UUID) -> Listing:
    row = await get_visible_row(
        db_session, SELECT_VISIBLE_LISTING, listing_id=listing_id, viewer_id=viewer_id
    )
    listing: Listing = row.Listing
    return listing


async def get_visible_row(
    db_session: AsyncSession, statement: Select[*tuple[Any, ...]], *, listing_id: UUID, viewer_id: UUID
) -> Row[*tuple[Any, ...]]:
    """Run `SELECT_VISIBLE_LISTING`, or that statement with more columns."""
    row = (await db_session.execute(statement, {"listing_id": listing_id, "viewer_id": viewer_id})).first()
    if row is None:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist or is hidden from the caller")
    if row.Listing.owner_id != viewer_id and row.Listing.status not in PUBLIC_STATUSES:
        raise ListingHiddenError(f"listing_id={listing_id} is not published at the moment")
    return row


def get_rejection_reason(listing: Listing) -> ModerationReason | None:
    # A flagged listing stores the model's suspicion, which is for moderators only.
    return listing.moderation_reason if listing.status is ListingStatus.REJECTED else None


async def get_photo_ids(db_session: AsyncSession, *, listing_id: UUID) -> list[UUID]:
    return list(await db_session.scalars(SELECT_PHOTO_IDS, {"listing_id": listing_id}))


def select_involving_offer_ids(listing_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """Select the offers that request the listing or give it in exchange. `listing_id` can be an ANY."""
    requesting = select(Offer.id).where(Offer.listing_id == listing_id).correlate(None)
    giving = select(OfferItem.offer_id).where(OfferItem.listing_id == listing_id)
    return requesting.union_all(giving)


async def get_listing_summaries(
    db_session: AsyncSession, listing_ids: Iterable[UUID]
) -> dict[UUID, ListingSummary]:
    listings = await db_session.scalars(SELECT_LISTINGS, {"ids": list(listing_ids)})
    return {listing.id: build_approved_summary(listing) for listing in listings}


def build_approved_summary(listing: Listing) -> ListingSummary:
    """Summarize a listing for other users, without a title or photo that is unapproved or was removed."""
    summary = ListingSummary.model_validate(listing)
    if listing.approved_title is None:
        return summary
    return summary.model_copy(update={"title": listing.public_title, "cover_media_id": None})


async def list_own_listings(
    db_session: AsyncSession, *, owner_id: UUID, status: ListingStatus | None, page: int
) -> OwnListingPage:
    is_listed = and_(Listing.owner_id == owner_id, Listing.status != ListingStatus.REMOVED)
    statement = (
        select(Listing, PENDING_OFFER_COUNT)
        .where(is_listed)
        .order_by(Listing.status == ListingStatus.COMPLETED, Listing.created_at.desc(), Listing.id)
    )
    if status:
        statement = statement.where(Listing.status == status)
    rows = (await db_session.execute(paginate(statement, page))).all()
    counts = await db_session.execute(
        select(Listing.status, func.count()).where(is_listed).group_by(Listing.status)
    )
    return OwnListingPage.from_items(
        [build_own_listing(listing, pending_offer_count=count) for listing, count in rows],
        status_counts=dict(counts.all()),
    )


def build_own_listing(listing: Listing, *, pending_offer_count: int) -> OwnListing:
    return OwnListing(
        **dict(ListingSummary.model_validate(listing)),
        moderation_reason=get_rejection_reason(listing),
        is_waiting_for_moderator=listing.is_waiting_for_moderator,
        can_appeal=listing.can_appeal,
        pending_offer_count=pending_offer_count,
        created_at=listing.created_at,
    )


async def list_user_listings(
    db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID, page: int
) -> Page[ListingCard]:
    await get_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    viewer = await db_session.get_one(User, viewer_id)
    statement = (
        select(*CARD_COLUMNS, is_favorite(Listing.id, viewer_id=viewer_id))
        .where(Listing.owner_id == user_id, Listing.status == ListingStatus.ACTIVE)
        .where(is_not_blocked(Listing.owner_id, viewer_id=viewer_id))
        .order_by(Listing.created_at.desc(), Listing.id)
    )
    rows = await db_session.execute(paginate(statement, page))
    return Page[ListingCard].from_items(build_cards(rows.all(), origin=viewer.home))
