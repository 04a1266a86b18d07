"""Reads everything that the listing detail screen shows."""

from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from komshu.core.geo import Point
from komshu.core.statements import LISTING_ID, VIEWER_ID
from komshu.listings.cards import is_favorite, round_distance_m
from komshu.listings.queries import (
    PENDING_OFFER_COUNT,
    SELECT_PHOTO_IDS,
    SELECT_VISIBLE_LISTING,
    build_own_listing,
    get_visible_row,
    select_involving_offer_ids,
)
from komshu.listings.schemas import ListingPublic, ViewerOffer
from komshu.media.urls import build_media_url
from komshu.models.chat import Conversation
from komshu.models.listings import Listing
from komshu.models.offers import Offer, OfferStatus
from komshu.models.users import User
from komshu.users.schemas import UserSummary

Viewer = aliased(User, name="viewer")

SELECT_DETAILS = SELECT_VISIBLE_LISTING.join(Viewer, Viewer.id == VIEWER_ID).add_columns(
    User,
    Viewer,
    PENDING_OFFER_COUNT.label("pending_offer_count"),
    is_favorite(Listing.id, viewer_id=VIEWER_ID).label("is_favorite"),
    func.array(SELECT_PHOTO_IDS.scalar_subquery()).label("photo_ids"),
)
IS_PENDING_FROM_VIEWER = and_(
    Offer.status == OfferStatus.PENDING, Offer.listing_id == LISTING_ID, Offer.from_user_id == VIEWER_ID
)
IS_OFFERED_TO_VIEWER = and_(
    Offer.status == OfferStatus.PENDING, Offer.listing_id != LISTING_ID, Offer.to_user_id == VIEWER_ID
)
IS_ACCEPTED_WITH_VIEWER = and_(
    Offer.status == OfferStatus.ACCEPTED, or_(Offer.from_user_id == VIEWER_ID, Offer.to_user_id == VIEWER_ID)
)
SELECT_VIEWER_OFFER = (
    select(
        Offer.id, Conversation.id.label("conversation_id"), IS_OFFERED_TO_VIEWER.label("is_offered_to_viewer")
    )
    .join_from(Offer, Conversation)
    .where(Offer.id.in_(select_involving_offer_ids(LISTING_ID)))
    .where(or_(IS_PENDING_FROM_VIEWER, IS_OFFERED_TO_VIEWER, IS_ACCEPTED_WITH_VIEWER))
    .order_by("is_offered_to_viewer", Offer.created_at.desc())
)


async def get_listing(
    db_session: AsyncSession, *, listing_id: UUID, viewer_id: UUID, origin: Point | None = None
) -> ListingPublic:
    """Without `origin`, the distance is measured from the viewer's home."""
    row = await get_visible_row(db_session, SELECT_DETAILS, listing_id=listing_id, viewer_id=viewer_id)
    listing: Listing = row.Listing
    is_own = listing.owner_id == viewer_id
    return ListingPublic(
        **dict(build_own_listing(listing, pending_offer_count=row.pending_offer_count if is_own else 0)),
        description=listing.description,
        condition=listing.condition,
        desired_categories=listing.desired_categories,
        photo_urls=[build_media_url(media_id) for media_id in row.photo_ids],
        lat=listing.lat,
        lng=listing.lng,
        area_name=listing.area_name,
        distance_m=round_distance_m(origin or row.viewer.home, listing.point),
        ai_filled=listing.ai_filled,
        updated_at=listing.updated_at,
        owner=UserSummary.model_validate(row.User),
        is_own=is_own,
        is_favorite=row.is_favorite,
        viewer_offer=await find_viewer_offer(db_session, listing_id=listing_id, viewer_id=viewer_id),
    )


async def find_viewer_offer(
    db_session: AsyncSession, *, listing_id: UUID, viewer_id: UUID
) -> ViewerOffer | None:
    result = await db_session.execute(SELECT_VIEWER_OFFER, {"listing_id": listing_id, "viewer_id": viewer_id})
    row = result.first()
    return ViewerOffer.model_validate(row) if row else None
