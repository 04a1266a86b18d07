"""The listings to choose from for an offer or a counter-offer, the likeliest to be accepted first."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, paginate
from komshu.listings.cards import is_favorite
from komshu.listings.queries import get_visible_listing
from komshu.listings.schemas import ListingSummary
from komshu.models.enums import ListingMode, ListingStatus
from komshu.models.listings import Listing
from komshu.models.offers import OfferItem
from komshu.offers.queries import get_participant_offer
from komshu.offers.schemas import OfferCandidate
from komshu.offers.states import require_recipient
from komshu.users.blocks import is_not_blocked


async def list_offer_candidates(
    db_session: AsyncSession, *, listing_id: UUID, sender_id: UUID, page: int
) -> Page[OfferCandidate]:
    """Include the sender's listings under review, so that an item listed for this offer shows at once."""
    listing = await get_visible_listing(db_session, listing_id=listing_id, viewer_id=sender_id)
    return await list_candidates(
        db_session,
        Listing.owner_id == sender_id,
        Listing.status.in_([ListingStatus.ACTIVE, ListingStatus.PENDING_REVIEW]),
        requested_listing=listing,
        page=page,
    )


async def list_counter_offer_candidates(
    db_session: AsyncSession, *, offer_id: UUID, user_id: UUID, page: int
) -> Page[OfferCandidate]:
    offer = await get_participant_offer(db_session, offer_id=offer_id, user_id=user_id)
    require_recipient(offer, user_id)
    return await list_candidates(
        db_session,
        Listing.owner_id == offer.from_user_id,
        Listing.status == ListingStatus.ACTIVE,
        Listing.id.not_in(select(OfferItem.listing_id).where(OfferItem.offer_id == offer_id)),
        is_not_blocked(Listing.owner_id, viewer_id=user_id),
        requested_listing=await db_session.get_one(Listing, offer.listing_id),
        page=page,
    )


async def list_candidates(
    db_session: AsyncSession, *conditions: ColumnElement[bool], requested_listing: Listing, page: int
) -> Page[OfferCandidate]:
    is_favorited = is_favorite(Listing.id, viewer_id=requested_listing.owner_id).label("is_favorited")
    is_desired = Listing.category.in_(requested_listing.desired_categories).label("is_desired")
    statement = (
        select(Listing, is_favorited, is_desired)
        .where(Listing.mode == ListingMode.SWAP, *conditions)
        .order_by(is_favorited.desc(), is_desired.desc(), Listing.created_at.desc(), Listing.id)
    )
    rows = await db_session.execute(paginate(statement, page))
    return Page[OfferCandidate].from_items(
        [
            OfferCandidate(
                **dict(ListingSummary.model_validate(row.Listing)),
                is_favorited_by_owner=row.is_favorited,
                is_in_desired_category=row.is_desired,
            )
            for row in rows
        ]
    )
