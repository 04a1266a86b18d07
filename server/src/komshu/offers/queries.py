"""Reads offers as one of their participants sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, bindparam, case, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from komshu.core.clock import get_current_time
from komshu.core.pagination import Page, get_page_offset, paginate, paginate_by_parameter
from komshu.core.statements import OFFER_ID, VIEWER_ID
from komshu.listings.queries import get_listing_summaries
from komshu.listings.schemas import ListingSummary
from komshu.models.chat import Conversation
from komshu.models.enums import ListingMode, ListingStatus, UserStatus
from komshu.models.offers import Offer, OfferItem, OfferStatus
from komshu.models.reviews import Review
from komshu.models.users import Block, User
from komshu.offers.conditions import IS_AWAITING_AVAILABILITY, IS_OPEN, IS_PENDING, has_participant
from komshu.offers.errors import OfferNotFoundError
from komshu.offers.limits import HANDOVER_REMINDER_DELAY, OFFER_LIFETIME, REVIEW_PERIOD
from komshu.offers.schemas import OfferDirection, OfferFilters, OfferPublic
from komshu.users.blocks import is_not_blocked
from komshu.users.schemas import UserSummary

OfferRow = Row[*tuple[Any, ...]]

CompetingOffer = aliased(Offer)
CounterOfferConversation = aliased(Conversation)

IS_COMPETING = and_(
    CompetingOffer.listing_id == Offer.listing_id,
    CompetingOffer.id != Offer.id,
    CompetingOffer.status == OfferStatus.PENDING,
    IS_PENDING,
)
HAS_NEWER_COMPETITOR = exists().where(
    IS_COMPETING, tuple_(CompetingOffer.created_at, CompetingOffer.id) > tuple_(Offer.created_at, Offer.id)
)
COMPETING_OFFER_COUNT = select(func.count(CompetingOffer.id)).where(IS_COMPETING).scalar_subquery()
OFFERED_LISTING_IDS = func.array(
    select(OfferItem.listing_id)
    .where(OfferItem.offer_id == Offer.id)
    .order_by(OfferItem.position)
    .scalar_subquery()
)
COUNTERPART_ID = case((Offer.from_user_id == VIEWER_ID, Offer.to_user_id), else_=Offer.from_user_id)
MAY_ASK_AGAIN = and_(
    Offer.from_user_id == VIEWER_ID,
    IS_AWAITING_AVAILABILITY,
    is_not_blocked(Offer.to_user_id, viewer_id=VIEWER_ID),
)
OWN_REVIEW_STARS = (
    select(Review.stars).where(Review.offer_id == Offer.id, Review.author_id == VIEWER_ID).scalar_subquery()
)
# In this expression and in the statements below, `User` is the counterpart.
IS_REVIEWABLE = and_(
    Offer.status == OfferStatus.COMPLETED,
    Offer.completed_at >= bindparam("review_cutoff_time"),
    OWN_REVIEW_STARS.is_(None),
    User.status != UserStatus.DELETED,
)
SELECT_OFFERS = (
    select(
        Offer,
        User,
        Conversation.id.label("conversation_id"),
        CounterOfferConversation.id.label("counter_offer_conversation_id"),
        OFFERED_LISTING_IDS.label("offered_listing_ids"),
        COMPETING_OFFER_COUNT.label("competing_offer_count"),
        MAY_ASK_AGAIN.label("may_ask_again"),
        IS_REVIEWABLE.label("can_review"),
        OWN_REVIEW_STARS.label("own_review_stars"),
    )
    .join_from(Offer, User, User.id == COUNTERPART_ID)
    .join(Conversation, Conversation.offer_id == Offer.id)
    .outerjoin(CounterOfferConversation, CounterOfferConversation.offer_id == Offer.counter_offer_id)
    .where(has_participant(VIEWER_ID))
)
SELECT_OFFER_ENTITY = select(Offer).where(Offer.id == OFFER_ID)
SELECT_OFFER = SELECT_OFFERS.where(Offer.id == OFFER_ID)
SELECT_REVIEWABLE_PAGE = paginate_by_parameter(
    SELECT_OFFERS.where(IS_REVIEWABLE).order_by(Offer.completed_at.desc(), Offer.id)
)
# Only the blocker's list loses these offers, so that the other user cannot detect the block there.
HAS_BLOCKED_COUNTERPART = exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == User.id)


async def get_participant_offer(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> Offer:
    offer = await db_session.scalar(SELECT_OFFER_ENTITY, {"offer_id": offer_id})
    if offer is None or user_id not in offer.participant_ids:
        raise OfferNotFoundError(offer_id)
    return offer


async def get_offer(db_session: AsyncSession, *, offer_id: UUID, viewer_id: UUID) -> OfferPublic:
    offers = await load_offers(db_session, SELECT_OFFER, viewer_id=viewer_id, offer_id=offer_id)
    if not offers:
        raise OfferNotFoundError(offer_id)
    return offers[0]


async def list_offers(
    db_session: AsyncSession, *, viewer_id: UUID, filters: OfferFilters, page: int
) -> Page[OfferPublic]:
    statement = SELECT_OFFERS.where(~HAS_BLOCKED_COUNTERPART).order_by(
        IS_OPEN.desc(), Offer.created_at.desc(), Offer.id
    )
    if filters.direction is OfferDirection.RECEIVED:
        statement = statement.where(Offer.to_user_id == viewer_id)
    if filters.direction is OfferDirection.SENT:
        statement = statement.where(Offer.from_user_id == viewer_id)
    if filters.listing_id:
        statement = statement.where(Offer.listing_id == filters.listing_id)
    if filters.status:
        statement = statement.where(Offer.status == filters.status)
    if filters.is_grouped:
        statement = statement.where(~and_(Offer.to_user_id == viewer_id, HAS_NEWER_COMPETITOR))
    offers = await load_offers(db_session, paginate(statement, page), viewer_id=viewer_id)
    return Page[OfferPublic].from_items(offers)


async def list_reviewable_offers(
    db_session: AsyncSession, *, viewer_id: UUID, page: int
) -> Page[OfferPublic]:
    offers = await load_offers(
        db_session, SELECT_REVIEWABLE_PAGE, viewer_id=viewer_id, offset=get_page_offset(page)
    )
    return Page[OfferPublic].from_items(offers)


async def load_offers(
    db_session: AsyncSession, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[OfferPublic]:
    """Run a statement derived from `SELECT_OFFERS`, and add the listings with one more query."""
    review_cutoff_time = get_current_time() - REVIEW_PERIOD
    rows = (
        await db_session.execute(statement, {**parameters, "review_cutoff_time": review_cutoff_time})
    ).all()
    listings = await get_listing_summaries(
        db_session, (item_id for row in rows for item_id in (row.Offer.listing_id, *row.offered_listing_ids))
    )
    return [build_offer(row, listings) for row in rows]


def build_offer(row: OfferRow, listings: dict[UUID, ListingSummary]) -> OfferPublic:
    offer: Offer = row.Offer
    counterpart = UserSummary.model_validate(row.User)
    listing = listings[offer.listing_id]
    offered_listings = [listings[listing_id] for listing_id in row.offered_listing_ids]
    is_received = counterpart.id == offer.from_user_id
    return OfferPublic(
        id=offer.id,
        conversation_id=row.conversation_id,
        listing_id=offer.listing_id,
        from_user_id=offer.from_user_id,
        to_user_id=offer.to_user_id,
        offered_listing_ids=row.offered_listing_ids,
        message=offer.message,
        status=offer.status,
        completed_by_from=offer.completed_by_from,
        completed_by_to=offer.completed_by_to,
        close_reason=offer.close_reason,
        created_at=offer.created_at,
        responded_at=offer.responded_at,
        expires_at=offer.created_at + OFFER_LIFETIME,
        # Not `listing.mode`, which can change after the offer has closed.
        mode=ListingMode.SWAP if offered_listings else ListingMode.DONATION,
        direction=OfferDirection.RECEIVED if is_received else OfferDirection.SENT,
        counterpart=counterpart,
        listing=listing,
        offered_listings=offered_listings,
        competing_offer_count=row.competing_offer_count if is_received else 0,
        counter_offer_conversation_id=row.counter_offer_conversation_id,
        is_handover_overdue=is_handover_overdue(offer),
        can_ask_again=bool(row.may_ask_again) and listing.status is ListingStatus.ACTIVE,
        can_review=row.can_review,
        own_review_stars=row.own_review_stars,
    )


def is_handover_overdue(offer: Offer) -> bool:
    return (
        offer.status is OfferStatus.ACCEPTED
        and offer.responded_at is not None
        and offer.responded_at + HANDOVER_REMINDER_DELAY <= get_current_time()
    )
