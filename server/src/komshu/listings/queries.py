"""Reads listings as a given viewer may see them."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import CompoundSelect, ScalarSelect, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.geo import Point
from komshu.core.pagination import Page, paginate
from komshu.listings.cards import CARD_COLUMNS, build_card, is_favorite, round_distance_m
from komshu.listings.errors import ListingHiddenError, ListingNotFoundError
from komshu.listings.schemas import (
    ListingCard,
    ListingPublic,
    ListingSummary,
    OwnListing,
    OwnListingPage,
    ViewerOffer,
)
from komshu.media.urls import build_media_url
from komshu.models.chat import Conversation
from komshu.models.enums import ListingStatus, ModerationReason, UserStatus
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.offers import Offer, OfferItem, OfferStatus
from komshu.models.users import User
from komshu.users.blocks import is_not_blocked
from komshu.users.schemas import UserSummary
from komshu.users.service import get_visible_user

PUBLIC_STATUSES = {ListingStatus.ACTIVE, ListingStatus.RESERVED, ListingStatus.COMPLETED}


def count_pending_offers() -> ScalarSelect[int]:
    pending_offers = select(func.count()).where(
        Offer.listing_id == Listing.id, Offer.status == OfferStatus.PENDING
    )
    return pending_offers.scalar_subquery()


async def get_visible_listing(db_session: AsyncSession, *, listing_id: UUID, viewer_id: UUID) -> Listing:
    listing = await db_session.scalar(
        select(Listing)
        .join(User, User.id == Listing.owner_id)
        .where(Listing.id == listing_id, Listing.status != ListingStatus.REMOVED)
        .where(User.status == UserStatus.ACTIVE, is_not_blocked(Listing.owner_id, viewer_id=viewer_id))
    )
    if listing is None:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist or is hidden from the caller")
    if listing.owner_id != viewer_id and listing.status not in PUBLIC_STATUSES:
        raise ListingHiddenError(f"listing_id={listing_id} is not published at the moment")
    return listing


async def get_listing(
    db_session: AsyncSession, *, listing_id: UUID, viewer_id: UUID, origin: Point | None = None
) -> ListingPublic:
    """Return the listing's details. Without `origin`, the distance is measured from the viewer's home."""
    listing = await get_visible_listing(db_session, listing_id=listing_id, viewer_id=viewer_id)
    is_own = listing.owner_id == viewer_id
    result = await db_session.execute(
        select(User, count_pending_offers(), is_favorite(Listing.id, viewer_id=viewer_id))
        .join_from(Listing, User)
        .where(Listing.id == listing_id)
    )
    owner, pending_offer_count, is_saved = result.one()
    viewer = await db_session.get_one(User, viewer_id)
    return ListingPublic(
        **dict(build_own_listing(listing, pending_offer_count=pending_offer_count if is_own else 0)),
        description=listing.description,
        condition=listing.condition,
        desired_categories=listing.desired_categories,
        photo_urls=[
            build_media_url(media_id) for media_id in await get_photo_ids(db_session, listing_id=listing_id)
        ],
        lat=listing.lat,
        lng=listing.lng,
        area_name=listing.area_name,
        distance_m=round_distance_m(origin or viewer.home, listing.point),
        ai_filled=listing.ai_filled,
        updated_at=listing.updated_at,
        owner=UserSummary.model_validate(owner),
        is_own=is_own,
        is_favorite=is_saved,
        viewer_offer=await find_viewer_offer(db_session, listing_id=listing_id, viewer_id=viewer_id),
    )


def get_rejection_reason(listing: Listing) -> ModerationReason | None:
    # A flagged listing stores the model's suspicion, which is for moderators only.
    return listing.moderation_reason if listing.status is ListingStatus.REJECTED else None


async def get_photo_ids(db_session: AsyncSession, *, listing_id: UUID) -> list[UUID]:
    return list(
        await db_session.scalars(
            select(ListingPhoto.media_id)
            .where(ListingPhoto.listing_id == listing_id)
            .order_by(ListingPhoto.position)
        )
    )


async def find_viewer_offer(
    db_session: AsyncSession, *, listing_id: UUID, viewer_id: UUID
) -> ViewerOffer | None:
    is_pending_from_viewer = and_(
        Offer.status == OfferStatus.PENDING, Offer.listing_id == listing_id, Offer.from_user_id == viewer_id
    )
    is_accepted_with_viewer = and_(
        Offer.status == OfferStatus.ACCEPTED,
        or_(Offer.from_user_id == viewer_id, Offer.to_user_id == viewer_id),
    )
    result = await db_session.execute(
        select(Offer.id, Conversation.id.label("conversation_id"))
        .join_from(Offer, Conversation)
        .where(Offer.id.in_(select_involving_offer_ids([listing_id])))
        .where(or_(is_pending_from_viewer, is_accepted_with_viewer))
    )
    row = result.first()
    return ViewerOffer.model_validate(row) if row else None


def select_involving_offer_ids(listing_ids: Collection[UUID]) -> CompoundSelect[UUID]:
    """Select the offers that request one of the listings or give one in exchange."""
    requesting = select(Offer.id).where(Offer.listing_id.in_(listing_ids)).correlate(None)
    giving = select(OfferItem.offer_id).where(OfferItem.listing_id.in_(listing_ids))
    return requesting.union_all(giving)


async def get_listing_summaries(
    db_session: AsyncSession, listing_ids: Iterable[UUID]
) -> dict[UUID, ListingSummary]:
    listings = await db_session.scalars(select(Listing).where(Listing.id.in_(set(listing_ids))))
    return {listing.id: build_approved_summary(listing) for listing in listings}


def build_approved_summary(listing: Listing) -> ListingSummary:
    """Summarize a listing for other users, without the title and photo of an edit that is not approved."""
    summary = ListingSummary.model_validate(listing)
    if listing.approved_title is None:
        return summary
    return summary.model_copy(update={"title": listing.approved_title, "cover_media_id": None})


async def list_own_listings(
    db_session: AsyncSession, *, owner_id: UUID, status: ListingStatus | None, page: int
) -> OwnListingPage:
    is_listed = and_(Listing.owner_id == owner_id, Listing.status != ListingStatus.REMOVED)
    statement = (
        select(Listing, count_pending_offers())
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
    return Page[ListingCard].from_items([build_card(row, origin=viewer.home) for row in rows])
